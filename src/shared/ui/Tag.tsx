import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme';
import { AppText, type Tone } from './AppText';

interface Props {
  text: string;
  tone?: Tone;
}

export function Tag({ text, tone = 'warningText' }: Props): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.tag, { borderColor: colors[tone] }]}>
      <AppText variant="label" tone={tone}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { maxWidth: '100%', paddingHorizontal: 4, borderWidth: 1, borderRadius: 4 },
});
