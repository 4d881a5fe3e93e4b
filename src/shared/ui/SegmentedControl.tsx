import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BORDER_WIDTH, CORNER_RADIUS, useColors } from '../theme';
import { AppText } from './AppText';
import { FlatPressable } from './FlatPressable';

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
      style={[styles.group, { borderColor: colors.foreground }]}
    >
      {values.map(value => {
        const isSelected = value === selectedValue;
        return (
          <FlatPressable
            key={value}
            role="radio"
            aria-label={getLabel(value)}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.foreground }]}
          >
            <AppText variant="control" tone={isSelected ? 'background' : 'foreground'} isCentered>
              {getLabel(value)}
            </AppText>
          </FlatPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH,
    borderRadius: CORNER_RADIUS,
  },
  segment: { flexGrow: 1, maxWidth: '100%', justifyContent: 'center', paddingHorizontal: 4 },
});
