import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SIDE_MARGIN } from '../theme';
import { AppText } from './AppText';

export function SectionLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText role="heading" variant="label" tone="secondaryText" style={styles.label}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: {
    flexShrink: 0,
    paddingHorizontal: SIDE_MARGIN,
    paddingTop: 20,
    paddingBottom: 4,
    textTransform: 'uppercase',
  },
});
