import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BORDER_WIDTH, CORNER_RADIUS, useColors } from '../theme';
import { AppText } from './AppText';
import { FlatPressable } from './FlatPressable';
import { Glyph } from './Glyph';

interface Props {
  title: string;
  message?: string;
  children?: ReactNode;
  action?: { label: string; onPress: () => void };
  kind?: 'warning' | 'info';
}

export function Banner({
  title,
  message,
  children,
  action,
  kind = 'warning',
}: Props): ReactElement {
  const colors = useColors();
  const frameColors =
    kind === 'warning'
      ? { backgroundColor: colors.warningSurface, borderColor: colors.badge }
      : { backgroundColor: colors.surface, borderColor: colors.surface };
  return (
    <View aria-live="polite" style={[styles.banner, frameColors]}>
      <Glyph name={kind} />
      <View style={styles.content}>
        <AppText variant="strong">{title}</AppText>
        {message ? <AppText variant="detail">{message}</AppText> : null}
        {children}
        {action && (
          <FlatPressable aria-label={action.label} onPress={action.onPress} style={styles.action}>
            <AppText variant="caption" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </FlatPressable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 12,
    padding: 12,
    borderWidth: BORDER_WIDTH,
    borderRadius: CORNER_RADIUS,
  },
  content: { flex: 1, gap: 4 },
  action: { justifyContent: 'center', marginTop: -4, marginBottom: -12 },
  actionLabel: { textDecorationLine: 'underline' },
});
