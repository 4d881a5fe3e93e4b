import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, useColors } from '../theme';

interface Props {
  children: ReactNode;
  isFullWidth?: boolean;
}

/** Keeps a screen clear of the system bars and the keyboard, in a centered column. */
export function SafeFrame({ children, isFullWidth = false }: Props): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const frameStyle = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  return (
    <View style={[styles.fill, frameStyle]}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, !isFullWidth && styles.column]}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
