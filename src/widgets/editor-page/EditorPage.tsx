import { useNavigation } from '@react-navigation/native';
import type { UnknownAction } from '@reduxjs/toolkit';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { clearDraft, selectDrafts, type Drafts } from '../../entities/kiosk-settings';
import { useAsyncAction } from '../../shared/lib';
import { useClosePage } from '../../shared/navigation';
import { useAppDispatch, useAppSelector } from '../../shared/state';
import { ActionButton, Page, useSaveChanges, useToast } from '../../shared/ui';
import { DiscardPrompt } from './DiscardPrompt';

interface Props {
  title: string;
  draftName: keyof Drafts;
  /** Returns the actions that turn the draft into saved state. */
  buildSaveActions: () => UnknownAction[];
  /** Shown on the save button if above 0. */
  changeCount?: number;
  isScrollable?: boolean;
  children: ReactNode;
}

/** A page that edits a draft, with a save button and a prompt before the draft is discarded. */
export function EditorPage({
  draftName,
  buildSaveActions,
  changeCount = 0,
  children,
  ...pageProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closePage = useClosePage();
  const dispatch = useAppDispatch();
  const saveChanges = useSaveChanges();
  const showToast = useToast();
  const hasChanges = useAppSelector(state => selectDrafts(state)[draftName] !== undefined);

  const save = useAsyncAction(async () => {
    if (await saveChanges(...buildSaveActions(), clearDraft(draftName))) {
      showToast('success', t('common.saved'));
      closePage();
    }
  });

  const saveButton = (
    <ActionButton
      label={changeCount > 0 ? t('common.saveChanges', { count: changeCount }) : t('common.save')}
      onPress={save.run}
      isBusy={save.isRunning}
      isDisabled={!hasChanges}
    />
  );

  return (
    <Page onBack={navigation.goBack} footer={saveButton} {...pageProps}>
      {children}
      <DiscardPrompt hasChanges={hasChanges} onDiscard={() => dispatch(clearDraft(draftName))} />
    </Page>
  );
}
