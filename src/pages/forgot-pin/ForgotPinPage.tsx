import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectDeviceStatus } from '../../entities/device-status';
import {
  getPinFailureMessage,
  parseRecoveryCode,
  RECOVERY_CODE_LENGTH,
  selectHasRecoveryCode,
  useLockoutSeconds,
} from '../../entities/pin';
import { EmergencyCallButton } from '../../features/call-emergency';
import { unlockWithRecoveryCode, useUnlockEffect } from '../../features/unlock-kiosk';
import { useAsyncAction } from '../../shared/lib';
import type { PageProps } from '../../shared/navigation';
import { useDependencies } from '../../shared/platform';
import { useAppDispatch, useAppSelector } from '../../shared/state';
import { ActionButton, AppText, Inset, Page, StatusMessage, TextField } from '../../shared/ui';

function RecoveryCodeForm(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useDependencies();
  const { deviceName } = useAppSelector(selectDeviceStatus);
  const lockoutSeconds = useLockoutSeconds();
  const [input, setInput] = useState('');
  const [errorText, setErrorText] = useState<string>();

  const submit = useAsyncAction(async () => {
    const code = parseRecoveryCode(input);
    if (code === null) {
      setErrorText(t('forgotPin.invalidFormat', { digitCount: RECOVERY_CODE_LENGTH }));
      return;
    }
    const verification = await dispatch(unlockWithRecoveryCode(code));
    if (verification.status === 'correct') {
      return;
    }
    haptics.signalError();
    setErrorText(
      verification.status === 'wrong'
        ? t('forgotPin.wrong', { count: verification.remainingAttempts })
        : undefined,
    );
  });

  return (
    <Inset>
      <AppText tone="secondaryText">{t('forgotPin.message', { deviceName })}</AppText>
      <TextField
        label={t('recoveryCode.title')}
        value={input}
        onChangeText={setInput}
        onSubmitEditing={() => submit.run()}
        editable={lockoutSeconds === 0}
        error={getPinFailureMessage(t, null, lockoutSeconds) ?? errorText}
        inputMode="numeric"
        autoComplete="off"
        importantForAutofill="no"
      />
      <ActionButton
        label={t('block.unlock')}
        onPress={submit.run}
        isBusy={submit.isRunning}
        isDisabled={lockoutSeconds > 0}
      />
    </Inset>
  );
}

export function ForgotPinPage({ navigation }: PageProps<'ForgotPin'>): ReactElement {
  const { t } = useTranslation();
  const hasRecoveryCode = useAppSelector(selectHasRecoveryCode);

  useUnlockEffect(() => {
    navigation.navigate('Settings');
    navigation.navigate('ChangePin');
  });

  return (
    <Page title={t('forgotPin.title')} onBack={navigation.goBack} footer={<EmergencyCallButton />}>
      {hasRecoveryCode ? (
        <RecoveryCodeForm />
      ) : (
        <StatusMessage
          glyph="recovery"
          title={t('forgotPin.contactTitle')}
          message={t('forgotPin.contactMessage')}
        />
      )}
    </Page>
  );
}
