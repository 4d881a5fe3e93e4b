import { supportsDeviceOwnerMode } from '../../../entities/device-status';
import { FIXTURE_POLICY_INPUT } from '../../../../test/enforcementFixture';
import { ANY_PACKAGE, OWN_PACKAGE_NAME } from '../../../shared/platform';
import {
  buildDevicePolicy,
  EMPTY_DEVICE_POLICY,
  type DevicePolicyInput,
} from '../buildDevicePolicy';
import { buildEnforcementPolicy } from '../buildEnforcementPolicy';

const LOCKED_INPUT: DevicePolicyInput = {
  isLocked: true,
  hasPrivatePin: true,
  hasRecoveryCode: true,
  isSafeModeBlockEnabled: false,
  sdkLevel: 34,
  policy: buildEnforcementPolicy(FIXTURE_POLICY_INPUT),
  systemComponents: FIXTURE_POLICY_INPUT.systemComponents,
};

describe('buildDevicePolicy while locked', () => {
  it('pins Home', () => {
    expect(buildDevicePolicy(LOCKED_INPUT).isHomePinned).toBe(true);
  });

  it.each([
    ['Pinfold', OWN_PACKAGE_NAME],
    ['an allowed app', 'org.example.notes'],
    ['an exempt package', 'com.google.android.permissioncontroller'],
    ['the emergency dialer', 'com.android.phone'],
    ['public alerts', 'com.google.android.cellbroadcastreceiver'],
    ['the dialer while its feature is off', 'com.google.android.dialer'],
  ])('admits %s to lock task mode', (_description, packageName) => {
    expect(buildDevicePolicy(LOCKED_INPUT).lockTaskPackages).toContain(packageName);
  });

  it('lists the packages of allow rules and system components once each, sorted', () => {
    const { lockTaskPackages } = buildDevicePolicy({
      ...LOCKED_INPUT,
      policy: {
        rules: [
          { packageName: 'org.example.notes', classNamePattern: '*.Editor', action: 'allow' },
          { packageName: 'org.example.notes', action: 'allow' },
          { packageName: 'com.miui.home', action: 'returnHome' },
          { packageName: ANY_PACKAGE, action: 'allow', isSystemOnly: true },
        ],
      },
    });

    expect(lockTaskPackages).toEqual([
      'com.example.vendor.sos',
      'com.google.android.dialer',
      'org.example.notes',
    ]);
  });

  it('keeps the Home button, power menu, status bar, lock screen and notifications', () => {
    const { lockTaskFeatures } = buildDevicePolicy({ ...LOCKED_INPUT, sdkLevel: 29 });

    expect(lockTaskFeatures).toEqual([
      'home',
      'globalActions',
      'systemInfo',
      'keyguard',
      'notifications',
    ]);
  });

  it('blocks activity starts inside a locked task from API 30', () => {
    const { lockTaskFeatures } = buildDevicePolicy({ ...LOCKED_INPUT, sdkLevel: 30 });

    expect(lockTaskFeatures).toContain('blockActivityStartInTask');
  });

  it('applies nothing without a private PIN', () => {
    expect(buildDevicePolicy({ ...LOCKED_INPUT, hasPrivatePin: false })).toEqual(
      EMPTY_DEVICE_POLICY,
    );
  });

  it('applies nothing without a recovery code', () => {
    expect(buildDevicePolicy({ ...LOCKED_INPUT, hasRecoveryCode: false })).toEqual(
      EMPTY_DEVICE_POLICY,
    );
  });

  it('applies nothing below API 28', () => {
    const input = { ...LOCKED_INPUT, isSafeModeBlockEnabled: true, sdkLevel: 27 };

    expect(buildDevicePolicy(input)).toEqual(EMPTY_DEVICE_POLICY);
  });
});

describe('buildDevicePolicy after locking', () => {
  const lockedInput = { ...LOCKED_INPUT, isSafeModeBlockEnabled: true };

  it('undoes everything but the safe mode switch on unlock', () => {
    expect(buildDevicePolicy({ ...lockedInput, isLocked: false })).toStrictEqual({
      lockTaskPackages: [],
      lockTaskFeatures: [],
      isHomePinned: false,
      isSafeModeBlocked: true,
    });
  });

  it('undoes everything on exit, which also turns the safe mode switch off', () => {
    const exitInput = { ...lockedInput, isLocked: false, isSafeModeBlockEnabled: false };

    expect(buildDevicePolicy(exitInput)).toStrictEqual({
      lockTaskPackages: [],
      lockTaskFeatures: [],
      isHomePinned: false,
      isSafeModeBlocked: false,
    });
  });
});

describe('the safe mode switch', () => {
  it.each([true, false])('sets isSafeModeBlocked=%s while locked', isSafeModeBlockEnabled => {
    const devicePolicy = buildDevicePolicy({ ...LOCKED_INPUT, isSafeModeBlockEnabled });

    expect(devicePolicy.isSafeModeBlocked).toBe(isSafeModeBlockEnabled);
  });
});

describe('supportsDeviceOwnerMode', () => {
  it('starts at API 28', () => {
    expect(supportsDeviceOwnerMode(27)).toBe(false);
    expect(supportsDeviceOwnerMode(28)).toBe(true);
  });
});
