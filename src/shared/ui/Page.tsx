import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SIDE_MARGIN } from '../theme';
import { AppText } from './AppText';
import { GlyphButton } from './GlyphButton';
import { SafeFrame } from './SafeFrame';

interface Props {
  title: string;
  onBack?: () => void;
  /** The primary action, fixed at the bottom. */
  footer?: ReactNode;
  /** False if `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Page({
  title,
  onBack,
  footer,
  isScrollable = true,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <SafeFrame>
      <View style={styles.header}>
        {onBack && (
          <GlyphButton glyph="back" label={t('common.back')} onPress={onBack} style={styles.back} />
        )}
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      </View>
      {isScrollable ? (
        <ScrollView
          persistentScrollbar
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </SafeFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: 8,
    paddingVertical: 4,
    paddingHorizontal: SIDE_MARGIN,
  },
  back: { marginLeft: -12 },
  content: { flexGrow: 1, paddingBottom: 16 },
  footer: { gap: 12, paddingHorizontal: SIDE_MARGIN, paddingTop: 8, paddingBottom: 16 },
});
