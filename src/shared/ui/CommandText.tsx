import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, useColors } from '../theme';
import { AppText } from './AppText';

export function CommandText({ command }: { command: string }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.frame, { backgroundColor: colors.foreground }]}>
      <AppText selectable variant="caption" tone="background">
        {command}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginVertical: 4, padding: 12, borderRadius: CORNER_RADIUS },
});
