import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, SHADOW_DEPTH } from '../theme';

/** The solid shadow of its parent. It is a view because `boxShadow` needs Android 9. */
export function ShadowPlate({ color }: { color: string }): ReactElement {
  return <View style={[styles.plate, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  plate: {
    position: 'absolute',
    top: SHADOW_DEPTH,
    left: SHADOW_DEPTH,
    right: -SHADOW_DEPTH,
    bottom: -SHADOW_DEPTH,
    borderRadius: CORNER_RADIUS,
  },
});
