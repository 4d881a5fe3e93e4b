import { MAX_PIN_LENGTH } from '../../entities/pin';

/** The digits entered so far. They are outside React state, so that a key renders only the dots. */
export interface PinEntry {
  getPin: () => string;
  appendDigit: (digit: string) => void;
  deleteDigit: () => void;
  clearPin: () => void;
  addListener: (listener: () => void) => () => void;
}

export function createPinEntry(): PinEntry {
  const listeners = new Set<() => void>();
  let pin = '';

  function setPin(nextPin: string): void {
    pin = nextPin;
    listeners.forEach(listener => listener());
  }

  return {
    getPin: () => pin,
    appendDigit: digit => setPin((pin + digit).slice(0, MAX_PIN_LENGTH)),
    deleteDigit: () => setPin(pin.slice(0, -1)),
    clearPin: () => setPin(''),
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
