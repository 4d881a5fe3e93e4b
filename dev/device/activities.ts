import { OWN_PACKAGE_NAME } from '../../src/shared/platform/kioskNativeTypes';

export interface Activity {
  packageName: string;
  className: string | null;
}

export const OWN_ACTIVITY = {
  packageName: OWN_PACKAGE_NAME,
  className: `${OWN_PACKAGE_NAME}.MainActivity`,
};

export const STOCK_HOME_ACTIVITY = {
  packageName: 'com.google.android.apps.nexuslauncher',
  className: 'com.google.android.apps.nexuslauncher.NexusLauncherActivity',
};

function createSettingsActivity(relativeClassName: string): Activity {
  const packageName = 'com.android.settings';
  return { packageName, className: `${packageName}.${relativeClassName}` };
}

/** The screens that `KioskNative` opens. */
export const SYSTEM_SCREEN_ACTIVITIES = {
  homeRoleRequest: {
    packageName: 'com.google.android.permissioncontroller',
    className: 'com.android.permissioncontroller.role.ui.RequestRoleActivity',
  },
  homeSettings: {
    packageName: 'com.google.android.permissioncontroller',
    className: 'com.android.permissioncontroller.role.ui.DefaultAppActivity',
  },
  adminRequest: createSettingsActivity('applications.specialaccess.deviceadmin.DeviceAdminAdd'),
  usageAccess: createSettingsActivity('Settings$UsageAccessSettingsActivity'),
  overlaySettings: createSettingsActivity('Settings$OverlaySettingsActivity'),
  batterySettings: createSettingsActivity('Settings$HighPowerApplicationsActivity'),
  appInfo: createSettingsActivity('applications.InstalledAppDetails'),
  connectivityPanel: createSettingsActivity('panel.SettingsPanelActivity'),
  emergencyDialer: {
    packageName: 'com.android.phone',
    className: 'com.android.phone.EmergencyDialer',
  },
  documentPicker: {
    packageName: 'com.google.android.documentsui',
    className: 'com.android.documentsui.picker.PickActivity',
  },
} satisfies Record<string, Activity>;

export type SystemScreen = keyof typeof SYSTEM_SCREEN_ACTIVITIES;
