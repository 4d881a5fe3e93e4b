import type {
  InstalledApp,
  InstalledAppsQuery,
  IntentQuery,
  ResolvedActivity,
  RolePackages,
} from '../../src/shared/platform';
import { matchesIntentFilter, type FakePackage } from './FakePackage';
import appIcons from './fixtures/appIcons.json';
import { DIALER_PACKAGE_NAME, SMS_PACKAGE_NAME } from './fixtures/systemPackages';
import { createStoredValue, type KeyValueStorage, type StoredValue } from './keyValueStorage';

const ICONS_BY_PACKAGE_NAME: Record<string, string> = appIcons;

/** Installed packages by name. Null marks an uninstalled one. */
type PackageChanges = Record<string, FakePackage | null>;

/** Stores only the changes to `initialPackages`, so a list of any length fits in the storage. */
export class FakePackageManager {
  private readonly packages = new Map<string, FakePackage>();
  /** An index, so that resolving an intent does not scan every installed package. */
  private packagesWithFilters: FakePackage[] = [];
  private readonly storedChanges: StoredValue<PackageChanges>;

  constructor(
    storage: KeyValueStorage,
    private readonly initialPackages: FakePackage[],
  ) {
    this.storedChanges = createStoredValue(storage, 'packageChanges', {});
    initialPackages.forEach(entry => this.packages.set(entry.packageName, entry));
    this.applyChanges(this.storedChanges.get());
  }

  findPackage(packageName: string): FakePackage | undefined {
    return this.packages.get(packageName);
  }

  findLauncherClassName(packageName: string): string | null {
    const entry = this.packages.get(packageName);
    if (entry === undefined || entry.isLaunchable === false) {
      return null;
    }
    return entry.launcherClassName ?? `${packageName}.MainActivity`;
  }

  /** A reinstalled package gets its initial icon and intent filters back. */
  installPackage(entry: FakePackage): void {
    const initialEntry = this.initialPackages.find(
      ({ packageName }) => packageName === entry.packageName,
    );
    this.saveChanges({ [entry.packageName]: { ...initialEntry, ...entry } });
  }

  uninstallPackage(packageName: string): void {
    this.saveChanges({ [packageName]: null });
  }

  getInstalledApps({ packageNames, includeIcons = true }: InstalledAppsQuery = {}): InstalledApp[] {
    const entries = packageNames
      ? Array.from(new Set(packageNames)).flatMap(name => this.packages.get(name) ?? [])
      : Array.from(this.packages.values()).filter(entry => entry.isLaunchable !== false);
    return entries.map(entry => ({
      packageName: entry.packageName,
      label: entry.label,
      iconBase64: includeIcons ? getIconBase64(entry) : '',
      isSystem: entry.isSystem,
      isLaunchable: entry.isLaunchable ?? true,
    }));
  }

  resolveIntent(query: IntentQuery): ResolvedActivity[] {
    return this.packagesWithFilters.flatMap(({ packageName, isSystem, intentFilters = [] }) =>
      intentFilters
        .filter(filter => matchesIntentFilter(filter, query))
        .map(({ className }) => ({ packageName, className, isSystem })),
    );
  }

  getRolePackages(): RolePackages {
    return {
      defaultDialer: this.packages.has(DIALER_PACKAGE_NAME) ? DIALER_PACKAGE_NAME : null,
      defaultSms: this.packages.has(SMS_PACKAGE_NAME) ? SMS_PACKAGE_NAME : null,
    };
  }

  private saveChanges(changes: PackageChanges): void {
    this.storedChanges.set({ ...this.storedChanges.get(), ...changes });
    this.applyChanges(changes);
  }

  private applyChanges(changes: PackageChanges): void {
    for (const [packageName, entry] of Object.entries(changes)) {
      if (entry === null) {
        this.packages.delete(packageName);
      } else {
        this.packages.set(packageName, entry);
      }
    }
    this.packagesWithFilters = [...this.packages.values()].filter(entry => entry.intentFilters);
  }
}

function getIconBase64({ packageName, iconBase64 }: FakePackage): string {
  return iconBase64 ?? ICONS_BY_PACKAGE_NAME[packageName] ?? appIcons.generic;
}
