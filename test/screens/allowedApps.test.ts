import { fireEvent, screen } from '@testing-library/react-native';

import {
  BROWSER,
  CALCULATOR,
  CAMERA,
  MAPS,
  NOTES,
  PHONE_PACKAGES,
  type FakeDevice,
  type FakePackage,
} from '../../dev/device';
import { createFilters } from '../../dev/device/fixtures/intentFilters';
import { actOnDevice, advanceSeconds, spyOnWarnings } from '../renderApp';
import {
  BLOCK_TITLE,
  getNamesByRole,
  getTileLabels,
  queryButton,
  queryHeading,
} from '../screenQueries';
import {
  enterText,
  lockKiosk,
  openActivity,
  pressButton,
  pressRadio,
  pressSwitch,
  renderSettingsRow,
  saveEditor,
  type PageOptions,
} from '../userActions';

function createPackages(labels: string[]): FakePackage[] {
  return labels.map((label, index) => ({
    packageName: `org.example.app${index}`,
    label,
    isSystem: false,
  }));
}

function renderAllowedApps(options: PageOptions = {}): Promise<FakeDevice> {
  const packages = [CALCULATOR, NOTES, MAPS, BROWSER];
  return renderSettingsRow('Allowed apps', { packages, ...options });
}

describe('list', () => {
  it.each([
    ['en-US', ['école', 'Ñandú', 'Nube', 'Zoo']],
    ['es-MX', ['école', 'Nube', 'Ñandú', 'Zoo']],
  ])('is sorted for the locale %s', async (systemLocale, expectedLabels) => {
    const packages = createPackages(['Zoo', 'Nube', 'Ñandú', 'école']);
    const device = await renderAllowedApps({ packages, allowedApps: [] });

    await actOnDevice(() => device.setDeviceStatus({ systemLocale }));

    expect(getNamesByRole('switch')).toEqual(expectedLabels);
  });

  it('shows the package name of each app', async () => {
    await renderAllowedApps();

    expect(screen.getByText(BROWSER.packageName)).toBeOnTheScreen();
  });

  it.each(['Pinfold', 'Settings'])('never offers %s', async label => {
    await renderAllowedApps({ packages: PHONE_PACKAGES });

    await enterText('Search apps', label);

    expect(screen.getByText('No apps match.')).toBeOnTheScreen();
  });

  it("never offers a vendor's own settings app", async () => {
    const packageName = 'com.example.vendor.settings';
    const intentFilters = createFilters(`${packageName}.MainActivity`, 'settings');
    const settingsApp = { packageName, label: 'Setup', isSystem: true, intentFilters };

    await renderAllowedApps({ packages: [NOTES, settingsApp], allowedApps: [] });

    expect(screen.queryByRole('switch', { name: 'Setup' })).not.toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Notes' })).toBeOnTheScreen();
  });

  it('renders only the first rows of 400 apps', async () => {
    const labels = Array.from({ length: 400 }, (_, index) => `App ${index}`);

    await renderAllowedApps({ packages: createPackages(labels), allowedApps: [] });

    expect(screen.getByRole('radio', { name: 'All 400' })).toBeOnTheScreen();
    expect(getNamesByRole('switch').length).toBeLessThan(40);
  });
});

describe('search and filter', () => {
  it.each(['MÉTÉO', 'meteo', '  Mété ', 'example.app1'])('finds an app by "%s"', async query => {
    await renderAllowedApps({ packages: createPackages(['Radio', 'Météo']), allowedApps: [] });

    await enterText('Search apps', query);

    expect(getNamesByRole('switch')).toEqual(['Météo']);
  });

  it('shows every app again after Clear search', async () => {
    await renderAllowedApps();
    await enterText('Search apps', 'Notes');

    await pressButton('Clear search');

    expect(getNamesByRole('switch')).toHaveLength(4);
  });

  it.each([
    ['Allowed 3', ['Calculator', 'Maps', 'Notes']],
    ['Blocked 1', ['Browser']],
  ])('lists the apps of the filter %s', async (filterName, expectedLabels) => {
    await renderAllowedApps();

    await pressRadio(filterName);

    expect(getNamesByRole('switch')).toEqual(expectedLabels);
  });

  it('explains an empty filter', async () => {
    await renderAllowedApps({ allowedApps: [] });

    await pressRadio('Allowed 0');

    expect(screen.getByText(/No apps are allowed yet/)).toBeOnTheScreen();
  });
});

