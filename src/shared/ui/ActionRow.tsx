import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from './useWindowLayout';

interface Props {
  children: ReactNode;
  action: ReactNode;
}

/** Shows `action` beside `children`, or below them when the text is large. */
export function ActionRow({ children, action }: Props): ReactElement {
  const { hasLargeText } = useWindowLayout();
  return (
    <View style={hasLargeText ? styles.column : styles.row}>
      <View style={hasLargeText ? styles.fullWidth : styles.fill}>{children}</View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center' },
  column: { alignItems: 'flex-end', gap: 4 },
  fill: { flex: 1 },
  fullWidth: { width: '100%' },
});
