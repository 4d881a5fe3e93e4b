import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { BORDER_WIDTH, CORNER_RADIUS, MIN_TARGET_SIZE, useColors } from '../theme';
import { AppText } from './AppText';

interface Props<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: Props<Value>): ReactElement {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { borderColor: colors.foreground, backgroundColor: colors.foreground }]}
    >
      {values.map(value => {
        const isSelected = value === selectedValue;
        const valueLabel = getLabel(value);
        return (
          <Pressable
            key={value}
            role="radio"
            aria-label={valueLabel}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={({ pressed }) => [
              styles.segment,
              !isSelected && { backgroundColor: pressed ? colors.surface : colors.background },
            ]}
          >
            <AppText variant="control" tone={isSelected ? 'background' : 'foreground'} isCentered>
              {valueLabel}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    // The group's color shows through the gaps as lines between the segments.
    gap: 1,
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH,
    borderRadius: CORNER_RADIUS,
  },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 4,
  },
});
