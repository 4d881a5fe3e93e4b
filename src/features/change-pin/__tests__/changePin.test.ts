import { createFakeDevice, type FakeDevice } from '../../../../dev/device';
import {
  TEST_DEFAULT_PIN,
  TEST_PRIVATE_PIN,
  TEST_RECOVERY_CODE,
  TEST_SECOND_PRIVATE_PIN,
} from '../../../../dev/testPins';
import { silenceWarnings, startStore, startStoredKiosk } from '../../../../test/startStore';
import { confirmPin, selectHasRecoveryCode } from '../../../entities/pin';
import type { PinStorage } from '../../../shared/platform';
import { unlockWithRecoveryCode } from '../../unlock-kiosk';
import { changePin, resetPin } from '../changePin';

silenceWarnings();

/** Restarts the app without keychain or storage faults and tries every PIN. */
async function findAcceptedPins(device: FakeDevice): Promise<string[]> {
  (['pinStorage.read', 'pinStorage.write', 'stateStore.write'] as const).forEach(
    device.restoreCall,
  );
  const store = await startStore(device);
  const pins = [TEST_DEFAULT_PIN, TEST_PRIVATE_PIN, TEST_SECOND_PRIVATE_PIN];
  const verifications = await Promise.all(pins.map(pin => store.dispatch(confirmPin(pin))));
  return pins.filter((_pin, index) => verifications[index]?.status === 'correct');
}

describe.each([
  ['default', TEST_DEFAULT_PIN],
  ['private', TEST_PRIVATE_PIN],
])('a change of the %s PIN', (_name, pin) => {
  it('leaves only the new PIN in force', async () => {
    const { device, store } = await startStoredKiosk({ mode: 'UNLOCKED', pin });

    await store.dispatch(changePin(pin, TEST_SECOND_PRIVATE_PIN));

    expect(await findAcceptedPins(device)).toEqual([TEST_SECOND_PRIVATE_PIN]);
  });

  it('keeps the previous PIN when the keychain refuses', async () => {
    const { device, store } = await startStoredKiosk({ mode: 'UNLOCKED', pin });
    device.failCall('pinStorage.write');

    const result = await store.dispatch(changePin(pin, TEST_SECOND_PRIVATE_PIN));

    expect(result).toEqual({ status: 'writeFailed', failure: 'keychainRefused' });
    expect(await findAcceptedPins(device)).toEqual([pin]);
  });
});

it('keeps the default PIN when no state file can be written and a rollback would fail', async () => {
  const device = createFakeDevice({ failingCalls: ['stateStore.write'] });
  const pinStorage = { ...device.dependencies.pinStorage };
  const store = await startStore(device, { ...device.dependencies, pinStorage });
  pinStorage.write = async text => {
    await device.dependencies.pinStorage.write(text);
    device.failCall('pinStorage.write');
  };

  const result = await store.dispatch(changePin(TEST_DEFAULT_PIN, TEST_PRIVATE_PIN));

  expect(result).toEqual({ status: 'writeFailed', failure: 'saveFailed' });
  expect(await findAcceptedPins(device)).toEqual([TEST_DEFAULT_PIN]);
});

describe('a PIN reset', () => {
  /** `afterClear` runs when the app has deleted the keychain entry. */
  async function unlockWithBrokenKeychain(afterClear: (device: FakeDevice) => void) {
    const { device } = await startStoredKiosk({
      mode: 'LOCKED',
      pin: TEST_PRIVATE_PIN,
      recoveryCode: TEST_RECOVERY_CODE,
      failingCalls: ['pinStorage.read', 'pinStorage.write'],
    });
    const pinStorage: PinStorage = {
      ...device.dependencies.pinStorage,
      clear: () => device.dependencies.pinStorage.clear().then(() => afterClear(device)),
    };
    const store = await startStore(device, { ...device.dependencies, pinStorage });
    await store.dispatch(unlockWithRecoveryCode(TEST_RECOVERY_CODE));
    return { device, store };
  }

  function repairKeychain(device: FakeDevice): void {
    device.restoreCall('pinStorage.read');
    device.restoreCall('pinStorage.write');
  }

  it('recreates a keychain entry that is broken until it is deleted', async () => {
    const { device, store } = await unlockWithBrokenKeychain(repairKeychain);

    await store.dispatch(resetPin(TEST_SECOND_PRIVATE_PIN));

    expect(await findAcceptedPins(device)).toEqual([TEST_SECOND_PRIVATE_PIN]);
  });

  it('needs no random bytes once it has deleted the entry', async () => {
    const { store } = await unlockWithBrokenKeychain(device => {
      repairKeychain(device);
      device.failCall('getRandomBytes');
    });

    expect(await store.dispatch(resetPin(TEST_SECOND_PRIVATE_PIN))).toEqual({ status: 'changed' });
  });

  it('retires the recovery code', async () => {
    const { store } = await unlockWithBrokenKeychain(repairKeychain);

    await store.dispatch(resetPin(TEST_SECOND_PRIVATE_PIN));

    expect(selectHasRecoveryCode(store.getState())).toBe(false);
  });

  it('keeps the recovery code while the keychain still refuses', async () => {
    const { store } = await unlockWithBrokenKeychain(() => undefined);

    const result = await store.dispatch(resetPin(TEST_SECOND_PRIVATE_PIN));

    expect(result).toEqual({ status: 'writeFailed', failure: 'unconfirmed' });
    expect(selectHasRecoveryCode(store.getState())).toBe(true);
  });

  it('is refused unless the recovery code unlocked the kiosk', async () => {
    const { device, store } = await startStoredKiosk({ mode: 'UNLOCKED', pin: TEST_PRIVATE_PIN });

    await store.dispatch(resetPin(TEST_SECOND_PRIVATE_PIN));

    expect(await findAcceptedPins(device)).toEqual([TEST_PRIVATE_PIN]);
  });
});
