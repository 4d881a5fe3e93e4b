import { createSelector } from '@reduxjs/toolkit';
import { selectAllowedApps, type AppReference } from '../../entities/allowed-app';

/**
 * The allowed apps that are installed, in order, under their current labels. An app whose details
 * could not be loaded keeps its tile and its saved label.
 */
export const selectTiles = createSelector(
  [selectAllowedApps, (state: RootState) => state.installedApps.details],
  (allowedApps, details): AppReference[] =>
    allowedApps
      .filter(({ packageName }) => details[packageName] !== null)
      .map(({ packageName, label }) => ({
        packageName,
        label: details[packageName]?.label ?? label,
      })),
);
