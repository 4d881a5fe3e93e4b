import {
  TEST_DEFAULT_PIN,
  TEST_PRIVATE_PIN,
  TEST_RECOVERY_CODE,
  TEST_WRONG_PIN,
} from '../../../../dev/testPins';
import { silenceWarnings, startStore, startStoredKiosk } from '../../../../test/startStore';
import { getRemainingLockoutMs } from '../lockout';
import { clearExpiredLockout, confirmPin, verifyRecoveryCode } from '../verifySecret';

const HOUR_MS = 3_600_000;
const KIOSK = { mode: 'LOCKED', pin: TEST_PRIVATE_PIN, recoveryCode: TEST_RECOVERY_CODE } as const;

silenceWarnings();

async function startLockedOutKiosk(): ReturnType<typeof startStoredKiosk> {
  const kiosk = await startStoredKiosk(KIOSK);
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
    await kiosk.store.dispatch(confirmPin(TEST_WRONG_PIN));
  }
  return kiosk;
}

describe('after five wrong PINs', () => {
  it.each([
    ['forward an hour', HOUR_MS],
    ['back a year', -365 * 24 * HOUR_MS],
  ])('30 s remain when the clock moves %s (enforcement case 32)', async (_name, deltaMs) => {
    const { device, store } = await startLockedOutKiosk();

    device.moveWallClock(deltaMs);

    const now = device.dependencies.clock.getMonotonicTime();
    expect(getRemainingLockoutMs(store.getState().pin, now)).toBe(30_000);
  });

  it('refuses the correct PIN, also in a new process', async () => {
    const { device } = await startLockedOutKiosk();

    const store = await startStore(device);

    expect(await store.dispatch(confirmPin(TEST_PRIVATE_PIN))).toEqual({ status: 'lockedOut' });
  });

  it('refuses the recovery code', async () => {
    const { store } = await startLockedOutKiosk();

    const verification = await store.dispatch(verifyRecoveryCode(TEST_RECOVERY_CODE));

    expect(verification).toEqual({ status: 'lockedOut' });
  });

  it('does not count an attempt made during the lockout', async () => {
    const { store } = await startLockedOutKiosk();

    await store.dispatch(confirmPin(TEST_WRONG_PIN));

    expect(store.getState().pin.failedAttempts).toBe(5);
  });

  it('does not repeat a finished lockout after a reboot', async () => {
    const { device, store } = await startLockedOutKiosk();
    device.advanceTime(30_000);
    await store.dispatch(clearExpiredLockout());
    device.reboot();

    const restartedStore = await startStore(device);

    expect((await restartedStore.dispatch(confirmPin(TEST_PRIVATE_PIN))).status).toBe('correct');
  });
});

describe('with a private PIN (enforcement case 31)', () => {
  it('refuses the default PIN when the keychain read fails', async () => {
    const { store } = await startStoredKiosk({ ...KIOSK, failingCalls: ['pinStorage.read'] });

    expect((await store.dispatch(confirmPin(TEST_DEFAULT_PIN))).status).toBe('keychainUnavailable');
  });

  it('refuses the default PIN when the keychain returns nothing', async () => {
    const { device, store } = await startStoredKiosk(KIOSK);
    device.setPinRecordText(null);

    expect((await store.dispatch(confirmPin(TEST_DEFAULT_PIN))).status).toBe('keychainUnavailable');
  });
});
