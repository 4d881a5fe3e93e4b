import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { DISABLED_OPACITY, MIN_TARGET_SIZE, useColors } from '../theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A touch target without a border, tinted while pressed. */
export function FlatPressable({ onPress, style, ...pressableProps }: Props): ReactElement {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        pressed && { backgroundColor: colors.pressedSurface },
        pressableProps.disabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  disabled: { opacity: DISABLED_OPACITY },
});
