import type { Dependencies } from '../../src/shared/platform';
import type { DeviceServices } from './createDeviceServices';
import { createFakeKioskNative } from './createFakeKioskNative';

export function createFakeDependencies(services: DeviceServices): Dependencies {
  const { clock, interceptor, pinStorage, stateStore, vibrator } = services;
  return {
    kioskNative: createFakeKioskNative(services),
    stateStore: {
      read: interceptor.wrapCall('stateStore.read', () => stateStore.read()),
      write: interceptor.wrapCall('stateStore.write', (text: string) => stateStore.write(text)),
      preserveDamagedFile: interceptor.wrapCall('stateStore.preserveDamagedFile', () =>
        stateStore.preserveDamagedFile(),
      ),
    },
    pinStorage: {
      read: interceptor.wrapCall('pinStorage.read', () => pinStorage.read()),
      write: interceptor.wrapCall('pinStorage.write', (text: string) => pinStorage.write(text)),
      clear: interceptor.wrapCall('pinStorage.clear', () => pinStorage.clear()),
    },
    haptics: {
      signalError: () => {
        vibrator.buzzCount += 1;
      },
    },
    clock: {
      getEpochMs: () => clock.getEpochMs(),
      getMonotonicTime: () => clock.getMonotonicTime(),
    },
  };
}
