import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import type { FakeDevice } from '../../dev/device';
import type { Model } from './model';
import type { SimulatedDevice } from './SimulatedDevice';
import { PACKAGE_NAMES, PINS, RECOVERY_CODES } from './steps';

const STORED_FIELDS = [
  'isLocked',
  'pin',
  'recoveryCode',
  'failedAttempts',
  'lockoutStartMs',
  'packageNames',
] as const;

/** Invariants 1 to 4: each stored value, which a restart would bring up, is one of `candidates`. */
export function checkStoredData(device: SimulatedDevice, candidates: Model[]): void {
  const file = device.readStateFile();
  if (file === null) {
    const allowedPins = [device.keychainPinAtStart, ...candidates.map(({ pin }) => pin)];
    assert.ok(allowedPins.includes(device.readKeychainPin()), 'invariant 3: unexpected PIN record');
    return;
  }
  const stored = device.describeState(file);
  for (const field of STORED_FIELDS) {
    const expectedValues = candidates.map(candidate => candidate[field]);
    assert.ok(
      expectedValues.some(value => isDeepStrictEqual(value, stored[field])),
      `stored ${field}=${stored[field]}, expected one of ${JSON.stringify(expectedValues)}`,
    );
  }
}

/** Invariant 6. */
export function checkWatcher(device: FakeDevice, model: Model): void {
  const rules = device.getSavedPolicy()?.rules;
  assert.equal(device.isWatcherRunning(), model.isLocked, 'invariant 6: watcher and mode differ');
  assert.deepEqual(
    rules?.map(rule => rule.packageName).filter(name => PACKAGE_NAMES.includes(name)),
    model.isLocked ? model.packageNames : undefined,
    'invariant 6: the saved policy and the allowed apps differ',
  );
}

/** Invariant 7. Four digits could be a PIN or part of a code, and 32 hex digits a salt or hash. */
export function checkMessage(message: string): void {
  assert.doesNotMatch(message, /\d{4}|[0-9a-f]{32}/, 'invariant 7: a message has a secret');
}

const PLAIN_SECRET_PATTERN = new RegExp(`"(${[...PINS, ...RECOVERY_CODES].join('|')})"`);

export function checkSecretsAreHashed(device: FakeDevice): void {
  const storedText = `${device.getStateText()}${device.getPinRecordText()}`;
  assert.doesNotMatch(storedText, PLAIN_SECRET_PATTERN, 'a plain PIN or code is stored');
}
