import { BROWSER } from '../dev/device';
import { TEST_DEFAULT_PIN, TEST_PRIVATE_PIN } from '../dev/testPins';
import { AppDriver, SCENARIOS, setUpBrowser } from './support';

const openPage = setUpBrowser();

async function completeSetupStep(app: AppDriver, title: string, grantLabel: string) {
  await app.tap(`Open: ${title}`);
  await app.page.getByTestId('stand-in-screen').getByText(grantLabel, { exact: true }).click();
  await app.page.getByRole('checkbox', { name: title, checked: true }).waitFor();
}

it('sets up, allows an app, locks, blocks another app and unlocks', async () => {
  const app = new AppDriver(await openPage());
  await completeSetupStep(app, 'Set as home app', 'Use Pinfold');
  await completeSetupStep(app, 'Device admin', 'Allow');
  await completeSetupStep(app, 'Usage access', 'Allow');
  await completeSetupStep(app, 'Display over other apps', 'Allow');
  await app.tap('Continue');

  await app.openSettingsRow('Allowed apps');
  await app.tap('Calculator', 'switch');
  await app.tap('Save 1 change');
  await app.tap('Lock kiosk');
  await app.tap('Lock anyway');

  await app.tap('Calculator');
  await app.page.getByRole('region', { name: 'Calculator' }).waitFor();
  await app.callDevice('emitForegroundEvent', { packageName: BROWSER.packageName });
  await app.waitForText('This app is not allowed on this device');

  await app.tap('Unlock');
  await app.submitPin(TEST_DEFAULT_PIN);
  await app.findControl('Settings', 'heading').waitFor();

  expect(await app.callDevice('isWatcherRunning')).toBe(false);
});

it('stays locked after a reboot', async () => {
  const app = new AppDriver(await openPage({ seed: SCENARIOS.unlocked }));
  await app.openSettingsRow('Lock kiosk');
  await app.tap('Lock anyway');
  await app.findControl('Unlock kiosk').waitFor();

  await app.page.reload();

  await app.findControl('Unlock kiosk').waitFor();
  expect(await app.callDevice('isWatcherRunning')).toBe(true);
});

it('unlocks with the recovery code that the screen showed', async () => {
  const app = new AppDriver(await openPage({ seed: SCENARIOS.unlocked }));
  await app.openSettingsRow('Change PIN');
  await app.submitPinChange(TEST_DEFAULT_PIN, TEST_PRIVATE_PIN);
  await app.findControl('I wrote it down').waitFor();
  const codeGroups = await app.page.getByText(/^\d{4}$/).allTextContents();
  await app.tap('I wrote it down');
  await app.tap('Lock kiosk');
  await app.tap('Lock');

  await app.tap('Unlock kiosk');
  await app.tap('Forgot PIN?');
  await app.fillField('Recovery code', codeGroups.join(' '));
  await app.tap('Unlock');

  await app.findControl('Change PIN', 'heading').waitFor();
  expect(await app.callDevice('isWatcherRunning')).toBe(false);
});
