import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import type { ActivityQuery, FakeDevice } from '../dev/device';
import { TEST_DEFAULT_PIN, TEST_WRONG_PIN } from '../dev/testPins';
import { actOnDevice, flushUpdates, renderApp, type RenderAppOptions } from './renderApp';

async function pressElement(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressElement('button', name);
}

export function pressSwitch(name: string): Promise<void> {
  return pressElement('switch', name);
}

export function pressRadio(name: string | RegExp): Promise<void> {
  return pressElement('radio', name);
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export function pressSystemBack(): Promise<void> {
  return actOnDevice(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

export function pressHomeButton(device: FakeDevice): Promise<void> {
  return actOnDevice(() => device.pressHomeButton());
}

/** Brings an activity to the front from outside Pinfold, as a notification or another app does. */
export function openActivity(device: FakeDevice, activity: ActivityQuery): Promise<void> {
  return actOnDevice(() => device.emitForegroundEvent(activity));
}

export function pressPinKeys(digits: string): void {
  for (const digit of digits) {
    fireEvent.press(screen.getByLabelText(digit));
  }
}

/** Starts on the PIN pad. */
export async function submitPin(pin: string): Promise<void> {
  pressPinKeys(pin);
  await pressButton('Confirm');
}

/** Starts on the PIN pad. */
export async function submitWrongPins(attemptCount: number): Promise<void> {
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex += 1) {
    await submitPin(TEST_WRONG_PIN);
  }
}

/** Starts on Home and, with the correct PIN, ends in Settings. */
export async function unlockKiosk(pin = TEST_DEFAULT_PIN): Promise<void> {
  await pressButton('Unlock kiosk');
  await submitPin(pin);
}

/** Starts in Settings and ends on Home. */
export async function lockKiosk(): Promise<void> {
  await pressButton('Lock kiosk');
  await pressButton(/^Lock( anyway)?$/);
}

/** Starts on Allowed apps. Searches first, because the list renders only its first rows. */
export async function toggleApp(label: string): Promise<void> {
  await enterText('Search apps', label);
  await pressSwitch(label);
}

export function saveEditor(): Promise<void> {
  return pressButton(/^Save/);
}

/** Starts on Change PIN. */
export async function submitPinChange(
  currentPin: string,
  newPin: string,
  confirmPin = newPin,
): Promise<void> {
  await enterText('Current PIN', currentPin);
  await enterText('New PIN', newPin);
  await enterText('Confirm PIN', confirmPin);
  await pressButton('Save');
}

export type PageOptions = Omit<RenderAppOptions, 'mode'>;

/** Starts an unlocked kiosk and opens Settings. */
export async function renderSettings(options: PageOptions = {}): Promise<FakeDevice> {
  const device = await renderApp({ mode: 'UNLOCKED', ...options });
  await pressButton('Open settings');
  return device;
}

/** Starts an unlocked kiosk and presses the Settings row `rowName`. */
export async function renderSettingsRow(
  rowName: string,
  options: PageOptions = {},
): Promise<FakeDevice> {
  const device = await renderSettings(options);
  await pressButton(rowName);
  return device;
}

/** Starts a locked kiosk and opens the PIN pad. */
export async function renderPinPad(options: PageOptions = {}): Promise<FakeDevice> {
  const device = await renderApp({ mode: 'LOCKED', ...options });
  await pressButton('Unlock kiosk');
  return device;
}
