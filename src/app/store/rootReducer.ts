import { combineSlices, createAction, type UnknownAction } from '@reduxjs/toolkit';
import { allowListSlice } from '../../entities/allowed-app';
import { featuresSlice } from '../../entities/device-feature';
import { deviceSlice } from '../../entities/device-status';
import { installedAppsSlice } from '../../entities/installed-app';
import { adminSessionSlice, preferencesSlice, settingsSlice } from '../../entities/kiosk-settings';
import { pinSlice } from '../../entities/pin';
import { activeAppSlice } from '../../features/launch-app';
import type { StoredState } from './stateFile';

const sliceReducer = combineSlices(
  settingsSlice,
  pinSlice,
  preferencesSlice,
  allowListSlice,
  featuresSlice,
  adminSessionSlice,
  deviceSlice,
  installedAppsSlice,
  activeAppSlice,
);

export type State = ReturnType<typeof sliceReducer>;

export const restoreState = createAction<StoredState>('restoreState');

export function reduceState(state: State | undefined, action: UnknownAction): State {
  const nextState = sliceReducer(state, action);
  return restoreState.match(action) ? { ...nextState, ...action.payload } : nextState;
}

export function createInitialState(): State {
  return reduceState(undefined, { type: 'createInitialState' });
}
