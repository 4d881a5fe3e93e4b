import {
  isOwnerModeActive,
  refreshDeviceStatus,
  selectDeviceStatus,
} from '../../entities/device-status';
import { disarmRelock, selectIsLocked, updatePreferences } from '../../entities/kiosk-settings';
import { tryOperation } from '../../shared/lib';
import type { AppThunk } from '../../shared/state';

/** Cancels automatic relock and undoes every device-owner policy. Unlocking has undone the rest. */
function prepareExit(): AppThunk<boolean> {
  return async (dispatch, getState, { applyActions, enqueuePinTask, syncEnforcement }) => {
    const isUnlocked = await enqueuePinTask(async () => {
      if (selectIsLocked(getState())) {
        return false;
      }
      await applyActions([disarmRelock(), updatePreferences({ blockSafeMode: false })]);
      return true;
    });
    const isSynced = await syncEnforcement();
    await dispatch(refreshDeviceStatus());
    // Without ownership no policy can be left behind, so a failed sync does not stop the exit.
    return isUnlocked && (isSynced || !isOwnerModeActive(selectDeviceStatus(getState())));
  };
}

export type ExitStep = 'openHomeSettings' | 'releaseAdmin' | 'releaseDeviceOwner';

export function runExitStep(step: ExitStep): AppThunk<boolean> {
  return async (dispatch, _getState, { kioskNative }) => {
    const isDone =
      (await dispatch(prepareExit())) && (await tryOperation(step, () => kioskNative[step]()));
    await dispatch(refreshDeviceStatus());
    return isDone;
  };
}
