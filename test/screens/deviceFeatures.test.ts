import { screen } from '@testing-library/react-native';

import { CAMERA, type FakeDevice } from '../../dev/device';
import { actOnDevice, spyOnWarnings } from '../renderApp';
import { getNamesByRole, getTileLabels } from '../screenQueries';
import {
  pressButton,
  pressSwitch,
  renderSettingsRow,
  saveEditor,
  type PageOptions,
} from '../userActions';

function renderDeviceFeatures(options: PageOptions = {}): Promise<FakeDevice> {
  return renderSettingsRow('Allowed device features', options);
}

function getFeatureSwitch(name: string): ReturnType<typeof screen.getByRole> {
  return screen.getByRole('switch', { name });
}

it('lists the seven features', async () => {
  await renderDeviceFeatures();

  expect(getNamesByRole('switch')).toEqual([
    'Camera',
    'Gallery',
    'Phone dialer',
    'SMS',
    'Browser',
    'App store',
    'System settings',
  ]);
});

it('names the apps that a feature opens on this device', async () => {
  await renderDeviceFeatures();

  expect(getFeatureSwitch('SMS')).toHaveTextContent(/Opens Messages$/);
  expect(getFeatureSwitch('App store')).toHaveTextContent(/Opens Play Store$/);
});

it('updates a feature when its app is uninstalled', async () => {
  const device = await renderDeviceFeatures();

  await actOnDevice(() => device.uninstallApp(CAMERA.packageName));

  expect(getFeatureSwitch('Camera')).toHaveTextContent(/No app for this on the device/);
});

it('gives an allowed feature no tile', async () => {
  await renderDeviceFeatures();
  await pressSwitch('Camera');

  await saveEditor();
  await pressButton('Back');

  expect(getTileLabels()).not.toContain('Camera');
});

it('says that the list may be out of date if the packages cannot be resolved', async () => {
  spyOnWarnings();

  await renderDeviceFeatures({ failingCalls: ['resolveIntents'] });

  expect(screen.getByText('This list may be out of date')).toBeOnTheScreen();
});

it('does not report a feature as having no app if the packages cannot be resolved', async () => {
  spyOnWarnings();

  await renderDeviceFeatures({ failingCalls: ['resolveIntents'] });

  expect(getFeatureSwitch('Camera')).not.toHaveTextContent(/No app for this/);
});

describe('system settings', () => {
  it('stay off if the warning is cancelled', async () => {
    await renderDeviceFeatures();
    await pressSwitch('System settings');
    expect(screen.getByText(/leave the kiosk without the PIN/)).toBeOnTheScreen();

    await pressButton('Cancel');

    expect(getFeatureSwitch('System settings')).not.toBeChecked();
  });

  it('turn on after the warning is confirmed', async () => {
    await renderDeviceFeatures();
    await pressSwitch('System settings');

    await pressButton('Allow anyway');

    expect(getFeatureSwitch('System settings')).toBeChecked();
  });

  it('turn off without a warning', async () => {
    await renderDeviceFeatures({ features: { settings: true } });

    await pressSwitch('System settings');

    expect(getFeatureSwitch('System settings')).not.toBeChecked();
  });
});
