import { shallowEqual } from 'react-redux';
import { selectAllowedPackageNames } from '../../entities/allowed-app';
import { refreshDeviceStatus } from '../../entities/device-status';
import { loadAppDetails, markTilesSettled, reloadAppDetails } from '../../entities/installed-app';
import { selectIsLocked, selectPreferences } from '../../entities/kiosk-settings';
import { clearExpiredLockout, selectIsDefaultPin, storeDefaultPinRecord } from '../../entities/pin';
import { trackActiveApp } from '../../features/launch-app';
import { refreshFeatures } from '../../features/refresh-features';
import { tryOperation } from '../../shared/lib';
import type { KioskNative, NativeAppearance, Unsubscribe } from '../../shared/platform';
import { syncEnforcement, type AppThunk } from '../../shared/state';
import { PALETTES } from '../../shared/theme';
import type { AppStore } from './createAppStore';
import { selectPolicyInputs } from './enforcementSelectors';
import { loadStoredState } from './loadStoredState';

/** Loads what the first screen needs. Rejects if the stored state cannot be read. */
export function loadKiosk(): AppThunk {
  return async dispatch => {
    await Promise.all([dispatch(refreshDeviceStatus()), dispatch(loadStoredState())]);
  };
}

function loadTiles(): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(loadAppDetails(selectAllowedPackageNames(getState())));
    dispatch(markTilesSettled());
  };
}

/** What Android shows without JavaScript: the starting window and the notification. */
function selectNativeAppearance(state: RootState): NativeAppearance {
  const { theme, language } = selectPreferences(state);
  return {
    backgroundColor: theme === 'system' ? null : PALETTES[theme].background,
    languageTag: language === 'system' ? null : language,
  };
}

function saveNativeAppearance(): AppThunk {
  return async (_dispatch, getState, { kioskNative }) => {
    const appearance = selectNativeAppearance(getState());
    await tryOperation('setAppearance', () => kioskNative.setAppearance(appearance));
  };
}

function ensureDefaultPinRecord(): AppThunk {
  return (_dispatch, getState, services) =>
    services.enqueuePinTask(async () => {
      if (selectIsDefaultPin(getState())) {
        await storeDefaultPinRecord(services);
      }
    });
}

/** Anything may have changed while another app was in front. Also retries a failed sync. */
function refreshAfterResume(): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(refreshDeviceStatus());
    await Promise.all([dispatch(syncEnforcement()), dispatch(loadTiles())]);
    if (!selectIsLocked(getState())) {
      await dispatch(refreshFeatures());
    }
  };
}

/** Runs `thunk` now and whenever the result of `selectInputs` changes. */
function runOnChange(
  store: AppStore,
  selectInputs: (state: RootState) => unknown,
  thunk: AppThunk<unknown>,
): Unsubscribe {
  let inputs = selectInputs(store.getState());
  void store.dispatch(thunk);
  return store.subscribe(() => {
    const nextInputs = selectInputs(store.getState());
    if (!shallowEqual(inputs, nextInputs)) {
      inputs = nextInputs;
      void store.dispatch(thunk);
    }
  });
}

/** Keeps the store and the device in step. Call after `loadKiosk` has succeeded. */
export function connectToDevice(store: AppStore, kioskNative: KioskNative): Unsubscribe {
  const subscriptions = [
    runOnChange(store, selectAllowedPackageNames, loadTiles()),
    runOnChange(store, selectPolicyInputs, syncEnforcement()),
    runOnChange(store, selectIsLocked, refreshFeatures()),
    runOnChange(store, selectNativeAppearance, saveNativeAppearance()),
    kioskNative.addListener('foreground', event => store.dispatch(trackActiveApp(event))),
    kioskNative.addListener('packageChanged', ({ packageName }) => {
      void store.dispatch(reloadAppDetails(packageName));
      void store.dispatch(refreshFeatures());
    }),
    kioskNative.addListener('visibilityChanged', ({ isVisible }) => {
      if (isVisible) {
        void store.dispatch(refreshAfterResume());
      }
    }),
  ];
  void store.dispatch(clearExpiredLockout());
  void store.dispatch(ensureDefaultPinRecord());
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
