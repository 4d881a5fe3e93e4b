import { screen } from '@testing-library/react-native';

import { ALL_PERMISSIONS_GRANTED, BROWSER } from '../../dev/device';
import { TEST_DEFAULT_PIN, TEST_PRIVATE_PIN } from '../../dev/testPins';
import { actOnDevice, rebootDevice, renderApp, renderFreshInstall, restartApp } from '../renderApp';
import { BLOCK_TITLE, getHomeMode, getTileLabels, queryHeading } from '../screenQueries';
import {
  lockKiosk,
  openActivity,
  pressButton,
  pressHomeButton,
  renderPinPad,
  renderSettings,
  renderSettingsRow,
  unlockKiosk,
} from '../userActions';

describe('first run', () => {
  it('has every device feature off', async () => {
    await renderFreshInstall();
    await pressButton('Continue');
    await pressButton('Open settings');

    await pressButton('Allowed device features');

    expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(7);
  });

  it('has the default PIN', async () => {
    await renderFreshInstall();
    await pressButton('Continue');
    await pressButton('Open settings');
    await lockKiosk();

    await unlockKiosk(TEST_DEFAULT_PIN);

    expect(queryHeading('Settings')).toBeOnTheScreen();
  });

  it('returns after the data of the app is cleared', async () => {
    const device = await renderApp({ mode: 'UNLOCKED', pin: TEST_PRIVATE_PIN });

    await restartApp(device, () => {
      device.setStateText(null);
      device.setPinRecordText(null);
    });

    expect(screen.getByText('The default PIN 1234 is still active.')).toBeOnTheScreen();
    await pressButton('Continue');
    expect(getHomeMode()).toBe('UNLOCKED');
    expect(getTileLabels()).toEqual([]);
  });
});

describe('mode transitions', () => {
  it('locks, returns to Home and starts the watcher', async () => {
    const device = await renderSettings();

    await lockKiosk();

    expect(getHomeMode()).toBe('LOCKED');
    expect(device.isWatcherRunning()).toBe(true);
  });

  it('leaves the watcher idle after an unlock', async () => {
    const device = await renderApp({ mode: 'LOCKED' });
    await unlockKiosk();

    await openActivity(device, BROWSER);

    expect(device.isWatcherRunning()).toBe(false);
    expect(device.getForegroundActivity().packageName).toBe(BROWSER.packageName);
  });

  it('stays unlocked across a reboot', async () => {
    const device = await renderApp({ mode: 'LOCKED' });
    await unlockKiosk();

    await rebootDevice(device);

    expect(getHomeMode()).toBe('UNLOCKED');
  });
});

describe('missing permission', () => {
  it.each(['adminActive', 'usageAccess'])('locks and warns without %s', async permission => {
    await renderApp({ mode: 'UNLOCKED', status: { [permission]: false } });
    await pressButton('Continue');
    await pressButton('Open settings');

    await lockKiosk();

    expect(getHomeMode()).toBe('LOCKED');
    expect(screen.getByText('Protection incomplete')).toBeOnTheScreen();
  });

  it('warns when usage access is revoked while locked', async () => {
    const device = await renderApp({ mode: 'LOCKED' });
    expect(screen.queryByText('Protection incomplete')).not.toBeOnTheScreen();

    await actOnDevice(() => device.setDeviceStatus({ usageAccess: false }));

    expect(screen.getByText('Protection incomplete')).toBeOnTheScreen();
  });

  it.each([29, 30])('warns without the overlay permission on API %i', async sdkLevel => {
    await renderApp({ mode: 'LOCKED', status: { sdkLevel, overlayPermission: false } });

    expect(screen.getByText('Protection incomplete')).toBeOnTheScreen();
  });

  it('warns on API 31 only after a return to Home has failed', async () => {
    const status = { sdkLevel: 31, overlayPermission: false };
    const device = await renderApp({ mode: 'LOCKED', status });
    expect(screen.queryByText('Protection incomplete')).not.toBeOnTheScreen();

    await actOnDevice(() => device.setDeviceStatus({ hasReturnHomeFailed: true }));

    expect(screen.getByText('Protection incomplete')).toBeOnTheScreen();
  });

  it('names the overlay permission after Android refuses the return to Home', async () => {
    const status = { sdkLevel: 30, overlayPermission: false };
    const device = await renderApp({ mode: 'LOCKED', status });
    await openActivity(device, BROWSER);
    await pressHomeButton(device);

    await pressButton('See what is missing');

    expect(screen.getByText(/Allow “Display over other apps” below/)).toBeOnTheScreen();
  });
});

describe('not the home app', () => {
  it('shows the checklist at start', async () => {
    await renderApp({ mode: 'UNLOCKED', status: { isDefaultHome: false } });

    expect(queryHeading('Set up')).toBeOnTheScreen();
  });

  it('shows the checklist again when the app is opened from its icon', async () => {
    const device = await renderApp({ mode: 'UNLOCKED', status: { isDefaultHome: false } });
    await pressButton('Continue');

    await actOnDevice(() => device.openFromAppIcon());

    expect(queryHeading('Set up')).toBeOnTheScreen();
  });

  it('shows the checklist when the app is opened after Exit kiosk', async () => {
    const device = await renderSettingsRow('Exit kiosk');
    await pressButton('Open Home settings');
    await actOnDevice(() => device.setDeviceStatus({ isDefaultHome: false }));
    await pressHomeButton(device);

    await actOnDevice(() => device.openFromAppIcon());

    expect(queryHeading('Set up')).toBeOnTheScreen();
  });

  it('does not cover the PIN pad with the checklist', async () => {
    const device = await renderPinPad();
    await actOnDevice(() => device.setDeviceStatus({ isDefaultHome: false }));

    await actOnDevice(() => device.openFromAppIcon());

    expect(queryHeading('Enter PIN')).toBeOnTheScreen();
  });
});

it('makes no network request from setup to a block', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('offline'));
  const device = await renderFreshInstall({ status: ALL_PERMISSIONS_GRANTED });
  await pressButton('Continue');
  await pressButton('Open settings');
  await lockKiosk();

  await openActivity(device, BROWSER);

  expect(queryHeading(BLOCK_TITLE)).toBeOnTheScreen();
  expect(fetchSpy).not.toHaveBeenCalled();
});
