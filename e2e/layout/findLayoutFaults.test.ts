import { setUpBrowser } from '../support';
import { findLayoutFaults } from './findLayoutFaults';

const openPage = setUpBrowser();

it.each([
  ['clipped', '<div dir="auto" style="width: 20px; white-space: nowrap">Allowed apps</div>'],
  ['split word', '<div dir="auto" style="width: 30px; overflow-wrap: anywhere">Settings</div>'],
  ['overlap', '<div dir="auto">One</div><div dir="auto" style="margin-top: -16px">Two</div>'],
  ['small target', '<div role="button" aria-label="Save" dir="auto">Save</div>'],
  ['unlabeled control', '<div role="button" dir="auto" style="height: 48px">Save</div>'],
  ['bare string', '<div> <div dir="auto">Title</div></div>'],
  ['scroll area', '<div style="height: 40px; overflow-y: auto"><div dir="auto">Row</div></div>'],
])('reports the fault "%s"', async (faultName, html) => {
  const page = await openPage();
  await page.setContent(html);

  const faults = await page.evaluate(findLayoutFaults, { allowsSplitWords: false });

  expect(faults).toEqual([expect.stringContaining(faultName)]);
});
