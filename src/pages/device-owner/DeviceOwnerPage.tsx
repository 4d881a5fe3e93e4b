import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  isOwnerModeActive,
  refreshDeviceStatus,
  selectDeviceStatus,
  supportsDeviceOwnerMode,
} from '../../entities/device-status';
import { selectPreferences, updatePreferences } from '../../entities/kiosk-settings';
import { selectMissingLockRequirement } from '../../features/lock-kiosk';
import { useAsyncAction } from '../../shared/lib';
import type { PageProps } from '../../shared/navigation';
import { OWN_PACKAGE_NAME } from '../../shared/platform';
import { syncEnforcement, useAppDispatch, useAppSelector } from '../../shared/state';
import {
  ActionButton,
  AppText,
  Banner,
  CommandText,
  Inset,
  ListRow,
  Page,
  SectionLabel,
  StepList,
  ToggleRow,
  useSaveChanges,
  useToast,
} from '../../shared/ui';
import { EnforcementNotice } from '../../widgets/enforcement-notice';

const SET_OWNER_COMMAND = `adb shell dpm set-device-owner ${OWN_PACKAGE_NAME}/.AdminReceiver`;

function OwnerSettings(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const saveChanges = useSaveChanges();
  const { blockSafeMode } = useAppSelector(selectPreferences);
  const missingRequirement = useAppSelector(selectMissingLockRequirement);

  const toggleSafeMode = useAsyncAction(async () => {
    await saveChanges(updatePreferences({ blockSafeMode: !blockSafeMode }));
    await dispatch(syncEnforcement());
    await dispatch(refreshDeviceStatus());
  });

  return (
    <>
      <EnforcementNotice />
      <ToggleRow
        title={t('owner.blockSafeMode')}
        detail={t('owner.blockSafeModeDetail')}
        isChecked={blockSafeMode}
        onPress={toggleSafeMode.run}
      />
      {missingRequirement !== null && (
        <Inset>
          <Banner title={t('lock.ownerTitle')} message={t('lock.ownerMessage')} />
        </Inset>
      )}
    </>
  );
}

function OwnerInstructions(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const checkStatus = useAsyncAction(async () => {
    if (!(await dispatch(refreshDeviceStatus()))) {
      showToast('error', t('errors.unexpected'));
    }
  });
  return (
    <>
      <SectionLabel text={t('owner.stepsSection')} />
      <Inset>
        <StepList text={t('owner.steps')} />
        <CommandText command={SET_OWNER_COMMAND} />
        <Banner title={t('owner.warningTitle')} message={t('owner.warningMessage')} />
        <ActionButton
          variant="secondary"
          label={t('owner.checkAgain')}
          onPress={checkStatus.run}
          isBusy={checkStatus.isRunning}
        />
      </Inset>
    </>
  );
}

export function DeviceOwnerPage({ navigation }: PageProps<'DeviceOwner'>): ReactElement {
  const { t } = useTranslation();
  const status = useAppSelector(selectDeviceStatus);
  const isActive = isOwnerModeActive(status);
  const inactiveContent = supportsDeviceOwnerMode(status.sdkLevel) ? (
    <OwnerInstructions />
  ) : (
    <Inset>
      <Banner kind="info" title={t('owner.unsupported')} />
    </Inset>
  );

  return (
    <Page title={t('owner.title')} onBack={navigation.goBack}>
      <ListRow
        title={isActive ? t('owner.active') : t('owner.inactive')}
        glyph={isActive ? 'done' : 'crown'}
      />
      <Inset>
        <AppText tone="secondaryText">{t('owner.benefit')}</AppText>
      </Inset>
      {isActive ? <OwnerSettings /> : inactiveContent}
    </Page>
  );
}
