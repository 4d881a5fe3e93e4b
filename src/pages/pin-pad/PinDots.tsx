import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { MIN_PIN_LENGTH } from '../../entities/pin';
import { BORDER_WIDTH, useColors } from '../../shared/theme';
import type { PinEntry } from './createPinEntry';

const SHAKE_OFFSETS = [-12, 12, -8, 8, 0];
const SHAKE_STEP_MS = 55;

interface Props {
  entry: PinEntry;
  /** The dots shake each time this increases. */
  rejectionCount: number;
}

export function PinDots({ entry, rejectionCount }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const digitCount = useSyncExternalStore(entry.addListener, () => entry.getPin().length);
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (rejectionCount > 0) {
      const steps = SHAKE_OFFSETS.map(target => withTiming(target, { duration: SHAKE_STEP_MS }));
      offset.set(withSequence(...steps));
    }
  }, [offset, rejectionCount]);

  return (
    <Animated.View
      accessible
      role="status"
      aria-live="polite"
      aria-label={t('pinPad.digitsEntered', { count: digitCount })}
      style={[styles.row, shakeStyle]}
    >
      {Array.from({ length: Math.max(digitCount, MIN_PIN_LENGTH) }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            { borderColor: colors.foreground },
            index < digitCount && { backgroundColor: colors.foreground },
          ]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { height: 32, flexDirection: 'row', alignItems: 'center', gap: 14 },
  dot: { width: 18, height: 18, borderRadius: 9, borderWidth: BORDER_WIDTH },
});
