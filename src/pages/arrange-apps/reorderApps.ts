import type { AppReference } from '../../entities/allowed-app';

/**
 * Puts the apps named in `packageNames` in that order, within the positions that they already
 * occupy. Every other app, such as a missing one, keeps its position.
 */
export function reorderApps(apps: AppReference[], packageNames: string[]): AppReference[] {
  const appsByName = new Map(apps.map(app => [app.packageName, app]));
  const movedApps = packageNames.flatMap(packageName => appsByName.get(packageName) ?? []);
  const movedNames = new Set(packageNames);
  let movedIndex = 0;
  return apps.map(app =>
    movedNames.has(app.packageName) ? (movedApps[movedIndex++] ?? app) : app,
  );
}
