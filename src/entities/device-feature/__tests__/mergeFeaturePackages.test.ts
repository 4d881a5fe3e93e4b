import { mergeFeaturePackages } from '../resolveFeatures';
import type { DeviceFeature, ResolvedPackage } from '../types';

const SYSTEM_BROWSER = { packageName: 'com.android.chrome', isSystem: true };
const DOWNLOADED_BROWSER = { packageName: 'org.example.browser', isSystem: false };
const BROWSER_FEATURE: DeviceFeature = {
  id: 'browser',
  allowed: true,
  packages: [],
  intentActions: ['android.intent.action.VIEW'],
};

function mergeBrowsers(options: {
  storedPackages: string[];
  resolvedPackages: ResolvedPackage[];
  isLocked: boolean;
}): DeviceFeature | undefined {
  const browser = options.resolvedPackages;
  const [feature] = mergeFeaturePackages(
    [{ ...BROWSER_FEATURE, packages: options.storedPackages }],
    {
      features: { camera: [], gallery: [], dialer: [], sms: [], browser, store: [], settings: [] },
      systemComponents: { emergencyScreens: [], dialerPackages: [], homePackages: [] },
    },
    options.isLocked,
  );
  return feature;
}

describe('mergeFeaturePackages', () => {
  it('replaces the stored packages while unlocked', () => {
    const feature = mergeBrowsers({
      storedPackages: ['org.example.uninstalled'],
      resolvedPackages: [DOWNLOADED_BROWSER],
      isLocked: false,
    });

    expect(feature?.packages).toEqual([DOWNLOADED_BROWSER.packageName]);
  });

  it('adds only system apps while locked', () => {
    const feature = mergeBrowsers({
      storedPackages: [],
      resolvedPackages: [DOWNLOADED_BROWSER, SYSTEM_BROWSER],
      isLocked: true,
    });

    expect(feature?.packages).toEqual([SYSTEM_BROWSER.packageName]);
  });

  it('keeps a package that is missing while locked', () => {
    const feature = mergeBrowsers({
      storedPackages: [DOWNLOADED_BROWSER.packageName],
      resolvedPackages: [],
      isLocked: true,
    });

    expect(feature?.packages).toEqual([DOWNLOADED_BROWSER.packageName]);
  });

  it.each([true, false])('lists each package once, sorted, if isLocked=%s', isLocked => {
    const feature = mergeBrowsers({
      storedPackages: [DOWNLOADED_BROWSER.packageName, SYSTEM_BROWSER.packageName],
      resolvedPackages: [DOWNLOADED_BROWSER, SYSTEM_BROWSER],
      isLocked,
    });

    expect(feature?.packages).toEqual([SYSTEM_BROWSER.packageName, DOWNLOADED_BROWSER.packageName]);
  });

  it('changes no other field', () => {
    const feature = mergeBrowsers({ storedPackages: [], resolvedPackages: [], isLocked: false });

    expect(feature).toEqual(BROWSER_FEATURE);
  });
});
