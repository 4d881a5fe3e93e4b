import { selectCanResetPin, selectIsLocked, setCanResetPin } from '../../entities/kiosk-settings';
import {
  createSecretHash,
  isPinRecordStored,
  readPinRecord,
  selectIsDefaultPin,
  setIsDefaultPin,
  setRecoveryCode,
  storeDefaultPinRecord,
  verifyPin,
  writePinRecord,
  type SecretHash,
  type VerificationFailure,
} from '../../entities/pin';
import { logError, tryOperation } from '../../shared/lib';
import type { PinStorage } from '../../shared/platform';
import type { AppThunk } from '../../shared/state';

/**
 * - `keychainRefused`, `saveFailed`: the previous PIN is still in force.
 * - `unconfirmed`: exactly one of the two is in force, and the keychain does not say which.
 */
export type PinWriteFailure = 'keychainRefused' | 'saveFailed' | 'unconfirmed';
type PinWriteStatus = 'changed' | PinWriteFailure;

/** `changed` means that the new PIN was read back and is in force. */
export type PinChangeResult =
  { status: 'changed' } | { status: 'writeFailed'; failure: PinWriteFailure } | VerificationFailure;

function createResult(status: PinWriteStatus): PinChangeResult {
  return status === 'changed' ? { status } : { status: 'writeFailed', failure: status };
}

/** The state file commits this change: until `isDefaultPin` is saved, the keychain is ignored. */
function replaceDefaultPin(record: SecretHash): AppThunk<PinWriteStatus> {
  return async (_dispatch, _getState, services) => {
    const isWritten = await writePinRecord(services.pinStorage, record);
    if (isWritten && (await services.saveAdminActions([setIsDefaultPin(false)]))) {
      return 'changed';
    }
    await storeDefaultPinRecord(services);
    return isWritten ? 'saveFailed' : 'keychainRefused';
  };
}

/** The keychain write commits this change. */
async function replacePrivatePin(
  pinStorage: PinStorage,
  record: SecretHash,
): Promise<PinWriteStatus> {
  const previous = await readPinRecord(pinStorage);
  if (await writePinRecord(pinStorage, record)) {
    return 'changed';
  }
  const isPreviousInForce =
    previous.status === 'found' &&
    ((await isPinRecordStored(pinStorage, previous.record)) ||
      (await writePinRecord(pinStorage, previous.record)));
  return isPreviousInForce ? 'keychainRefused' : 'unconfirmed';
}

function writeNewPin(newPin: string): AppThunk<PinWriteStatus> {
  return async (dispatch, getState, { kioskNative, pinStorage }) => {
    let record: SecretHash;
    try {
      record = await createSecretHash(kioskNative, newPin);
    } catch (error) {
      logError('createSecretHash', error);
      return 'keychainRefused';
    }
    return selectIsDefaultPin(getState())
      ? dispatch(replaceDefaultPin(record))
      : replacePrivatePin(pinStorage, record);
  };
}

/** `newPin` must have passed `validatePinForm`. A wrong `currentPin` counts toward the lockout. */
export function changePin(currentPin: string, newPin: string): AppThunk<PinChangeResult> {
  return (dispatch, getState, { enqueuePinTask }) =>
    enqueuePinTask(async () => {
      if (selectIsLocked(getState())) {
        return createResult('saveFailed');
      }
      const verification = await dispatch(verifyPin(currentPin));
      return verification.status === 'correct'
        ? createResult(await dispatch(writeNewPin(newPin)))
        : verification;
    });
}

/** Sets a new PIN after an unlock with the recovery code, which stays valid until this succeeds. */
export function resetPin(newPin: string): AppThunk<PinChangeResult> {
  return (dispatch, getState, { enqueuePinTask, pinStorage, applyActions }) =>
    enqueuePinTask(async () => {
      if (!selectCanResetPin(getState())) {
        return createResult('saveFailed');
      }
      let status = await dispatch(writeNewPin(newPin));
      if (status === 'unconfirmed') {
        // A damaged Keystore key refuses every write until it is deleted.
        await tryOperation('clearPinRecord', () => pinStorage.clear());
        status = await dispatch(writeNewPin(newPin));
      }
      if (status === 'changed') {
        // The code may have been read out to the person holding the device.
        await applyActions([setRecoveryCode(null), setCanResetPin(false)]);
      }
      return createResult(status);
    });
}
