import { FILE_PICKER_PACKAGES, isProtectedPackage } from '../../shared/android-packages';
import {
  OWN_PACKAGE_NAME,
  type InstalledApp,
  type IntentQuery,
  type KioskNative,
  type ResolvedActivity,
  type RolePackages,
} from '../../shared/platform';
import { EMERGENCY_QUERIES, FEATURE_DEFINITIONS, HOME_QUERY } from './featureDefinitions';
import type {
  DeviceFeature,
  FeatureId,
  ResolvedPackage,
  ResolvedPackages,
  SystemComponents,
} from './types';

export type PackageResolver = Pick<
  KioskNative,
  'getInstalledApps' | 'getRolePackages' | 'resolveIntents'
>;

interface DeviceSnapshot {
  rolePackages: RolePackages;
  /** The installed packages among the supplementary packages and the role holders. */
  installedApps: InstalledApp[];
  getHandlers(queries: IntentQuery[]): ResolvedActivity[];
}

/** Finds the packages that provide each feature and each system component on this device. */
export async function resolveDevicePackages(
  kioskNative: PackageResolver,
): Promise<ResolvedPackages> {
  const snapshot = await readDeviceSnapshot(kioskNative);
  return {
    features: {
      camera: findFeaturePackages('camera', snapshot),
      gallery: findFeaturePackages('gallery', snapshot),
      dialer: findFeaturePackages('dialer', snapshot),
      sms: findFeaturePackages('sms', snapshot),
      browser: findFeaturePackages('browser', snapshot),
      store: findFeaturePackages('store', snapshot),
      settings: findFeaturePackages('settings', snapshot),
    },
    systemComponents: findSystemComponents(snapshot),
  };
}

/**
 * Returns `features` with the packages of `resolved`. While `isLocked`, it adds only system apps,
 * so that a new download stays blocked, and removes nothing, because a package is briefly missing
 * during an update.
 */
export function mergeFeaturePackages(
  features: DeviceFeature[],
  resolved: ResolvedPackages,
  isLocked: boolean,
): DeviceFeature[] {
  return features.map(feature => {
    const resolvedPackages = resolved.features[feature.id];
    const packageNames = isLocked
      ? [...feature.packages, ...getPackageNames(resolvedPackages.filter(isSystemApp))]
      : getPackageNames(resolvedPackages);
    return { ...feature, packages: sortUnique(packageNames) };
  });
}

async function readDeviceSnapshot(kioskNative: PackageResolver): Promise<DeviceSnapshot> {
  const definitions = Object.values(FEATURE_DEFINITIONS);
  const allQueries = [
    ...definitions.flatMap(definition => definition.intentQueries),
    ...EMERGENCY_QUERIES,
    HOME_QUERY,
  ];
  const [handlersByQueryIndex, rolePackages] = await Promise.all([
    kioskNative.resolveIntents(allQueries),
    kioskNative.getRolePackages(),
  ]);
  const installedApps = await kioskNative.getInstalledApps({
    packageNames: sortUnique([
      ...definitions.flatMap(definition => definition.supplementaryPackages),
      ...[rolePackages.defaultDialer, rolePackages.defaultSms].filter(name => name !== null),
    ]),
    includeIcons: false,
  });
  return {
    rolePackages,
    installedApps,
    getHandlers: queries =>
      queries.flatMap(query => handlersByQueryIndex[allQueries.indexOf(query)] ?? []),
  };
}

function findFeaturePackages(featureId: FeatureId, snapshot: DeviceSnapshot): ResolvedPackage[] {
  const { intentQueries, acceptsNonSystemHandlers, role, supplementaryPackages } =
    FEATURE_DEFINITIONS[featureId];
  const handlers = snapshot
    .getHandlers(intentQueries)
    .filter(handler => handler.isSystem || acceptsNonSystemHandlers);
  const roleHolders = snapshot.installedApps.filter(
    app => role !== undefined && app.packageName === snapshot.rolePackages[role],
  );
  const supplementaryApps = snapshot.installedApps.filter(
    app => app.isSystem && supplementaryPackages.includes(app.packageName),
  );
  const candidates = [...handlers, ...roleHolders, ...supplementaryApps];
  const systemPackageNames = getPackageNames(candidates.filter(isSystemApp));

  return sortUnique(getPackageNames(candidates))
    .filter(packageName => canProvideFeature(featureId, packageName, snapshot))
    .map(packageName => ({ packageName, isSystem: systemPackageNames.includes(packageName) }));
}

function canProvideFeature(
  featureId: FeatureId,
  packageName: string,
  snapshot: DeviceSnapshot,
): boolean {
  if (featureId === 'settings') {
    return packageName !== OWN_PACKAGE_NAME;
  }
  // The file picker is allowed by class, because its package is also a file manager.
  return !isProtectedOnDevice(packageName, snapshot) && !FILE_PICKER_PACKAGES.includes(packageName);
}

function findSystemComponents(snapshot: DeviceSnapshot): SystemComponents {
  const isEligible = ({ packageName, isSystem }: ResolvedPackage): boolean =>
    isSystem && !isProtectedOnDevice(packageName, snapshot);
  const emergencyHandlers = snapshot.getHandlers(EMERGENCY_QUERIES).filter(isEligible);
  const homeHandlers = snapshot.getHandlers([HOME_QUERY]).filter(isEligible);

  return {
    emergencyScreens: sortUnique(getPackageNames(emergencyHandlers)).flatMap(packageName =>
      getClassNames(emergencyHandlers, packageName).map(className => ({ packageName, className })),
    ),
    dialerPackages: getPackageNames(findFeaturePackages('dialer', snapshot).filter(isEligible)),
    homePackages: sortUnique(getPackageNames(homeHandlers)),
  };
}

/** Also recognizes the settings app of a vendor that `isProtectedPackage` does not list. */
function isProtectedOnDevice(packageName: string, snapshot: DeviceSnapshot): boolean {
  const settingsHandlers = snapshot.getHandlers(FEATURE_DEFINITIONS.settings.intentQueries);
  return (
    isProtectedPackage(packageName) ||
    getPackageNames(settingsHandlers.filter(isSystemApp)).includes(packageName)
  );
}

function isSystemApp(app: ResolvedPackage): boolean {
  return app.isSystem;
}

function getPackageNames(apps: ResolvedPackage[]): string[] {
  return apps.map(app => app.packageName);
}

function getClassNames(activities: ResolvedActivity[], packageName: string): string[] {
  return sortUnique(
    activities
      .filter(activity => activity.packageName === packageName)
      .map(activity => activity.className),
  );
}

function sortUnique(names: string[]): string[] {
  return [...new Set(names)].sort();
}
