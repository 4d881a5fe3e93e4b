import { screen } from '@testing-library/react-native';

import {
  BROWSER,
  CAMERA,
  OWN_ACTIVITY,
  PHONE_PACKAGES,
  SETTINGS,
  STOCK_HOME_ACTIVITY,
  type FakeDevice,
  type FakePackage,
} from '../../dev/device';
import { actOnDevice, rebootDevice, renderApp, restartApp } from '../renderApp';
import { BLOCK_TITLE, getHomeMode, queryHeading } from '../screenQueries';
import { lockKiosk, openActivity, pressButton, renderPinPad, renderSettings } from '../userActions';

const NEW_BROWSER: FakePackage = { ...BROWSER, packageName: 'org.example.web', label: 'Web' };

function openRecents(device: FakeDevice): Promise<void> {
  const className = 'com.android.quickstep.RecentsActivity';
  return openActivity(device, { ...STOCK_HOME_ACTIVITY, className });
}

function getForegroundPackageName(device: FakeDevice): string {
  return device.getForegroundActivity().packageName;
}

describe('while locked, the kiosk blocks', () => {
  it('system settings on each of ten attempts', async () => {
    const device = await renderApp({ mode: 'LOCKED' });

    for (let attemptIndex = 0; attemptIndex < 10; attemptIndex += 1) {
      await openActivity(device, SETTINGS);
      expect(device.getForegroundActivity()).toEqual(OWN_ACTIVITY);
    }

    expect(device.getRecentBlocks()).toHaveLength(10);
  });

  it('an app that is opened again from Recents', async () => {
    const device = await renderApp({ mode: 'LOCKED' });
    await openActivity(device, BROWSER);
    await openRecents(device);

    await openActivity(device, BROWSER);

    expect(queryHeading(BLOCK_TITLE)).toBeOnTheScreen();
    expect(device.getRecentBlocks()).toHaveLength(2);
  });

  it('a newly installed app', async () => {
    const device = await renderApp({ mode: 'LOCKED' });
    await actOnDevice(() => device.installApp(NEW_BROWSER));

    await openActivity(device, NEW_BROWSER);

    expect(queryHeading(BLOCK_TITLE)).toBeOnTheScreen();
  });

  it('a newly installed browser although the browser feature is on', async () => {
    const device = await renderSettings({ features: { browser: true } });
    await lockKiosk();
    await actOnDevice(() => device.installApp(NEW_BROWSER));

    await openActivity(device, NEW_BROWSER);

    expect(queryHeading(BLOCK_TITLE)).toBeOnTheScreen();
  });

  it('an app although device admin is off', async () => {
    const device = await renderApp({ mode: 'LOCKED', status: { adminActive: false } });

    await openActivity(device, BROWSER);

    expect(queryHeading(BLOCK_TITLE)).toBeOnTheScreen();
  });

  it('an app that uses the class name of a call screen but is not a system app', async () => {
    const device = await renderApp({ mode: 'LOCKED' });

    await openActivity(device, { ...BROWSER, className: 'com.android.incallui.InCallActivity' });

    expect(queryHeading(BLOCK_TITLE)).toBeOnTheScreen();
  });
});

describe("a vendor's camera", () => {
  const vendorCamera = { ...CAMERA, packageName: 'com.transsion.camera' };
  const packages = PHONE_PACKAGES.map(entry => (entry === CAMERA ? vendorCamera : entry));

  it.each([
    { isAllowed: false, expectedPackageName: OWN_ACTIVITY.packageName },
    { isAllowed: true, expectedPackageName: vendorCamera.packageName },
  ])(
    'follows the camera feature: allowed=$isAllowed',
    async ({ isAllowed, expectedPackageName }) => {
      const device = await renderApp({ mode: 'LOCKED', packages, features: { camera: isAllowed } });
      await pressButton('Notes');

      await openActivity(device, vendorCamera);

      expect(getForegroundPackageName(device)).toBe(expectedPackageName);
    },
  );
});

describe('while locked, the kiosk does not block', () => {
  it.each([
    ['com.android.phone', 'com.android.phone.EmergencyDialer'],
    ['com.android.emergency', 'com.android.emergency.view.ViewInfoActivity'],
    ['com.google.android.cellbroadcastreceiver', 'com.android.cb.CellBroadcastAlertDialog'],
    ['com.google.android.dialer', 'com.android.incallui.InCallActivity'],
    ['com.google.android.deskclock', 'com.android.deskclock.alarms.AlarmActivity'],
    ['com.google.android.permissioncontroller', 'com.android.ui.GrantPermissionsActivity'],
    ['android', 'com.android.internal.app.ChooserActivity'],
  ])('%s/%s, even during a PIN lockout', async (packageName, className) => {
    const lockoutStart = { elapsedMs: 20_000, bootCount: 1 };
    const device = await renderPinPad({ pinState: { failedAttempts: 5, lockoutStart } });
    expect(screen.getByRole('timer')).toBeOnTheScreen();

    await openActivity(device, { packageName, className });

    expect(device.getForegroundActivity()).toEqual({ packageName, className });
  });

  it('system settings once their feature is on', async () => {
    const device = await renderApp({ mode: 'LOCKED', features: { settings: true } });

    await openActivity(device, SETTINGS);

    expect(getForegroundPackageName(device)).toBe(SETTINGS.packageName);
  });

  it('Recents in the stock launcher', async () => {
    const device = await renderApp({ mode: 'LOCKED' });

    await openRecents(device);

    expect(getForegroundPackageName(device)).toBe(STOCK_HOME_ACTIVITY.packageName);
  });
});

it("returns from the stock launcher's home screen without a block screen", async () => {
  const device = await renderApp({ mode: 'LOCKED' });

  await openActivity(device, STOCK_HOME_ACTIVITY);

  expect(device.getForegroundActivity()).toEqual(OWN_ACTIVITY);
  expect(getHomeMode()).toBe('LOCKED');
});

describe('a block made while no JavaScript runs', () => {
  it.each([
    ['a reboot', rebootDevice],
    ['a process restart', restartApp],
  ])('is shown with the label of its app after %s', async (_name, restart) => {
    const device = await renderApp({ mode: 'LOCKED' });

    await restart(device, () => device.emitForegroundEvent(BROWSER));

    expect(queryHeading(BLOCK_TITLE)).toBeOnTheScreen();
    expect(screen.getByText('Browser')).toBeOnTheScreen();
  });

  it('is not shown an hour later', async () => {
    const device = await renderApp({ mode: 'LOCKED' });

    await restartApp(device, () => {
      device.emitForegroundEvent(BROWSER);
      device.advanceTime(3_600_000);
    });

    expect(getHomeMode()).toBe('LOCKED');
  });
});
