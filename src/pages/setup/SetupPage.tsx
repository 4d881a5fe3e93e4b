import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ANDROID_10, countMetRequirements, selectDeviceStatus } from '../../entities/device-status';
import { markSetupSeen, selectIsLocked } from '../../entities/kiosk-settings';
import { selectIsDefaultPin } from '../../entities/pin';
import { ImportConfigRow } from '../../features/transfer-config';
import type { PageProps } from '../../shared/navigation';
import { applyChanges, useAppDispatch, useAppSelector } from '../../shared/state';
import { ActionButton, AppText, Banner, Inset, Page, SectionLabel } from '../../shared/ui';
import { EnforcementNotice } from '../../widgets/enforcement-notice';
import { DeviceNotices, FaultNotices } from './DeviceNotices';
import { SetupProgress } from './SetupProgress';
import { SetupStep } from './SetupStep';
import { useSetupTargets } from './useSetupTargets';

export function SetupPage({ navigation, route }: PageProps<'Setup'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectDeviceStatus);
  const isLocked = useAppSelector(selectIsLocked);
  const isDefaultPin = useAppSelector(selectIsDefaultPin);
  const isFirstRun = useAppSelector(state => !state.settings.setupSeen);
  const targets = useSetupTargets(route.params?.initialTarget);
  const isOpenedFromSettings = navigation.getState().routes.some(({ name }) => name === 'Settings');

  function continueToHome(): void {
    void dispatch(applyChanges(markSetupSeen()));
    navigation.popTo('Home');
  }

  return (
    <Page
      title={t('setup.title')}
      onBack={isOpenedFromSettings ? navigation.goBack : undefined}
      footer={<ActionButton label={t('common.continue')} onPress={continueToHome} />}
    >
      <Inset>
        <AppText tone="secondaryText">{t('setup.intro')}</AppText>
        <SetupProgress doneCount={countMetRequirements(status)} />
        <FaultNotices />
      </Inset>
      <EnforcementNotice />
      <SetupStep step="home" isDone={status.isDefaultHome} {...targets} />
      <SetupStep step="admin" isDone={status.adminActive} {...targets} />
      <SetupStep step="usage" isDone={status.usageAccess} {...targets} />
      {isDefaultPin && !isLocked && (
        <Inset>
          <Banner
            title={t('setup.defaultPinWarning')}
            action={{
              label: t('changePin.title'),
              onPress: () => navigation.navigate('ChangePin'),
            }}
          />
        </Inset>
      )}

      <SectionLabel text={t('setup.deviceSection')} />
      {status.sdkLevel >= ANDROID_10 && (
        <SetupStep step="overlay" isDone={status.overlayPermission} {...targets} />
      )}
      <SetupStep step="battery" isDone={status.batteryUnrestricted} {...targets} />
      <Inset>
        <DeviceNotices openAppInfo={() => targets.openTarget('appInfo')} />
      </Inset>

      {isFirstRun && !isLocked && (
        <>
          <SectionLabel text={t('setup.importSection')} />
          <ImportConfigRow />
        </>
      )}
    </Page>
  );
}
