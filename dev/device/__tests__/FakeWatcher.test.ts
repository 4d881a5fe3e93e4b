import type { DeviceStatus } from '../../../src/shared/platform';
import {
  ALL_PERMISSIONS_GRANTED,
  BROWSER,
  createFakeDevice,
  NOTES,
  OWN_ACTIVITY,
  STOCK_HOME_ACTIVITY,
} from '..';

function createLockedDevice(status: Partial<DeviceStatus> = {}) {
  return createFakeDevice({
    status: { ...ALL_PERMISSIONS_GRANTED, ...status },
    savedPolicy: {
      rules: [
        { packageName: NOTES.packageName, action: 'allow' },
        { packageName: STOCK_HOME_ACTIVITY.packageName, action: 'returnHome' },
      ],
    },
  });
}

it('emits the events of a block in the order of a phone', () => {
  const device = createLockedDevice();
  const events: unknown[] = [];
  device.dependencies.kioskNative.addListener('foreground', event => events.push(event));
  device.dependencies.kioskNative.addListener('visibilityChanged', event => events.push(event));

  device.emitForegroundEvent(BROWSER);

  expect(events).toMatchObject([
    { isVisible: false },
    { packageName: BROWSER.packageName, isBlocked: true },
    { isVisible: true },
    { packageName: OWN_ACTIVITY.packageName, isBlocked: false },
  ]);
});

it('leaves an allowed app in front', async () => {
  const device = createLockedDevice();

  await device.dependencies.kioskNative.launchApp(NOTES.packageName);

  expect(device.getForegroundActivity().packageName).toBe(NOTES.packageName);
});

it('returns Home without a block for a returnHome rule', () => {
  const device = createLockedDevice();

  device.emitForegroundEvent(STOCK_HOME_ACTIVITY);

  expect(device.getForegroundActivity()).toEqual(OWN_ACTIVITY);
  expect(device.getRecentBlocks()).toEqual([]);
});

it('blocks nothing without usage access', () => {
  const device = createLockedDevice({ usageAccess: false });

  device.emitForegroundEvent(BROWSER);

  expect(device.getForegroundActivity().packageName).toBe(BROWSER.packageName);
});

it('blocks nothing after stopWatcher', async () => {
  const device = createLockedDevice();
  await device.dependencies.kioskNative.stopWatcher();

  device.emitForegroundEvent(BROWSER);

  expect(device.getForegroundActivity().packageName).toBe(BROWSER.packageName);
});

it('fails to return Home on Android 10 without the overlay permission', () => {
  const device = createLockedDevice({ sdkLevel: 29, overlayPermission: false });

  device.emitForegroundEvent(BROWSER);

  expect(device.getForegroundActivity().packageName).toBe(BROWSER.packageName);
  expect(device.getDeviceStatus().hasReturnHomeFailed).toBe(true);
});

it('enforces the saved policy after a reboot', () => {
  const device = createLockedDevice();
  device.reboot();

  device.emitForegroundEvent(BROWSER);

  expect(device.getRecentBlocks()).toMatchObject([{ packageName: BROWSER.packageName }]);
});

it('enforces and rejects if only the policy save fails', async () => {
  const device = createFakeDevice({ failingCalls: ['savePolicy'] });

  await expect(device.dependencies.kioskNative.startWatcher({ rules: [] })).rejects.toThrow(
    'savePolicy',
  );

  expect(device.isWatcherRunning()).toBe(true);
});
