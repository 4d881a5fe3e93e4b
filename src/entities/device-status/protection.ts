import type { DeviceStatus } from '../../shared/platform';

const ANDROID_9 = 28;
export const ANDROID_10 = 29;
const ANDROID_12 = 31;
export const ANDROID_15 = 35;

export const REQUIREMENT_COUNT = 3;

export function countMetRequirements(status: DeviceStatus): number {
  return [status.isDefaultHome, status.adminActive, status.usageAccess].filter(Boolean).length;
}

export function isSetupComplete(status: DeviceStatus): boolean {
  return countMetRequirements(status) === REQUIREMENT_COUNT;
}

/** Android 10 and 11 refuse the return to Home without the overlay permission; later ones may. */
export function isReturnHomeRefused(status: DeviceStatus): boolean {
  const needsOverlay = status.sdkLevel >= ANDROID_10 && status.sdkLevel < ANDROID_12;
  return status.hasReturnHomeFailed || (needsOverlay && !status.overlayPermission);
}

export function isProtectionIncomplete(status: DeviceStatus): boolean {
  return !status.adminActive || !status.usageAccess || isReturnHomeRefused(status);
}

/** Before Android 9, lock task mode has no Home button. */
export function supportsDeviceOwnerMode(sdkLevel: number): boolean {
  return sdkLevel >= ANDROID_9;
}

export function isOwnerModeActive(status: DeviceStatus): boolean {
  return status.isDeviceOwner && supportsDeviceOwnerMode(status.sdkLevel);
}

export function hasConnectivityPanel(status: DeviceStatus): boolean {
  return status.sdkLevel >= ANDROID_10;
}
