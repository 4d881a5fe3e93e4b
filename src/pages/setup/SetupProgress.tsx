import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { REQUIREMENT_COUNT } from '../../entities/device-status';
import { useColors } from '../../shared/theme';

export function SetupProgress({ doneCount }: { doneCount: number }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-live="polite"
      aria-label={t('setup.progress', { doneCount, totalCount: REQUIREMENT_COUNT })}
      style={styles.bar}
    >
      {Array.from({ length: REQUIREMENT_COUNT }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < doneCount ? colors.foreground : colors.surface },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 4 },
  segment: { flex: 1, height: 10 },
});
