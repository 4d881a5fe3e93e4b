import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import {
  BORDER_WIDTH,
  CORNER_RADIUS,
  DISABLED_OPACITY,
  MIN_TARGET_SIZE,
  SHADOW_DEPTH,
  SHORT_SPRING,
  useColors,
} from '../theme';
import { ShadowPlate } from './ShadowPlate';

interface Props {
  label: string;
  onPress: () => void;
  children: ReactNode;
  isFilled?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  faceStyle?: StyleProp<ViewStyle>;
}

/** A bordered button that moves onto its shadow while pressed. */
export function RaisedPressable({
  label,
  onPress,
  children,
  isFilled = false,
  isDisabled = false,
  isBusy = false,
  style,
  faceStyle,
}: Props): ReactElement {
  const colors = useColors();
  const offset = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }, { translateY: offset.get() }],
  }));
  const faceColors = {
    backgroundColor: isFilled ? colors.foreground : colors.background,
    borderColor: colors.foreground,
  };

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => onPress()}
      onPressIn={() => offset.set(withSpring(SHADOW_DEPTH, SHORT_SPRING))}
      onPressOut={() => offset.set(withSpring(0, SHORT_SPRING))}
      // Without this, Android fades each child separately and the shadow shows through the face.
      needsOffscreenAlphaCompositing={isDisabled}
      style={[styles.pressable, isDisabled && styles.disabled, style]}
    >
      <ShadowPlate color={isFilled ? colors.softShadow : colors.foreground} />
      <Animated.View style={[styles.face, faceColors, faceStyle, pressStyle]}>
        {children}
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressable: { marginRight: SHADOW_DEPTH, marginBottom: SHADOW_DEPTH },
  disabled: { opacity: DISABLED_OPACITY },
  face: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderWidth: BORDER_WIDTH,
    borderRadius: CORNER_RADIUS,
  },
});
