import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { BORDER_WIDTH, SHORT_SPRING, useColors } from '../theme';
import { PressableRow, type PressableRowProps } from './ListRow';

const THUMB_TRAVEL = 22;

function ToggleIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const colors = useColors();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, SHORT_SPRING) }],
  }));
  const trackColors = isOn
    ? { borderColor: colors.foreground, backgroundColor: colors.foreground }
    : { borderColor: colors.secondaryText };
  const thumbColor = { backgroundColor: isOn ? colors.background : colors.secondaryText };
  return (
    <View style={[styles.track, trackColors]}>
      <Animated.View style={[styles.thumb, thumbColor, thumbPosition]} />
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
});
