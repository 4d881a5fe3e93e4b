import type { UnknownAction } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { tryOperation, useAsyncAction } from '../lib';
import { saveChanges, useAppDispatch } from '../state';
import { useToast } from './Toast';

/** Returns a function that saves an administrator's change and tells the user if that fails. */
export function useSaveChanges(): (...actions: UnknownAction[]) => Promise<boolean> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return async (...actions) => {
    const isSaved = await dispatch(saveChanges(...actions));
    if (!isSaved) {
      showToast('error', t('errors.saveFailed'));
    }
    return isSaved;
  };
}

/** Returns a press handler for a native call. A failure is logged and shows `failureText`. */
export function useNativeAction(
  operationName: string,
  operation: () => Promise<unknown>,
  failureText: string,
): () => void {
  const showToast = useToast();
  return useAsyncAction(async () => {
    if (!(await tryOperation(operationName, operation))) {
      showToast('error', failureText);
    }
  }).run;
}
