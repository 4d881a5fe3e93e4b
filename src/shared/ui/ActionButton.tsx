import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '../theme';
import { AppText } from './AppText';
import { RaisedPressable } from './RaisedPressable';

interface Props {
  label: string;
  onPress: () => void;
  /** `compact` is a secondary button sized for a list row. */
  variant?: 'primary' | 'secondary' | 'compact';
  /** Replaces `label` for TalkBack where several buttons share one label. */
  accessibleLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function ActionButton({
  label,
  variant = 'primary',
  accessibleLabel = label,
  ...pressableProps
}: Props): ReactElement {
  const colors = useColors();
  const isCompact = variant === 'compact';
  const tone = variant === 'primary' ? 'background' : 'foreground';
  return (
    <RaisedPressable
      label={accessibleLabel}
      isFilled={variant === 'primary'}
      faceStyle={isCompact ? styles.compactFace : styles.face}
      {...pressableProps}
    >
      {pressableProps.isBusy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      <AppText variant={isCompact ? 'control' : 'strong'} tone={tone} isCentered>
        {label}
      </AppText>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  face: { minHeight: 52, paddingHorizontal: 16, paddingVertical: 8 },
  compactFace: { paddingHorizontal: 12, paddingVertical: 4 },
});
