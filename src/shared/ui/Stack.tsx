import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIDE_MARGIN } from '../theme';

interface Props {
  children: ReactNode;
  gap?: number;
}

export function Stack({ children, gap = 12 }: Props): ReactElement {
  return <View style={{ gap }}>{children}</View>;
}

/** A stack within the screen's side margins. List rows bring their own, so they go outside it. */
export function Inset({ children, gap = 16 }: Props): ReactElement {
  return <View style={[styles.inset, { gap }]}>{children}</View>;
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SIDE_MARGIN, paddingVertical: 8 },
});
