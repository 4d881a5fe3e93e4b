import { screen } from '@testing-library/react-native';

import { BROWSER, NOTES, type FakeDevice } from '../../dev/device';
import { TEST_DEFAULT_PIN, TEST_PRIVATE_PIN, TEST_RECOVERY_CODE } from '../../dev/testPins';
import { actOnDevice, spyOnWarnings } from '../renderApp';
import { getNamesByRole, queryButton, queryHeading } from '../screenQueries';
import {
  lockKiosk,
  pressButton,
  pressSwitch,
  renderPinPad,
  renderSettings,
  renderSettingsRow,
  submitPin,
} from '../userActions';

const OWNER_OPTIONS = {
  pin: TEST_PRIVATE_PIN,
  recoveryCode: TEST_RECOVERY_CODE,
  status: { isDeviceOwner: true },
};

const NO_POLICY = {
  lockTaskPackages: [],
  lockTaskFeatures: [],
  isHomePinned: false,
  isSafeModeBlocked: false,
};

describe('without ownership', () => {
  it('explains the benefit and shows the command', async () => {
    await renderSettingsRow('Device-owner mode');

    expect(screen.getByText(/Android refuses to open the app at all/)).toBeOnTheScreen();
    expect(screen.getByText(/^adb shell dpm set-device-owner org.pinfold/)).toBeOnTheScreen();
  });

  it('shows the switch once ownership is granted', async () => {
    const device = await renderSettingsRow('Device-owner mode');

    await actOnDevice(() => device.setDeviceStatus({ isDeviceOwner: true }));

    expect(getNamesByRole('switch')).toEqual(['Block safe mode']);
  });

  it('says that Android 9 is needed on an older device', async () => {
    await renderSettingsRow('Device-owner mode', { status: { sdkLevel: 27 } });

    expect(screen.getByText('This mode needs Android 9 or later')).toBeOnTheScreen();
  });
});

describe('locking', () => {
  it.each([
    ['a private PIN', TEST_DEFAULT_PIN],
    ['a recovery code', TEST_PRIVATE_PIN],
  ])('is refused without %s', async (_name, pin) => {
    await renderSettingsRow('Lock kiosk', { pin, status: { isDeviceOwner: true } });

    expect(queryHeading('Before you can lock')).toBeOnTheScreen();
    expect(queryButton(/^Lock( anyway)?$/)).not.toBeOnTheScreen();
  });

  it('enters lock task mode with the allowed and exempt packages, and pins Home', async () => {
    const device = await renderSettings(OWNER_OPTIONS);

    await lockKiosk();

    expect(device.getDevicePolicy()).toMatchObject({
      isHomePinned: true,
      lockTaskPackages: expect.arrayContaining([NOTES.packageName, 'com.android.phone']),
    });
    expect(device.getDevicePolicy()?.lockTaskPackages).not.toContain(BROWSER.packageName);
  });

  it('keeps the watcher running for class-level rules', async () => {
    const device = await renderSettings(OWNER_OPTIONS);

    await lockKiosk();

    expect(device.isWatcherRunning()).toBe(true);
  });

  it('is undone by unlocking', async () => {
    const device = await renderPinPad(OWNER_OPTIONS);

    await submitPin(TEST_PRIVATE_PIN);

    expect(device.getDevicePolicy()).toEqual(NO_POLICY);
  });
});

describe('Block safe mode', () => {
  it('blocks safe mode, which About then reports', async () => {
    await renderSettingsRow('Device-owner mode', OWNER_OPTIONS);

    await pressSwitch('Block safe mode');
    await pressButton('Back');
    await pressButton('About');

    expect(screen.getByText('Safe mode is blocked on this device')).toBeOnTheScreen();
  });

  it('reports a policy that Android refuses', async () => {
    spyOnWarnings();
    const device = await renderSettingsRow('Device-owner mode', OWNER_OPTIONS);
    device.failCall('applyDevicePolicy');

    await pressSwitch('Block safe mode');

    expect(screen.getByText('Blocking could not be updated')).toBeOnTheScreen();
  });
});

it('shows the recovery steps of a device owner in About', async () => {
  await renderSettingsRow('About', OWNER_OPTIONS);

  expect(screen.getByText('Choose the factory reset.')).toBeOnTheScreen();
  expect(screen.queryByText(/Boot into safe mode/)).not.toBeOnTheScreen();
});

describe('Exit kiosk', () => {
  function renderExit(): Promise<FakeDevice> {
    const preferences = { blockSafeMode: true };
    return renderSettingsRow('Exit kiosk', { ...OWNER_OPTIONS, preferences });
  }

  it('undoes every policy', async () => {
    const device = await renderExit();

    await pressButton('Open Home settings');

    expect(device.getDevicePolicy()).toEqual(NO_POLICY);
  });

  it('stops if a policy cannot be undone', async () => {
    spyOnWarnings();
    const device = await renderExit();
    device.failCall('applyDevicePolicy');

    await pressButton('Open Home settings');

    expect(device.getSystemScreen()).toBeNull();
    expect(screen.getByRole('alert')).toBeOnTheScreen();
  });

  it('gives up ownership only after a confirmation', async () => {
    const device = await renderExit();

    await pressButton('Give up ownership');
    expect(device.getDeviceStatus().isDeviceOwner).toBe(true);

    await pressButton('Give it up');
    expect(device.getDeviceStatus().isDeviceOwner).toBe(false);
  });
});

it('tells the user when Check again cannot read the status', async () => {
  spyOnWarnings();
  const device = await renderSettingsRow('Device-owner mode');
  device.failCall('getStatus');

  await pressButton('Check again');

  expect(screen.getByRole('alert')).toBeOnTheScreen();
});
