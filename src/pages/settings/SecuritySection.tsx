import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  countMetRequirements,
  isOwnerModeActive,
  isReturnHomeRefused,
  isSetupComplete,
  REQUIREMENT_COUNT,
  selectDeviceStatus,
} from '../../entities/device-status';
import {
  getRelockLabel,
  selectCanResetPin,
  selectPreferences,
} from '../../entities/kiosk-settings';
import { selectHasRecoveryCode, selectIsDefaultPin } from '../../entities/pin';
import { LockDialog, RelockPicker } from '../../features/lock-kiosk';
import { getOnOffLabel } from '../../shared/i18n';
import { useAppSelector } from '../../shared/state';
import { Dialog, LinkRow, SectionLabel } from '../../shared/ui';

export function SecuritySection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useAppSelector(selectDeviceStatus);
  const isDefaultPin = useAppSelector(selectIsDefaultPin);
  const canResetPin = useAppSelector(selectCanResetPin);
  const hasRecoveryCode = useAppSelector(selectHasRecoveryCode);
  const { autoRelockMinutes } = useAppSelector(selectPreferences);
  const [openDialog, setOpenDialog] = useState<'lock' | 'relock' | null>(null);

  const privatePinDetail = canResetPin ? t('settings.setNewPin') : undefined;
  const hasDeviceFault = status.hasWatcherStopped || isReturnHomeRefused(status);
  const progress = { doneCount: countMetRequirements(status), totalCount: REQUIREMENT_COUNT };

  return (
    <>
      <SectionLabel text={t('settings.sections.security')} />
      <LinkRow
        glyph="key"
        title={t('changePin.title')}
        detail={isDefaultPin ? t('settings.defaultPin') : privatePinDetail}
        detailTone="warningText"
        onPress={() => navigation.navigate('ChangePin')}
      />
      <LinkRow glyph="padlock" title={t('settings.lock')} onPress={() => setOpenDialog('lock')} />
      <LinkRow
        glyph="shield"
        title={t('settings.checklist')}
        detail={hasDeviceFault ? t('settings.needsAttention') : t('setup.progress', progress)}
        detailTone={hasDeviceFault || !isSetupComplete(status) ? 'warningText' : 'secondaryText'}
        onPress={() => navigation.navigate('Setup')}
      />
      {!isDefaultPin && (
        <LinkRow
          glyph="recovery"
          title={t('recoveryCode.title')}
          detail={hasRecoveryCode ? t('settings.codeSaved') : t('settings.codeMissing')}
          detailTone={hasRecoveryCode ? 'secondaryText' : 'warningText'}
          onPress={() => navigation.navigate('RecoveryCode', { isPinVerified: false })}
        />
      )}
      <LinkRow
        glyph="stopwatch"
        title={t('relock.title')}
        detail={getRelockLabel(t, autoRelockMinutes)}
        onPress={() => setOpenDialog('relock')}
      />
      <LinkRow
        glyph="crown"
        title={t('owner.title')}
        detail={getOnOffLabel(t, isOwnerModeActive(status))}
        onPress={() => navigation.navigate('DeviceOwner')}
      />

      {openDialog === 'lock' && <LockDialog onDismiss={() => setOpenDialog(null)} />}
      {openDialog === 'relock' && (
        <Dialog
          title={t('relock.title')}
          message={t('relock.message')}
          dismissLabel={t('common.close')}
          onDismiss={() => setOpenDialog(null)}
        >
          <RelockPicker />
        </Dialog>
      )}
    </>
  );
}
