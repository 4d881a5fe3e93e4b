import { createFakeDevice } from '../../../../dev/device';
import { TEST_DEFAULT_PIN, TEST_PRIVATE_PIN, TEST_RECOVERY_CODE } from '../../../../dev/testPins';
import {
  silenceWarnings,
  startStore,
  startStoredKiosk,
  waitForIdle,
} from '../../../../test/startStore';
import { unlockWithPin } from '../../unlock-kiosk';
import { lockKiosk } from '../lockKiosk';

silenceWarnings();

it.each([
  ['pinUnreadable', 'without', undefined],
  ['locked', 'with', TEST_RECOVERY_CODE],
])('returns %s when the keychain fails %s a recovery code', async (result, _name, recoveryCode) => {
  const { store } = await startStoredKiosk({
    mode: 'UNLOCKED',
    pin: TEST_PRIVATE_PIN,
    recoveryCode,
    failingCalls: ['pinStorage.read'],
  });

  expect(await store.dispatch(lockKiosk())).toBe(result);
});

it.each([TEST_DEFAULT_PIN, TEST_PRIVATE_PIN])(
  'refuses to lock a device owner with pin=%s and no recovery code',
  async pin => {
    const status = { isDeviceOwner: true };
    const { store } = await startStoredKiosk({ mode: 'UNLOCKED', pin, status });

    expect(await store.dispatch(lockKiosk())).toBe('requirementMissing');
  },
);

it('stores the default PIN record that start-up could not, so it survives a lost file', async () => {
  const device = createFakeDevice({ failingCalls: ['pinStorage.write'] });
  const store = await startStore(device);
  device.restoreCall('pinStorage.write');
  await store.dispatch(lockKiosk());
  await waitForIdle();

  device.setStateText(null);
  const restartedStore = await startStore(device);

  expect((await restartedStore.dispatch(unlockWithPin(TEST_DEFAULT_PIN))).status).toBe('correct');
});
