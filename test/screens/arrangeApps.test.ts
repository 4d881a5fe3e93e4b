import { fireEvent, screen } from '@testing-library/react-native';

import { NOTES } from '../../dev/device';
import { actOnDevice, flushUpdates, spyOnWarnings } from '../renderApp';
import { getTileLabels, queryHeading, SAVE_FAILED_TEXT } from '../screenQueries';
import {
  pressButton,
  pressHomeButton,
  pressSwitch,
  renderSettingsRow,
  saveEditor,
} from '../userActions';

function getRow(label: string): ReturnType<typeof screen.getByRole> {
  return screen.getByRole('listitem', { name: new RegExp(`^${label},`) });
}

function getMoveActions(label: string): { name: string; label: string }[] {
  return getRow(label).props.accessibilityActions;
}

async function moveRow(label: string, actionLabel: 'Move up' | 'Move down'): Promise<void> {
  const actionName = getMoveActions(label).find(action => action.label === actionLabel)?.name;
  fireEvent(getRow(label), 'accessibilityAction', { nativeEvent: { actionName } });
  await flushUpdates();
}

async function saveAndReturnHome(): Promise<void> {
  await saveEditor();
  await pressButton('Back');
}

it.each([
  ['Move up', ['Notes', 'Calculator', 'Maps']],
  ['Move down', ['Calculator', 'Maps', 'Notes']],
] as const)('saves the order after the action %s', async (actionLabel, expectedLabels) => {
  await renderSettingsRow('Arrange apps');

  await moveRow('Notes', actionLabel);
  await saveAndReturnHome();

  expect(getTileLabels()).toEqual(expectedLabels);
});

it('offers no move past either end of the list', async () => {
  await renderSettingsRow('Arrange apps');

  expect(getMoveActions('Calculator')).toMatchObject([{ label: 'Move down' }]);
  expect(getMoveActions('Maps')).toMatchObject([{ label: 'Move up' }]);
});

it('hides the labels on Home and keeps the accessible names', async () => {
  await renderSettingsRow('Arrange apps');

  await pressSwitch('Show labels');
  await saveAndReturnHome();

  expect(screen.queryByText('Notes')).not.toBeOnTheScreen();
  expect(getTileLabels()).toContain('Notes');
});

it('keeps the position of a missing app for when it returns', async () => {
  const device = await renderSettingsRow('Arrange apps');
  await actOnDevice(() => device.uninstallApp(NOTES.packageName));
  await moveRow('Maps', 'Move up');
  await saveAndReturnHome();

  await actOnDevice(() => device.installApp(NOTES));

  expect(getTileLabels()).toEqual(['Maps', 'Notes', 'Calculator']);
});

it('asks before Back discards a new order', async () => {
  await renderSettingsRow('Arrange apps');
  await moveRow('Notes', 'Move up');

  await pressButton('Back');

  expect(queryHeading('Leave without saving?')).toBeOnTheScreen();
});

it('keeps the saved order on Home if the save fails', async () => {
  spyOnWarnings();
  const device = await renderSettingsRow('Arrange apps', { failingCalls: ['stateStore.write'] });
  await moveRow('Notes', 'Move up');

  await saveEditor();

  expect(screen.getByRole('alert')).toHaveTextContent(SAVE_FAILED_TEXT);
  await pressHomeButton(device);
  expect(getTileLabels()).toEqual(['Calculator', 'Notes', 'Maps']);
});

it('leads to Allowed apps when there is nothing to arrange', async () => {
  await renderSettingsRow('Arrange apps', { allowedApps: [] });

  await pressButton('Choose apps');

  expect(queryHeading('Allowed apps')).toBeOnTheScreen();
});
