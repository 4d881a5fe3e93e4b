import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { selectIsLocked } from '../../entities/kiosk-settings';
import { AboutPage } from '../../pages/about';
import { AllowedAppsPage } from '../../pages/allowed-apps';
import { AppearancePage } from '../../pages/appearance';
import { ArrangeAppsPage } from '../../pages/arrange-apps';
import { BlockPage } from '../../pages/block';
import { ChangePinPage } from '../../pages/change-pin';
import { DeviceFeaturesPage } from '../../pages/device-features';
import { DeviceOwnerPage } from '../../pages/device-owner';
import { ExitKioskPage } from '../../pages/exit-kiosk';
import { ForgotPinPage } from '../../pages/forgot-pin';
import { HomePage } from '../../pages/home';
import { ImportConfigPage } from '../../pages/import-config';
import { LanguagePage } from '../../pages/language';
import { PinPadPage } from '../../pages/pin-pad';
import { RecentlyBlockedPage } from '../../pages/recently-blocked';
import { RecoveryCodePage } from '../../pages/recovery-code';
import { SettingsPage } from '../../pages/settings';
import { SetupPage } from '../../pages/setup';
import type { RouteParams } from '../../shared/navigation';
import { useAppSelector } from '../../shared/state';

const { Navigator, Group, Screen } = createNativeStackNavigator<RouteParams>();

/**
 * The administrator's screens exist only while UNLOCKED, so no navigation action can reach them
 * while LOCKED. With Metro's inline requires, `getComponent` loads a page on its first use.
 */
export function RootStack(): ReactElement {
  const isLocked = useAppSelector(selectIsLocked);
  const animation = useReducedMotion() ? 'none' : 'fade';

  return (
    <Navigator screenOptions={{ headerShown: false, animation }}>
      <Screen name="Home" component={HomePage} />
      <Screen name="Setup" getComponent={() => SetupPage} />
      <Screen name="PinPad" getComponent={() => PinPadPage} />
      <Screen name="ForgotPin" getComponent={() => ForgotPinPage} />
      <Screen name="Block" getComponent={() => BlockPage} options={{ animation: 'none' }} />
      {!isLocked && (
        <Group>
          <Screen name="Settings" getComponent={() => SettingsPage} />
          <Screen name="AllowedApps" getComponent={() => AllowedAppsPage} />
          <Screen name="ArrangeApps" getComponent={() => ArrangeAppsPage} />
          <Screen name="DeviceFeatures" getComponent={() => DeviceFeaturesPage} />
          <Screen name="RecentlyBlocked" getComponent={() => RecentlyBlockedPage} />
          <Screen name="ChangePin" getComponent={() => ChangePinPage} />
          <Screen name="RecoveryCode" getComponent={() => RecoveryCodePage} />
          <Screen name="DeviceOwner" getComponent={() => DeviceOwnerPage} />
          <Screen name="Appearance" getComponent={() => AppearancePage} />
          <Screen name="Language" getComponent={() => LanguagePage} />
          <Screen name="ImportConfig" getComponent={() => ImportConfigPage} />
          <Screen name="ExitKiosk" getComponent={() => ExitKioskPage} />
          <Screen name="About" getComponent={() => AboutPage} />
        </Group>
      )}
    </Navigator>
  );
}
