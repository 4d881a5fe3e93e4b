import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createStoredKiosk, type StoredKioskOptions } from '../dev/createStoredKiosk';
import {
  ALL_PERMISSIONS_GRANTED,
  CALCULATOR,
  createFakeDevice,
  MAPS,
  NOTES,
  type FakeDevice,
  type InitialDeviceState,
} from '../dev/device';
import { App } from '../src/app';

/** Wednesday 10 March 2027, 09:30 in the machine's time zone. */
const START_TIME = new Date(2027, 2, 10, 9, 30);
const FRAME_MS = 16;
/** The longest chain of renders in which each one's effects start another asynchronous call. */
const FLUSH_FRAME_COUNT = 4;

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME, doNotFake: ['nextTick', 'queueMicrotask'] });
  setWindowSize(360, 760);
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

function setWindowSize(width: number, height: number): void {
  const metrics = { width, height, scale: 2, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
}

/** Runs the pending calls, effects and renders. Advances the fake clock by a few frames. */
export async function flushUpdates(): Promise<void> {
  for (let frameIndex = 0; frameIndex < FLUSH_FRAME_COUNT; frameIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
  }
}

/** Advances the fake clock with a render after each second, which a countdown needs. */
export async function advanceSeconds(secondCount: number): Promise<void> {
  for (let secondIndex = 0; secondIndex < secondCount; secondIndex += 1) {
    act(() => jest.advanceTimersByTime(1000));
  }
  await flushUpdates();
}

/** Runs a device control, then lets the app respond to its events. */
export async function actOnDevice(control: () => void): Promise<void> {
  await act(async () => control());
  await flushUpdates();
}

async function mountApp(device: FakeDevice): Promise<void> {
  render(<App dependencies={device.dependencies} />);
  // SafeAreaProvider renders its children only after the native view reports the insets.
  const provider = screen.UNSAFE_root.find(node => 'onInsetsChange' in node.props);
  fireEvent(provider, 'insetsChange', {
    nativeEvent: {
      insets: { top: 24, right: 0, bottom: 16, left: 0 },
      frame: { x: 0, y: 0, ...Dimensions.get('window') },
    },
  });
  await flushUpdates();
}

/** Starts the app on a device on which it has never run and has no permission. */
export async function renderFreshInstall(state: InitialDeviceState = {}): Promise<FakeDevice> {
  const device = createFakeDevice(state);
  await mountApp(device);
  return device;
}

export type RenderAppOptions = StoredKioskOptions & InitialDeviceState;

/** Starts a kiosk that has been set up. Default: every permission, and three allowed apps. */
export function renderApp(options: RenderAppOptions): Promise<FakeDevice> {
  return renderFreshInstall({
    ...createStoredKiosk({ allowedApps: [CALCULATOR, NOTES, MAPS], ...options }),
    ...options,
    status: { ...ALL_PERMISSIONS_GRANTED, ...options.status },
  });
}

/** Restarts the process. `beforeMount` runs while no JavaScript of the app is running. */
export async function restartApp(device: FakeDevice, beforeMount?: () => void): Promise<void> {
  screen.unmount();
  device.restartProcess();
  beforeMount?.();
  await mountApp(device);
}

/** Reboots the device. `beforeMount` runs while no JavaScript of the app is running. */
export async function rebootDevice(device: FakeDevice, beforeMount?: () => void): Promise<void> {
  screen.unmount();
  device.reboot();
  beforeMount?.();
  await mountApp(device);
}

/** Silences and records the log of a test in which a call is expected to fail. */
export function spyOnWarnings(): jest.SpyInstance {
  return jest.spyOn(console, 'warn').mockImplementation(() => undefined);
}
