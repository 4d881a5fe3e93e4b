import {
  TEST_PRIVATE_PIN,
  TEST_SECOND_PRIVATE_PIN,
  TEST_WRONG_PIN,
} from '../../../../dev/testPins';
import { findPinFormatError } from '../pinRules';

it.each([
  ['4 digits', TEST_PRIVATE_PIN],
  ['8 digits', TEST_SECOND_PRIVATE_PIN],
  ['only zeros', TEST_WRONG_PIN],
])('accepts %s', (_name, pin) => {
  expect(findPinFormatError(pin)).toBeUndefined();
});

it.each([
  ['', 'required'],
  [TEST_PRIVATE_PIN.slice(1), 'tooShort'],
  [`${TEST_SECOND_PRIVATE_PIN}0`, 'tooLong'],
  ['12a', 'notDigits'],
  [` ${TEST_PRIVATE_PIN}`, 'notDigits'],
  [`${TEST_PRIVATE_PIN}\n`, 'notDigits'],
  [`-${TEST_PRIVATE_PIN}`, 'notDigits'],
  // The PIN pad has no keys for Devanagari digits.
  ['५८२१', 'notDigits'],
])('rejects %j as %s', (pin, expectedError) => {
  expect(findPinFormatError(pin)).toBe(expectedError);
});
