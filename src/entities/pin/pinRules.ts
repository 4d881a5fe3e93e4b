export const DEFAULT_PIN = '1234';
export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 8;

export type PinFormatError = 'required' | 'notDigits' | 'tooShort' | 'tooLong';

export function findPinFormatError(pin: string): PinFormatError | undefined {
  if (pin === '') {
    return 'required';
  }
  if (!/^[0-9]+$/.test(pin)) {
    return 'notDigits';
  }
  if (pin.length < MIN_PIN_LENGTH) {
    return 'tooShort';
  }
  return pin.length > MAX_PIN_LENGTH ? 'tooLong' : undefined;
}
