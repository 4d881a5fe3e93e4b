import type { Store } from '@reduxjs/toolkit';
import { setHasEnforcementFailed } from '../../entities/device-status';
import { createTaskQueue, tryOperation } from '../../shared/lib';
import type { DevicePolicy, EnforcementPolicy, KioskNative } from '../../shared/platform';
import { selectDevicePolicy, selectWatcherPolicy } from './enforcementSelectors';

/** Wraps `applyValue` so that it is skipped while its last successful call had an equal value. */
function skipUnchanged<Value>(
  operationName: string,
  applyValue: (value: Value) => Promise<void>,
): (value: Value) => Promise<boolean> {
  let appliedJson: string | null = null;
  return async value => {
    const json = JSON.stringify(value);
    if (json !== appliedJson) {
      appliedJson = (await tryOperation(operationName, () => applyValue(value))) ? json : null;
    }
    return appliedJson !== null;
  };
}

/** Returns `ThunkServices.syncEnforcement`. */
export function createEnforcementSync(
  store: Store<RootState>,
  kioskNative: KioskNative,
): () => Promise<boolean> {
  const enqueueSync = createTaskQueue();
  const syncWatcher = skipUnchanged('syncWatcher', (policy: EnforcementPolicy | null) =>
    policy === null ? kioskNative.stopWatcher() : kioskNative.startWatcher(policy),
  );
  const syncDevicePolicy = skipUnchanged('applyDevicePolicy', (policy: DevicePolicy | null) =>
    policy === null ? Promise.resolve() : kioskNative.applyDevicePolicy(policy),
  );

  return () =>
    enqueueSync(async () => {
      const isWatcherSynced = await syncWatcher(selectWatcherPolicy(store.getState()));
      const isDevicePolicySynced = await syncDevicePolicy(selectDevicePolicy(store.getState()));
      const isSynced = isWatcherSynced && isDevicePolicySynced;
      store.dispatch(setHasEnforcementFailed(!isSynced));
      return isSynced;
    });
}
