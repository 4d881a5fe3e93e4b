import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SIDE_MARGIN, useColors } from '../theme';
import { ActionButton } from './ActionButton';
import { AppText, type Tone } from './AppText';
import { Glyph, type GlyphName } from './Glyph';

interface Props {
  glyph: GlyphName;
  glyphTone?: Tone;
  title: string;
  message?: string;
  children?: ReactNode;
}

/** Fills the free space of a screen that is empty or has failed. */
export function StatusMessage({ glyph, glyphTone, title, message, children }: Props): ReactElement {
  return (
    <View aria-live="polite" style={styles.container}>
      <Glyph name={glyph} size={84} tone={glyphTone} />
      <View accessible style={styles.texts}>
        <AppText variant="rowTitle" isCentered>
          {title}
        </AppText>
        {message ? (
          <AppText tone="secondaryText" isCentered>
            {message}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

interface RetryMessageProps {
  title: string;
  onRetry: () => void;
}

export function RetryMessage({ title, onRetry }: RetryMessageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusMessage glyph="caution" title={title}>
      <ActionButton variant="secondary" label={t('common.retry')} onPress={onRetry} />
    </StatusMessage>
  );
}

export function LoadingMessage({ label }: { label: string }): ReactElement {
  const colors = useColors();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.foreground} />
      <AppText tone="secondaryText" isCentered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    padding: SIDE_MARGIN,
  },
  texts: { alignSelf: 'stretch', gap: 8 },
});
