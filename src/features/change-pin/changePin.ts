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
 * - `unconfirmed`: exactly one of the two is in force, and the keychain does not say which. After
 *   `resetPin` it can be neither, and the recovery code is still valid.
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
    // A file that is behind the state in memory would let the keychain write commit by itself.
    if (!(await services.saveAdminActions([setIsDefaultPin(true)]))) {
      return 'saveFailed';
    }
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

/** A damaged Keystore key refuses every write until it is deleted. */
async function recreatePinRecord(
  pinStorage: PinStorage,
  record: SecretHash,
): Promise<PinWriteStatus> {
  await tryOperation('clearPinRecord', () => pinStorage.clear());
  return (await writePinRecord(pinStorage, record)) ? 'changed' : 'unconfirmed';
}

function writeNewPin(
  newPin: string,
  { canRecreateRecord }: { canRecreateRecord: boolean },
): AppThunk<PinWriteStatus> {
  return async (dispatch, getState, { kioskNative, pinStorage }) => {
    let record: SecretHash;
    try {
      record = await createSecretHash(kioskNative, newPin);
    } catch (error) {
      logError('createSecretHash', error);
      return 'keychainRefused';
    }
    if (selectIsDefaultPin(getState())) {
      return dispatch(replaceDefaultPin(record));
    }
    const status = await replacePrivatePin(pinStorage, record);
    return status === 'unconfirmed' && canRecreateRecord
      ? recreatePinRecord(pinStorage, record)
      : status;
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
        ? createResult(await dispatch(writeNewPin(newPin, { canRecreateRecord: false })))
        : verification;
    });
}

/** Sets a new PIN after an unlock with the recovery code, which stays valid until this succeeds. */
export function resetPin(newPin: string): AppThunk<PinChangeResult> {
  return (dispatch, getState, { enqueuePinTask, applyActions }) =>
    enqueuePinTask(async () => {
      if (!selectCanResetPin(getState())) {
        return createResult('saveFailed');
      }
      const status = await dispatch(writeNewPin(newPin, { canRecreateRecord: true }));
      if (status === 'changed') {
        // The code may have been read out to the person holding the device.
        await applyActions([setRecoveryCode(null), setCanResetPin(false)]);
      }
      return createResult(status);
    });
}
