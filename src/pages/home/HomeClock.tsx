import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { selectDeviceStatus } from '../../entities/device-status';
import { formatClockTime, formatLongDate } from '../../shared/i18n';
import { useDependencies, useKioskEvent } from '../../shared/platform';
import { useAppSelector } from '../../shared/state';
import { AppText } from '../../shared/ui';

const MINUTE_MS = 60_000;

function useCurrentMinute(): number {
  const { clock } = useDependencies();
  const [epochMs, setEpochMs] = useState(() => clock.getEpochMs());

  useKioskEvent('visibilityChanged', ({ isVisible }) => {
    if (isVisible) {
      setEpochMs(clock.getEpochMs());
    }
  });
  useEffect(() => {
    const timer = setTimeout(
      () => setEpochMs(clock.getEpochMs()),
      MINUTE_MS - (epochMs % MINUTE_MS),
    );
    return () => clearTimeout(timer);
  }, [clock, epochMs]);

  return epochMs;
}

export function HomeClock(): ReactElement {
  const { i18n } = useTranslation();
  const uses24HourClock = useAppSelector(state => selectDeviceStatus(state).uses24HourClock);
  const epochMs = useCurrentMinute();
  const { digits, dayPeriod } = formatClockTime(epochMs, i18n.language, uses24HourClock);

  return (
    <View accessible>
      <View style={styles.time}>
        <AppText variant="clock">{digits}</AppText>
        {dayPeriod ? <AppText variant="strong">{dayPeriod}</AppText> : null}
      </View>
      <AppText tone="secondaryText">{formatLongDate(epochMs, i18n.language)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  time: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
});
