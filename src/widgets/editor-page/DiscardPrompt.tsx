import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Dialog } from '../../shared/ui';

interface Props {
  hasChanges: boolean;
  onDiscard?: () => void;
  message?: string;
}

/**
 * Asks before Back discards unsaved changes. Other ways out, such as the Home button or `pop`
 * after a save, pass through.
 */
export function DiscardPrompt({ hasChanges, onDiscard, message }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (action.type === 'GO_BACK') {
      setIsAsking(true);
    } else {
      navigation.dispatch(action);
    }
  });

  function discardChanges(): void {
    setIsAsking(false);
    onDiscard?.();
    navigation.dispatch(StackActions.pop());
  }

  if (!isAsking) {
    return null;
  }
  return (
    <Dialog
      title={t('discard.title')}
      message={message ?? t('discard.message')}
      dismissLabel={t('common.keepEditing')}
      onDismiss={() => setIsAsking(false)}
    >
      <ActionButton label={t('discard.confirm')} variant="secondary" onPress={discardChanges} />
    </Dialog>
  );
}
