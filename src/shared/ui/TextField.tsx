import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { BORDER_WIDTH, CORNER_RADIUS, MIN_TARGET_SIZE, TEXT_STYLES, useColors } from '../theme';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shows `label` as the placeholder, after this glyph, and not above the field. */
  inlineGlyph?: GlyphName;
  hint?: string;
  error?: string;
  trailing?: ReactElement;
  onFocusChange?: (isFocused: boolean) => void;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  inlineGlyph,
  hint,
  error,
  trailing,
  onFocusChange,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.foreground : colors.surface;
  const borderColor = error ? colors.errorText : validBorderColor;
  const note = error ?? hint;

  function changeFocus(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <View style={styles.field}>
      {!inlineGlyph && <AppText variant="control">{label}</AppText>}
      <View style={[styles.frame, { backgroundColor: colors.surface, borderColor }]}>
        {inlineGlyph && <Glyph name={inlineGlyph} />}
        <TextInput
          aria-label={label}
          accessibilityHint={note}
          placeholder={inlineGlyph && label}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.foreground}
          selectionColor={colors.softShadow}
          autoCorrect={false}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          style={[styles.input, { color: colors.foreground }]}
          {...inputProps}
        />
        {trailing}
      </View>
      <View aria-live="polite">
        {note ? (
          <AppText
            role={error ? 'alert' : undefined}
            variant="detail"
            tone={error ? 'errorText' : 'secondaryText'}
          >
            {note}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    borderWidth: BORDER_WIDTH,
    borderRadius: CORNER_RADIUS,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.rowTitle.fontSize,
    // The frame shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
