import { fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { SIDE_MARGIN } from '../../src/shared/theme';
import { flushUpdates, restartApp, spyOnWarnings } from '../renderApp';
import { queryButton, queryHeading, SAVE_FAILED_TEXT } from '../screenQueries';
import {
  enterText,
  pressButton,
  pressHomeButton,
  pressRadio,
  renderSettingsRow,
} from '../userActions';

async function submitHomeTitle(title: string): Promise<void> {
  await pressButton('Title on Home');
  await enterText('Title', title);
  await pressButton('Save');
}

it('offers System and at least eight themes', async () => {
  await renderSettingsRow('Appearance');

  const themes = within(screen.getByLabelText('Theme'));
  expect(themes.getByRole('radio', { name: 'System' })).toBeChecked();
  expect(themes.getAllByRole('radio').length).toBeGreaterThanOrEqual(9);
});

it('applies a theme at once and keeps it after a restart', async () => {
  const device = await renderSettingsRow('Appearance');

  await pressRadio('Blackout');

  expect(queryHeading('Appearance')).toHaveStyle({ color: '#E6E6E6' });
  await restartApp(device);
  expect(screen.getByText('Notes')).toHaveStyle({ color: '#E6E6E6' });
});

it("passes the theme's background to the starting window", async () => {
  const device = await renderSettingsRow('Appearance');

  await pressRadio('Blackout');

  expect(device.getAppearance().backgroundColor).toBe('#000000');
});

it('keeps the previous theme if the save fails', async () => {
  spyOnWarnings();
  await renderSettingsRow('Appearance', { failingCalls: ['stateStore.write'] });

  await pressRadio('Blackout');

  expect(screen.getByRole('alert')).toHaveTextContent(SAVE_FAILED_TEXT);
  expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
});

it('shows two columns of large tiles on a phone', async () => {
  const device = await renderSettingsRow('Appearance');

  await pressRadio('Large');
  await pressHomeButton(device);

  expect(queryButton('Notes')).toHaveStyle({ width: (360 - 2 * SIDE_MARGIN) / 2 });
});

describe('title', () => {
  it('shows on Home', async () => {
    const device = await renderSettingsRow('Appearance');

    await submitHomeTitle(' Riverside Clinic ');
    await pressHomeButton(device);

    expect(queryHeading('Riverside Clinic')).toBeOnTheScreen();
  });

  it('is rejected above 40 characters', async () => {
    await renderSettingsRow('Appearance');

    await submitHomeTitle('x'.repeat(41));

    expect(screen.getByRole('alert')).toHaveTextContent('Use at most 40 characters.');
  });

  it('stays in its field if the save fails', async () => {
    spyOnWarnings();
    await renderSettingsRow('Appearance', { failingCalls: ['stateStore.write'] });

    await submitHomeTitle('Riverside Clinic');

    expect(screen.getByRole('alert')).toHaveTextContent(SAVE_FAILED_TEXT);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Riverside Clinic');
  });
});

it('uses the chosen language on Home and for the notification', async () => {
  const device = await renderSettingsRow('Language');

  await pressRadio('Français');
  await pressHomeButton(device);

  expect(screen.getByText('mercredi 10 mars')).toBeOnTheScreen();
  expect(device.getAppearance().languageTag).toBe('fr');
});

it('asks before Back discards a typed Home title', async () => {
  await renderSettingsRow('Appearance');
  await pressButton('Title on Home');
  await enterText('Title', 'Riverside Clinic');

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await flushUpdates();

  expect(queryHeading('Leave without saving?')).toBeOnTheScreen();
});
