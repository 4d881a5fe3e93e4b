import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectDeviceStatus } from '../../entities/device-status';
import type { PageProps } from '../../shared/navigation';
import { useAppSelector } from '../../shared/state';
import { LinkRow, Page, SectionLabel } from '../../shared/ui';
import { EnforcementNotice } from '../../widgets/enforcement-notice';
import { AppsSection } from './AppsSection';
import { ConfigSection } from './ConfigSection';
import { HomeSection } from './HomeSection';
import { SecuritySection } from './SecuritySection';

export function SettingsPage({ navigation }: PageProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useAppSelector(selectDeviceStatus);

  return (
    <Page title={t('settings.title')} onBack={navigation.goBack}>
      <EnforcementNotice />
      <AppsSection />
      <SecuritySection />
      <HomeSection />
      <ConfigSection />
      <SectionLabel text={t('settings.sections.kiosk')} />
      <LinkRow
        glyph="exit"
        title={t('exit.title')}
        onPress={() => navigation.navigate('ExitKiosk')}
      />
      <LinkRow
        glyph="about"
        title={t('about.title')}
        detail={t('about.version', { version: appVersion })}
        onPress={() => navigation.navigate('About')}
      />
    </Page>
  );
}
