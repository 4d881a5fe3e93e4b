import assert from 'node:assert/strict';
import { TEST_DEFAULT_PIN } from '../../dev/testPins';
import type { PinChangeResult } from '../../src/features/change-pin';
import type { CallScheduler } from './CallScheduler';
import { predictAction, predictVerification, type Attempt, type Model } from './model';
import type { SimulatedDevice } from './SimulatedDevice';
import type { Action } from './steps';

export interface Completion {
  action: Action;
  result: unknown;
  /** The store's mode when the action resolved. */
  isLocked: boolean;
}

interface Context {
  device: SimulatedDevice;
  scheduler: CallScheduler;
}

const REFUSED_CHANGE = { status: 'writeFailed', failure: 'saveFailed' };

function isPinUnreadable(model: Model, { scheduler }: Context): boolean {
  return model.pin === null || scheduler.hasFailed('pinStorage.read');
}

function checkFailedPinWrite(
  model: Model,
  action: Extract<Action, { newPin: string }>,
  failure: string,
  { device, scheduler }: Context,
): Model {
  assert.ok(
    scheduler.hasFailed(
      'pinStorage.read',
      'pinStorage.write',
      'stateStore.write',
      'getRandomBytes',
    ),
    `invariant 3: failure=${failure} without a fault`,
  );
  if (failure !== 'unconfirmed') {
    return model;
  }
  const pin = device.readKeychainPin();
  // Excluded: a reset deletes a failing keychain entry to recreate it. Only the code works then.
  const allowedPins = [model.pin, action.newPin, ...(action.type === 'resetPin' ? [null] : [])];
  assert.ok(allowedPins.includes(pin), 'invariant 3: neither the old nor the new PIN is in force');
  return { ...model, pin };
}

function checkAttempt(
  model: Model,
  attempt: Attempt,
  result: PinChangeResult,
  context: Context,
): Model {
  const { time } = context.device;
  if (attempt.type === 'changePin' && model.isLocked) {
    assert.deepEqual(result, REFUSED_CHANGE);
    return model;
  }
  if (result.status === 'keychainUnavailable') {
    assert.ok(attempt.type !== 'enterCode', 'invariant 1: the code depends on the keychain');
    assert.ok(isPinUnreadable(model, context), 'invariant 1: a readable PIN was not checked');
    return model;
  }
  const expected = predictVerification(model, attempt, time);
  const status = ['changed', 'writeFailed'].includes(result.status) ? 'correct' : result.status;
  assert.equal(status, expected.status, `invariants 1, 2, 4, 8: wrong status=${status}`);
  return attempt.type === 'changePin' && result.status === 'writeFailed'
    ? checkFailedPinWrite(expected.model, attempt, result.failure, context)
    : predictAction(model, attempt, time);
}

function checkLock(model: Model, result: unknown, context: Context): void {
  if (result === 'locked') {
    const canUnlock = model.pin !== null || model.recoveryCode !== null;
    assert.ok(model.isLocked || canUnlock, 'locked although no PIN or code can unlock');
  } else if (result === 'pinUnreadable') {
    assert.ok(isPinUnreadable(model, context) && model.recoveryCode === null);
  } else {
    assert.ok(context.scheduler.hasFailed('stateStore.write'), `result=${result} without a fault`);
  }
}

/** Asserts that the model and the injected faults explain the result. Returns the next model. */
export function checkResult(model: Model, completion: Completion, context: Context): Model {
  const { action, result } = completion;
  if ('secret' in action) {
    return checkAttempt(model, action, result as PinChangeResult, context);
  }
  const predicted = predictAction(model, action, context.device.time);
  switch (action.type) {
    case 'resetPin': {
      const change = result as PinChangeResult;
      if (!model.canResetPin) {
        assert.deepEqual(change, REFUSED_CHANGE, 'invariant 1: PIN reset without the code');
        return model;
      }
      return change.status === 'writeFailed'
        ? checkFailedPinWrite(model, action, change.failure, context)
        : predicted;
    }
    case 'saveCode': {
      const isPermitted = !model.isLocked && model.pin !== TEST_DEFAULT_PIN;
      const hasFault = context.scheduler.hasFailed('stateStore.write', 'getRandomBytes');
      assert.ok(result ? isPermitted : !isPermitted || hasFault, `saveCode result=${result}`);
      return result ? predicted : model;
    }
    case 'saveApps':
      assert.ok(
        result
          ? !completion.isLocked
          : completion.isLocked || context.scheduler.hasFailed('stateStore.write'),
        `invariant 8: saveApps result=${result} with isLocked=${completion.isLocked}`,
      );
      return result ? { ...model, packageNames: action.packageNames } : model;
    case 'lock':
      checkLock(model, result, context);
      return result === 'locked' ? predicted : model;
    case 'relock':
      // The model leaves open whether automatic relock applies, as long as it never unlocks.
      return completion.isLocked ? predicted : model;
    default:
      return model;
  }
}
