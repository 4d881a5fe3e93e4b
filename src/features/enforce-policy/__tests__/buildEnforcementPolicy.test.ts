import { findMatchingRule, type ForegroundActivity } from '../../../../dev/device/matchPolicy';
import { FIXTURE_POLICY_INPUT } from '../../../../test/enforcementFixture';
import {
  mergeFeaturePackages,
  type DeviceFeature,
  type FeatureId,
} from '../../../entities/device-feature';
import type { EnforcementPolicy } from '../../../shared/platform';
import { buildEnforcementPolicy, type EnforcementPolicyInput } from '../buildEnforcementPolicy';

const CAMERA = createSystemActivity('com.transsion.camera', 'com.android.camera.CameraActivity');
const CALL = createSystemActivity(
  'com.google.android.dialer',
  'com.android.incallui.InCallActivity',
);
const DIALER = createSystemActivity(CALL.packageName, 'com.android.dialer.main.impl.MainActivity');
const USSD_DIALOG = createSystemActivity(
  'com.android.phone',
  'com.android.phone.MMIDialogActivity',
);
const SETTINGS = createSystemActivity('com.android.settings', 'com.android.settings.Settings');
const CONNECTIVITY_PANEL = createSystemActivity(
  SETTINGS.packageName,
  'com.android.settings.panel.SettingsPanelActivity',
);
const WIFI_PASSWORD_PROMPT = createSystemActivity(
  SETTINGS.packageName,
  'com.android.settings.wifi.WifiDialogActivity',
);
const FILE_PICKER = createSystemActivity(
  'com.android.documentsui',
  'com.android.documentsui.picker.PickActivity',
);
const FILE_MANAGER = createSystemActivity(
  FILE_PICKER.packageName,
  'com.android.documentsui.files.FilesActivity',
);
const BROWSER = createSystemActivity('com.android.chrome', 'com.google.android.apps.chrome.Main');
const BROWSER_TAB = createSystemActivity(
  BROWSER.packageName,
  'org.chromium.chrome.browser.customtabs.CustomTabActivity',
);
const PEN_OVERLAY = createSystemActivity('com.example.pen', 'com.example.pen.OverlayActivity');

function createSystemActivity(packageName: string, className: string): ForegroundActivity {
  return { packageName, className, isSystem: true };
}

function createAllowedFeature(id: FeatureId, ...packages: string[]): DeviceFeature {
  return { id, allowed: true, packages, intentActions: [] };
}

function buildPolicy(overrides: Partial<EnforcementPolicyInput> = {}): EnforcementPolicy {
  return buildEnforcementPolicy({ ...FIXTURE_POLICY_INPUT, ...overrides });
}

function getAction(policy: EnforcementPolicy, activity: ForegroundActivity): string {
  return findMatchingRule(policy, activity)?.action ?? 'block';
}

describe('features', () => {
  const cameraFeature = createAllowedFeature('camera', CAMERA.packageName);

  it("blocks the vendor's camera while the camera feature is off", () => {
    const policy = buildPolicy({ features: [{ ...cameraFeature, allowed: false }] });

    expect(getAction(policy, CAMERA)).toBe('block');
  });

  it("allows the vendor's camera while the camera feature is on", () => {
    const policy = buildPolicy({ features: [cameraFeature] });

    expect(getAction(policy, CAMERA)).toBe('allow');
  });

  it('blocks a browser installed after locking while the browser feature is on', () => {
    const newBrowser = { packageName: 'org.example.browser', className: null, isSystem: false };
    const browser = [BROWSER, newBrowser];
    const features = mergeFeaturePackages(
      [createAllowedFeature('browser', BROWSER.packageName)],
      {
        features: {
          camera: [],
          gallery: [],
          dialer: [],
          sms: [],
          browser,
          store: [],
          settings: [],
        },
        systemComponents: FIXTURE_POLICY_INPUT.systemComponents,
      },
      true,
    );

    const policy = buildPolicy({ features });

    expect(getAction(policy, BROWSER)).toBe('allow');
    expect(getAction(policy, newBrowser)).toBe('block');
  });

  it('allows only the call screen of the dialer while the dialer feature is off', () => {
    const dialerFeature = { ...createAllowedFeature('dialer', DIALER.packageName), allowed: false };

    const policy = buildPolicy({ features: [dialerFeature] });

    expect(getAction(policy, CALL)).toBe('allow');
    expect(getAction(policy, DIALER)).toBe('block');
  });

  it.each([CALL, DIALER, USSD_DIALOG])(
    'allows $className while the dialer feature is on',
    activity => {
      const policy = buildPolicy({
        features: [createAllowedFeature('dialer', DIALER.packageName)],
      });

      expect(getAction(policy, activity)).toBe('allow');
    },
  );

  it('allows the file picker but not the file manager while the gallery feature is on', () => {
    const policy = buildPolicy({ features: [createAllowedFeature('gallery')] });

    expect(getAction(policy, FILE_PICKER)).toBe('allow');
    expect(getAction(policy, FILE_MANAGER)).toBe('block');
  });

  it('allows Settings while the settings feature is on', () => {
    const policy = buildPolicy({
      features: [createAllowedFeature('settings', SETTINGS.packageName)],
    });

    expect(getAction(policy, SETTINGS)).toBe('allow');
  });

  it.each([SETTINGS.packageName, '*'])('ignores %s in another feature', packageName => {
    const policy = buildPolicy({ features: [createAllowedFeature('camera', packageName)] });

    expect(policy).toEqual(buildPolicy());
  });
});

