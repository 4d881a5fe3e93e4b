import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { selectDeviceStatus } from '../../entities/device-status';
import type { PageProps } from '../../shared/navigation';
import { useAppSelector } from '../../shared/state';
import { AppText, Banner, Glyph, Inset, Page, SectionLabel, StepList } from '../../shared/ui';

const CREDITS = [
  'Streamline Pixel © Streamline, CC BY 4.0',
  'Pixelarticons © Gerrit Halfmann, MIT',
  'Press Start 2P © CodeMan38, SIL OFL 1.1',
  'JetBrains Mono © JetBrains, SIL OFL 1.1',
];

export function AboutPage({ navigation }: PageProps<'About'>): ReactElement {
  const { t } = useTranslation();
  const { appVersion, safeModeBlocked, isDeviceOwner } = useAppSelector(selectDeviceStatus);

  return (
    <Page title={t('about.title')} onBack={navigation.goBack}>
      <Inset>
        <View style={styles.identity}>
          <Glyph name="shield" size={64} />
          <View style={styles.name}>
            <AppText variant="title">Pinfold</AppText>
            <AppText tone="secondaryText">{t('about.version', { version: appVersion })}</AppText>
          </View>
        </View>
        <AppText>{t('about.openSource')}</AppText>
        <AppText>{t('about.noData')}</AppText>
      </Inset>

      <SectionLabel text={t('about.recoverySection')} />
      <Inset>
        <AppText>{t('about.recoveryCode')}</AppText>
        <AppText tone="secondaryText">
          {isDeviceOwner ? t('about.ownerRecoveryIntro') : t('about.recoveryIntro')}
        </AppText>
        <StepList text={isDeviceOwner ? t('about.ownerRecoverySteps') : t('about.recoverySteps')} />
        <Banner
          kind="info"
          title={safeModeBlocked ? t('about.safeModeBlocked') : t('about.safeModeAvailable')}
          message={t('about.safeModeNote')}
        />
      </Inset>

      <SectionLabel text={t('about.creditsSection')} />
      <Inset gap={8}>
        {CREDITS.map(credit => (
          <AppText key={credit} variant="detail" tone="secondaryText">
            {credit}
          </AppText>
        ))}
      </Inset>
    </Page>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  name: { flex: 1 },
});
