import { resolveDevicePackages, setResolvedPackages } from '../../entities/device-feature';
import { selectIsLocked } from '../../entities/kiosk-settings';
import { tryOperation } from '../../shared/lib';
import type { AppThunk } from '../../shared/state';

/** Resolves every feature's packages on this device. Keeps the last known ones on failure. */
export function refreshFeatures(): AppThunk<boolean> {
  return (_dispatch, getState, { kioskNative, applyActions }) =>
    tryOperation('refreshFeatures', async () => {
      const resolved = await resolveDevicePackages(kioskNative);
      await applyActions([setResolvedPackages({ resolved, isLocked: selectIsLocked(getState()) })]);
    });
}
