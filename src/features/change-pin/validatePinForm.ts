import { DEFAULT_PIN, findPinFormatError, type PinFormatError } from '../../entities/pin';

export interface PinForm {
  /** Null after an unlock with the recovery code, when the current PIN is not asked for. */
  currentPin: string | null;
  newPin: string;
  confirmPin: string;
}

type PinFormError = PinFormatError | 'unchanged' | 'isDefault' | 'mismatch';
export type PinFormErrors = Partial<Record<keyof PinForm, PinFormError>>;

function findNewPinError({ currentPin, newPin }: PinForm): PinFormError | undefined {
  const formatError = findPinFormatError(newPin);
  if (formatError) {
    return formatError;
  }
  if (newPin === currentPin) {
    return 'unchanged';
  }
  return newPin === DEFAULT_PIN ? 'isDefault' : undefined;
}

export function validatePinForm(form: PinForm): PinFormErrors {
  return {
    currentPin: form.currentPin === null ? undefined : findPinFormatError(form.currentPin),
    newPin: findNewPinError(form),
    confirmPin: form.confirmPin === form.newPin ? undefined : 'mismatch',
  };
}
