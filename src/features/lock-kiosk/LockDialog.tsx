import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectFeatures } from '../../entities/device-feature';
import { selectIsDefaultPin } from '../../entities/pin';
import { useAsyncAction } from '../../shared/lib';
import { useAppDispatch, useAppSelector } from '../../shared/state';
import { ActionButton, AppText, Dialog, ErrorText, Stack } from '../../shared/ui';
import { lockKiosk, selectMissingLockRequirement, type LockResult } from './lockKiosk';
import { RelockPicker } from './RelockPicker';

function BlockedFeatures(): ReactElement | null {
  const { t } = useTranslation();
  const blockedNames = useAppSelector(selectFeatures)
    .filter(feature => !feature.allowed)
    .map(feature => t(`features.names.${feature.id}`));
  if (blockedNames.length === 0) {
    return null;
  }
  return (
    <Stack gap={0}>
      <AppText variant="control">{t('lock.featuresOff')}</AppText>
      <AppText variant="detail" tone="secondaryText">
        {blockedNames.join(', ')}
      </AppText>
    </Stack>
  );
}

export function LockDialog({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isDefaultPin = useAppSelector(selectIsDefaultPin);
  const missingRequirement = useAppSelector(selectMissingLockRequirement);
  const [result, setResult] = useState<LockResult | null>(null);
  const lock = useAsyncAction(async () => setResult(await dispatch(lockKiosk())));

  function openChangePin(): void {
    onDismiss();
    navigation.navigate('ChangePin');
  }

  function openRecoveryCode(): void {
    onDismiss();
    navigation.navigate('RecoveryCode', { isPinVerified: false });
  }

  if (missingRequirement !== null) {
    return (
      <Dialog title={t('lock.ownerTitle')} message={t('lock.ownerMessage')} onDismiss={onDismiss}>
        {missingRequirement === 'privatePin' ? (
          <ActionButton label={t('changePin.title')} onPress={openChangePin} />
        ) : (
          <ActionButton label={t('recoveryCode.create')} onPress={openRecoveryCode} />
        )}
      </Dialog>
    );
  }

  return (
    <Dialog
      title={isDefaultPin ? t('lock.defaultPinTitle') : t('lock.title')}
      message={isDefaultPin ? t('lock.defaultPinMessage') : t('lock.message')}
      onDismiss={onDismiss}
    >
      <BlockedFeatures />
      <Stack gap={4}>
        <AppText variant="control">{t('relock.title')}</AppText>
        <RelockPicker />
      </Stack>
      {result === 'saveFailed' && <ErrorText text={t('errors.saveFailed')} />}
      {result === 'pinUnreadable' && <ErrorText text={t('lock.pinUnreadable')} />}
      {isDefaultPin && <ActionButton label={t('changePin.title')} onPress={openChangePin} />}
      <ActionButton
        label={isDefaultPin ? t('lock.confirmAnyway') : t('lock.confirm')}
        variant={isDefaultPin ? 'secondary' : 'primary'}
        onPress={lock.run}
        isBusy={lock.isRunning}
      />
    </Dialog>
  );
}
