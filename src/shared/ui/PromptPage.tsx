import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SIDE_MARGIN } from '../theme';
import { SafeFrame } from './SafeFrame';
import { useWindowLayout } from './useWindowLayout';

interface Props {
  /** Centered in the free space. */
  message: ReactNode;
  controls: ReactNode;
  /** Stays on the screen when the rest has to scroll. */
  footer: ReactNode;
}

/** A screen without a header: a message above its controls, or beside them in landscape. */
export function PromptPage({ message, controls, footer }: Props): ReactElement {
  const { isShortLandscape, isTablet } = useWindowLayout();
  return (
    <SafeFrame isFullWidth>
      <ScrollView contentContainerStyle={styles.scrollContent}>
        <View style={isShortLandscape ? styles.row : [styles.column, isTablet && styles.compact]}>
          <View style={[styles.message, isShortLandscape && styles.half]}>{message}</View>
          <View style={[styles.controls, isShortLandscape && styles.half]}>{controls}</View>
        </View>
      </ScrollView>
      <View style={styles.footer}>{footer}</View>
    </SafeFrame>
  );
}

const styles = StyleSheet.create({
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SIDE_MARGIN,
    paddingTop: 12,
  },
  column: { flexGrow: 1, width: '100%', maxWidth: 420, gap: 12 },
  compact: { flexGrow: 0, gap: 40 },
  row: { width: '100%', maxWidth: 760, flexDirection: 'row', alignItems: 'center', gap: 24 },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12 },
  controls: { gap: 12 },
  footer: {
    alignItems: 'center',
    paddingHorizontal: SIDE_MARGIN,
    paddingTop: 4,
    paddingBottom: 12,
  },
});
