import { CommonActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'react-redux';
import { selectIsLocked } from '../../entities/kiosk-settings';
import { selectActivePackageName } from '../../features/launch-app';
import { tryOperation } from '../../shared/lib';
import { useDependencies, useKioskEvent } from '../../shared/platform';
import type { RootNavigation } from './useLauncherRouting';

/** Long enough for a slow phone to start JavaScript after the watcher has brought Home back. */
const MAX_STARTUP_BLOCK_AGE_MS = 30_000;

/** Shows the block screen for each block, including one made before JavaScript was running. */
export function useBlockRouting(navigation: RootNavigation): void {
  const store = useStore<RootState>();
  const { kioskNative } = useDependencies();

  function showBlock(packageName: string, isStillVisible: boolean): void {
    const state = store.getState();
    const route = navigation.getCurrentRoute();
    if (!selectIsLocked(state) || route?.name === 'PinPad' || route?.name === 'ForgotPin') {
      return;
    }
    // An app can resume a second activity after the return to Home has cleared the active app.
    const isRepeat = route?.name === 'Block' && route.params.packageName === packageName;
    const hostPackageName =
      selectActivePackageName(state) ?? (isRepeat ? route.params.hostPackageName : null);
    const params = { packageName, hostPackageName, isStillVisible };
    // React Navigation retains an entry for every route key that it has seen, so blocks share one.
    const blockRoute = { key: 'Block', name: 'Block', params };
    navigation.dispatch(stack =>
      CommonActions.reset({
        ...stack,
        index: 1,
        routes: [...stack.routes.slice(0, 1), blockRoute],
      }),
    );
  }

  useKioskEvent('foreground', event => {
    if (event.isBlocked) {
      showBlock(event.packageName, event.isStillVisible);
    }
  });

  const showStartupBlock = useEffectEvent(async () => {
    const lastBlock = (await kioskNative.getRecentBlocks()).at(-1);
    if (lastBlock !== undefined && lastBlock.ageMs < MAX_STARTUP_BLOCK_AGE_MS) {
      showBlock(lastBlock.packageName, false);
    }
  });
  useEffect(() => {
    void tryOperation('getRecentBlocks', () => showStartupBlock());
  }, []);
}
