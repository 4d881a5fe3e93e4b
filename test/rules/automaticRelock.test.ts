import { fireEvent, screen } from '@testing-library/react-native';

import { BROWSER, type FakeDevice } from '../../dev/device';
import { TEST_DEFAULT_PIN, TEST_PRIVATE_PIN } from '../../dev/testPins';
import { actOnDevice, advanceSeconds, renderApp, restartApp, spyOnWarnings } from '../renderApp';
import { getHomeMode, queryButton, queryHeading } from '../screenQueries';
import {
  enterText,
  openActivity,
  pressButton,
  pressHomeButton,
  pressRadio,
  pressSwitch,
  renderPinPad,
  renderSettingsRow,
  submitPin,
  unlockKiosk,
} from '../userActions';

const COUNTDOWN_TITLE = 'The kiosk is about to lock';

/** Ends in Settings, after a PIN unlock. */
async function renderUnlockedByPin(autoRelockMinutes: 0 | 1 | 5 | 15 = 1): Promise<FakeDevice> {
  const device = await renderPinPad({ preferences: { autoRelockMinutes } });
  await submitPin(TEST_DEFAULT_PIN);
  return device;
}

async function renderUnsavedEdit(): Promise<FakeDevice> {
  const device = await renderUnlockedByPin();
  await pressButton('Allowed device features');
  await pressSwitch('Camera');
  return device;
}

async function leaveAppForSeconds(device: FakeDevice, secondCount: number): Promise<void> {
  await actOnDevice(() => device.leaveApp());
  device.advanceTime(secondCount * 1000);
  await actOnDevice(() => device.returnToApp());
}

it('is off by default', async () => {
  await renderPinPad();
  await submitPin(TEST_DEFAULT_PIN);

  await advanceSeconds(20 * 60);

  expect(queryButton('Automatic relock')).toHaveTextContent(/Off/);
});

it.each([1, 5, 15] as const)('locks after %i min without activity', async minutes => {
  const device = await renderUnlockedByPin(minutes);

  await advanceSeconds(minutes * 60 - 2);
  expect(queryHeading('Settings')).toBeOnTheScreen();

  await advanceSeconds(2);
  expect(getHomeMode()).toBe('LOCKED');
  expect(device.isWatcherRunning()).toBe(true);
});

it('applies after it is chosen in the lock dialog', async () => {
  await renderSettingsRow('Lock kiosk');
  await pressRadio('1 min');
  await pressButton('Lock anyway');
  await unlockKiosk();

  await advanceSeconds(60);

  expect(getHomeMode()).toBe('LOCKED');
});

it('applies again after the next unlock', async () => {
  await renderUnlockedByPin();
  await advanceSeconds(60);
  await unlockKiosk();
  expect(queryHeading('Settings')).toBeOnTheScreen();

  await advanceSeconds(60);

  expect(getHomeMode()).toBe('LOCKED');
});

it('does not apply without a PIN unlock', async () => {
  await renderApp({ mode: 'UNLOCKED', preferences: { autoRelockMinutes: 1 } });

  await advanceSeconds(120);

  expect(getHomeMode()).toBe('UNLOCKED');
});

it('is cancelled by Exit kiosk', async () => {
  const device = await renderUnlockedByPin();
  await pressButton('Exit kiosk');
  await pressButton('Open Home settings');

  await leaveAppForSeconds(device, 120);

  expect(queryHeading('Exit kiosk')).toBeOnTheScreen();
});

it.each([
  ['navigation', () => pressButton('About')],
  ['a touch', () => fireEvent(screen.getByText('Settings'), 'startShouldSetResponderCapture')],
])('restarts the timeout after %s', async (_name, performActivity) => {
  const device = await renderUnlockedByPin();
  await advanceSeconds(50);

  await performActivity();
  await advanceSeconds(50);

  expect(device.isWatcherRunning()).toBe(false);
});

it('is not postponed by moving the wall clock back', async () => {
  const device = await renderUnlockedByPin();

  device.moveWallClock(-3_600_000);
  await advanceSeconds(60);

  expect(getHomeMode()).toBe('LOCKED');
});

it('locks when the process restarts', async () => {
  const device = await renderUnlockedByPin();

  await restartApp(device);

  expect(getHomeMode()).toBe('LOCKED');
});

it('locks even if the state cannot be saved', async () => {
  spyOnWarnings();
  const device = await renderUnlockedByPin();
  device.failCall('stateStore.write');

  await advanceSeconds(60);

  expect(getHomeMode()).toBe('LOCKED');
});

it('takes effect on the return from another app, not before', async () => {
  const device = await renderUnlockedByPin();
  await openActivity(device, BROWSER);
  await advanceSeconds(120);
  expect(device.isWatcherRunning()).toBe(false);

  await pressHomeButton(device);

  expect(getHomeMode()).toBe('LOCKED');
});

describe('with an unsaved edit', () => {
  it('counts down before it locks', async () => {
    await renderUnsavedEdit();

    await advanceSeconds(60);
    expect(queryHeading(COUNTDOWN_TITLE)).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('0:30');

    await advanceSeconds(30);
    expect(getHomeMode()).toBe('LOCKED');
  });

  it('counts down for a PIN that is being typed', async () => {
    await renderUnlockedByPin();
    await pressButton('Change PIN');
    await enterText('New PIN', TEST_PRIVATE_PIN);

    await advanceSeconds(60);

    expect(queryHeading(COUNTDOWN_TITLE)).toBeOnTheScreen();
  });

  it('keeps the edit after Keep editing', async () => {
    await renderUnsavedEdit();
    await advanceSeconds(60);

    await pressButton('Keep editing');
    await advanceSeconds(45);

    expect(screen.getByRole('switch', { name: 'Camera' })).toBeChecked();
  });

  it('locks at once after Lock now', async () => {
    await renderUnsavedEdit();
    await advanceSeconds(60);

    await pressButton('Lock now');

    expect(getHomeMode()).toBe('LOCKED');
  });

  it('pauses the countdown while Pinfold is not on the screen', async () => {
    const device = await renderUnsavedEdit();
    await advanceSeconds(60);

    await actOnDevice(() => device.leaveApp());
    await advanceSeconds(60);
    await actOnDevice(() => device.returnToApp());

    expect(queryHeading(COUNTDOWN_TITLE)).toBeOnTheScreen();
  });

  it('hides its PIN field from screenshots', async () => {
    const device = await renderUnsavedEdit();

    await leaveAppForSeconds(device, 120);

    expect(device.isScreenSecure()).toBe(true);
  });

  it('needs the PIN to keep editing if the deadline passed in another app', async () => {
    const device = await renderUnsavedEdit();
    await leaveAppForSeconds(device, 120);

    await pressButton('Keep editing');
    expect(queryHeading(COUNTDOWN_TITLE)).toBeOnTheScreen();

    await enterText('Current PIN', TEST_DEFAULT_PIN);
    await pressButton('Keep editing');
    expect(queryHeading(COUNTDOWN_TITLE)).not.toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Camera' })).toBeChecked();
  });
});
