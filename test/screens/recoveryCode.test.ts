import { screen } from '@testing-library/react-native';

import { type FakeDevice } from '../../dev/device';
import {
  TEST_DEFAULT_PIN,
  TEST_PRIVATE_PIN,
  TEST_RECOVERY_CODE,
  TEST_SECOND_PRIVATE_PIN,
  TEST_WRONG_PIN,
  TEST_WRONG_RECOVERY_CODE,
} from '../../dev/testPins';
import { renderApp, spyOnWarnings } from '../renderApp';
import { queryButton, queryHeading, SAVE_FAILED_TEXT } from '../screenQueries';
import {
  enterText,
  lockKiosk,
  pressButton,
  renderPinPad,
  renderSettingsRow,
  submitPinChange,
  unlockKiosk,
  type PageOptions,
} from '../userActions';

const STORED_SECRETS = { pin: TEST_PRIVATE_PIN, recoveryCode: TEST_RECOVERY_CODE };

function getDisplayedCode(): string {
  return screen
    .getAllByText(/^\d{4}$/)
    .map(group => group.props.children)
    .join('');
}

/** Starts on Home while locked. */
async function submitRecoveryCode(code: string): Promise<void> {
  await pressButton('Unlock kiosk');
  await pressButton('Forgot PIN?');
  await enterText('Recovery code', code);
  await pressButton('Unlock');
}

async function submitNewPin(): Promise<void> {
  await enterText('New PIN', TEST_SECOND_PRIVATE_PIN);
  await enterText('Confirm PIN', TEST_SECOND_PRIVATE_PIN);
  await pressButton('Save');
}

async function discardPage(): Promise<void> {
  await pressButton('Back');
  await pressButton('Discard');
}

describe('after the first PIN change', () => {
  async function renderFirstCode(): Promise<FakeDevice> {
    const device = await renderSettingsRow('Change PIN');
    await submitPinChange(TEST_DEFAULT_PIN, TEST_PRIVATE_PIN);
    return device;
  }

  it("shows 16 digits beside the device's name", async () => {
    await renderFirstCode();

    expect(getDisplayedCode()).toHaveLength(16);
    expect(screen.getByText('Pixel 7a')).toBeOnTheScreen();
  });

  it('unlocks with the code once it is confirmed', async () => {
    await renderFirstCode();
    const code = getDisplayedCode();
    await pressButton('I wrote it down');
    await lockKiosk();

    await submitRecoveryCode(code);

    expect(screen.getByText(/The recovery code unlocked the kiosk/)).toBeOnTheScreen();
  });

  it('shows a reminder in Settings until a code is confirmed', async () => {
    await renderFirstCode();

    await discardPage();

    expect(queryButton('Recovery code')).toHaveTextContent(/Not written down yet/);
  });

  it('keeps the code on the screen if it cannot be saved', async () => {
    spyOnWarnings();
    const device = await renderFirstCode();
    const code = getDisplayedCode();
    device.failCall('stateStore.write');

    await pressButton('I wrote it down');

    expect(screen.getByRole('alert')).toHaveTextContent(SAVE_FAILED_TEXT);
    expect(getDisplayedCode()).toBe(code);
  });
});

describe('replacing the code', () => {
  async function requestNewCode(pin: string, options: PageOptions = {}): Promise<void> {
    await renderSettingsRow('Recovery code', { ...STORED_SECRETS, ...options });
    await enterText('Current PIN', pin);
    await pressButton('Replace the code');
  }

  it('needs the current PIN', async () => {
    await requestNewCode(TEST_WRONG_PIN);

    expect(screen.getByRole('alert')).toHaveTextContent(/Wrong PIN/);
    expect(queryButton('I wrote it down')).not.toBeOnTheScreen();
  });

  it('invalidates the previous code once confirmed', async () => {
    await requestNewCode(TEST_PRIVATE_PIN);
    await pressButton('I wrote it down');
    await lockKiosk();

    await submitRecoveryCode(TEST_RECOVERY_CODE);

    expect(screen.getByText(/Wrong code/)).toBeOnTheScreen();
  });

  it('keeps the previous code if not confirmed', async () => {
    await requestNewCode(TEST_PRIVATE_PIN);
    await discardPage();
    await lockKiosk();

    await submitRecoveryCode(TEST_RECOVERY_CODE);

    expect(queryHeading('Change PIN')).toBeOnTheScreen();
  });

  it('offers a retry if no code can be created', async () => {
    spyOnWarnings();

    await requestNewCode(TEST_PRIVATE_PIN, { failingCalls: ['getRandomBytes'] });

    expect(screen.getByText('A code could not be created.')).toBeOnTheScreen();
    expect(queryButton('Try again')).toBeOnTheScreen();
  });
});

describe('Forgot PIN', () => {
  function renderLockedKiosk(options: PageOptions = {}): Promise<FakeDevice> {
    return renderApp({ mode: 'LOCKED', ...STORED_SECRETS, ...options });
  }

  it('says to contact the administrator if there is no code', async () => {
    await renderPinPad({ pin: TEST_PRIVATE_PIN });

    await pressButton('Forgot PIN?');

    expect(screen.getByText('Contact your administrator.')).toBeOnTheScreen();
    expect(screen.queryByText(/safe mode/i)).not.toBeOnTheScreen();
  });

  it('accepts the code in groups, also while the keychain fails', async () => {
    await renderLockedKiosk({ failingCalls: ['pinStorage.read'] });

    await submitRecoveryCode(TEST_RECOVERY_CODE.replace(/\d{4}/g, '$& '));

    expect(queryHeading('Change PIN')).toBeOnTheScreen();
  });

  it('explains the length of a code that is too short', async () => {
    await renderLockedKiosk();

    await submitRecoveryCode(TEST_RECOVERY_CODE.slice(1));

    expect(screen.getByRole('alert')).toHaveTextContent('A recovery code has 16 digits.');
  });

  it('shares the lockout with the PIN pad', async () => {
    await renderLockedKiosk({ pinState: { failedAttempts: 4 } });

    await submitRecoveryCode(TEST_WRONG_RECOVERY_CODE);

    expect(queryButton('Unlock')).toBeDisabled();
    await pressButton('Back');
    expect(screen.getByRole('timer')).toHaveTextContent('0:30');
  });

  it('sets a new PIN without the current one', async () => {
    await renderLockedKiosk();
    await submitRecoveryCode(TEST_RECOVERY_CODE);
    await submitNewPin();
    await pressButton('I wrote it down');
    await lockKiosk();

    await unlockKiosk(TEST_SECOND_PRIVATE_PIN);

    expect(queryHeading('Settings')).toBeOnTheScreen();
  });

  it('keeps the code working if the keychain refuses the new PIN', async () => {
    spyOnWarnings();
    await renderLockedKiosk({ failingCalls: ['pinStorage.write'] });
    await submitRecoveryCode(TEST_RECOVERY_CODE);
    await submitNewPin();
    await pressButton('Close');
    await discardPage();
    await lockKiosk();

    await submitRecoveryCode(TEST_RECOVERY_CODE);

    expect(queryHeading('Change PIN')).toBeOnTheScreen();
  });
});
