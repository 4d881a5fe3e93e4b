import { screen } from '@testing-library/react-native';

import { BROWSER, CAMERA, NOTES, type FakeDevice } from '../../dev/device';
import { actOnDevice, advanceSeconds, renderApp, spyOnWarnings } from '../renderApp';
import { BLOCK_TITLE, getHomeMode, queryButton, queryHeading } from '../screenQueries';
import {
  lockKiosk,
  openActivity,
  pressButton,
  pressHomeButton,
  pressSystemBack,
  type PageOptions,
} from '../userActions';

const STILL_VISIBLE_TEXT = /still open in split screen/;

async function renderBlock(options: PageOptions = {}): Promise<FakeDevice> {
  const device = await renderApp({ mode: 'LOCKED', ...options });
  await openActivity(device, BROWSER);
  return device;
}

async function renderCameraBlockOverNotes(): Promise<FakeDevice> {
  const device = await renderApp({ mode: 'LOCKED' });
  await pressButton('Notes');
  await openActivity(device, CAMERA);
  return device;
}

it('stays until the user leaves it', async () => {
  await renderBlock();

  await advanceSeconds(120);

  expect(queryHeading(BLOCK_TITLE)).toBeOnTheScreen();
});

it('returns to Home with Back to home', async () => {
  await renderBlock();

  await pressButton('Back to home');

  expect(getHomeMode()).toBe('LOCKED');
});

it('returns to Home with the Home button', async () => {
  const device = await renderBlock();

  await pressHomeButton(device);

  expect(getHomeMode()).toBe('LOCKED');
});

it('opens the PIN pad with Unlock', async () => {
  await renderBlock();

  await pressButton('Unlock');

  expect(queryHeading('Enter PIN')).toBeOnTheScreen();
});

it('names the latest app on a single screen after several blocks', async () => {
  const device = await renderBlock();

  await openActivity(device, CAMERA);

  expect(screen.getByText('Camera')).toBeOnTheScreen();
  await pressSystemBack();
  expect(getHomeMode()).toBe('LOCKED');
});

it('leaves no listener behind after repeated blocks', async () => {
  const device = await renderBlock();
  const listenerCount = device.getListenerCount();

  for (let cycleIndex = 0; cycleIndex < 5; cycleIndex += 1) {
    await pressButton('Back to home');
    await openActivity(device, BROWSER);
  }

  expect(device.getListenerCount()).toBe(listenerCount);
});

it('shows the package name if the label cannot be read', async () => {
  spyOnWarnings();

  await renderBlock({ failingCalls: ['getInstalledApps'] });

  expect(screen.getByText(BROWSER.packageName)).toBeOnTheScreen();
});

it('asks again to close an app that stays visible in split screen', async () => {
  const device = await renderBlock();
  expect(screen.queryByText(STILL_VISIBLE_TEXT)).not.toBeOnTheScreen();
  await pressButton('Back to home');

  await actOnDevice(() => device.emitStillVisibleBlock(BROWSER));

  expect(screen.getByText(STILL_VISIBLE_TEXT)).toBeOnTheScreen();
});

describe('Emergency call', () => {
  it('opens the emergency dialer', async () => {
    const device = await renderBlock();

    await pressButton('Emergency call');

    expect(device.getSystemScreen()).toBe('emergencyDialer');
  });

  it('is absent on a device without an emergency dialer', async () => {
    await renderBlock({ status: { hasEmergencyDialer: false } });

    expect(queryButton('Emergency call')).not.toBeOnTheScreen();
  });

  it('names another way to call if the dialer does not open', async () => {
    spyOnWarnings();
    await renderBlock({ failingCalls: ['openEmergencyDialer'] });

    await pressButton('Emergency call');

    expect(screen.getByRole('alert')).toHaveTextContent(/Hold the power button/);
  });
});

describe('restarting the app under the blocked screen', () => {
  it('warns about unsaved work and discards nothing before a confirmation', async () => {
    const device = await renderCameraBlockOverNotes();

    await pressButton('Restart Notes');

    expect(screen.getByText(/Unsaved work in it may be lost/)).toBeOnTheScreen();
    expect(device.getCallLog('restartApp')).toEqual([]);
  });

  it('happens after the confirmation', async () => {
    const device = await renderCameraBlockOverNotes();
    await pressButton('Restart Notes');

    await pressButton('Restart');

    expect(device.getCallLog('restartApp')).toMatchObject([{ args: [NOTES.packageName] }]);
  });

  it('is reported if it fails', async () => {
    spyOnWarnings();
    const device = await renderCameraBlockOverNotes();
    device.failCall('restartApp');
    await pressButton('Restart Notes');

    await pressButton('Restart');

    expect(screen.getByRole('alert')).toHaveTextContent('Notes could not be opened.');
  });

  it('is still offered after the blocked app resumes a second activity', async () => {
    const device = await renderCameraBlockOverNotes();

    await openActivity(device, { ...CAMERA, className: 'com.android.camera.CaptureActivity' });

    expect(queryButton('Restart Notes')).toBeOnTheScreen();
  });

  it('is not offered for an app that the user has left', async () => {
    const device = await renderApp({ mode: 'LOCKED' });
    await pressButton('Notes');
    await pressHomeButton(device);

    await openActivity(device, BROWSER);

    expect(queryButton('Restart Notes')).not.toBeOnTheScreen();
  });

  it('is not offered for an app that was opened before locking', async () => {
    const device = await renderApp({ mode: 'UNLOCKED' });
    await pressButton('Notes');
    await pressHomeButton(device);
    await pressButton('Open settings');
    await lockKiosk();

    await openActivity(device, BROWSER);

    expect(queryButton('Restart Notes')).not.toBeOnTheScreen();
  });
});