describe('the Wi-Fi button', () => {
  it('allows the connectivity panel but not the rest of Settings', () => {
    const policy = buildPolicy({ isWifiButtonEnabled: true });

    expect(getAction(policy, CONNECTIVITY_PANEL)).toBe('allow');
    expect(getAction(policy, SETTINGS)).toBe('block');
  });

  it('allows the Wi-Fi password prompt', () => {
    const policy = buildPolicy({ isWifiButtonEnabled: true });

    expect(getAction(policy, WIFI_PASSWORD_PROMPT)).toBe('allow');
  });
});

describe('allowances', () => {
  it('allows a blocked vendor helper without a tile', () => {
    const allowances = [{ packageName: PEN_OVERLAY.packageName, className: null }];

    expect(getAction(buildPolicy(), PEN_OVERLAY)).toBe('block');
    expect(getAction(buildPolicy({ allowances }), PEN_OVERLAY)).toBe('allow');
  });

  it('allows one screen of an app that stays blocked', () => {
    const policy = buildPolicy({ allowances: [BROWSER_TAB] });

    expect(getAction(policy, BROWSER_TAB)).toBe('allow');
    expect(getAction(policy, BROWSER)).toBe('block');
  });

  it.each([
    { packageName: SETTINGS.packageName, className: null },
    { packageName: SETTINGS.packageName, className: SETTINGS.className },
    { packageName: 'com.android.permissioncontroller', className: null },
    { packageName: 'com.android.packageinstaller', className: null },
    { packageName: '*', className: null },
    { packageName: BROWSER.packageName, className: 'org.chromium.*' },
  ])('ignores packageName=$packageName className=$className', allowance => {
    expect(buildPolicy({ allowances: [allowance] })).toEqual(buildPolicy());
  });

  it('ignores a protected package among the allowed apps', () => {
    const policy = buildPolicy({ allowedPackageNames: [SETTINGS.packageName] });

    expect(getAction(policy, SETTINGS)).toBe('block');
  });
});

describe('uninterruptible screens', () => {
  it.each([
    CALL,
    createSystemActivity('com.android.phone', 'com.android.phone.EmergencyDialer'),
    createSystemActivity('com.example.vendor.sos', 'com.example.vendor.sos.SosActivity'),
    createSystemActivity('com.android.deskclock', 'com.android.deskclock.alarms.AlarmActivity'),
    createSystemActivity(
      'com.android.cellbroadcastreceiver',
      'com.android.cellbroadcastreceiver.CellBroadcastAlertDialog',
    ),
  ])('keeps $className uninterruptible when its package is an allowed app', activity => {
    const policy = buildPolicy({ allowedPackageNames: [activity.packageName] });

    expect(findMatchingRule(policy, activity)?.isUninterruptible).toBe(true);
  });

  it('keeps a call uninterruptible while the dialer feature is on', () => {
    const policy = buildPolicy({ features: [createAllowedFeature('dialer', CALL.packageName)] });

    expect(findMatchingRule(policy, CALL)?.isUninterruptible).toBe(true);
  });

  it("leaves an allowed dialer's main screen interruptible", () => {
    const policy = buildPolicy({ allowedPackageNames: [DIALER.packageName] });

    expect(findMatchingRule(policy, DIALER)).toEqual({
      packageName: DIALER.packageName,
      action: 'allow',
    });
  });
});
