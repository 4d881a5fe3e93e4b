import type { UnknownAction } from '@reduxjs/toolkit';
import type { EnqueueTask } from '../lib';
import type { Dependencies } from '../platform';

export interface ThunkServices extends Dependencies {
  /**
   * Writes the state that `actions` produce, then dispatches them. Resolves to false and
   * dispatches nothing if the write fails or the mode is LOCKED.
   */
  saveAdminActions: (actions: UnknownAction[]) => Promise<boolean>;
  /**
   * Writes the state that `actions` produce, then dispatches them even if the write fails.
   * For changes that full storage must not prevent. The next successful write includes them.
   */
  applyActions: (actions: UnknownAction[]) => Promise<boolean>;
  /** Records that the state file holds the current state, so that it is not written again. */
  markStateWritten: () => void;
  /** Serializes everything that checks or changes the PIN, the recovery code or the mode. */
  enqueuePinTask: EnqueueTask;
  /** Resolves once the watcher and the device policy match the state, or to false on failure. */
  syncEnforcement: () => Promise<boolean>;
}

export type AppThunk<Result = void> = (
  dispatch: AppDispatch,
  getState: () => RootState,
  services: ThunkServices,
) => Promise<Result>;

export type SyncThunk = (dispatch: AppDispatch, getState: () => RootState) => void;

export function saveChanges(...actions: UnknownAction[]): AppThunk<boolean> {
  return (_dispatch, _getState, { saveAdminActions }) => saveAdminActions(actions);
}

export function applyChanges(...actions: UnknownAction[]): AppThunk<boolean> {
  return (_dispatch, _getState, { applyActions }) => applyActions(actions);
}

export function syncEnforcement(): AppThunk<boolean> {
  return (_dispatch, _getState, services) => services.syncEnforcement();
}
