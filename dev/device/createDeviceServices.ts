import type { NativeAppearance } from '../../src/shared/platform';
import { CallInterceptor } from './CallInterceptor';
import { FakeActivityManager } from './FakeActivityManager';
import { FakeClock } from './FakeClock';
import type { FakeDeviceOptions } from './FakeDeviceOptions';
import { FakeDevicePolicyManager } from './FakeDevicePolicyManager';
import { FakeDeviceStatus } from './FakeDeviceStatus';
import { FakeDocumentPicker } from './FakeDocumentPicker';
import { FakeEventEmitter } from './FakeEventEmitter';
import { FakePackageManager } from './FakePackageManager';
import { FakePinStorage } from './FakePinStorage';
import { FakeStore } from './FakeStore';
import { FakeWatcher } from './FakeWatcher';
import { PHONE_PACKAGES } from './fixtures/phonePackages';
import { createMemoryStorage, createStoredValue } from './keyValueStorage';

export type DeviceServices = ReturnType<typeof createDeviceServices>;

/** The parts of the fake device, shared by the app's dependencies and the test controls. */
export function createDeviceServices(options: FakeDeviceOptions) {
  const { storage = createMemoryStorage(), packages = PHONE_PACKAGES } = options;
  const emitter = new FakeEventEmitter();
  const systemServices = {
    emitter,
    activityManager: new FakeActivityManager(emitter),
    clock: new FakeClock(storage, options.getSourceMs),
    interceptor: new CallInterceptor(),
    packageManager: new FakePackageManager(storage, packages),
    status: new FakeDeviceStatus(storage),
  };
  return {
    ...systemServices,
    watcher: new FakeWatcher(storage, systemServices),
    devicePolicyManager: new FakeDevicePolicyManager(storage, systemServices.status),
    documentPicker: new FakeDocumentPicker(
      systemServices.activityManager,
      options.documentProvider,
    ),
    stateStore: new FakeStore(storage),
    pinStorage: new FakePinStorage(storage),
    appearance: createStoredValue<NativeAppearance>(storage, 'appearance', {
      backgroundColor: null,
      languageTag: null,
    }),
    appWindow: { isSecure: false },
    vibrator: { buzzCount: 0 },
  };
}
