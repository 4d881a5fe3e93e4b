import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

/** Numbers each line of `text`. */
export function StepList({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.list}>
      {text.split('\n').map((step, index) => (
        <View key={step} style={styles.step}>
          <AppText variant="strong" style={styles.number}>
            {index + 1}.
          </AppText>
          <AppText>{step}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
  step: { flexDirection: 'row', gap: 8 },
  number: { flexShrink: 0 },
});
