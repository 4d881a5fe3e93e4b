import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { selectAllowedPackageNames } from '../../entities/allowed-app';
import { markLocked } from '../../entities/kiosk-settings';
import { tryOperation } from '../../shared/lib';
import { OWN_PACKAGE_NAME, type ForegroundEvent } from '../../shared/platform';
import type { AppThunk, SyncThunk } from '../../shared/state';

/**
 * The allowed app that was opened since Pinfold was last in front. A blocked screen that opens on
 * top of it stays in its task, so its tile reopens that screen until the app is restarted.
 */
export const activeAppSlice = createSlice({
  name: 'activeApp',
  initialState: { packageName: null as string | null },
  reducers: {
    setActiveApp(activeApp, action: PayloadAction<string | null>) {
      activeApp.packageName = action.payload;
    },
  },
  // While UNLOCKED no foreground event reports that the user has left the app.
  extraReducers: builder => builder.addCase(markLocked, () => ({ packageName: null })),
});

const { setActiveApp } = activeAppSlice.actions;

export function launchApp(packageName: string): AppThunk<boolean> {
  return async (dispatch, _getState, { kioskNative }) => {
    dispatch(setActiveApp(packageName));
    const isLaunched = await tryOperation('launchApp', () => kioskNative.launchApp(packageName));
    if (!isLaunched) {
      dispatch(setActiveApp(null));
    }
    return isLaunched;
  };
}

export function trackActiveApp({ packageName }: ForegroundEvent): SyncThunk {
  return (dispatch, getState) => {
    if (packageName === OWN_PACKAGE_NAME) {
      dispatch(setActiveApp(null));
    } else if (selectAllowedPackageNames(getState()).includes(packageName)) {
      dispatch(setActiveApp(packageName));
    }
  };
}

export function selectActivePackageName(state: RootState): string | null {
  return state.activeApp.packageName;
}
