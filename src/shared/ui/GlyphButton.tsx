import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { CORNER_RADIUS } from '../theme';
import { FlatPressable } from './FlatPressable';
import { Glyph, type GlyphName } from './Glyph';

interface Props {
  glyph: GlyphName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function GlyphButton({ glyph, label, onPress, isDisabled, style }: Props): ReactElement {
  return (
    <FlatPressable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, style]}
    >
      <Glyph name={glyph} />
    </FlatPressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER_RADIUS },
});
