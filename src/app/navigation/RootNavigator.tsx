import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';
import { isSetupComplete, selectDeviceStatus } from '../../entities/device-status';
import { AutoRelock, selectCanRelockAskForPin } from '../../features/lock-kiosk';
import { tryOperation } from '../../shared/lib';
import type { RouteParams } from '../../shared/navigation';
import { useDependencies } from '../../shared/platform';
import { useAppSelector } from '../../shared/state';
import { useColors } from '../../shared/theme';
import { RootStack } from './RootStack';
import { useBlockRouting } from './useBlockRouting';
import { useIsOnSecureRoute } from './useIsOnSecureRoute';
import { useLauncherRouting } from './useLauncherRouting';

function selectNeedsChecklist(state: RootState): boolean {
  return !state.settings.setupSeen || !isSetupComplete(selectDeviceStatus(state));
}

export function RootNavigator(): ReactElement {
  const colors = useColors();
  const { kioskNative } = useDependencies();
  const navigation = useNavigationContainerRef<RouteParams>();
  const needsChecklist = useAppSelector(selectNeedsChecklist);
  const isOnSecureRoute = useIsOnSecureRoute(navigation);
  // A dialog copies the window's secure flag when it opens, so the flag is set beforehand.
  const isSecure = useAppSelector(selectCanRelockAskForPin) || isOnSecureRoute;
  useLauncherRouting(navigation);
  useBlockRouting(navigation);

  useEffect(() => {
    void tryOperation('setScreenSecure', () => kioskNative.setScreenSecure(isSecure));
  }, [isSecure, kioskNative]);

  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colors.isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors],
  );

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      // Home is always the first route, so going back from any other ends there.
      initialState={{ routes: [{ name: 'Home' }, ...(needsChecklist ? [{ name: 'Setup' }] : [])] }}
    >
      <AutoRelock>
        <RootStack />
      </AutoRelock>
    </NavigationContainer>
  );
}
