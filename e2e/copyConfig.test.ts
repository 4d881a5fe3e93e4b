import { CLINIC_APPS, createSeed } from './gallery';
import { AppDriver, setUpBrowser } from './support';

const openPage = setUpBrowser();

it('gives a second phone the configuration of the first in three taps from Settings', async () => {
  const firstSeed = createSeed({ mode: 'UNLOCKED', preferences: { homeTitle: 'Kisumu Clinic' } });
  const firstPhone = new AppDriver(await openPage({ seed: firstSeed }));
  const [download] = await Promise.all([
    firstPhone.page.waitForEvent('download'),
    firstPhone.openSettingsRow('Export configuration'),
  ]);
  const secondSeed = createSeed({ mode: 'UNLOCKED', allowedApps: [] });
  const secondPhone = new AppDriver(await openPage({ seed: secondSeed }));
  await secondPhone.tap('Open settings');

  const [fileChooser] = await Promise.all([
    secondPhone.page.waitForEvent('filechooser'),
    secondPhone.tap('Import configuration'),
  ]);
  await fileChooser.setFiles(await download.path());
  await secondPhone.tap('Apply changes');

  await secondPhone.waitForText('Configuration imported');
  await secondPhone.callDevice('pressHomeButton');
  await secondPhone.findControl('Kisumu Clinic', 'heading').waitFor();
  expect(await secondPhone.getTileLabels()).toEqual(CLINIC_APPS.map(app => app.label));
});
