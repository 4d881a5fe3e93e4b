import { screen } from '@testing-library/react-native';

import { TEST_DEFAULT_PIN, TEST_PRIVATE_PIN, TEST_RECOVERY_CODE } from '../../dev/testPins';
import {
  enterText,
  pressButton,
  renderPinPad,
  renderSettings,
  submitPin,
  submitPinChange,
} from '../userActions';

/** Returns the parameters of every route in the stack, by route name. */
function getRouteParams(): Record<string, unknown> {
  const routes = screen.UNSAFE_root.findAll(node => node.props.route?.name !== undefined).map(
    node => node.props.route,
  );
  return Object.fromEntries(routes.map(route => [route.name, route.params]));
}

describe('navigation state holds no secret', () => {
  it('after an unlock with the PIN', async () => {
    await renderPinPad({ pin: TEST_PRIVATE_PIN });

    await submitPin(TEST_PRIVATE_PIN);

    expect(getRouteParams()).toStrictEqual({ Home: undefined, Settings: undefined });
  });

  it('after an unlock with the recovery code', async () => {
    await renderPinPad({ pin: TEST_PRIVATE_PIN, recoveryCode: TEST_RECOVERY_CODE });
    await pressButton('Forgot PIN?');
    await enterText('Recovery code', TEST_RECOVERY_CODE);

    await pressButton('Unlock');

    expect(getRouteParams()).toStrictEqual({
      Home: undefined,
      Settings: undefined,
      ChangePin: undefined,
    });
  });

  it('while the code that follows a PIN change is shown', async () => {
    await renderSettings();
    await pressButton('Change PIN');

    await submitPinChange(TEST_DEFAULT_PIN, TEST_PRIVATE_PIN);

    expect(getRouteParams()).toStrictEqual({
      Home: undefined,
      Settings: undefined,
      RecoveryCode: { isPinVerified: true },
    });
  });
});
