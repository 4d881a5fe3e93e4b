import { AppDriver, SCENARIOS, setUpBrowser, VIEWPORTS } from './support';

const openPage = setUpBrowser();

async function openAllowedApps() {
  const app = new AppDriver(await openPage({ seed: SCENARIOS.unlocked }));
  await app.openSettingsRow('Allowed apps');
  return app;
}

it('shows search results from the top of a scrolled list', async () => {
  const app = await openAllowedApps();
  const rows = app.page.getByRole('switch');
  const { y: topOffset } = await rows.first().boundingBox();
  const fullCount = await app.page.getByRole('radio', { name: /^All \d/ }).innerText();
  await rows.nth(12).scrollIntoViewIfNeeded();

  await app.fillField('Search apps', 'com.');
  await app.findControl(fullCount, 'radio').waitFor({ state: 'detached' });

  expect((await rows.first().boundingBox()).y).toBe(topOffset);
});

it('mounts no row off screen while the search field has focus', async () => {
  const app = await openAllowedApps();
  const offScreenRow = app.page.getByRole('switch').nth(12);
  await offScreenRow.waitFor();

  await app.page.getByLabel('Search apps').focus();
  await offScreenRow.waitFor({ state: 'detached' });

  expect(await app.page.getByRole('switch').count()).toBeLessThan(10);
});

it('keeps the search text when the phone is rotated', async () => {
  const app = await openAllowedApps();
  await app.fillField('Search apps', 'Calculator');
  await app.findControl('All 1', 'radio').waitFor();
  const portraitField = await app.page.getByLabel('Search apps').elementHandle();

  await app.page.setViewportSize(VIEWPORTS.landscape);
  await portraitField.waitForElementState('hidden');

  expect(await app.page.getByLabel('Search apps').inputValue()).toBe('Calculator');
});
