import { PHONE_PACKAGES } from '../dev/device';
import { createSeed } from './gallery';
import { AppDriver, SCENARIOS, setUpBrowser, VIEWPORTS } from './support';

const openPage = setUpBrowser();

it('keeps a dragged order after a restart', async () => {
  const app = new AppDriver(await openPage({ seed: SCENARIOS.unlocked }));
  await app.openSettingsRow('Arrange apps');
  await app.liftRow('Maps');
  const firstRow = await app.findControl('Calculator, 1 of 3', 'listitem').boundingBox();
  await app.page.mouse.move(firstRow.x + firstRow.width / 2, firstRow.y + 10, { steps: 20 });
  await app.page.waitForTimeout(300);
  await app.page.mouse.up();
  await app.tap('Save');
  await app.waitForText('Saved');

  await app.page.reload();

  expect(await app.getTileLabels()).toEqual(['Maps', 'Calculator', 'Notes']);
});

it('scrolls a long list while a row is held at its edge', async () => {
  const allowedApps = PHONE_PACKAGES.slice(0, 20);
  const app = new AppDriver(
    await openPage({ seed: createSeed({ mode: 'UNLOCKED', allowedApps }) }),
  );
  await app.openSettingsRow('Arrange apps');
  await app.liftRow('Calculator');

  const { width, height } = VIEWPORTS.phone;
  await app.page.mouse.move(width / 2, height - 90, { steps: 20 });
  await app.page.waitForFunction(
    lastLabel =>
      document.querySelector(`[role=listitem][aria-label^="${lastLabel}"]`).getBoundingClientRect()
        .top <
      innerHeight - 160,
    allowedApps.at(-1).label,
  );
  await app.page.mouse.up();
  await app.tap('Save');
  await app.tap('Back');

  expect((await app.getTileLabels()).indexOf('Calculator')).toBeGreaterThan(15);
});