describe('loading', () => {
  it('shows a spinner while the read is slow', async () => {
    await renderAllowedApps({ callDelaysMs: { getInstalledApps: 5000 } });
    expect(screen.getByRole('progressbar', { name: 'Loading apps…' })).toBeOnTheScreen();

    await advanceSeconds(5);

    expect(getNamesByRole('switch')).toHaveLength(4);
  });

  it('shows an empty list with a retry button after a failure', async () => {
    spyOnWarnings();
    const device = await renderAllowedApps({ failingCalls: ['getInstalledApps'] });
    expect(getNamesByRole('switch')).toEqual([]);
    device.restoreCall('getInstalledApps');

    await pressButton('Try again');

    expect(getNamesByRole('switch')).toHaveLength(4);
  });

  it('keeps the last known list if a refresh fails', async () => {
    spyOnWarnings();
    const device = await renderAllowedApps();
    device.failCall('getInstalledApps');

    await actOnDevice(() => device.uninstallApp(BROWSER.packageName));

    expect(screen.getByText('This list may be out of date')).toBeOnTheScreen();
    expect(getNamesByRole('switch')).toContain('Browser');
  });
});

describe('package changes', () => {
  it('list a new app as blocked', async () => {
    const device = await renderAllowedApps();

    await actOnDevice(() => device.installApp(CAMERA));

    expect(screen.getByRole('switch', { name: 'Camera' })).not.toBeChecked();
  });

  it('show when the page is opened again', async () => {
    const device = await renderAllowedApps();
    await pressButton('Back');
    await actOnDevice(() => device.installApp(CAMERA));

    await pressButton('Allowed apps');

    expect(getNamesByRole('switch')).toContain('Camera');
  });

  it('mark an uninstalled allowed app as missing', async () => {
    const device = await renderAllowedApps();

    await actOnDevice(() => device.uninstallApp(NOTES.packageName));

    expect(screen.getByRole('switch', { name: 'Notes' })).toHaveTextContent(/Missing/);
  });

  it('reuse the row of a reinstalled app', async () => {
    const device = await renderAllowedApps();
    await actOnDevice(() => device.uninstallApp(NOTES.packageName));

    await actOnDevice(() => device.installApp(NOTES));

    expect(screen.getByRole('switch', { name: 'Notes' })).toBeChecked();
    expect(screen.queryByText('Missing')).not.toBeOnTheScreen();
  });

  it('keep an unsaved change', async () => {
    const device = await renderAllowedApps();
    await pressSwitch('Browser');

    await actOnDevice(() => device.installApp(CAMERA));

    expect(screen.getByRole('switch', { name: 'Browser' })).toBeChecked();
  });
});

describe('saving', () => {
  it('is disabled without a change', async () => {
    await renderAllowedApps();

    expect(queryButton('Save')).toBeDisabled();
  });

  it('keeps the order of the remaining apps and appends the new one', async () => {
    await renderAllowedApps();
    await pressSwitch('Browser');
    await pressSwitch('Notes');

    await pressButton('Save 2 changes');
    await pressButton('Back');

    expect(getTileLabels()).toEqual(['Calculator', 'Maps', 'Browser']);
  });

  it('blocks an app that is no longer allowed', async () => {
    const device = await renderAllowedApps();
    await pressSwitch('Notes');
    await saveEditor();
    await lockKiosk();

    await openActivity(device, NOTES);

    expect(queryHeading(BLOCK_TITLE)).toBeOnTheScreen();
  });

  it('leaves only the editor on a double tap', async () => {
    await renderAllowedApps();
    await pressSwitch('Browser');

    fireEvent.press(screen.getByRole('button', { name: 'Save 1 change' }));
    await saveEditor();

    expect(queryButton('Allowed apps')).toHaveTextContent(/4 apps allowed/);
  });
});
