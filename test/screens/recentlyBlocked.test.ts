import { screen } from '@testing-library/react-native';

import {
  BROWSER,
  CAMERA,
  PEN_HELPER,
  SETTINGS,
  type ActivityQuery,
  type FakeDevice,
} from '../../dev/device';
import { renderApp, spyOnWarnings } from '../renderApp';
import {
  BLOCK_TITLE,
  getTileLabels,
  queryButton,
  queryHeading,
  SAVE_FAILED_TEXT,
} from '../screenQueries';
import {
  lockKiosk,
  openActivity,
  pressButton,
  pressHomeButton,
  renderSettingsRow,
  unlockKiosk,
} from '../userActions';

const BROWSER_TAB = { ...BROWSER, className: 'org.example.browser.CustomTabActivity' };
const PEN_OVERLAY = { ...PEN_HELPER, className: `${PEN_HELPER.packageName}.OverlayActivity` };

async function renderAfterBlocks(activities: ActivityQuery[]): Promise<FakeDevice> {
  const device = await renderApp({ mode: 'LOCKED' });
  for (const activity of activities) {
    await openActivity(device, activity);
  }
  await pressHomeButton(device);
  await unlockKiosk();
  await pressButton('Recently blocked');
  return device;
}

async function leaveAndLock(): Promise<void> {
  await pressButton('Back');
  await lockKiosk();
}

it('says that nothing was blocked and that the list is in memory only', async () => {
  await renderSettingsRow('Recently blocked');

  expect(screen.getByText('Nothing has been blocked.')).toBeOnTheScreen();
  expect(screen.getByText(/kept in memory only/)).toBeOnTheScreen();
});

it('groups the blocks by app, with a count and the last time', async () => {
  await renderAfterBlocks([BROWSER, CAMERA, BROWSER]);

  expect(screen.getByText('2 times · last Mar 10, 09:30')).toBeOnTheScreen();
  expect(screen.getByText('1 time · Mar 10, 09:30')).toBeOnTheScreen();
});

it('does not write a block to the state file', async () => {
  const device = await renderAfterBlocks([PEN_OVERLAY]);

  expect(device.getStateText()).not.toContain(PEN_HELPER.packageName);
});

it('allows a helper that has no launcher icon, without a tile', async () => {
  const device = await renderAfterBlocks([PEN_OVERLAY]);

  await pressButton('Allow Air command: Whole app, no tile');
  await leaveAndLock();
  await openActivity(device, PEN_OVERLAY);

  expect(device.getForegroundActivity().packageName).toBe(PEN_HELPER.packageName);
  expect(getTileLabels()).not.toContain('Air command');
});

it('allows a browser tab while the browser stays blocked', async () => {
  const device = await renderAfterBlocks([BROWSER_TAB]);

  await pressButton('Allow Browser: Only CustomTabActivity');
  await leaveAndLock();

  await openActivity(device, BROWSER_TAB);
  expect(device.getForegroundActivity().className).toBe(BROWSER_TAB.className);
  await openActivity(device, BROWSER);
  expect(queryHeading(BLOCK_TITLE)).toBeOnTheScreen();
});

it('warns that a browser tab can reach the web', async () => {
  await renderAfterBlocks([BROWSER_TAB]);

  expect(screen.getByText('A browser tab can reach the whole web.')).toBeOnTheScreen();
});

it('blocks an entry again after it is removed', async () => {
  const allowances = [{ ...PEN_HELPER, className: null }];
  const device = await renderSettingsRow('Recently blocked', { allowances });

  await pressButton('Remove Air command: Whole app, no tile');
  await leaveAndLock();
  await openActivity(device, PEN_OVERLAY);

  expect(queryHeading(BLOCK_TITLE)).toBeOnTheScreen();
});

it.each([
  SETTINGS.packageName,
  'com.google.android.permissioncontroller',
  'com.android.packageinstaller',
])('never offers to allow a screen of %s', async packageName => {
  await renderAfterBlocks([{ packageName, className: `${packageName}.MainActivity` }]);

  expect(screen.getByText(/Can't be allowed here/)).toBeOnTheScreen();
  expect(queryButton(/^Allow/)).not.toBeOnTheScreen();
});

it('does not show an entry as allowed if the save fails', async () => {
  spyOnWarnings();
  const device = await renderAfterBlocks([PEN_OVERLAY]);
  device.failCall('stateStore.write');

  await pressButton('Allow Air command: Whole app, no tile');

  expect(screen.getByRole('alert')).toHaveTextContent(SAVE_FAILED_TEXT);
  expect(screen.queryByText('Allowed')).not.toBeOnTheScreen();
});

it('loads the list on a retry after a failure', async () => {
  spyOnWarnings();
  const device = await renderSettingsRow('Recently blocked', { failingCalls: ['getRecentBlocks'] });
  expect(screen.getByText('The list could not be loaded.')).toBeOnTheScreen();
  device.restoreCall('getRecentBlocks');

  await pressButton('Try again');

  expect(screen.getByText('Nothing has been blocked.')).toBeOnTheScreen();
});
