import type { DeviceStatus } from '../../src/shared/platform';
import { createStoredValue, type KeyValueStorage, type StoredValue } from './keyValueStorage';

export const FIRST_RUN_STATUS: DeviceStatus = {
  isDefaultHome: false,
  adminActive: false,
  usageAccess: false,
  safeModeBlocked: false,
  overlayPermission: false,
  batteryUnrestricted: false,
  isDeviceOwner: false,
  hasReturnHomeFailed: false,
  hasWatcherStopped: false,
  hasEmergencyDialer: true,
  hasOtherProfiles: false,
  allowsGuestUsers: false,
  isLowRamDevice: false,
  sdkLevel: 34,
  manufacturer: 'Google',
  deviceName: 'Pixel 7a',
  appVersion: '1.0.0',
  systemLocale: 'en-US',
  uses24HourClock: true,
};

export const ALL_PERMISSIONS_GRANTED = {
  isDefaultHome: true,
  adminActive: true,
  usageAccess: true,
  overlayPermission: true,
  batteryUnrestricted: true,
} satisfies Partial<DeviceStatus>;

export type Permission = keyof typeof ALL_PERMISSIONS_GRANTED;

export class FakeDeviceStatus {
  private readonly storedChanges: StoredValue<Partial<DeviceStatus>>;

  constructor(storage: KeyValueStorage) {
    this.storedChanges = createStoredValue(storage, 'status', {});
  }

  get(): DeviceStatus {
    return { ...FIRST_RUN_STATUS, ...this.storedChanges.get() };
  }

  update(changes: Partial<DeviceStatus>): void {
    const impliedChanges = changes.overlayPermission ? { hasReturnHomeFailed: false } : {};
    this.storedChanges.set({ ...this.storedChanges.get(), ...impliedChanges, ...changes });
  }

  /** Android 10 restricts background activity starts. Android 12 exempts the home app. */
  canStartActivityFromBackground(): boolean {
    const { sdkLevel, overlayPermission, isDeviceOwner, isDefaultHome } = this.get();
    return sdkLevel < 29 || overlayPermission || isDeviceOwner || (sdkLevel >= 31 && isDefaultHome);
  }
}
