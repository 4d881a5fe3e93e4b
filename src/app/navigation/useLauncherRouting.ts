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

export type RootNavigation = NavigationContainerRef<RouteParams>;

function returnToHome(navigation: RootNavigation): void {
  if (navigation.isReady() && navigation.getCurrentRoute()?.name !== 'Home') {
    navigation.dispatch(StackActions.popToTop());
  }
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
    if (!isComplete && navigation.getCurrentRoute()?.name === 'Home') {
      navigation.navigate('Setup');
    }
  }

  useKioskEvent('homeRequested', ({ source }) => {
    if (source === 'homeButton') {
      returnToHome(navigation);
    } else {
      void showChecklistIfNeeded();
    }
  });

  useEffect(() => {
    if (isLocked && !wasLocked.current) {
      returnToHome(navigation);
    }
    wasLocked.current = isLocked;
  }, [isLocked, navigation]);
}
