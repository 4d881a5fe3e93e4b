import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MAX_HOME_TITLE_LENGTH,
  selectPreferences,
  updatePreferences,
  useFormDraft,
} from '../../entities/kiosk-settings';
import { useAsyncAction } from '../../shared/lib';
import { saveChanges, useAppDispatch, useAppSelector } from '../../shared/state';
import { ActionButton, Dialog, TextField } from '../../shared/ui';
import { DiscardDialog } from '../../widgets/editor-page';

export function HomeTitleDialog({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const savedTitle = useAppSelector(selectPreferences).homeTitle;
  const [input, setInput] = useState(savedTitle);
  const [saveError, setSaveError] = useState<string>();
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
  const homeTitle = input.trim();
  const isTooLong = homeTitle.length > MAX_HOME_TITLE_LENGTH;
  const hasChanges = homeTitle !== savedTitle;
  useFormDraft(hasChanges);

  const save = useAsyncAction(async () => {
    if (isTooLong) {
      return;
    }
    if (await dispatch(saveChanges(updatePreferences({ homeTitle })))) {
      onDismiss();
    } else {
      setSaveError(t('errors.saveFailed'));
    }
  });

  if (isAskingToDiscard) {
    return (
      <DiscardDialog onKeepEditing={() => setIsAskingToDiscard(false)} onDiscard={onDismiss} />
    );
  }
  return (
    <Dialog
      title={t('appearance.homeTitle')}
      onDismiss={onDismiss}
      onBack={hasChanges ? () => setIsAskingToDiscard(true) : onDismiss}
    >
      <TextField
        label={t('appearance.titleField')}
        value={input}
        onChangeText={setInput}
        onSubmitEditing={() => save.run()}
        hint={t('appearance.titleHint')}
        error={
          isTooLong ? t('appearance.titleTooLong', { limit: MAX_HOME_TITLE_LENGTH }) : saveError
        }
        autoFocus
      />
      <ActionButton
        label={t('common.save')}
        onPress={save.run}
        isBusy={save.isRunning}
        isDisabled={isTooLong}
      />
    </Dialog>
  );
}
