import { useCallback, useSyncExternalStore } from 'react';
import { isSecureRoute } from './secureRoutes';
import type { RootNavigation } from './useLauncherRouting';

/** Not `useState`: React retains each update to the same value until the next render. */
export function useIsOnSecureRoute(navigation: RootNavigation): boolean {
  const subscribe = useCallback(
    (onChange: () => void) => navigation.addListener('state', onChange),
    [navigation],
  );
  return useSyncExternalStore(
    subscribe,
    () => navigation.isReady() && isSecureRoute(navigation.getCurrentRoute()?.name),
  );
}
