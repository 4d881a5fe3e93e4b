import { createSelector } from '@reduxjs/toolkit';
import { selectAllowedApps, type AppReference } from '../../entities/allowed-app';
import type { InstalledApp } from '../../shared/platform';

/** An app whose details could not be loaded keeps its tile. A disabled app is not launchable. */
function canLaunch(details: InstalledApp | null | undefined): boolean {
  return details === undefined || (details !== null && details.isLaunchable);
}

/** The allowed apps that can be launched, in order, under their current or else saved labels. */
export const selectTiles = createSelector(
  [selectAllowedApps, (state: RootState) => state.installedApps.details],
  (allowedApps, details): AppReference[] =>
    allowedApps
      .filter(({ packageName }) => canLaunch(details[packageName]))
      .map(({ packageName, label }) => ({
        packageName,
        label: details[packageName]?.label ?? label,
      })),
);
