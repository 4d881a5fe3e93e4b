import { createSlice, prepareAutoBatched, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { isProtectedPackage } from '../../shared/android-packages';
import { tryOperation } from '../../shared/lib';
import type { InstalledApp } from '../../shared/platform';
import type { AppThunk } from '../../shared/state';
import { areAppListsEqual } from './areAppListsEqual';

interface InstalledAppsState {
  /** Apps with their icons, loaded on demand. Null means not installed; no key means not loaded. */
  details: Record<string, InstalledApp | null>;
  /** Every app that can be offered to the administrator, without icons. Null until loaded. */
  catalog: InstalledApp[] | null;
  hasCatalogFailed: boolean;
  /** The first request for the allowed apps' details has succeeded or failed. */
  areTilesSettled: boolean;
}

interface LoadedDetails {
  packageNames: string[];
  apps: InstalledApp[];
}

const initialState: InstalledAppsState = {
  details: {},
  catalog: null,
  hasCatalogFailed: false,
  areTilesSettled: false,
};

export const installedAppsSlice = createSlice({
  name: 'installedApps',
  initialState,
  reducers: {
    setDetails: {
      // Each list row loads its own icon; batching renders them once per frame.
      prepare: prepareAutoBatched<LoadedDetails>(),
      reducer(state, action: PayloadAction<LoadedDetails>) {
        const apps = new Map(action.payload.apps.map(app => [app.packageName, app]));
        for (const packageName of action.payload.packageNames) {
          const app = apps.get(packageName) ?? null;
          if (!shallowEqual(state.details[packageName], app)) {
            state.details[packageName] = app;
          }
        }
      },
    },
    setCatalog(state, action: PayloadAction<InstalledApp[]>) {
      state.catalog = action.payload;
    },
    setHasCatalogFailed(state, action: PayloadAction<boolean>) {
      state.hasCatalogFailed = action.payload;
    },
    markTilesSettled(state) {
      state.areTilesSettled = true;
    },
  },
});

const { setDetails, setCatalog, setHasCatalogFailed } = installedAppsSlice.actions;
export const { markTilesSettled } = installedAppsSlice.actions;

export function loadAppDetails(packageNames: string[]): AppThunk {
  return async (dispatch, _getState, { kioskNative }) => {
    await tryOperation('getInstalledApps', async () => {
      const apps = await kioskNative.getInstalledApps({ packageNames });
      dispatch(setDetails({ packageNames, apps }));
    });
  };
}

/** Keeps the last known catalog if the read fails. */
export function loadAppCatalog(): AppThunk {
  return async (dispatch, getState, { kioskNative }) => {
    dispatch(setHasCatalogFailed(false));
    const isLoaded = await tryOperation('getInstalledApps', async () => {
      const apps = await kioskNative.getInstalledApps({ includeIcons: false });
      const catalog = apps.filter(app => !isProtectedPackage(app.packageName));
      const lastCatalog = selectAppCatalog(getState());
      // An unchanged catalog keeps its identity, so that it is not sorted and rendered again.
      if (lastCatalog === null || !areAppListsEqual(lastCatalog, catalog)) {
        dispatch(setCatalog(catalog));
      }
    });
    dispatch(setHasCatalogFailed(!isLoaded));
  };
}

/** Reloads the details of a package that was installed, updated or removed, if they are loaded. */
export function reloadAppDetails(packageName: string): AppThunk {
  return async (dispatch, getState) => {
    if (getState().installedApps.details[packageName] !== undefined) {
      await dispatch(loadAppDetails([packageName]));
    }
  };
}

export function selectAppCatalog(state: RootState): InstalledApp[] | null {
  return state.installedApps.catalog;
}
