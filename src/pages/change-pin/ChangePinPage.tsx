import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { selectCanResetPin, useFormDraft } from '../../entities/kiosk-settings';
import {
  getPinFailureMessage,
  PinField,
  selectIsDefaultPin,
  useLockoutSeconds,
  type VerificationFailure,
} from '../../entities/pin';
import {
  changePin,
  resetPin,
  validatePinForm,
  type PinForm,
  type PinWriteFailure,
} from '../../features/change-pin';
import { useAsyncAction } from '../../shared/lib';
import type { PageProps } from '../../shared/navigation';
import { useAppDispatch, useAppSelector } from '../../shared/state';
import { ActionButton, AppText, Dialog, Inset, Page, useToast } from '../../shared/ui';
import { DiscardPrompt } from '../../widgets/editor-page';

export function ChangePinPage({ navigation }: PageProps<'ChangePin'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const lockoutSeconds = useLockoutSeconds();
  const isDefaultPin = useAppSelector(selectIsDefaultPin);
  const canResetPin = useAppSelector(selectCanResetPin);
  const newPinInput = useRef<TextInput>(null);
  const confirmPinInput = useRef<TextInput>(null);
  const [form, setForm] = useState<PinForm>({
    currentPin: canResetPin ? null : '',
    newPin: '',
    confirmPin: '',
  });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [pinFailure, setPinFailure] = useState<VerificationFailure | null>(null);
  const [writeFailure, setWriteFailure] = useState<PinWriteFailure | null>(null);
  const errors = validatePinForm(form);
  const hasInput = Object.values(form).some(Boolean);
  useFormDraft(hasInput);

  const save = useAsyncAction(async () => {
    setIsSubmitted(true);
    setPinFailure(null);
    setWriteFailure(null);
    if (Object.values(errors).some(Boolean)) {
      return;
    }
    const { currentPin, newPin } = form;
    const result = await dispatch(
      currentPin === null ? resetPin(newPin) : changePin(currentPin, newPin),
    );
    if (result.status === 'writeFailed') {
      setWriteFailure(result.failure);
    } else if (result.status !== 'changed') {
      setPinFailure(result);
    } else {
      showToast('success', t('changePin.changed'));
      leavePage();
    }
  });

  function leavePage(): void {
    if (!navigation.isFocused()) {
      return;
    }
    if (isDefaultPin || canResetPin) {
      navigation.replace('RecoveryCode', { isPinVerified: true });
    } else {
      navigation.pop();
    }
  }

  function getFieldError(fieldName: keyof PinForm): string | undefined {
    const error = errors[fieldName];
    // A character that can never be valid is reported while typing; the rest on Save.
    return error && (isSubmitted || error === 'notDigits') ? t(`pin.errors.${error}`) : undefined;
  }

  const footer = (
    <ActionButton
      label={t('common.save')}
      onPress={save.run}
      isBusy={save.isRunning}
      isDisabled={lockoutSeconds > 0}
    />
  );

  return (
    <Page title={t('changePin.title')} onBack={navigation.goBack} footer={footer}>
      <Inset>
        {form.currentPin === null ? (
          <AppText tone="secondaryText">{t('changePin.afterRecovery')}</AppText>
        ) : (
          <PinField
            label={t('pin.current')}
            value={form.currentPin}
            onChangeText={currentPin => setForm({ ...form, currentPin })}
            hint={isDefaultPin ? t('changePin.defaultHint') : undefined}
            error={
              getFieldError('currentPin') ?? getPinFailureMessage(t, pinFailure, lockoutSeconds)
            }
            enterKeyHint="next"
            onSubmitEditing={() => newPinInput.current?.focus()}
          />
        )}
        <PinField
          ref={newPinInput}
          label={t('changePin.new')}
          value={form.newPin}
          onChangeText={newPin => setForm({ ...form, newPin })}
          hint={t('changePin.newHint')}
          error={getFieldError('newPin')}
          enterKeyHint="next"
          onSubmitEditing={() => confirmPinInput.current?.focus()}
        />
        <PinField
          ref={confirmPinInput}
          label={t('changePin.confirm')}
          value={form.confirmPin}
          onChangeText={confirmPin => setForm({ ...form, confirmPin })}
          error={getFieldError('confirmPin')}
          onSubmitEditing={() => save.run()}
        />
      </Inset>
      {writeFailure && (
        <Dialog
          title={t('errors.unexpected')}
          message={t(`changePin.failures.${writeFailure}`)}
          dismissLabel={t('common.close')}
          onDismiss={() => setWriteFailure(null)}
        />
      )}
      <DiscardPrompt hasChanges={hasInput} />
    </Page>
  );
}
