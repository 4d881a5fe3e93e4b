import { act, fireEvent, screen } from '@testing-library/react-native';

import { CALCULATOR, MAPS, NOTES, SETTINGS } from '../../dev/device';
import {
  actOnDevice,
  advanceSeconds,
  renderApp,
  renderFreshInstall,
  spyOnWarnings,
} from '../renderApp';
import { BLOCK_TITLE, getTileLabels, queryButton, queryHeading } from '../screenQueries';
import { lockKiosk, openActivity, pressButton, pressSwitch, renderSettings } from '../userActions';

describe('tiles', () => {
  it('launch their app', async () => {
    const device = await renderApp({ mode: 'LOCKED' });

    await pressButton('Notes');

    expect(device.getForegroundActivity().packageName).toBe(NOTES.packageName);
  });

  it('launch once on a double tap', async () => {
    const device = await renderApp({ mode: 'LOCKED' });

    fireEvent.press(screen.getByRole('button', { name: 'Notes' }));
    await pressButton('Notes');

    expect(device.getCallLog('launchApp')).toHaveLength(1);
  });

  it('report and log a failed launch', async () => {
    const warningSpy = spyOnWarnings();
    await renderApp({ mode: 'LOCKED', failingCalls: ['launchApp'] });

    await pressButton('Notes');

    expect(screen.getByRole('alert')).toHaveTextContent('Notes could not be opened.');
    expect(warningSpy).toHaveBeenCalledWith(expect.stringContaining('launchApp failed'));
  });

  it('disappear when their app is disabled', async () => {
    const device = await renderApp({ mode: 'LOCKED' });

    await actOnDevice(() => device.installApp({ ...NOTES, isLaunchable: false }));

    expect(getTileLabels()).toEqual(['Calculator', 'Maps']);
  });

  it('keep their saved labels if the apps cannot be read', async () => {
    spyOnWarnings();

    await renderApp({ mode: 'LOCKED', failingCalls: ['getInstalledApps'] });

    expect(getTileLabels()).toEqual(['Calculator', 'Notes', 'Maps']);
  });

  it('show duplicate, emoji and right-to-left labels, with or without an icon', async () => {
    const labels = ['Notes', 'Notes', '🩺 Visits', 'الزيارات'];
    const packages = labels.map((label, index) => ({
      packageName: `org.example.app${index}`,
      label,
      isSystem: false,
      iconBase64: index === 0 ? '' : undefined,
    }));

    await renderApp({ mode: 'LOCKED', packages, allowedApps: packages });

    expect(getTileLabels()).toEqual(labels);
  });

  it('drop an app that is uninstalled', async () => {
    const device = await renderApp({ mode: 'LOCKED' });

    await actOnDevice(() => device.uninstallApp(NOTES.packageName));

    expect(getTileLabels()).toEqual(['Calculator', 'Maps']);
  });

  it('show a reinstalled app at its saved position', async () => {
    const device = await renderApp({ mode: 'LOCKED' });
    await actOnDevice(() => device.uninstallApp(NOTES.packageName));

    await actOnDevice(() => device.installApp(NOTES));

    expect(getTileLabels()).toEqual(['Calculator', 'Notes', 'Maps']);
  });
});

it('explains how to choose apps when none is allowed', async () => {
  await renderApp({ mode: 'UNLOCKED', allowedApps: [] });

  expect(screen.getByText('No apps allowed yet.')).toBeOnTheScreen();
  expect(screen.getByText('Tap the lock to choose apps.')).toBeOnTheScreen();
});

it('shows Not protected after the checklist is skipped, and reopens it from there', async () => {
  await renderFreshInstall();
  await pressButton('Continue');

  await pressButton('Not protected');

  expect(queryHeading('Set up')).toBeOnTheScreen();
});

describe('clock', () => {
  it('advances each minute', async () => {
    await renderApp({ mode: 'LOCKED' });

    await advanceSeconds(60);

    expect(screen.getByText('09:31')).toBeOnTheScreen();
  });

  it('is correct after the device wakes up', async () => {
    const device = await renderApp({ mode: 'LOCKED' });
    await actOnDevice(() => device.leaveApp());
    device.advanceTime(3_600_000);

    await actOnDevice(() => device.returnToApp());

    expect(screen.getByText('10:30')).toBeOnTheScreen();
  });

  it("follows the system's 12-hour setting", async () => {
    await renderApp({ mode: 'LOCKED', status: { uses24HourClock: false } });

    expect(screen.getByText('9:30')).toBeOnTheScreen();
    expect(screen.getByText('AM')).toBeOnTheScreen();
  });
});

describe('Wi-Fi button', () => {
  it('is off by default', async () => {
    await renderApp({ mode: 'LOCKED' });

    expect(queryButton('Wi-Fi')).not.toBeOnTheScreen();
  });

  it('opens the connectivity panel while locked', async () => {
    const device = await renderSettings();
    await pressSwitch('Wi-Fi button');
    await lockKiosk();

    await pressButton('Wi-Fi');

    expect(device.getSystemScreen()).toBe('connectivityPanel');
  });

  it('leaves the rest of system settings blocked', async () => {
    const device = await renderApp({ mode: 'LOCKED', preferences: { showWifiButton: true } });
    await pressButton('Wi-Fi');

    await openActivity(device, SETTINGS);

    expect(queryHeading(BLOCK_TITLE)).toBeOnTheScreen();
  });

  it('is not shown before Android 10', async () => {
    const preferences = { showWifiButton: true };

    await renderApp({ mode: 'LOCKED', preferences, status: { sdkLevel: 28 } });

    expect(queryButton('Wi-Fi')).not.toBeOnTheScreen();
  });

  it('reports a panel that does not open', async () => {
    spyOnWarnings();
    const device = await renderApp({ mode: 'LOCKED', preferences: { showWifiButton: true } });
    device.failCall('openConnectivityPanel');

    await pressButton('Wi-Fi');

    expect(screen.getByRole('alert')).toHaveTextContent('This device could not open that screen.');
  });
});

describe('resource use', () => {
  it('shows the tiles without waiting for the keychain', async () => {
    await renderApp({ mode: 'LOCKED', callDelaysMs: { 'pinStorage.read': 60_000 } });

    expect(getTileLabels()).toEqual(['Calculator', 'Notes', 'Maps']);
  });

  it("loads only the allowed apps' icons", async () => {
    const device = await renderApp({ mode: 'LOCKED' });

    const packageNames = [CALCULATOR, NOTES, MAPS].map(app => app.packageName);
    const iconQueries = device
      .getCallLog('getInstalledApps')
      .map(({ args }) => args[0] as { includeIcons?: boolean } | undefined)
      .filter(query => query?.includeIcons !== false);
    expect(iconQueries).toEqual([{ packageNames }]);
  });

  it('runs no timer faster than a minute at rest', async () => {
    await renderApp({ mode: 'LOCKED' });
    await advanceSeconds(5);
    act(() => jest.advanceTimersToNextTimer());
    const firstTimerEpochMs = Date.now();

    act(() => jest.advanceTimersToNextTimer());

    expect(Date.now() - firstTimerEpochMs).toBeGreaterThanOrEqual(60_000);
  });
});
