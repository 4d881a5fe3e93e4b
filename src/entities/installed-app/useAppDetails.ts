import { useEffect } from 'react';
import type { InstalledApp } from '../../shared/platform';
import { useAppDispatch, useAppSelector } from '../../shared/state';
import { loadAppDetails } from './installedAppsSlice';

/** Returns undefined until the app is loaded, and null if it is not installed. */
export function useAppDetails(packageName: string): InstalledApp | null | undefined {
  const dispatch = useAppDispatch();
  const details = useAppSelector(state => state.installedApps.details[packageName]);
  const isLoaded = details !== undefined;

  useEffect(() => {
    if (!isLoaded) {
      void dispatch(loadAppDetails([packageName]));
    }
  }, [dispatch, isLoaded, packageName]);

  return details;
}

/** Returns `packageName` until the app is loaded, and if it is not installed. */
export function useAppLabel(packageName: string): string {
  return useAppDetails(packageName)?.label ?? packageName;
}
