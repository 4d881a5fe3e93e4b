import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SHADOW_DEPTH } from '../../shared/theme';
import { AppText, Glyph, GlyphButton, RaisedPressable, useWindowLayout } from '../../shared/ui';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface DigitKeyProps {
  digit: string;
  isDisabled: boolean;
  onDigit: (digit: string) => void;
}

const DigitKey = memo(function DigitKeyView({ digit, isDisabled, onDigit }: DigitKeyProps) {
  return (
    <RaisedPressable
      label={digit}
      isDisabled={isDisabled}
      onPress={() => onDigit(digit)}
      style={styles.key}
    >
      <AppText variant="digits">{digit}</AppText>
    </RaisedPressable>
  );
});

interface Props extends Omit<DigitKeyProps, 'digit'> {
  onDelete: () => void;
  onConfirm: () => void;
}

export function Keypad({ onDelete, onConfirm, ...keyProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { isTall } = useWindowLayout();
  const rowStyle = [styles.row, isTall && styles.tallRow];

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits[0]} style={rowStyle}>
          {digits.map(digit => (
            <DigitKey key={digit} digit={digit} {...keyProps} />
          ))}
        </View>
      ))}
      <View style={rowStyle}>
        <GlyphButton
          glyph="backspace"
          label={t('pinPad.delete')}
          isDisabled={keyProps.isDisabled}
          onPress={onDelete}
          style={[styles.key, styles.flatKey]}
        />
        <DigitKey digit="0" {...keyProps} />
        <RaisedPressable
          label={t('pinPad.confirm')}
          isFilled
          isDisabled={keyProps.isDisabled}
          onPress={onConfirm}
          style={styles.key}
        >
          <Glyph name="check" size={30} tone="background" />
        </RaisedPressable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { width: '100%', maxWidth: 300, alignSelf: 'center', gap: 10 },
  row: { flexDirection: 'row', gap: 10 },
  tallRow: { height: 70 },
  key: { flex: 1 },
  flatKey: { marginRight: SHADOW_DEPTH, marginBottom: SHADOW_DEPTH },
});
