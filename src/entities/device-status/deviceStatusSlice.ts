import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { tryOperation } from '../../shared/lib';
import type { DeviceStatus } from '../../shared/platform';
import type { AppThunk } from '../../shared/state';

/** Stands until the first successful read: nothing looks protected, and emergency calls are offered. */
const UNKNOWN_STATUS: DeviceStatus = {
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
  sdkLevel: 0,
  manufacturer: '',
  deviceName: '',
  appVersion: '',
  systemLocale: 'en',
  uses24HourClock: true,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    status: UNKNOWN_STATUS,
    /** The watcher or the device policy could not be brought in step with the state. */
    hasEnforcementFailed: false,
  },
  reducers: {
    setDeviceStatus(device, action: PayloadAction<DeviceStatus>) {
      // Assigning field by field keeps the object's identity when nothing has changed.
      Object.assign(device.status, action.payload);
    },
    setHasEnforcementFailed(device, action: PayloadAction<boolean>) {
      device.hasEnforcementFailed = action.payload;
    },
  },
});

export const { setHasEnforcementFailed } = deviceSlice.actions;

export function selectDeviceStatus(state: RootState): DeviceStatus {
  return state.device.status;
}

export function selectHasEnforcementFailed(state: RootState): boolean {
  return state.device.hasEnforcementFailed;
}

/** Keeps the last known status if the read fails. */
export function refreshDeviceStatus(): AppThunk<boolean> {
  return (dispatch, _getState, { kioskNative }) =>
    tryOperation('getStatus', async () =>
      dispatch(deviceSlice.actions.setDeviceStatus(await kioskNative.getStatus())),
    );
}
