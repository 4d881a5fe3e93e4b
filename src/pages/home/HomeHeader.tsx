import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  isProtectionIncomplete,
  selectDeviceStatus,
  selectHasEnforcementFailed,
} from '../../entities/device-status';
import { selectIsLocked, selectPreferences, setWasReset } from '../../entities/kiosk-settings';
import { useAppSelector } from '../../shared/state';
import { AppText, Banner, useSaveChanges } from '../../shared/ui';
import { HomeClock } from './HomeClock';
import { StatusBadges } from './StatusBadges';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveChanges = useSaveChanges();
  const isLocked = useAppSelector(selectIsLocked);
  const status = useAppSelector(selectDeviceStatus);
  const hasEnforcementFailed = useAppSelector(selectHasEnforcementFailed);
  const wasReset = useAppSelector(state => state.settings.wasReset);
  const { homeTitle } = useAppSelector(selectPreferences);
  const dismissReset = {
    label: t('common.dismiss'),
    onPress: () => void saveChanges(setWasReset(false)),
  };

  return (
    <View style={styles.header}>
      <StatusBadges />
      {homeTitle ? (
        <AppText role="heading" variant="heading">
          {homeTitle}
        </AppText>
      ) : null}
      <HomeClock />
      {isLocked && (isProtectionIncomplete(status) || hasEnforcementFailed) && (
        <Banner
          title={t('home.protectionIncomplete')}
          action={{ label: t('home.openChecklist'), onPress: () => navigation.navigate('Setup') }}
        />
      )}
      {wasReset && (
        <Banner
          title={t('home.resetTitle')}
          message={t('home.resetMessage')}
          action={isLocked ? undefined : dismissReset}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingTop: 12, paddingBottom: 24 },
});
