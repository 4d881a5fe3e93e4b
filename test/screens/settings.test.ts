import { fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { type CallName } from '../../dev/device';
import { TEST_PRIVATE_PIN } from '../../dev/testPins';
import { flushUpdates, spyOnWarnings } from '../renderApp';
import { getHomeMode, getNamesByRole, queryHeading } from '../screenQueries';
import { lockKiosk, pressButton, renderSettings, renderSettingsRow } from '../userActions';

it("lists the specification's eight rows in order", async () => {
  const expectedRows = [
    'Allowed apps',
    'Arrange apps',
    'Allowed device features',
    'Change PIN',
    'Lock kiosk',
    'Setup checklist',
    'Exit kiosk',
    'About',
  ];

  await renderSettings();

  expect(getNamesByRole('button').filter(name => expectedRows.includes(name))).toEqual(
    expectedRows,
  );
});

describe('Lock kiosk', () => {
  it('warns about the default PIN and leads to Change PIN', async () => {
    await renderSettingsRow('Lock kiosk');
    const dialog = within(screen.UNSAFE_getByType(Modal));
    expect(dialog.getByText(/Anyone who tries 1234/)).toBeOnTheScreen();

    fireEvent.press(dialog.getByRole('button', { name: 'Change PIN' }));
    await flushUpdates();

    expect(queryHeading('Change PIN')).toBeOnTheScreen();
  });

  it('does not warn with a private PIN', async () => {
    await renderSettingsRow('Lock kiosk', { pin: TEST_PRIVATE_PIN });

    expect(queryHeading('Lock the kiosk?')).toBeOnTheScreen();
  });

  it('names the features that are off', async () => {
    await renderSettingsRow('Lock kiosk', { features: { camera: true, gallery: true, sms: true } });

    expect(screen.getByText('Phone dialer, Browser, App store, System settings')).toBeOnTheScreen();
  });

  it('does not lock after Cancel', async () => {
    await renderSettingsRow('Lock kiosk');

    await pressButton('Cancel');
    await pressButton('Back');

    expect(getHomeMode()).toBe('UNLOCKED');
  });

  it('refuses when nothing could unlock the kiosk again', async () => {
    spyOnWarnings();
    await renderSettings({ pin: TEST_PRIVATE_PIN, failingCalls: ['pinStorage.read'] });

    await lockKiosk();

    expect(screen.getByRole('alert')).toHaveTextContent(/^Not locked/);
  });
});

it('explains when automatic relock takes effect after time in another app', async () => {
  await renderSettingsRow('Automatic relock');

  expect(screen.getByText(/it locks when Pinfold is next on screen/)).toBeOnTheScreen();
});

describe('Exit kiosk', () => {
  it('releases device admin', async () => {
    const device = await renderSettingsRow('Exit kiosk');

    await pressButton('Release device admin');

    expect(device.getDeviceStatus().adminActive).toBe(false);
    expect(screen.getByText(/Device admin is off/)).toBeOnTheScreen();
  });

  it.each<[CallName, string, RegExp]>([
    ['openHomeSettings', 'Open Home settings', /Home settings could not be opened/],
    ['releaseAdmin', 'Release device admin', /Device admin could not be released/],
  ])('reports a failure of %s', async (callName, buttonName, expectedMessage) => {
    spyOnWarnings();
    await renderSettingsRow('Exit kiosk', { failingCalls: [callName] });

    await pressButton(buttonName);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });
});

describe('About', () => {
  it('states the version, the license, the credits and that no data is collected', async () => {
    await renderSettingsRow('About', { status: { appVersion: '2.3.4' } });

    expect(screen.getByText('Version 2.3.4')).toBeOnTheScreen();
    expect(screen.getByText(/free and open source/)).toBeOnTheScreen();
    expect(screen.getByText(/Streamline.*CC BY 4.0/)).toBeOnTheScreen();
    expect(screen.getByText(/collects no data and sends none/)).toBeOnTheScreen();
  });

  it('lists the recovery steps, with device admin deactivated before data is cleared', async () => {
    await renderSettingsRow('About');

    expect(screen.root).toHaveTextContent(
      /Boot into safe mode.*switch the home app.*Deactivate Pinfold.*Clear Pinfold's data/,
    );
  });

  it.each([
    [false, 'Safe mode is available on this device'],
    [true, 'Safe mode is blocked on this device'],
  ])('reports safeModeBlocked=%s', async (safeModeBlocked, expectedText) => {
    await renderSettingsRow('About', { status: { safeModeBlocked } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
