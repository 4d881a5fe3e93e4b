import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BORDER_WIDTH, CORNER_RADIUS, SHORT_SPRING, SIDE_MARGIN, useColors } from '../theme';
import { AppText } from './AppText';
import { ShadowPlate } from './ShadowPlate';
import { Stack } from './Stack';
import { TextButton } from './TextButton';

interface Props {
  title: string;
  message?: string;
  children?: ReactNode;
  onDismiss: () => void;
  /** Called by the system's Back. Default: `onDismiss`. */
  onBack?: () => void;
  dismissLabel?: string;
}

/** Visible while mounted. */
export function Dialog({
  title,
  message,
  children,
  onDismiss,
  onBack = onDismiss,
  dismissLabel,
}: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const scale = useSharedValue(0.94);
  const entryStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => scale.set(withSpring(1, SHORT_SPRING)), [scale]);

  const safePadding = {
    paddingTop: insets.top + SIDE_MARGIN,
    paddingBottom: insets.bottom + SIDE_MARGIN,
  };
  const panelColors = { backgroundColor: colors.background, borderColor: colors.foreground };

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onBack}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrollContent, safePadding]}
        >
          <Animated.View style={[styles.frame, entryStyle]}>
            <ShadowPlate color={colors.foreground} />
            <View style={[styles.panel, panelColors]}>
              <Stack gap={8}>
                <AppText role="heading" variant="heading">
                  {title}
                </AppText>
                {message ? <AppText tone="secondaryText">{message}</AppText> : null}
              </Stack>
              {children}
              <View style={styles.dismiss}>
                <TextButton label={dismissLabel ?? t('common.cancel')} onPress={onDismiss} />
              </View>
            </View>
          </Animated.View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SIDE_MARGIN,
  },
  dismiss: { marginTop: -8, marginBottom: -12 },
  frame: { width: '100%', maxWidth: 400 },
  panel: {
    gap: 16,
    padding: SIDE_MARGIN,
    borderWidth: BORDER_WIDTH,
    borderRadius: CORNER_RADIUS,
  },
});
