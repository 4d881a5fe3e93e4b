import { isOwnerModeActive, selectDeviceStatus } from '../../entities/device-status';
import { markLocked, selectIsLocked, selectRelockTimeoutMs } from '../../entities/kiosk-settings';
import {
  readPinRecord,
  selectHasRecoveryCode,
  selectIsDefaultPin,
  storeDefaultPinRecord,
} from '../../entities/pin';
import type { AppThunk } from '../../shared/state';

export type LockRequirement = 'privatePin' | 'recoveryCode';

/** Safe mode cannot remove a device owner, so locking one needs both ways back in. */
export function selectMissingLockRequirement(state: RootState): LockRequirement | null {
  if (!isOwnerModeActive(selectDeviceStatus(state))) {
    return null;
  }
  if (selectIsDefaultPin(state)) {
    return 'privatePin';
  }
  return selectHasRecoveryCode(state) ? null : 'recoveryCode';
}

export type LockResult = 'locked' | 'saveFailed' | 'pinUnreadable' | 'requirementMissing';

export function lockKiosk(): AppThunk<LockResult> {
  return (_dispatch, getState, services) =>
    services.enqueuePinTask(async () => {
      const state = getState();
      if (selectIsLocked(state)) {
        return 'locked';
      }
      if (selectMissingLockRequirement(state) !== null) {
        return 'requirementMissing';
      }
      if (selectIsDefaultPin(state)) {
        // Retries the write of the start-up, or of a PIN change's rollback, in case it failed.
        await storeDefaultPinRecord(services);
      } else if (
        !selectHasRecoveryCode(state) &&
        (await readPinRecord(services.pinStorage)).status !== 'found'
      ) {
        return 'pinUnreadable';
      }
      return (await services.saveAdminActions([markLocked()])) ? 'locked' : 'saveFailed';
    });
}

/** Locks even if the state cannot be saved, because nobody is there to read an error. */
export function relockKiosk(): AppThunk {
  return (_dispatch, getState, { enqueuePinTask, applyActions }) =>
    enqueuePinTask(async () => {
      if (selectRelockTimeoutMs(getState()) !== null) {
        await applyActions([markLocked()]);
      }
    });
}
