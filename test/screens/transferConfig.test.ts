import { screen } from '@testing-library/react-native';

import {
  BROWSER,
  CALCULATOR,
  MAPS,
  NOTES,
  type FakeDevice,
  type PickedDocument,
} from '../../dev/device';
import { TEST_PRIVATE_PIN, TEST_RECOVERY_CODE } from '../../dev/testPins';
import { actOnDevice, renderFreshInstall, spyOnWarnings } from '../renderApp';
import { getTileLabels, queryButton, queryHeading, SAVE_FAILED_TEXT } from '../screenQueries';
import {
  pressButton,
  pressHomeButton,
  renderSettings,
  renderSettingsRow,
  type PageOptions,
} from '../userActions';

const CLINIC_APP = { packageName: 'org.example.clinic', label: 'Clinic', isSystem: false };

/** Returns the file that another device exports with `options`. */
async function exportFromOtherDevice(options: PageOptions = {}): Promise<string> {
  const device = await renderSettingsRow('Export configuration', options);
  screen.unmount();
  return device.getLastSavedDocument()?.text ?? '';
}

async function renderImport(document: PickedDocument): Promise<FakeDevice> {
  const device = await renderSettings();
  device.setNextDocument(document);
  await pressButton('Import configuration');
  return device;
}

async function renderReview(sourceOptions: PageOptions): Promise<FakeDevice> {
  return renderImport({ text: await exportFromOtherDevice(sourceOptions) });
}

describe('export', () => {
  it('confirms that the file was written', async () => {
    await renderSettingsRow('Export configuration');

    expect(screen.getByRole('alert')).toHaveTextContent('Configuration exported');
  });

  it('writes the apps and no secret or mode', async () => {
    const secrets = { pin: TEST_PRIVATE_PIN, recoveryCode: TEST_RECOVERY_CODE };

    const text = await exportFromOtherDevice(secrets);

    expect(text).toContain(NOTES.packageName);
    expect(text).not.toMatch(/"(pin|hash|salt|recoveryCode|mode)"|LOCKED|[0-9a-f]{16}/);
  });

  it('shows no message after the document screen is cancelled', async () => {
    const device = await renderSettings();
    device.setNextDocument('cancelled');

    await pressButton('Export configuration');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('reports a file that cannot be written', async () => {
    spyOnWarnings();

    await renderSettingsRow('Export configuration', { failingCalls: ['saveDocument'] });

    expect(screen.getByRole('alert')).toHaveTextContent(/The file could not be written/);
  });
});

describe('import', () => {
  it('shows what will be allowed and blocked', async () => {
    await renderReview({ allowedApps: [CALCULATOR, NOTES, BROWSER] });

    expect(screen.root).toHaveTextContent(/Will be allowedBrowser.*Will be blockedMaps/);
  });

  it('changes nothing before it is applied', async () => {
    const device = await renderReview({ allowedApps: [BROWSER] });

    await pressHomeButton(device);

    expect(getTileLabels()).toEqual(['Calculator', 'Notes', 'Maps']);
  });

  it('applies the apps, their order and the preferences', async () => {
    await renderReview({ allowedApps: [MAPS, BROWSER], preferences: { homeTitle: 'Ward 3' } });

    await pressButton('Apply changes');
    await pressButton('Back');

    expect(getTileLabels()).toEqual(['Maps', 'Browser']);
    expect(queryHeading('Ward 3')).toBeOnTheScreen();
  });

  it('names an app that this device lacks, and shows it once installed', async () => {
    const device = await renderReview({ allowedApps: [CLINIC_APP] });
    expect(screen.getByText(/1 app is not on this device/)).toBeOnTheScreen();
    await pressButton('Apply changes');
    await pressButton('Back');
    expect(getTileLabels()).toEqual([]);

    await actOnDevice(() => device.installApp(CLINIC_APP));

    expect(getTileLabels()).toEqual(['Clinic']);
  });

  it('points out a file that allows system settings', async () => {
    await renderReview({ features: { settings: true } });

    expect(screen.getByText('This file allows system settings')).toBeOnTheScreen();
  });

  it('has nothing to apply if the device matches the file', async () => {
    await renderReview({});

    expect(screen.getByText('This device already matches the file.')).toBeOnTheScreen();
    expect(queryButton('Apply changes')).not.toBeOnTheScreen();
  });

  it('applies nothing if the save fails', async () => {
    spyOnWarnings();
    const device = await renderReview({ allowedApps: [BROWSER] });
    device.failCall('stateStore.write');

    await pressButton('Apply changes');

    expect(screen.getByRole('alert')).toHaveTextContent(SAVE_FAILED_TEXT);
    await pressHomeButton(device);
    expect(getTileLabels()).toEqual(['Calculator', 'Notes', 'Maps']);
  });

  it.each([
    ['a syntax error', { text: '{\n  "format": ]' }, /a mistake at line 2/],
    ['a file over 1 MB', { text: '{}', byteCount: 2_000_000 }, /larger than 1 MB/],
  ])('names the cause for %s', async (_name, document, expectedMessage) => {
    await renderImport(document);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(queryButton('Choose another file')).toBeOnTheScreen();
  });

  it('returns to Settings when the document screen is cancelled', async () => {
    await renderImport('cancelled');

    expect(queryHeading('Settings')).toBeOnTheScreen();
  });

  it('is available on the first-run checklist', async () => {
    const text = await exportFromOtherDevice({ allowedApps: [NOTES] });
    const device = await renderFreshInstall();
    device.setNextDocument({ text });

    await pressButton('Import configuration');
    await pressButton('Apply changes');
    await pressButton('Continue');

    expect(getTileLabels()).toEqual(['Notes']);
  });
});
