import type { SystemComponents } from '../../entities/device-feature';
import { supportsDeviceOwnerMode } from '../../entities/device-status';
import {
  ANY_PACKAGE,
  type DevicePolicy,
  type EnforcementPolicy,
  type LockTaskFeature,
} from '../../shared/platform';

const MIN_BLOCK_ACTIVITY_START_SDK_LEVEL = 30;

/** `keyguard` and `notifications` keep emergency calls and incoming calls reachable. */
const BASE_LOCK_TASK_FEATURES: LockTaskFeature[] = [
  'home',
  'globalActions',
  'systemInfo',
  'keyguard',
  'notifications',
];

/** The state of a device without any device-owner policy. */
export const EMPTY_DEVICE_POLICY: DevicePolicy = {
  lockTaskPackages: [],
  lockTaskFeatures: [],
  isHomePinned: false,
  isSafeModeBlocked: false,
};

export interface DevicePolicyInput {
  isLocked: boolean;
  hasPrivatePin: boolean;
  hasRecoveryCode: boolean;
  isSafeModeBlockEnabled: boolean;
  sdkLevel: number;
  policy: EnforcementPolicy;
  systemComponents: SystemComponents;
}

/**
 * Lock task mode requires a private PIN and a recovery code, because safe mode cannot remove a
 * device owner: without them, a forgotten PIN would mean a factory reset.
 */
export function buildDevicePolicy(input: DevicePolicyInput): DevicePolicy {
  if (!supportsDeviceOwnerMode(input.sdkLevel)) {
    return EMPTY_DEVICE_POLICY;
  }
  const isSafeModeBlocked = input.isSafeModeBlockEnabled;
  const usesLockTask = input.isLocked && input.hasPrivatePin && input.hasRecoveryCode;
  if (!usesLockTask) {
    return { ...EMPTY_DEVICE_POLICY, isSafeModeBlocked };
  }
  return {
    lockTaskPackages: getLockTaskPackages(input.policy, input.systemComponents),
    lockTaskFeatures: getLockTaskFeatures(input.sdkLevel),
    isHomePinned: true,
    isSafeModeBlocked,
  };
}

/**
 * Lock task mode takes exact package names and no class names. The resolved dialer and emergency
 * packages replace the `ANY_PACKAGE` rules, and the watcher enforces the class-level rules.
 */
function getLockTaskPackages(
  policy: EnforcementPolicy,
  systemComponents: SystemComponents,
): string[] {
  const packageNames = new Set([
    ...policy.rules
      .filter(rule => rule.action === 'allow' && rule.packageName !== ANY_PACKAGE)
      .map(rule => rule.packageName),
    ...systemComponents.dialerPackages,
    ...systemComponents.emergencyScreens.map(screen => screen.packageName),
  ]);
  return [...packageNames].sort();
}

function getLockTaskFeatures(sdkLevel: number): LockTaskFeature[] {
  return sdkLevel >= MIN_BLOCK_ACTIVITY_START_SDK_LEVEL
    ? [...BASE_LOCK_TASK_FEATURES, 'blockActivityStartInTask']
    : BASE_LOCK_TASK_FEATURES;
}
