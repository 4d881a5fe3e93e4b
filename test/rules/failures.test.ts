import { screen } from '@testing-library/react-native';

import { type FakeDevice } from '../../dev/device';
import { TEST_DEFAULT_PIN, TEST_PRIVATE_PIN } from '../../dev/testPins';
import { advanceSeconds, renderApp, restartApp, spyOnWarnings } from '../renderApp';
import {
  getHomeMode,
  getTileLabels,
  queryButton,
  queryHeading,
  SAVE_FAILED_TEXT,
} from '../screenQueries';
import {
  lockKiosk,
  pressButton,
  pressHomeButton,
  pressSwitch,
  renderPinPad,
  renderSettings,
  renderSettingsRow,
  saveEditor,
  submitPin,
  unlockKiosk,
} from '../userActions';

/** Makes every screen that shows the lockout time throw while it renders. */
function injectRenderError(device: FakeDevice): jest.SpyInstance {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  return jest.spyOn(device.dependencies.clock, 'getMonotonicTime').mockImplementation(() => {
    throw new Error('getMonotonicTime failed: injected failure');
  });
}

let warningSpy: jest.SpyInstance;

beforeEach(() => {
  warningSpy = spyOnWarnings();
});

describe('a state file that cannot be read', () => {
  async function renderStartupFailure(): Promise<FakeDevice> {
    const device = await renderApp({ mode: 'LOCKED' });
    device.failCall('stateStore.read');
    device.clearCallLog();
    await restartApp(device);
    return device;
  }

  it('shows a failure screen, overwrites nothing and keeps the watcher running', async () => {
    const device = await renderStartupFailure();

    expect(queryHeading('Could not start')).toBeOnTheScreen();
    expect(device.getCallLog('stateStore.write')).toEqual([]);
    expect(device.isWatcherRunning()).toBe(true);
  });

  it('starts locked, with its apps, after a successful retry', async () => {
    const device = await renderStartupFailure();
    device.restoreCall('stateStore.read');

    await pressButton('Try again');

    expect(getHomeMode()).toBe('LOCKED');
    expect(getTileLabels()).toEqual(['Calculator', 'Notes', 'Maps']);
  });

  it('still offers the emergency call', async () => {
    const device = await renderStartupFailure();

    await pressButton('Emergency call');

    expect(device.getSystemScreen()).toBe('emergencyDialer');
  });
});

it('stays locked and says that settings were reset after the state file is damaged', async () => {
  const device = await renderApp({ mode: 'LOCKED', pin: TEST_PRIVATE_PIN });

  await restartApp(device, () => device.setStateText('{"version":'));

  expect(getHomeMode()).toBe('LOCKED');
  expect(screen.getByText('Settings were reset')).toBeOnTheScreen();
  expect(device.getDamagedStateText()).toBe('{"version":');
});

describe('a render error', () => {
  it('shows a failure screen and keeps the watcher running', async () => {
    const device = await renderApp({ mode: 'LOCKED' });
    injectRenderError(device);

    await pressButton('Unlock kiosk');

    expect(queryHeading('Something went wrong')).toBeOnTheScreen();
    expect(device.isWatcherRunning()).toBe(true);
  });

  it('returns to a locked Home after a retry', async () => {
    const device = await renderApp({ mode: 'LOCKED' });
    const clockSpy = injectRenderError(device);
    await pressButton('Unlock kiosk');
    clockSpy.mockRestore();

    await pressButton('Try again');

    expect(getHomeMode()).toBe('LOCKED');
  });

  it('does not cancel automatic relock', async () => {
    const device = await renderPinPad({ preferences: { autoRelockMinutes: 1 } });
    await submitPin(TEST_DEFAULT_PIN);
    const clockSpy = injectRenderError(device);
    await pressButton('Change PIN');
    clockSpy.mockRestore();
    await advanceSeconds(120);

    await pressButton('Try again');

    expect(getHomeMode()).toBe('LOCKED');
  });
});

it('logs a failed status read and keeps the last known status', async () => {
  const device = await renderApp({ mode: 'LOCKED' });
  device.failCall('getStatus');

  await pressHomeButton(device);

  expect(warningSpy).toHaveBeenCalledWith(expect.stringContaining('getStatus failed'));
  expect(screen.queryByText('Protection incomplete')).not.toBeOnTheScreen();
});

describe('a watcher that fails to start', () => {
  async function renderFailedWatcher(): Promise<FakeDevice> {
    const device = await renderSettings({ failingCalls: ['startWatcher'] });
    await lockKiosk();
    return device;
  }

  it('is reported on Home', async () => {
    await renderFailedWatcher();

    expect(screen.getByText('Protection incomplete')).toBeOnTheScreen();
  });

  it('is started when Home next resumes', async () => {
    const device = await renderFailedWatcher();
    device.restoreCall('startWatcher');

    await pressHomeButton(device);

    expect(device.isWatcherRunning()).toBe(true);
    expect(screen.queryByText('Protection incomplete')).not.toBeOnTheScreen();
  });
});

it('reports a watcher that fails to stop, and stops it on a retry', async () => {
  const device = await renderApp({ mode: 'LOCKED', failingCalls: ['stopWatcher'] });
  await unlockKiosk();
  expect(screen.getByText('Blocking could not be updated')).toBeOnTheScreen();
  device.restoreCall('stopWatcher');

  await pressButton('Try again');

  expect(device.isWatcherRunning()).toBe(false);
});

describe('full storage', () => {
  it.each([
    ['Allowed apps', 'Browser'],
    ['Allowed device features', 'Camera'],
  ])('keeps %s open with its change and an error', async (rowName, switchName) => {
    await renderSettingsRow(rowName, { failingCalls: ['stateStore.write'] });
    await pressSwitch(switchName);

    await saveEditor();

    expect(screen.getByRole('alert')).toHaveTextContent(SAVE_FAILED_TEXT);
    expect(queryButton('Save 1 change')).toBeEnabled();
  });

  it('leaves a preference switch unchanged', async () => {
    await renderSettings({ failingCalls: ['stateStore.write'] });

    await pressSwitch('Wi-Fi button');

    expect(screen.getByRole('alert')).toHaveTextContent(SAVE_FAILED_TEXT);
    expect(screen.getByRole('switch', { name: 'Wi-Fi button' })).not.toBeChecked();
  });

  it('does not show the kiosk as locked', async () => {
    const device = await renderSettings({ failingCalls: ['stateStore.write'] });

    await lockKiosk();

    expect(screen.getByRole('alert')).toHaveTextContent(SAVE_FAILED_TEXT);
    expect(device.isWatcherRunning()).toBe(false);
  });

  it('does not stop the correct PIN from unlocking', async () => {
    await renderPinPad({ failingCalls: ['stateStore.write'] });

    await submitPin(TEST_DEFAULT_PIN);

    expect(queryHeading('Settings')).toBeOnTheScreen();
  });
});
