import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER_RADIUS } from '../theme';
import { AppText, type Tone } from './AppText';
import { FlatPressable } from './FlatPressable';
import { Glyph, type GlyphName } from './Glyph';

interface Props {
  label: string;
  onPress: () => void;
  glyph?: GlyphName;
  tone?: Tone;
}

export function TextButton({ label, onPress, glyph, tone }: Props): ReactElement {
  return (
    <FlatPressable aria-label={label} onPress={onPress} style={styles.button}>
      {glyph && <Glyph name={glyph} tone={tone} />}
      <AppText variant="strong" tone={tone} isCentered>
        {label}
      </AppText>
    </FlatPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: CORNER_RADIUS,
  },
});
