import { TEST_DEFAULT_PIN } from '../../dev/testPins';
import type { Action } from './steps';

/** The expected kiosk. This file states the specification's rules and imports none from `src`. */
export interface Model {
  isLocked: boolean;
  /** Null if the PIN is private and the keychain has lost its record. */
  pin: string | null;
  recoveryCode: string | null;
  failedAttempts: number;
  lockoutStartMs: number | null;
  packageNames: string[];
  /** Not stored. */
  canResetPin: boolean;
}

/** Real time, which no clock change affects. */
export interface Time {
  nowMs: number;
  bootMs: number;
}

export const FIRST_RUN_MODEL: Model = {
  isLocked: false,
  pin: TEST_DEFAULT_PIN,
  recoveryCode: null,
  failedAttempts: 0,
  lockoutStartMs: null,
  packageNames: [],
  canResetPin: false,
};

/** The delay after the 5th, 6th, ... failure. The last one repeats. */
const LOCKOUT_SECONDS = [30, 60, 120, 240, 480, 600];

/** A reboot starts the delay again, because the time before it cannot be measured. */
export function isLockedOut({ failedAttempts, lockoutStartMs }: Model, time: Time): boolean {
  const durationMs = (LOCKOUT_SECONDS[failedAttempts - 5] ?? 600) * 1000;
  return lockoutStartMs !== null && time.nowMs < Math.max(lockoutStartMs, time.bootMs) + durationMs;
}

export type Attempt = Extract<Action, { secret: string }>;

export function predictVerification(
  model: Model,
  attempt: Attempt,
  time: Time,
): { status: 'correct' | 'wrong' | 'lockedOut'; model: Model } {
  if (isLockedOut(model, time)) {
    return { status: 'lockedOut', model };
  }
  if (attempt.secret === (attempt.type === 'enterCode' ? model.recoveryCode : model.pin)) {
    return { status: 'correct', model: { ...model, failedAttempts: 0, lockoutStartMs: null } };
  }
  const failedAttempts = model.failedAttempts + 1;
  return failedAttempts < 5
    ? { status: 'wrong', model: { ...model, failedAttempts } }
    : { status: 'lockedOut', model: { ...model, failedAttempts, lockoutStartMs: time.nowMs } };
}

function predictAttempt(previous: Model, attempt: Attempt, time: Time): Model {
  if (attempt.type === 'changePin' && previous.isLocked) {
    return previous;
  }
  const { status, model } = predictVerification(previous, attempt, time);
  if (status !== 'correct' || attempt.type === 'confirmPin') {
    return model;
  }
  return attempt.type === 'changePin'
    ? { ...model, pin: attempt.newPin }
    : { ...model, isLocked: false, canResetPin: attempt.type === 'enterCode' };
}

/** Returns the kiosk after `action` has run to its end without a fault. */
export function predictAction(model: Model, action: Action, time: Time): Model {
  if ('secret' in action) {
    return predictAttempt(model, action, time);
  }
  switch (action.type) {
    case 'resetPin':
      return model.canResetPin
        ? { ...model, pin: action.newPin, recoveryCode: null, canResetPin: false }
        : model;
    case 'saveCode':
      return model.isLocked || model.pin === TEST_DEFAULT_PIN
        ? model
        : { ...model, recoveryCode: action.code };
    case 'saveApps':
      return model.isLocked ? model : { ...model, packageNames: action.packageNames };
    case 'lock':
    case 'relock':
      return { ...model, isLocked: true, canResetPin: false };
    default:
      return model;
  }
}

/**
 * Returns the kiosk after its state file is damaged or missing.
 *
 * Excluded, because the information no longer exists:
 * - The recovery code and the lockout are lost with the file.
 * - With no usable file, no saved policy and no keychain entry, the data counts as cleared.
 * - Only the file says that the PIN is the default. Without it the keychain's record is the PIN,
 *   also if the keychain had refused to store the default PIN's record.
 */
export function predictReset(evidence: {
  hasSavedPolicy: boolean;
  hasKeychainEntry: boolean;
  keychainPin: string | null;
}): Model {
  const { hasSavedPolicy, hasKeychainEntry, keychainPin } = evidence;
  if (!hasSavedPolicy && !hasKeychainEntry) {
    return FIRST_RUN_MODEL;
  }
  const isLocked = hasSavedPolicy || keychainPin !== TEST_DEFAULT_PIN;
  return { ...FIRST_RUN_MODEL, pin: keychainPin, isLocked };
}
