import { createHash } from 'node:crypto';
import { screen } from '@testing-library/react-native';

import { type CallName, type FakeDevice } from '../../dev/device';
import {
  TEST_DEFAULT_PIN,
  TEST_PRIVATE_PIN,
  TEST_SECOND_PRIVATE_PIN,
  TEST_WRONG_PIN,
} from '../../dev/testPins';
import { spyOnWarnings } from '../renderApp';
import { queryButton, queryHeading } from '../screenQueries';
import {
  enterText,
  pressButton,
  pressSystemBack,
  renderSettingsRow,
  submitPinChange,
  type PageOptions,
} from '../userActions';

function getFieldNote(label: string): string {
  return screen.getByLabelText(label).props.accessibilityHint;
}

function renderChangePin(options: PageOptions = {}): Promise<FakeDevice> {
  return renderSettingsRow('Change PIN', { pin: TEST_PRIVATE_PIN, ...options });
}

it.each([
  ['', 'Enter a PIN.'],
  [TEST_PRIVATE_PIN.slice(1), 'A PIN has at least 4 digits.'],
  [`${TEST_SECOND_PRIVATE_PIN}0`, 'A PIN has at most 8 digits.'],
  [TEST_PRIVATE_PIN, 'The new PIN must differ from the current one.'],
  [TEST_DEFAULT_PIN, '1234 is the default PIN. Choose another.'],
])('rejects the new PIN "%s" at its field: %s', async (newPin, expectedMessage) => {
  await renderChangePin();

  await submitPinChange(TEST_PRIVATE_PIN, newPin);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(getFieldNote('New PIN')).toBe(expectedMessage);
});

it('does not filter a letter out of the input', async () => {
  await renderChangePin();

  await enterText('New PIN', '12a');

  expect(screen.getByLabelText('New PIN')).toHaveDisplayValue('12a');
});

it('rejects a confirmation that differs', async () => {
  await renderChangePin();

  await submitPinChange(TEST_PRIVATE_PIN, TEST_SECOND_PRIVATE_PIN, TEST_WRONG_PIN);

  expect(getFieldNote('Confirm PIN')).toBe("The PINs don't match.");
});

it('rejects a wrong current PIN', async () => {
  await renderChangePin();

  await submitPinChange(TEST_WRONG_PIN, TEST_SECOND_PRIVATE_PIN);

  expect(getFieldNote('Current PIN')).toBe('Wrong PIN. 4 tries left.');
});

it('counts a wrong current PIN toward the lockout', async () => {
  await renderChangePin({ pinState: { failedAttempts: 4 } });

  await submitPinChange(TEST_WRONG_PIN, TEST_SECOND_PRIVATE_PIN);

  expect(getFieldNote('Current PIN')).toBe('Too many wrong tries. Try again in 0:30.');
  expect(queryButton('Save')).toBeDisabled();
});

it('confirms the change with a toast and returns to Settings', async () => {
  await renderChangePin();

  await submitPinChange(TEST_PRIVATE_PIN, TEST_SECOND_PRIVATE_PIN);

  expect(screen.getByRole('alert')).toHaveTextContent('PIN changed');
  expect(queryHeading('Settings')).toBeOnTheScreen();
});

it('stores SHA-256 of the salt and the PIN, and not the PIN', async () => {
  const device = await renderChangePin();

  await submitPinChange(TEST_PRIVATE_PIN, TEST_SECOND_PRIVATE_PIN);

  const { salt, hash } = JSON.parse(device.getPinRecordText() ?? '');
  expect(hash).toBe(
    createHash('sha256')
      .update(salt + TEST_SECOND_PRIVATE_PIN)
      .digest('hex'),
  );
  expect(JSON.stringify(device.getCallLog())).not.toContain(TEST_SECOND_PRIVATE_PIN);
});

it('removes the default PIN warning', async () => {
  await renderChangePin({ pin: TEST_DEFAULT_PIN });
  await submitPinChange(TEST_DEFAULT_PIN, TEST_PRIVATE_PIN);
  await pressButton('I wrote it down');

  await pressButton('Setup checklist');

  expect(screen.queryByText(/default PIN/)).not.toBeOnTheScreen();
});

it.each<[CallName, RegExp]>([
  ['pinStorage.write', /secure storage refused the new PIN/],
  ['stateStore.write', /Could not save, so your PIN has not changed/],
])('reports that the PIN is unchanged when %s fails', async (callName, expectedMessage) => {
  spyOnWarnings();
  await renderChangePin({ pin: TEST_DEFAULT_PIN, failingCalls: [callName] });

  await submitPinChange(TEST_DEFAULT_PIN, TEST_PRIVATE_PIN);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.queryByText('PIN changed')).not.toBeOnTheScreen();
});

it('asks before Back discards the input', async () => {
  await renderChangePin();
  await enterText('New PIN', TEST_SECOND_PRIVATE_PIN);

  await pressSystemBack();

  expect(queryHeading('Leave without saving?')).toBeOnTheScreen();
});
