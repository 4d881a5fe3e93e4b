import { screen } from '@testing-library/react-native';

import { BROWSER, CALCULATOR, CAMERA, MAPS, NOTES } from '../../dev/device';
import { actOnDevice, renderApp } from '../renderApp';
import {
  lockKiosk,
  openActivity,
  pressButton,
  pressPinKeys,
  pressSwitch,
  renderPinPad,
  renderSettingsRow,
} from '../userActions';

const PACKAGES = [CALCULATOR, NOTES, MAPS, BROWSER];

/** Returns the labels of the rows that `operation` renders. A render replaces a row's props. */
async function getRenderedRowLabels(operation: () => Promise<void>): Promise<string[]> {
  const previousProps = screen.getAllByRole('switch').map(row => row.props);
  await operation();
  return screen
    .getAllByRole('switch')
    .filter(row => !previousProps.includes(row.props))
    .map(row => row.props.accessibilityLabel);
}

it('renders only the toggled row of Allowed apps', async () => {
  await renderSettingsRow('Allowed apps', { packages: PACKAGES });

  const labels = await getRenderedRowLabels(() => pressSwitch('Browser'));

  expect(labels).toEqual(['Browser']);
});

it('renders no row of Allowed apps if a reload finds the same apps', async () => {
  const device = await renderSettingsRow('Allowed apps', { packages: PACKAGES });

  const labels = await getRenderedRowLabels(() => actOnDevice(() => device.installApp(BROWSER)));

  expect(labels).toEqual([]);
});

it('does not read the app list for a package change after Allowed apps is closed', async () => {
  const device = await renderSettingsRow('Allowed apps', { packages: PACKAGES });
  await pressButton('Back');
  await lockKiosk();
  device.clearCallLog();

  await actOnDevice(() => device.installApp(CAMERA));

  const fullReads = device
    .getCallLog('getInstalledApps')
    .filter(({ args }) => !args[0].packageNames);
  expect(fullReads).toEqual([]);
});

it('does not render the keypad for an entered digit', async () => {
  await renderPinPad();
  const previousProps = screen.getByRole('button', { name: 'Confirm' }).props;

  pressPinKeys('5');

  expect(screen.getByRole('button', { name: 'Confirm' }).props).toBe(previousProps);
});

it('keeps one Home and one block screen mounted after repeated blocks', async () => {
  const device = await renderApp({ mode: 'LOCKED' });
  await openActivity(device, BROWSER);

  for (let cycleIndex = 0; cycleIndex < 5; cycleIndex += 1) {
    await pressButton('Back to home');
    await openActivity(device, BROWSER);
  }

  expect(screen.getAllByLabelText('Unlock kiosk', { hidden: true })).toHaveLength(1);
  expect(screen.getAllByLabelText('Back to home', { hidden: true })).toHaveLength(1);
});
