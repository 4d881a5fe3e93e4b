import { useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { BORDER_WIDTH, SHORT_SPRING, useColors } from '../theme';
import { PressableRow, type PressableRowProps } from './ListRow';

const THUMB_TRAVEL = 22;

interface ThumbProps {
  isOn: boolean;
  color: string;
}

/** Mounts at the opposite end and slides from there. */
function SlidingThumb({ isOn, color }: ThumbProps): ReactElement {
  const offset = useSharedValue(isOn ? 0 : THUMB_TRAVEL);
  const position = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  useEffect(() => offset.set(withSpring(isOn ? THUMB_TRAVEL : 0, SHORT_SPRING)), [isOn, offset]);
  return <Animated.View style={[styles.thumb, { backgroundColor: color }, position]} />;
}

/** A plain view until `isOn` changes, because an animated one is slow to mount. */
function Thumb({ isOn, color }: ThumbProps): ReactElement {
  const [wasInitiallyOn] = useState(isOn);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && isOn !== wasInitiallyOn) {
    setHasChanged(true);
  }

  return hasChanged ? (
    <SlidingThumb isOn={isOn} color={color} />
  ) : (
    <View style={[styles.thumb, { backgroundColor: color }, isOn && styles.thumbOn]} />
  );
}

/** The colors show the new value first, and the thumb's animation starts in a later render. */
function ToggleIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const colors = useColors();
  const isThumbOn = useDeferredValue(isOn);
  const trackColors = isOn
    ? { borderColor: colors.foreground, backgroundColor: colors.foreground }
    : { borderColor: colors.secondaryText };
  return (
    <View style={[styles.track, trackColors]}>
      <Thumb isOn={isThumbOn} color={isOn ? colors.background : colors.secondaryText} />
    </View>
  );
}

export function ToggleRow(props: PressableRowProps & { isChecked: boolean }): ReactElement {
  return (
    <PressableRow role="switch" trailing={<ToggleIndicator isOn={props.isChecked} />} {...props} />
  );
}

const styles = StyleSheet.create({
  track: { width: 52, height: 30, padding: 3, borderRadius: 15, borderWidth: BORDER_WIDTH },
  thumb: { width: 20, height: 20, borderRadius: 10 },
  thumbOn: { transform: [{ translateX: THUMB_TRAVEL }] },
});
