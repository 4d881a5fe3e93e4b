import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useStore } from 'react-redux';
import {
  isSetupComplete,
  refreshDeviceStatus,
  selectDeviceStatus,
} from '../../entities/device-status';
import { selectIsLocked } from '../../entities/kiosk-settings';
import type { RouteParams } from '../../shared/navigation';
import { useKioskEvent } from '../../shared/platform';
import { useAppDispatch, useAppSelector } from '../../shared/state';
import { isSecureRoute } from './secureRoutes';

export type RootNavigation = NavigationContainerRef<RouteParams>;

function returnToHome(navigation: RootNavigation): void {
  if (navigation.isReady() && navigation.getCurrentRoute()?.name !== 'Home') {
    navigation.dispatch(StackActions.popToTop());
  }
}

function canOpenChecklist(navigation: RootNavigation): boolean {
  return (
    navigation.isReady() &&
    !isSecureRoute(navigation.getCurrentRoute()?.name) &&
    !navigation.getRootState()?.routes.some(({ name }) => name === 'Setup')
  );
}

/** Routes for the Home button, the app icon and a change to LOCKED. */
export function useLauncherRouting(navigation: RootNavigation): void {
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const isLocked = useAppSelector(selectIsLocked);
  const wasLocked = useRef(isLocked);

  async function showChecklistIfNeeded(): Promise<void> {
    await dispatch(refreshDeviceStatus());
    const isComplete = isSetupComplete(selectDeviceStatus(store.getState()));
    if (!isComplete && canOpenChecklist(navigation)) {
      navigation.navigate('Setup');
    }
  }

  /** Android sends a Home intent to a newly chosen home app, before the status is read again. */
  function isHomeRoleJustGranted(): boolean {
    const { isDefaultHome } = selectDeviceStatus(store.getState());
    return !isDefaultHome && navigation.getCurrentRoute()?.name === 'Setup';
  }

  useKioskEvent('homeRequested', ({ source }) => {
    if (source === 'appIcon') {
      void showChecklistIfNeeded();
    } else if (!isHomeRoleJustGranted()) {
      returnToHome(navigation);
    }
  });

  useEffect(() => {
    if (isLocked && !wasLocked.current) {
      returnToHome(navigation);
    }
    wasLocked.current = isLocked;
  }, [isLocked, navigation]);
}
