import { setImmediate } from 'node:timers/promises';
import { createStoredKiosk, type StoredKioskOptions } from '../dev/createStoredKiosk';
import { createFakeDevice, type FakeDevice, type InitialDeviceState } from '../dev/device';
import { connectToDevice, createAppStore, loadKiosk, type AppStore } from '../src/app/store';

/** Resolves once every call to the fake device that has no delay has settled. */
export function waitForIdle(): Promise<void> {
  return setImmediate();
}

/** Starts a new process on `device`, with the real store and no screens. */
export async function startStore(
  device: FakeDevice,
  dependencies = device.dependencies,
): Promise<AppStore> {
  device.restartProcess();
  const store = createAppStore(dependencies);
  await store.dispatch(loadKiosk());
  connectToDevice(store, dependencies.kioskNative);
  await waitForIdle();
  return store;
}

/** Starts a kiosk that has been through setup, on a device whose clocks stand still. */
export async function startStoredKiosk(
  options: StoredKioskOptions & InitialDeviceState,
): Promise<{ device: FakeDevice; store: AppStore }> {
  const device = createFakeDevice({
    ...createStoredKiosk(options),
    ...options,
    getSourceMs: () => 1_800_000_000_000,
  });
  return { device, store: await startStore(device) };
}

/** Silences the log in every test of the file or `describe` block, where calls fail on purpose. */
export function silenceWarnings(): void {
  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  });
  afterEach(() => {
    jest.restoreAllMocks();
  });
}
