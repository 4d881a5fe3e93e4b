import { OWN_PACKAGE_NAME, type IntentQuery, type RolePackages } from '../../../shared/platform';
import { resolveDevicePackages, type PackageResolver } from '../resolveFeatures';

const CAPTURE_IMAGE = { action: 'android.media.action.IMAGE_CAPTURE' };
const CAPTURE_VIDEO = { action: 'android.media.action.VIDEO_CAPTURE' };
const PICK_IMAGE = { action: 'android.intent.action.PICK', mimeType: 'image/*' };
const DIAL = { action: 'android.intent.action.DIAL', data: 'tel:' };
const DIAL_EMERGENCY = { action: 'android.intent.action.DIAL_EMERGENCY' };
const DIAL_EMERGENCY_LEGACY = { action: 'com.android.phone.EmergencyDialer.DIAL' };
const SEND_SMS = { action: 'android.intent.action.SENDTO', data: 'smsto:' };
const VIEW_STORE = { action: 'android.intent.action.VIEW', data: 'market://details?id=x' };
const OPEN_SETTINGS = { action: 'android.settings.SETTINGS' };
const OPEN_HOME = {
  action: 'android.intent.action.MAIN',
  category: 'android.intent.category.HOME',
};
const BROWSE = {
  action: 'android.intent.action.VIEW',
  category: 'android.intent.category.BROWSABLE',
  data: 'http:',
};

interface TestApp {
  packageName: string;
  isSystem: boolean;
  intents: IntentQuery[];
}

function createSystemApp(packageName: string, ...intents: IntentQuery[]): TestApp {
  return { packageName, isSystem: true, intents };
}

function createDownloadedApp(packageName: string, ...intents: IntentQuery[]): TestApp {
  return { packageName, isSystem: false, intents };
}

function isSameIntent(first: IntentQuery, second: IntentQuery): boolean {
  const keys = ['action', 'category', 'data', 'mimeType'] as const;
  return keys.every(key => first[key] === second[key]);
}

function createDevice(apps: TestApp[], rolePackages?: Partial<RolePackages>): PackageResolver {
  return {
    getRolePackages: async () => ({ defaultDialer: null, defaultSms: null, ...rolePackages }),
    getInstalledApps: async query =>
      apps
        .filter(app => query?.packageNames?.includes(app.packageName))
        .map(app => ({ ...app, label: app.packageName, iconBase64: '', isLaunchable: true })),
    resolveIntents: async queries =>
      queries.map(query =>
        apps
          .filter(app => app.intents.some(intent => isSameIntent(intent, query)))
          .map(app => ({ ...app, className: `${app.packageName}.MainActivity` })),
      ),
  };
}

