import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../shared/lib';
import { useAppDispatch } from '../../shared/state';
import { ActionButton, Stack } from '../../shared/ui';
import { getPinFailureMessage } from './getPinFailureMessage';
import { PinField } from './PinField';
import { findPinFormatError, type PinFormatError } from './pinRules';
import { useLockoutSeconds } from './useLockoutSeconds';
import { confirmPin, type VerificationFailure } from './verifySecret';

interface Props {
  submitLabel: string;
  onConfirmed: () => void;
}

export function PinConfirmationForm({ submitLabel, onConfirmed }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const lockoutSeconds = useLockoutSeconds();
  const [pin, setPin] = useState('');
  const [formatError, setFormatError] = useState<PinFormatError>();
  const [failure, setFailure] = useState<VerificationFailure | null>(null);

  const submit = useAsyncAction(async () => {
    const nextFormatError = findPinFormatError(pin);
    setFormatError(nextFormatError);
    if (nextFormatError) {
      return;
    }
    const verification = await dispatch(confirmPin(pin));
    if (verification.status === 'correct') {
      onConfirmed();
    } else {
      setFailure(verification);
      setPin('');
    }
  });

  return (
    <Stack>
      <PinField
        label={t('pin.current')}
        value={pin}
        onChangeText={setPin}
        onSubmitEditing={() => submit.run()}
        editable={lockoutSeconds === 0}
        error={
          formatError
            ? t(`pin.errors.${formatError}`)
            : getPinFailureMessage(t, failure, lockoutSeconds)
        }
      />
      <ActionButton
        label={submitLabel}
        onPress={submit.run}
        isBusy={submit.isRunning}
        isDisabled={lockoutSeconds > 0}
      />
    </Stack>
  );
}
