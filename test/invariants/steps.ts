import fc from 'fast-check';
import { CALCULATOR, MAPS, NOTES } from '../../dev/device';
import {
  TEST_DEFAULT_PIN,
  TEST_PRIVATE_PIN,
  TEST_RECOVERY_CODE,
  TEST_SECOND_PRIVATE_PIN,
  TEST_SECOND_RECOVERY_CODE,
  TEST_WRONG_PIN,
  TEST_WRONG_RECOVERY_CODE,
} from '../../dev/testPins';
import { FAULT_KINDS, type Interruption } from './CallScheduler';

const PRIVATE_PINS = [TEST_PRIVATE_PIN, TEST_SECOND_PRIVATE_PIN];
export const PINS = [TEST_DEFAULT_PIN, ...PRIVATE_PINS];
export const RECOVERY_CODES = [TEST_RECOVERY_CODE, TEST_SECOND_RECOVERY_CODE];
export const APPS = [CALCULATOR, NOTES, MAPS];
export const PACKAGE_NAMES = APPS.map(app => app.packageName);

/** Stands for the PIN or code that is in force when the action is dispatched. */
export const CURRENT_SECRET = 'current';

export type Action =
  | { type: 'enterPin' | 'confirmPin' | 'enterCode'; secret: string }
  | { type: 'changePin'; secret: string; newPin: string }
  | { type: 'resetPin'; newPin: string }
  | { type: 'saveCode'; code: string }
  | { type: 'saveApps'; packageNames: string[] }
  | { type: 'lock' | 'relock' | 'exit' | 'resume' };

export type Damage = 'truncateFile' | 'deleteFile' | 'truncatePinRecord' | 'deletePinRecord';

export type DeviceEvent =
  | { type: 'none' | 'kill' | 'reboot' | 'breakKeychain' }
  | { type: 'advanceTime' | 'moveWallClock'; deltaMs: number }
  | { type: 'damage'; damage: Damage };

/** An event, then a start of the app unless it is running, then `actions`, all at once. */
export interface Step {
  event: DeviceEvent;
  startInterruption: Interruption;
  actions: Action[];
  actionInterruption: Interruption;
}

export interface Sequence {
  /** Null is a new installation. */
  initialKiosk: {
    mode: 'LOCKED' | 'UNLOCKED';
    pin: string;
    hasRecoveryCode: boolean;
    failedAttempts: number;
    autoRelockMinutes: 0 | 1;
  } | null;
  steps: Step[];
}

function pickWeighted<Value>(...entries: [number, fc.Arbitrary<Value>][]): fc.Arbitrary<Value> {
  return fc.oneof(...entries.map(([weight, arbitrary]) => ({ weight, arbitrary })));
}

const pin = fc.oneof(fc.constant(CURRENT_SECRET), fc.constantFrom(TEST_WRONG_PIN, ...PINS));
const code = fc.oneof(
  fc.constant(CURRENT_SECRET),
  fc.constantFrom(TEST_WRONG_RECOVERY_CODE, ...RECOVERY_CODES),
);
const newPin = fc.constantFrom(...PRIVATE_PINS);

const action = pickWeighted<Action>(
  [5, fc.record({ type: fc.constant('enterPin'), secret: pin })],
  [1, fc.record({ type: fc.constant('confirmPin'), secret: pin })],
  [3, fc.record({ type: fc.constant('enterCode'), secret: code })],
  [4, fc.record({ type: fc.constant('changePin'), secret: pin, newPin })],
  [3, fc.record({ type: fc.constant('resetPin'), newPin })],
  [2, fc.record({ type: fc.constant('saveCode'), code: fc.constantFrom(...RECOVERY_CODES) })],
  [
    2,
    fc.record({ type: fc.constant('saveApps'), packageNames: fc.shuffledSubarray(PACKAGE_NAMES) }),
  ],
  [3, fc.constant({ type: 'lock' })],
  [3, fc.record({ type: fc.constantFrom('relock', 'exit', 'resume') })],
);

const actions = pickWeighted<Action[]>(
  [3, fc.array(action, { minLength: 1, maxLength: 3 })],
  [1, action.map(tappedAction => [tappedAction, tappedAction])],
);

const DAY_MS = 86_400_000;

const event = pickWeighted<DeviceEvent>(
  [10, fc.constant({ type: 'none' })],
  [4, fc.record({ type: fc.constantFrom('kill', 'reboot') })],
  [1, fc.constant({ type: 'breakKeychain' })],
  [
    3,
    fc.record({
      type: fc.constant('advanceTime'),
      deltaMs: fc.constantFrom(1, 9_999, 29_999, 30_000, 60_000, 600_000),
    }),
  ],
  [
    2,
    fc.record({
      type: fc.constant('moveWallClock'),
      deltaMs: fc.constantFrom(DAY_MS, -365 * DAY_MS),
    }),
  ],
  [
    2,
    fc.record({
      type: fc.constant('damage'),
      damage: pickWeighted<Damage>(
        [3, fc.constantFrom('truncateFile', 'deleteFile')],
        [1, fc.constantFrom('truncatePinRecord', 'deletePinRecord')],
      ),
    }),
  ],
);

const fault = fc.record({
  kind: fc.constantFrom(...FAULT_KINDS),
  skipCount: fc.constantFrom(0, 0, 0, 1, 1, 2, 3),
  failureCount: fc.constantFrom(1, 2, Infinity),
});

function createInterruption(maxCallIndex: number): fc.Arbitrary<Interruption> {
  const crash = fc.record({ callIndex: fc.nat(maxCallIndex), isAfterEffect: fc.boolean() });
  return fc.record({
    faults: fc.array(fault, { maxLength: 3 }),
    crash: pickWeighted<Interruption['crash']>([3, fc.constant(null)], [1, crash]),
    callOrder: fc.nat(11),
  });
}

const step: fc.Arbitrary<Step> = fc.record({
  event,
  startInterruption: createInterruption(14),
  actions,
  actionInterruption: createInterruption(8),
});

export const sequenceArbitrary: fc.Arbitrary<Sequence> = fc.record({
  initialKiosk: fc.option(
    fc.record({
      mode: fc.constantFrom('LOCKED', 'UNLOCKED'),
      pin: fc.constantFrom(...PINS),
      hasRecoveryCode: fc.boolean(),
      failedAttempts: fc.constantFrom(0, 3, 4, 9),
      autoRelockMinutes: fc.constantFrom(0, 1),
    }),
  ),
  steps: fc.array(step, { minLength: 1, maxLength: 12, size: 'max' }),
});
