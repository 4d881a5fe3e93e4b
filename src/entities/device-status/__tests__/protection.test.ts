import { ALL_PERMISSIONS_GRANTED, FIRST_RUN_STATUS } from '../../../../dev/device';
import { isOwnerModeActive, isProtectionIncomplete, isSetupComplete } from '../protection';

const GRANTED_STATUS = { ...FIRST_RUN_STATUS, ...ALL_PERMISSIONS_GRANTED };

it.each([
  ['isDefaultHome', false],
  ['adminActive', false],
  ['usageAccess', false],
  ['overlayPermission', true],
  ['batteryUnrestricted', true],
])('without %s, isSetupComplete is %s', (permission, expected) => {
  expect(isSetupComplete({ ...GRANTED_STATUS, [permission]: false })).toBe(expected);
});

it.each([
  [28, false],
  [29, true],
  [30, true],
  [31, false],
])('without overlayPermission on API %i, isProtectionIncomplete is %s', (sdkLevel, expected) => {
  const status = { ...GRANTED_STATUS, sdkLevel, overlayPermission: false };

  expect(isProtectionIncomplete(status)).toBe(expected);
});

it.each([
  [27, false],
  [28, true],
])('for a device owner on API %i, isOwnerModeActive is %s', (sdkLevel, expected) => {
  expect(isOwnerModeActive({ ...GRANTED_STATUS, sdkLevel, isDeviceOwner: true })).toBe(expected);
});
