import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BORDER_WIDTH, useColors } from '../theme';
import { Glyph } from './Glyph';

interface Props {
  isChecked: boolean;
  isRound?: boolean;
}

export function CheckMark({ isChecked, isRound = false }: Props): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.box,
        isRound && styles.round,
        { borderColor: colors.foreground },
        isChecked && { backgroundColor: colors.foreground },
      ]}
    >
      {isChecked && <Glyph name="check" tone="background" />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER_WIDTH,
    borderRadius: 6,
  },
  round: { borderRadius: 14 },
});
