import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Dialog } from '../../shared/ui';

interface Props {
  message?: string;
  onKeepEditing: () => void;
  onDiscard: () => void;
}

export function DiscardDialog({ message, onKeepEditing, onDiscard }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('discard.title')}
      message={message ?? t('discard.message')}
      dismissLabel={t('common.keepEditing')}
      onDismiss={onKeepEditing}
    >
      <ActionButton label={t('discard.confirm')} variant="secondary" onPress={onDiscard} />
    </Dialog>
  );
}
