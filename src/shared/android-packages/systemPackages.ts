import { OWN_PACKAGE_NAME } from '../platform';

export const ANDROID_SETTINGS_PACKAGE = 'com.android.settings';

/** Includes the vendors' "phone manager" apps, which can stop apps and revoke permissions. */
export const SETTINGS_PACKAGES: readonly string[] = [
  ANDROID_SETTINGS_PACKAGE,
  'com.android.settings.intelligence',
  'com.android.tv.settings',
  'com.coloros.phonemanager',
  'com.coloros.safecenter',
  'com.coloros.wirelesssettings',
  'com.google.android.settings.intelligence',
  'com.hihonor.systemmanager',
  'com.huawei.systemmanager',
  'com.iqoo.secure',
  'com.miui.securitycenter',
  'com.oplus.safecenter',
  'com.oplus.wirelesssettings',
  'com.samsung.android.lool',
  'com.samsung.android.sm',
  'com.samsung.android.sm_cn',
  'com.transsion.phonemaster',
  'com.xiaomi.misettings',
];

/** These host permission prompts, and also the screen that changes the home app. */
export const PERMISSION_CONTROLLER_PACKAGES: readonly string[] = [
  'com.android.permissioncontroller',
  'com.google.android.permissioncontroller',
  'com.lbe.security.miui',
  'com.vivo.permissionmanager',
];

/** These install and uninstall apps. Up to API 28 they also host permission prompts. */
export const PACKAGE_INSTALLER_PACKAGES: readonly string[] = [
  'com.android.packageinstaller',
  'com.google.android.packageinstaller',
  'com.miui.global.packageinstaller',
  'com.miui.packageinstaller',
  'com.samsung.android.packageinstaller',
];

/** These host the file picker, and also a file manager. */
export const FILE_PICKER_PACKAGES: readonly string[] = [
  'com.android.documentsui',
  'com.google.android.documentsui',
];

export function isSettingsPackage(packageName: string): boolean {
  return SETTINGS_PACKAGES.includes(packageName);
}

/** True for a package that cannot be allowed as an app or by screen, on a screen or by import. */
export function isProtectedPackage(packageName: string): boolean {
  return (
    packageName === OWN_PACKAGE_NAME ||
    isSettingsPackage(packageName) ||
    PERMISSION_CONTROLLER_PACKAGES.includes(packageName) ||
    PACKAGE_INSTALLER_PACKAGES.includes(packageName)
  );
}
