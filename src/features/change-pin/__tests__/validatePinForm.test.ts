import {
  TEST_DEFAULT_PIN,
  TEST_PRIVATE_PIN,
  TEST_SECOND_PRIVATE_PIN,
} from '../../../../dev/testPins';
import { validatePinForm, type PinForm } from '../validatePinForm';

function createForm(currentPin: string | null, newPin: string, confirmPin = newPin): PinForm {
  return { currentPin, newPin, confirmPin };
}

it('accepts a new private PIN that is typed twice', () => {
  expect(validatePinForm(createForm(TEST_DEFAULT_PIN, TEST_PRIVATE_PIN))).toEqual({});
});

it('needs no current PIN after an unlock with the recovery code', () => {
  expect(validatePinForm(createForm(null, TEST_PRIVATE_PIN))).toEqual({});
});

it('rejects a new PIN that equals the current one', () => {
  const errors = validatePinForm(createForm(TEST_PRIVATE_PIN, TEST_PRIVATE_PIN));

  expect(errors).toEqual({ newPin: 'unchanged' });
});

it.each([TEST_PRIVATE_PIN, null])('rejects the default PIN when currentPin=%s', currentPin => {
  const errors = validatePinForm(createForm(currentPin, TEST_DEFAULT_PIN));

  expect(errors).toEqual({ newPin: 'isDefault' });
});

it('reports the error of every field at once', () => {
  const errors = validatePinForm(createForm('', '12a', TEST_SECOND_PRIVATE_PIN));

  expect(errors).toEqual({ currentPin: 'required', newPin: 'notDigits', confirmPin: 'mismatch' });
});
