import type { AppThunk } from '../../shared/state';
import { getRemainingAttempts, getRemainingLockoutMs } from './lockout';
import { readPinRecord } from './pinRecord';
import { DEFAULT_PIN } from './pinRules';
import { endLockout, recordFailedAttempt, resetFailedAttempts, setIsDefaultPin } from './pinSlice';
import { matchesSecret } from './secretHash';

export type VerificationFailure =
  | { status: 'wrong'; remainingAttempts: number }
  | { status: 'lockedOut' }
  | { status: 'keychainUnavailable' };

export type Verification = { status: 'correct' } | VerificationFailure;

/** Applies the lockout to one attempt. A failure is saved before the result is returned. */
function recordAttempt(isCorrect: boolean): AppThunk<Verification> {
  return async (_dispatch, getState, { clock, applyActions }) => {
    const now = clock.getMonotonicTime();
    if (getRemainingLockoutMs(getState().pin, now) > 0) {
      return { status: 'lockedOut' };
    }
    if (isCorrect) {
      await applyActions([resetFailedAttempts(), endLockout()]);
      return { status: 'correct' };
    }
    await applyActions([recordFailedAttempt({ epochMs: clock.getEpochMs(), now })]);
    const remainingAttempts = getRemainingAttempts(getState().pin.failedAttempts);
    return remainingAttempts > 0 ? { status: 'wrong', remainingAttempts } : { status: 'lockedOut' };
  };
}

/** Call inside `enqueuePinTask`. */
export function verifyPin(pin: string): AppThunk<Verification> {
  return async (dispatch, getState, { pinStorage, applyActions }) => {
    if (getState().pin.isDefaultPin) {
      return dispatch(recordAttempt(pin === DEFAULT_PIN));
    }
    const stored = await readPinRecord(pinStorage);
    if (stored.status !== 'found') {
      return { status: 'keychainUnavailable' };
    }
    const verification = await dispatch(recordAttempt(matchesSecret(stored.record, pin)));
    if (verification.status === 'correct' && pin === DEFAULT_PIN) {
      // A reset that could not read the keychain assumed a private PIN.
      await applyActions([setIsDefaultPin(true)]);
    }
    return verification;
  };
}

/** Call inside `enqueuePinTask`. */
export function verifyRecoveryCode(code: string): AppThunk<Verification> {
  return (dispatch, getState) => {
    const { recoveryCode } = getState().pin;
    return dispatch(recordAttempt(recoveryCode !== null && matchesSecret(recoveryCode, code)));
  };
}

/** Checks the PIN for an action that changes neither the PIN nor the mode. */
export function confirmPin(pin: string): AppThunk<Verification> {
  return (dispatch, _getState, { enqueuePinTask }) =>
    enqueuePinTask(() => dispatch(verifyPin(pin)));
}

/** Saves that a lockout has run out, so that a reboot does not start it again. */
export function clearExpiredLockout(): AppThunk {
  return (_dispatch, getState, { clock, applyActions, enqueuePinTask }) =>
    enqueuePinTask(async () => {
      const { pin } = getState();
      if (pin.lockoutStart !== null && getRemainingLockoutMs(pin, clock.getMonotonicTime()) === 0) {
        await applyActions([endLockout()]);
      }
    });
}
