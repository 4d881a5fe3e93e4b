import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  MAX_PIXEL_FONT_SCALE,
  PIXEL_FONT,
  getTextStyle,
  useColors,
  type TextVariant,
} from '../theme';

export type Tone =
  'foreground' | 'background' | 'secondaryText' | 'warningText' | 'errorText' | 'badgeText';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'foreground',
  isCentered = false,
  style,
  ...textProps
}: Props): ReactElement {
  const colors = useColors();
  const textStyle = getTextStyle(variant, textProps.children);
  return (
    <Text
      maxFontSizeMultiplier={textStyle.fontFamily === PIXEL_FONT ? MAX_PIXEL_FONT_SCALE : undefined}
      style={[
        styles.text,
        textStyle,
        { color: colors[tone] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // A right-to-left app label stays aligned with the rows around it.
  text: {
    flexShrink: 1,
    minWidth: 0,
    maxWidth: '100%',
    textAlign: 'left',
    includeFontPadding: false,
  },
  centered: { textAlign: 'center' },
});
