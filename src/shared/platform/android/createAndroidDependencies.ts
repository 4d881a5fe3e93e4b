import HapticFeedback from 'react-native-haptic-feedback';
import type { Dependencies } from '../Dependencies';
import { createKioskNative } from './createKioskNative';
import { keychainPinStorage } from './keychainPinStorage';
import NativeKiosk from './NativeKiosk';

export function createAndroidDependencies(): Dependencies {
  return {
    kioskNative: createKioskNative(NativeKiosk),
    stateStore: {
      read: () => NativeKiosk.readStateFile(),
      write: text => NativeKiosk.writeStateFile(text),
      preserveDamagedFile: () => NativeKiosk.preserveDamagedStateFile(),
    },
    pinStorage: keychainPinStorage,
    haptics: {
      signalError: () => HapticFeedback.trigger('notificationError'),
    },
    clock: {
      getEpochMs: () => Date.now(),
      getMonotonicTime: () => ({
        elapsedMs: NativeKiosk.getElapsedMs(),
        bootCount: NativeKiosk.getBootCount(),
      }),
    },
  };
}
