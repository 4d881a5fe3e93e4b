import { fireEvent, screen } from '@testing-library/react-native';

import { type FakeDevice } from '../../dev/device';
import {
  TEST_DEFAULT_PIN,
  TEST_PRIVATE_PIN,
  TEST_SECOND_PRIVATE_PIN,
  TEST_WRONG_PIN,
} from '../../dev/testPins';
import { actOnDevice, advanceSeconds, restartApp, spyOnWarnings } from '../renderApp';
import { getHomeMode, getNamesByRole, queryHeading } from '../screenQueries';
import {
  lockKiosk,
  pressButton,
  pressPinKeys,
  renderPinPad,
  submitPin,
  submitWrongPins,
  unlockKiosk,
} from '../userActions';

const HOUR_MS = 3_600_000;

function getEnteredDigitsLabel(): string | undefined {
  return getNamesByRole('status')[0];
}

async function renderLockout(): Promise<FakeDevice> {
  const device = await renderPinPad({ pinState: { failedAttempts: 4 } });
  await submitWrongPins(1);
  return device;
}

describe('entry', () => {
  it('deletes the last digit', async () => {
    await renderPinPad();
    pressPinKeys(TEST_DEFAULT_PIN);

    await pressButton('Delete');

    expect(getEnteredDigitsLabel()).toBe('3 digits entered');
  });

  it('takes at most eight digits', async () => {
    await renderPinPad({ pin: TEST_SECOND_PRIVATE_PIN });

    await submitPin(`${TEST_SECOND_PRIVATE_PIN}0`);

    expect(queryHeading('Settings')).toBeOnTheScreen();
  });

  it('does not count fewer than four digits as an attempt', async () => {
    await renderPinPad();

    await submitPin(TEST_WRONG_PIN.slice(1));
    expect(screen.getByText('A PIN has at least 4 digits.')).toBeOnTheScreen();

    await submitWrongPins(1);
    expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
  });

  it('stays locked after Cancel', async () => {
    await renderPinPad();
    pressPinKeys(TEST_DEFAULT_PIN);

    await pressButton('Cancel');

    expect(getHomeMode()).toBe('LOCKED');
  });
});

describe('a wrong PIN', () => {
  it('buzzes and clears the digits', async () => {
    const device = await renderPinPad();

    await submitWrongPins(1);

    expect(device.getBuzzCount()).toBe(1);
    expect(getEnteredDigitsLabel()).toBe('0 digits entered');
  });

  it('shakes the dots', async () => {
    const restingStyle = { transform: [{ translateX: 0 }] };
    await renderPinPad();
    expect(screen.getByRole('status')).toHaveAnimatedStyle(restingStyle);

    await submitWrongPins(1);

    expect(screen.getByRole('status')).not.toHaveAnimatedStyle(restingStyle);
  });

  it('counts once on a double tap', async () => {
    await renderPinPad();
    pressPinKeys(TEST_WRONG_PIN);

    fireEvent.press(screen.getByRole('button', { name: 'Confirm' }));
    await pressButton('Confirm');

    expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
  });

  it('counts from zero again after the correct PIN', async () => {
    await renderPinPad({ pinState: { failedAttempts: 4 } });
    await submitPin(TEST_DEFAULT_PIN);
    await lockKiosk();

    await unlockKiosk(TEST_WRONG_PIN);

    expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
  });
});

describe('lockout', () => {
  it('counts down and then accepts the PIN', async () => {
    await renderLockout();

    await advanceSeconds(10);
    expect(screen.getByRole('timer')).toHaveTextContent('0:20');

    await advanceSeconds(20);
    await submitPin(TEST_DEFAULT_PIN);
    expect(queryHeading('Settings')).toBeOnTheScreen();
  });

  it.each([
    [6, '1:00'],
    [7, '2:00'],
    [9, '8:00'],
    [10, '10:00'],
    [40, '10:00'],
  ])('after failure %i lasts %s', async (failureCount, expectedTime) => {
    await renderPinPad({ pinState: { failedAttempts: failureCount - 1 } });

    await submitWrongPins(1);

    expect(screen.getByRole('timer')).toHaveTextContent(expectedTime);
  });

  it.each([
    ['forward an hour', HOUR_MS],
    ['back a year', -365 * 24 * HOUR_MS],
  ])('is unchanged when the clock moves %s', async (_name, deltaMs) => {
    const device = await renderLockout();

    device.moveWallClock(deltaMs);
    await advanceSeconds(1);

    expect(screen.getByRole('timer')).toHaveTextContent('0:29');
  });

  it('continues after a process restart', async () => {
    const device = await renderLockout();

    await restartApp(device);
    await pressButton('Unlock kiosk');

    expect(screen.getByRole('timer')).toHaveTextContent('0:30');
  });

  it('leaves the emergency call available', async () => {
    const device = await renderLockout();

    await pressButton('Emergency call');

    expect(device.getSystemScreen()).toBe('emergencyDialer');
  });
});

it.each([
  ['fails', (device: FakeDevice) => device.failCall('pinStorage.read')],
  ['returns nothing', (device: FakeDevice) => device.setPinRecordText(null)],
])(
  'rejects the default PIN and names the cause when the keychain %s',
  async (_name, injectFault) => {
    spyOnWarnings();
    const device = await renderPinPad({ pin: TEST_PRIVATE_PIN });
    injectFault(device);

    await submitPin(TEST_DEFAULT_PIN);

    expect(screen.getByText(/secure storage is not answering.*Forgot PIN/)).toBeOnTheScreen();
    expect(device.isWatcherRunning()).toBe(true);
  },
);

it('clears the digits on the PIN pad after Pinfold has been off the screen for minutes', async () => {
  const device = await renderPinPad();
  pressPinKeys(TEST_DEFAULT_PIN);

  await actOnDevice(() => device.leaveApp());
  device.advanceTime(600_000);
  await actOnDevice(() => device.returnToApp());

  expect(getNamesByRole('status')).toEqual(['0 digits entered']);
});
