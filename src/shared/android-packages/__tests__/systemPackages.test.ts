import { OWN_PACKAGE_NAME } from '../../platform';
import { isProtectedPackage, isSettingsPackage } from '..';

describe('isSettingsPackage', () => {
  it.each(['com.android.settings', 'com.miui.securitycenter', 'com.transsion.phonemaster'])(
    'is true for %s',
    packageName => {
      expect(isSettingsPackage(packageName)).toBe(true);
    },
  );

  it.each(['org.example.settings', 'com.android.settingsx', 'com.android.permissioncontroller'])(
    'is false for %s',
    packageName => {
      expect(isSettingsPackage(packageName)).toBe(false);
    },
  );
});

describe('isProtectedPackage', () => {
  it.each([
    OWN_PACKAGE_NAME,
    'com.android.settings',
    'com.huawei.systemmanager',
    'com.google.android.permissioncontroller',
    'com.google.android.packageinstaller',
  ])('is true for %s', packageName => {
    expect(isProtectedPackage(packageName)).toBe(true);
  });

  it.each(['org.example.notes', 'com.android.chrome'])('is false for %s', packageName => {
    expect(isProtectedPackage(packageName)).toBe(false);
  });
});
