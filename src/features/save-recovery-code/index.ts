import { createSecretHash, selectIsDefaultPin, setRecoveryCode } from '../../entities/pin';
import { logError } from '../../shared/lib';
import type { AppThunk } from '../../shared/state';

/** Makes `code` the recovery code. Until this resolves to true, the previous code stays valid. */
export function saveRecoveryCode(code: string): AppThunk<boolean> {
  return (_dispatch, getState, { kioskNative, enqueuePinTask, saveAdminActions }) =>
    enqueuePinTask(async () => {
      if (selectIsDefaultPin(getState())) {
        return false;
      }
      try {
        return await saveAdminActions([setRecoveryCode(await createSecretHash(kioskNative, code))]);
      } catch (error) {
        logError('saveRecoveryCode', error);
        return false;
      }
    });
}
