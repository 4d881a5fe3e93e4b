import { createFakeDevice, NOTES, type FakeDevice } from '../../../../dev/device';
import { TEST_DEFAULT_PIN, TEST_PRIVATE_PIN, TEST_RECOVERY_CODE } from '../../../../dev/testPins';
import { readFixture } from '../../../../test/fixtures/readFixture';
import { silenceWarnings, startStore, startStoredKiosk } from '../../../../test/startStore';
import { selectAllowedPackageNames } from '../../../entities/allowed-app';
import { unlockWithPin, unlockWithRecoveryCode } from '../../../features/unlock-kiosk';
import { createAppStore } from '../createAppStore';
import { loadKiosk } from '../startKiosk';

const DAMAGED_TEXT = '{"version":1,"sett';

silenceWarnings();

async function createUsedDevice(
  mode: 'LOCKED' | 'UNLOCKED',
  pin: string,
  stateText?: string | null,
): Promise<FakeDevice> {
  const { device } = await startStoredKiosk({ mode, pin, allowedApps: [NOTES] });
  if (stateText !== undefined) {
    device.setStateText(stateText);
  }
  return device;
}

function readStoredData(device: FakeDevice): unknown[] {
  return [
    device.getStateText(),
    device.getDamagedStateText(),
    device.getPinRecordText(),
    device.getSavedPolicy(),
  ];
}

describe('the data of version 1', () => {
  it.each([
    ['PIN', unlockWithPin(TEST_PRIVATE_PIN)],
    ['recovery code', unlockWithRecoveryCode(TEST_RECOVERY_CODE)],
  ])('unlocks with its %s once its lockout has ended', async (_name, unlock) => {
    const device = createFakeDevice({
      stateText: readFixture('state-v1'),
      pinRecordText: readFixture('pin-record-v1'),
    });
    const store = await startStore(device);
    device.advanceTime(60_000);

    expect(await store.dispatch(unlock)).toEqual({ status: 'correct' });
  });
});

it('starts a new installation unlocked and without the reset notice', async () => {
  const store = await startStore(createFakeDevice());

  expect(store.getState().settings).toMatchObject({ mode: 'UNLOCKED', wasReset: false });
});

it('starts locked if automatic relock was pending when the process ended', async () => {
  const { store } = await startStoredKiosk({
    mode: 'UNLOCKED',
    settings: { isRelockArmed: true },
    preferences: { autoRelockMinutes: 15 },
  });

  expect(store.getState().settings.mode).toBe('LOCKED');
});

describe.each([
  ['damaged', DAMAGED_TEXT],
  ['empty', ''],
  ['missing', null],
])('a state file that is %s', (_name, stateText) => {
  it.each([
    ['LOCKED', 'private', TEST_PRIVATE_PIN],
    ['UNLOCKED', 'private', TEST_PRIVATE_PIN],
    ['LOCKED', 'default', TEST_DEFAULT_PIN],
  ] as const)('locks a kiosk that was %s with the %s PIN', async (mode, _pinName, pin) => {
    const store = await startStore(await createUsedDevice(mode, pin, stateText));

    expect(store.getState().settings).toMatchObject({ mode: 'LOCKED', wasReset: true });
  });

  it('leaves an unlocked kiosk with the default PIN unlocked', async () => {
    const store = await startStore(await createUsedDevice('UNLOCKED', TEST_DEFAULT_PIN, stateText));

    expect(store.getState().settings).toMatchObject({
      mode: 'UNLOCKED',
      wasReset: stateText !== null,
    });
  });

  it('keeps the private PIN in force', async () => {
    const store = await startStore(await createUsedDevice('LOCKED', TEST_PRIVATE_PIN, stateText));

    expect((await store.dispatch(unlockWithPin(TEST_DEFAULT_PIN))).status).toBe('wrong');
    expect((await store.dispatch(unlockWithPin(TEST_PRIVATE_PIN))).status).toBe('correct');
  });

  it('is kept as the damaged copy, if it exists', async () => {
    const device = await createUsedDevice('LOCKED', TEST_PRIVATE_PIN, stateText);

    await startStore(device);

    expect(device.getDamagedStateText()).toBe(stateText);
  });
});

describe('a reset', () => {
  it('removes the allowed apps from the watcher', async () => {
    const device = await createUsedDevice('LOCKED', TEST_PRIVATE_PIN, DAMAGED_TEXT);

    await startStore(device);

    const packageNames = device.getSavedPolicy()?.rules.map(rule => rule.packageName);
    expect(packageNames).not.toContain(NOTES.packageName);
  });

  it('does not bring back the default PIN if the keychain has also lost its entry', async () => {
    const device = await createUsedDevice('LOCKED', TEST_PRIVATE_PIN, DAMAGED_TEXT);
    device.setPinRecordText(null);
    const store = await startStore(device);

    const verification = await store.dispatch(unlockWithPin(TEST_DEFAULT_PIN));

    expect(verification).toEqual({ status: 'keychainUnavailable' });
  });

  it('accepts an actual default PIN once the keychain answers again', async () => {
    const device = await createUsedDevice('LOCKED', TEST_DEFAULT_PIN, DAMAGED_TEXT);
    device.failCall('pinStorage.read');
    const store = await startStore(device);
    device.restoreCall('pinStorage.read');

    await store.dispatch(unlockWithPin(TEST_DEFAULT_PIN));

    expect(store.getState()).toMatchObject({
      settings: { mode: 'UNLOCKED' },
      pin: { isDefaultPin: true },
    });
  });

  it('locks on full storage', async () => {
    const device = await createUsedDevice('UNLOCKED', TEST_PRIVATE_PIN, DAMAGED_TEXT);
    device.failCall('stateStore.write');
    device.failCall('stateStore.preserveDamagedFile');

    await startStore(device);

    expect(device.isWatcherRunning()).toBe(true);
  });

  it.each(['pinStorage.read', 'hasSavedPolicy'] as const)(
    'waits for a retry, with nothing overwritten, while %s fails on an unlocked kiosk',
    async callName => {
      const device = await createUsedDevice('UNLOCKED', TEST_PRIVATE_PIN, DAMAGED_TEXT);
      const dataBefore = readStoredData(device);
      device.failCall(callName);

      await expect(startStore(device)).rejects.toThrow();

      expect(readStoredData(device)).toEqual(dataBefore);
    },
  );
});

describe('a read error', () => {
  it('overwrites nothing', async () => {
    const device = await createUsedDevice('LOCKED', TEST_PRIVATE_PIN);
    const dataBefore = readStoredData(device);
    device.failCall('stateStore.read');

    await expect(startStore(device)).rejects.toThrow('stateStore.read failed');

    expect(readStoredData(device)).toEqual(dataBefore);
  });

  it('is followed by the saved state on a retry', async () => {
    const device = await createUsedDevice('LOCKED', TEST_PRIVATE_PIN);
    const store = createAppStore(device.dependencies);
    device.failCall('stateStore.read');
    await store.dispatch(loadKiosk()).catch(() => undefined);
    device.restoreCall('stateStore.read');

    await store.dispatch(loadKiosk());

    expect(selectAllowedPackageNames(store.getState())).toEqual([NOTES.packageName]);
  });
});
