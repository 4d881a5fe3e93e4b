import { screen } from '@testing-library/react-native';

import { BROWSER, OWN_ACTIVITY } from '../../dev/device';
import { TEST_DEFAULT_PIN, TEST_PRIVATE_PIN } from '../../dev/testPins';
import { renderApp } from '../renderApp';
import { getHomeMode, getTileLabels, queryButton, queryHeading } from '../screenQueries';
import {
  lockKiosk,
  openActivity,
  pressButton,
  pressHomeButton,
  pressPinKeys,
  pressSwitch,
  pressSystemBack,
  renderPinPad,
  renderSettingsRow,
  submitPin,
  unlockKiosk,
} from '../userActions';

describe('administrator screens', () => {
  it('cannot be reached with Back after locking', async () => {
    await renderApp({ mode: 'LOCKED' });
    await unlockKiosk();
    await lockKiosk();

    await pressSystemBack();

    expect(getHomeMode()).toBe('LOCKED');
    expect(screen.queryByText('Allowed apps', { hidden: true })).not.toBeOnTheScreen();
  });

  it('lead back to Home, not to the block screen, after an unlock from it', async () => {
    const device = await renderApp({ mode: 'LOCKED' });
    await openActivity(device, BROWSER);
    await pressButton('Unlock');
    await submitPin(TEST_DEFAULT_PIN);

    await pressSystemBack();

    expect(getHomeMode()).toBe('UNLOCKED');
  });
});

describe('Home button', () => {
  it('returns from an allowed app', async () => {
    const device = await renderApp({ mode: 'LOCKED' });
    await pressButton('Notes');

    await pressHomeButton(device);

    expect(device.getForegroundActivity()).toEqual(OWN_ACTIVITY);
    expect(getHomeMode()).toBe('LOCKED');
  });

  it('returns from the PIN pad', async () => {
    const device = await renderPinPad();

    await pressHomeButton(device);

    expect(getHomeMode()).toBe('LOCKED');
  });

  it.each(['About', 'Lock kiosk', 'Setup checklist'])('returns from %s', async rowName => {
    const device = await renderSettingsRow(rowName);

    await pressHomeButton(device);

    expect(getHomeMode()).toBe('UNLOCKED');
  });

  it('keeps an unsaved draft without applying it', async () => {
    const device = await renderSettingsRow('Allowed apps');
    await pressSwitch('Browser');

    await pressHomeButton(device);

    expect(getTileLabels()).not.toContain('Browser');
    await pressButton('Open settings');
    expect(queryButton('Allowed apps')).toHaveTextContent(/Unsaved changes/);
    await pressButton('Allowed apps');
    expect(screen.getByRole('switch', { name: 'Browser' })).toBeChecked();
  });
});

it('drops unsaved drafts when the kiosk locks', async () => {
  const device = await renderSettingsRow('Allowed apps');
  await pressSwitch('Browser');
  await pressHomeButton(device);
  await pressButton('Open settings');

  await lockKiosk();

  await unlockKiosk();
  await pressButton('Allowed apps');
  expect(screen.getByRole('switch', { name: 'Browser' })).not.toBeChecked();
});

describe('a block', () => {
  it('keeps the PIN pad and its digits', async () => {
    const device = await renderPinPad();
    pressPinKeys(TEST_DEFAULT_PIN);

    await openActivity(device, BROWSER);

    expect(screen.getByRole('status', { name: '4 digits entered' })).toBeOnTheScreen();
  });

  it('keeps Forgot PIN', async () => {
    const device = await renderPinPad();
    await pressButton('Forgot PIN?');

    await openActivity(device, BROWSER);

    expect(queryHeading('Forgot PIN?')).toBeOnTheScreen();
  });
});

describe('protection from screenshots', () => {
  it('covers the PIN pad and ends with it', async () => {
    const device = await renderPinPad();
    expect(device.isScreenSecure()).toBe(true);

    await pressButton('Cancel');

    expect(device.isScreenSecure()).toBe(false);
  });

  it('covers Forgot PIN', async () => {
    const device = await renderPinPad();

    await pressButton('Forgot PIN?');

    expect(device.isScreenSecure()).toBe(true);
  });

  it.each(['Change PIN', 'Recovery code'])('covers %s', async rowName => {
    const device = await renderSettingsRow(rowName, { pin: TEST_PRIVATE_PIN });

    expect(device.isScreenSecure()).toBe(true);
  });
});

describe('leaving an editor', () => {
  it.each([
    ['Allowed apps', 'Browser'],
    ['Allowed device features', 'Camera'],
  ])('asks first on %s after a change', async (rowName, switchName) => {
    await renderSettingsRow(rowName);
    await pressSwitch(switchName);

    await pressSystemBack();

    expect(queryHeading('Leave without saving?')).toBeOnTheScreen();
  });

  it('keeps the change after Keep editing', async () => {
    await renderSettingsRow('Allowed device features');
    await pressSwitch('Camera');
    await pressButton('Back');

    await pressButton('Keep editing');

    expect(screen.getByRole('switch', { name: 'Camera' })).toBeChecked();
  });

  it('drops the change after Discard', async () => {
    await renderSettingsRow('Allowed device features');
    await pressSwitch('Camera');
    await pressButton('Back');

    await pressButton('Discard');

    expect(queryButton('Allowed device features')).toHaveTextContent(/All off/);
  });

  it('does not ask after a change is undone', async () => {
    await renderSettingsRow('Allowed device features');
    await pressSwitch('Camera');
    await pressSwitch('Camera');

    await pressButton('Back');

    expect(queryHeading('Settings')).toBeOnTheScreen();
  });
});