describe('feature packages', () => {
  it.each([
    ['camera', CAPTURE_IMAGE],
    ['gallery', PICK_IMAGE],
    ['dialer', DIAL],
    ['sms', SEND_SMS],
    ['store', VIEW_STORE],
    ['settings', OPEN_SETTINGS],
  ] as const)('resolves %s to the system handler only', async (featureId, intent) => {
    const device = createDevice([
      createSystemApp('com.example.vendor', intent),
      createDownloadedApp('org.example.chat', intent),
    ]);

    const { features } = await resolveDevicePackages(device);

    expect(features[featureId]).toEqual([{ packageName: 'com.example.vendor', isSystem: true }]);
  });

  it('includes a downloaded browser', async () => {
    const device = createDevice([createDownloadedApp('org.example.browser', BROWSE)]);

    const { features } = await resolveDevicePackages(device);

    expect(features.browser).toEqual([{ packageName: 'org.example.browser', isSystem: false }]);
  });

  it('includes a downloaded app that holds the SMS role', async () => {
    const device = createDevice([createDownloadedApp('org.example.sms')], {
      defaultSms: 'org.example.sms',
    });

    const { features } = await resolveDevicePackages(device);

    expect(features.sms).toEqual([{ packageName: 'org.example.sms', isSystem: false }]);
  });

  it('includes a supplementary package only if it is an installed system app', async () => {
    const device = createDevice([
      createSystemApp('com.transsion.camera'),
      createDownloadedApp('com.huawei.camera'),
    ]);

    const { features } = await resolveDevicePackages(device);

    expect(features.camera).toEqual([{ packageName: 'com.transsion.camera', isSystem: true }]);
  });

  it('lists each package once, sorted', async () => {
    const device = createDevice([
      createSystemApp('com.transsion.camera', CAPTURE_IMAGE, CAPTURE_VIDEO),
      createSystemApp('com.example.camera', CAPTURE_VIDEO),
    ]);

    const { features } = await resolveDevicePackages(device);

    expect(features.camera.map(app => app.packageName)).toEqual([
      'com.example.camera',
      'com.transsion.camera',
    ]);
  });

  it.each([
    ['a protected package', createSystemApp('com.android.settings', PICK_IMAGE)],
    [
      "an unknown vendor's settings",
      createSystemApp('com.example.setup', PICK_IMAGE, OPEN_SETTINGS),
    ],
    ['the file manager', createSystemApp('com.android.documentsui', PICK_IMAGE)],
  ])('excludes %s from the gallery', async (_description, app) => {
    const { features } = await resolveDevicePackages(createDevice([app]));

    expect(features.gallery).toEqual([]);
  });

  it('includes vendor settings and the permission controller in the settings feature', async () => {
    const device = createDevice([
      createSystemApp('com.android.permissioncontroller'),
      createSystemApp('com.miui.securitycenter'),
    ]);

    const { features } = await resolveDevicePackages(device);

    expect(features.settings.map(app => app.packageName)).toEqual([
      'com.android.permissioncontroller',
      'com.miui.securitycenter',
    ]);
  });
});

describe('system components', () => {
  it('lists each emergency screen once', async () => {
    const device = createDevice([
      createSystemApp('com.android.phone', DIAL_EMERGENCY, DIAL_EMERGENCY_LEGACY),
    ]);

    const { systemComponents } = await resolveDevicePackages(device);

    expect(systemComponents.emergencyScreens).toEqual([
      { packageName: 'com.android.phone', className: 'com.android.phone.MainActivity' },
    ]);
  });

  it('lists the system dialer', async () => {
    const device = createDevice([createSystemApp('com.example.dialer', DIAL)]);

    const { systemComponents } = await resolveDevicePackages(device);

    expect(systemComponents.dialerPackages).toEqual(['com.example.dialer']);
  });

  it('lists the stock launcher', async () => {
    const device = createDevice([createSystemApp('com.miui.home', OPEN_HOME)]);

    const { systemComponents } = await resolveDevicePackages(device);

    expect(systemComponents.homePackages).toEqual(['com.miui.home']);
  });

  it.each([
    ['a downloaded app', createDownloadedApp('org.example.game', DIAL_EMERGENCY, DIAL, OPEN_HOME)],
    ['Settings', createSystemApp('com.android.settings', DIAL_EMERGENCY, DIAL, OPEN_HOME)],
    ['a preinstalled Pinfold', createSystemApp(OWN_PACKAGE_NAME, OPEN_HOME)],
  ])('excludes %s', async (_description, app) => {
    const device = createDevice([app], { defaultDialer: app.packageName });

    const { systemComponents } = await resolveDevicePackages(device);

    expect(systemComponents).toEqual({
      emergencyScreens: [],
      dialerPackages: [],
      homePackages: [],
    });
  });
});

describe('native calls', () => {
  it('resolves every intent in one call', async () => {
    const device = createDevice([]);
    const resolveIntents = jest.spyOn(device, 'resolveIntents');

    await resolveDevicePackages(device);

    expect(resolveIntents).toHaveBeenCalledTimes(1);
  });

  it('reads the installed apps once, without icons', async () => {
    const device = createDevice([]);
    const getInstalledApps = jest.spyOn(device, 'getInstalledApps');

    await resolveDevicePackages(device);

    expect(getInstalledApps.mock.calls).toEqual([
      [expect.objectContaining({ includeIcons: false })],
    ]);
  });

  it('rejects instead of returning a partial result if a call fails', async () => {
    const error = new Error('resolveIntents failed');
    const device = { ...createDevice([]), resolveIntents: () => Promise.reject(error) };

    await expect(resolveDevicePackages(device)).rejects.toBe(error);
  });
});
