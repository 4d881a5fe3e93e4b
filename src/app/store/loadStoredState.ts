import { markLocked, selectRelockTimeoutMs, setWasReset } from '../../entities/kiosk-settings';
import { DEFAULT_PIN, matchesSecret, readPinRecord, setIsDefaultPin } from '../../entities/pin';
import { tryOperation } from '../../shared/lib';
import type { AppThunk } from '../../shared/state';
import { restoreState } from './rootReducer';
import { parseStateFile } from './stateFile';

/** Starts from the defaults without unlocking the device or bringing back the default PIN. */
function resetState(isFileDamaged: boolean): AppThunk {
  return async (_dispatch, _getState, { kioskNative, pinStorage, stateStore, applyActions }) => {
    const wasLocked = await kioskNative.hasSavedPolicy();
    const stored = await readPinRecord(pinStorage);
    if (stored.status === 'unreadable' && !wasLocked) {
      throw new Error('resetState failed: the keychain cannot show whether a private PIN exists');
    }
    // Under a saved policy, a keychain that returns nothing is a fault and not a first run.
    const isDefaultPin =
      stored.status === 'found' ? matchesSecret(stored.record, DEFAULT_PIN) : !wasLocked;
    const shouldLock = wasLocked || !isDefaultPin;

    if (isFileDamaged) {
      await tryOperation('preserveDamagedFile', () => stateStore.preserveDamagedFile());
    }
    await applyActions([
      setIsDefaultPin(isDefaultPin),
      setWasReset(isFileDamaged || shouldLock),
      ...(shouldLock ? [markLocked()] : []),
    ]);
  };
}

/** Rejects, with nothing overwritten, if storage cannot be read. */
export function loadStoredState(): AppThunk {
  return async (dispatch, getState, { stateStore, applyActions, markStateWritten }) => {
    const text = await stateStore.read();
    const storedState = text === null ? null : parseStateFile(text);
    if (storedState === null) {
      await dispatch(resetState(text !== null));
      return;
    }
    dispatch(restoreState(storedState));
    markStateWritten();
    if (selectRelockTimeoutMs(getState()) !== null) {
      // The process that knew the time of the last activity is gone.
      await applyActions([markLocked()]);
    }
  };
}
