import { screen } from '@testing-library/react-native';

import { ALL_PERMISSIONS_GRANTED, type FakeDevice } from '../../dev/device';
import { TEST_DEFAULT_PIN } from '../../dev/testPins';
import {
  actOnDevice,
  advanceSeconds,
  renderApp,
  renderFreshInstall,
  restartApp,
  spyOnWarnings,
} from '../renderApp';
import { getHomeMode, getNamesByRole, queryHeading } from '../screenQueries';
import { pressButton, renderPinPad, submitPin } from '../userActions';

const RESTRICTED_STEP = /Allow restricted settings/;

function getCheckbox(name: string): ReturnType<typeof screen.getByRole> {
  return screen.getByRole('checkbox', { name });
}

describe('steps', () => {
  it.each([
    ['Set as home app', 'homeRoleRequest', 'isDefaultHome'],
    ['Device admin', 'adminRequest', 'adminActive'],
    ['Usage access', 'usageAccess', 'usageAccess'],
    ['Display over other apps', 'overlaySettings', 'overlayPermission'],
    ['No battery limits', 'batterySettings', 'batteryUnrestricted'],
  ])('%s opens its screen and is ticked on return', async (title, systemScreen, permission) => {
    const device = await renderFreshInstall();
    expect(getCheckbox(title)).not.toBeChecked();

    await pressButton(`Open: ${title}`);
    expect(device.getSystemScreen()).toBe(systemScreen);

    await actOnDevice(() => device.setDeviceStatus({ [permission]: true }));
    expect(getCheckbox(title)).toBeChecked();
  });

  it('leave out the overlay permission before Android 10', async () => {
    await renderFreshInstall({ status: { sdkLevel: 28 } });

    expect(getNamesByRole('checkbox')).not.toContain('Display over other apps');
  });

  it('stay open when Android launches Pinfold as the newly chosen home app', async () => {
    const device = await renderFreshInstall();
    await pressButton('Open: Set as home app');

    await actOnDevice(() => {
      device.setDeviceStatus({ isDefaultHome: true });
      device.pressHomeButton();
    });

    expect(getCheckbox('Set as home app')).toBeChecked();
  });
});

it('does not return at the next start once it is complete and seen', async () => {
  const device = await renderFreshInstall({ status: ALL_PERMISSIONS_GRANTED });
  await pressButton('Continue');

  await restartApp(device);

  expect(getHomeMode()).toBe('UNLOCKED');
});

describe('while locked', () => {
  function renderLockedChecklist(): Promise<FakeDevice> {
    return renderApp({ mode: 'LOCKED', status: { usageAccess: false, manufacturer: 'Xiaomi' } });
  }

  it.each(['Open: Usage access', 'Open App info'])('%s asks for the PIN first', async name => {
    const device = await renderLockedChecklist();

    await pressButton(name);

    expect(queryHeading('Enter PIN')).toBeOnTheScreen();
    expect(device.getSystemScreen()).toBeNull();
  });

  it('opens the system screen after the PIN, even if the watcher is slow to stop', async () => {
    const device = await renderLockedChecklist();
    await actOnDevice(() => device.setDeviceStatus({ usageAccess: true }));
    device.delayCall('stopWatcher', 1000);
    await pressButton('Open: Device admin');

    await submitPin(TEST_DEFAULT_PIN);
    await advanceSeconds(1);

    expect(device.getSystemScreen()).toBe('adminRequest');
  });

  it('keeps the mode on Continue', async () => {
    await renderLockedChecklist();

    await pressButton('Continue');

    expect(getHomeMode()).toBe('LOCKED');
  });

  it('does not reveal the default PIN', async () => {
    await renderLockedChecklist();

    expect(screen.queryByText(/default PIN/)).not.toBeOnTheScreen();
  });
});

describe('a device that refuses third-party launchers', () => {
  it('is explained when the request changes nothing', async () => {
    const device = await renderFreshInstall();
    await pressButton('Open: Set as home app');

    await actOnDevice(() => device.returnToApp());

    expect(screen.getByText(/accept no other home app/)).toBeOnTheScreen();
  });

  it('is explained, and can be skipped, when there is no Home settings screen', async () => {
    spyOnWarnings();
    await renderFreshInstall({ failingCalls: ['requestHomeRole'] });

    await pressButton('Open: Set as home app');

    expect(screen.getByText(/accept no other home app/)).toBeOnTheScreen();
    await pressButton('Continue');
    expect(getHomeMode()).toBe('UNLOCKED');
  });
});

describe('restricted settings steps', () => {
  async function returnWithoutUsageAccess(sdkLevel: number): Promise<void> {
    const device = await renderFreshInstall({ status: { sdkLevel } });
    await pressButton('Open: Usage access');
    await actOnDevice(() => device.returnToApp());
  }

  it('show on Android 15 when a permission is still off', async () => {
    await returnWithoutUsageAccess(35);

    expect(screen.getByText(RESTRICTED_STEP)).toBeOnTheScreen();
  });

  it('do not show on Android 14', async () => {
    await returnWithoutUsageAccess(34);

    expect(screen.queryByText(RESTRICTED_STEP)).not.toBeOnTheScreen();
  });
});

it('shows the adb command for the overlay permission on Android Go', async () => {
  await renderFreshInstall({ status: { isLowRamDevice: true } });

  expect(screen.getByText(/^adb shell .*SYSTEM_ALERT_WINDOW/)).toBeOnTheScreen();
});

it.each(['hasOtherProfiles', 'allowsGuestUsers'])(
  'says what is outside the kiosk when %s is true',
  async statusField => {
    await renderFreshInstall({ status: { [statusField]: true } });

    expect(screen.getByText(/are outside the kiosk/)).toBeOnTheScreen();
  },
);

it.each([
  ['samsung', /Never sleeping apps/],
  ['TECNO', /Phone Master/],
  ['Google', /cleaner or battery saver/],
])('shows the steps for %s after the watcher was stopped', async (manufacturer, expectedStep) => {
  const device = await renderPinPad();
  await submitPin(TEST_DEFAULT_PIN);
  await actOnDevice(() => device.setDeviceStatus({ manufacturer, hasWatcherStopped: true }));

  await pressButton('Setup checklist');

  expect(screen.getByText('Blocking was stopped while the kiosk was locked')).toBeOnTheScreen();
  expect(screen.getByText(expectedStep)).toBeOnTheScreen();
});
