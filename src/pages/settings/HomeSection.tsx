import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasConnectivityPanel, selectDeviceStatus } from '../../entities/device-status';
import { selectPreferences, updatePreferences } from '../../entities/kiosk-settings';
import { getLanguageLabel } from '../../shared/i18n';
import { useAppSelector } from '../../shared/state';
import { LinkRow, SectionLabel, ToggleRow, useSaveChanges } from '../../shared/ui';

export function HomeSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveChanges = useSaveChanges();
  const status = useAppSelector(selectDeviceStatus);
  const { theme, language, showWifiButton } = useAppSelector(selectPreferences);

  return (
    <>
      <SectionLabel text={t('settings.sections.home')} />
      <LinkRow
        glyph="palette"
        title={t('appearance.title')}
        detail={t(`appearance.themes.${theme}`)}
        onPress={() => navigation.navigate('Appearance')}
      />
      <LinkRow
        glyph="language"
        title={t('language.title')}
        detail={getLanguageLabel(t, language)}
        onPress={() => navigation.navigate('Language')}
      />
      {hasConnectivityPanel(status) && (
        <ToggleRow
          glyph="signal"
          title={t('settings.wifiButton')}
          detail={t('settings.wifiButtonDetail')}
          isChecked={showWifiButton}
          onPress={() => void saveChanges(updatePreferences({ showWifiButton: !showWifiButton }))}
        />
      )}
    </>
  );
}
