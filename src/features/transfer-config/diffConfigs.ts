import { getAllowanceKey, type Allowance, type AppReference } from '../../entities/allowed-app';
import { FEATURE_IDS, type FeatureId } from '../../entities/device-feature';
import type { Preferences } from '../../entities/kiosk-settings';
import type { KioskConfig } from './configSchema';

export interface ConfigChanges {
  addedApps: AppReference[];
  removedApps: AppReference[];
  /** The apps that both configurations allow are in a different order. */
  isOrderChanged: boolean;
  addedAllowances: Allowance[];
  removedAllowances: Allowance[];
  changedFeatureIds: FeatureId[];
  changedPreferenceNames: (keyof Preferences)[];
}

function subtractItems<Item>(
  items: Item[],
  others: Item[],
  getKey: (item: Item) => string,
): Item[] {
  const otherKeys = new Set(others.map(getKey));
  return items.filter(item => !otherKeys.has(getKey(item)));
}

function getPackageName(app: AppReference): string {
  return app.packageName;
}

export function diffConfigs(current: KioskConfig, next: KioskConfig): ConfigChanges {
  const addedApps = subtractItems(next.apps, current.apps, getPackageName);
  const removedApps = subtractItems(current.apps, next.apps, getPackageName);
  const currentOrder = subtractItems(current.apps, removedApps, getPackageName).map(getPackageName);
  const nextOrder = subtractItems(next.apps, addedApps, getPackageName).map(getPackageName);
  const preferenceNames = Object.keys(next.preferences) as (keyof Preferences)[];
  return {
    addedApps,
    removedApps,
    isOrderChanged: currentOrder.join() !== nextOrder.join(),
    addedAllowances: subtractItems(
      next.allowedWithoutTile,
      current.allowedWithoutTile,
      getAllowanceKey,
    ),
    removedAllowances: subtractItems(
      current.allowedWithoutTile,
      next.allowedWithoutTile,
      getAllowanceKey,
    ),
    changedFeatureIds: FEATURE_IDS.filter(id => current.features[id] !== next.features[id]),
    changedPreferenceNames: preferenceNames.filter(
      name => current.preferences[name] !== next.preferences[name],
    ),
  };
}

export function hasConfigChanges({ isOrderChanged, ...lists }: ConfigChanges): boolean {
  return isOrderChanged || Object.values(lists).some(list => list.length > 0);
}
