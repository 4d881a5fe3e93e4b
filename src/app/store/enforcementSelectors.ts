import { createSelector } from '@reduxjs/toolkit';
import { selectAllowances, selectAllowedPackageNames } from '../../entities/allowed-app';
import { selectFeatures } from '../../entities/device-feature';
import {
  hasConnectivityPanel,
  isOwnerModeActive,
  selectDeviceStatus,
} from '../../entities/device-status';
import { selectIsLocked } from '../../entities/kiosk-settings';
import { selectHasRecoveryCode, selectIsDefaultPin } from '../../entities/pin';
import { buildDevicePolicy, buildEnforcementPolicy } from '../../features/enforce-policy';
import type { DevicePolicy, EnforcementPolicy } from '../../shared/platform';

const selectPolicy = createSelector(
  [
    selectAllowedPackageNames,
    selectAllowances,
    selectFeatures,
    (state: RootState) => state.deviceFeatures.systemComponents,
    (state: RootState) =>
      state.preferences.showWifiButton && hasConnectivityPanel(selectDeviceStatus(state)),
  ],
  (allowedPackageNames, allowances, features, systemComponents, isWifiButtonEnabled) =>
    buildEnforcementPolicy({
      allowedPackageNames,
      allowances,
      features,
      systemComponents,
      isWifiButtonEnabled,
    }),
);

/** Returns null while the watcher should be stopped. */
export function selectWatcherPolicy(state: RootState): EnforcementPolicy | null {
  return selectIsLocked(state) ? selectPolicy(state) : null;
}

/** Returns null if Pinfold cannot apply a device policy. */
export function selectDevicePolicy(state: RootState): DevicePolicy | null {
  const status = selectDeviceStatus(state);
  if (!isOwnerModeActive(status)) {
    return null;
  }
  return buildDevicePolicy({
    isLocked: selectIsLocked(state),
    hasPrivatePin: !selectIsDefaultPin(state),
    hasRecoveryCode: selectHasRecoveryCode(state),
    isSafeModeBlockEnabled: state.preferences.blockSafeMode,
    sdkLevel: status.sdkLevel,
    policy: selectPolicy(state),
    systemComponents: state.deviceFeatures.systemComponents,
  });
}

/** The slices that the two policies are derived from. */
export function selectPolicyInputs(state: RootState): unknown[] {
  const { settings, pin, preferences, allowList, deviceFeatures, device } = state;
  return [settings, pin, preferences, allowList, deviceFeatures, device.status];
}
