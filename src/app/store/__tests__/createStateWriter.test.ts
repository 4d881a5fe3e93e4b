import { createFakeDevice, type FakeDevice } from '../../../../dev/device';
import { InMemoryStore } from '../../../../test/InMemoryStore';
import {
  silenceWarnings,
  startStore,
  startStoredKiosk,
  waitForIdle,
} from '../../../../test/startStore';
import { markLocked, updatePreferences, type Preferences } from '../../../entities/kiosk-settings';
import { applyChanges, saveChanges } from '../../../shared/state';

const SET_TITLE = updatePreferences({ homeTitle: 'Clinic' });
const HIDE_LABELS = updatePreferences({ showLabels: false });

silenceWarnings();

function readSavedPreferences(device: FakeDevice): Preferences {
  return JSON.parse(device.getStateText() ?? '').preferences;
}

it('keeps both of two overlapping saves when the first write is slower', async () => {
  const { device, store } = await startStoredKiosk({ mode: 'UNLOCKED' });
  device.delayCall('stateStore.write', 20);
  const firstSave = store.dispatch(saveChanges(SET_TITLE));
  await waitForIdle();
  device.restoreCall('stateStore.write');

  await Promise.all([firstSave, store.dispatch(saveChanges(HIDE_LABELS))]);

  expect(readSavedPreferences(device)).toMatchObject({ homeTitle: 'Clinic', showLabels: false });
});

it('shows a change only after it is written', async () => {
  const { device, store } = await startStoredKiosk({ mode: 'UNLOCKED' });
  device.delayCall('stateStore.write', 20);
  const savedTitlesWhenShown: string[] = [];
  store.subscribe(() => savedTitlesWhenShown.push(readSavedPreferences(device).homeTitle));

  await store.dispatch(saveChanges(SET_TITLE));

  expect(new Set(savedTitlesWhenShown)).toEqual(new Set(['Clinic']));
});

it("discards an administrator's change that cannot be written", async () => {
  const { device, store } = await startStoredKiosk({ mode: 'UNLOCKED' });
  device.failCall('stateStore.write');

  expect(await store.dispatch(saveChanges(SET_TITLE))).toBe(false);
  expect(store.getState().preferences.homeTitle).toBe('');
});

it("refuses an administrator's change that is queued behind a lock", async () => {
  const { device, store } = await startStoredKiosk({ mode: 'UNLOCKED' });

  void store.dispatch(saveChanges(markLocked()));
  const isSaved = await store.dispatch(saveChanges(SET_TITLE));

  expect(isSaved).toBe(false);
  expect(readSavedPreferences(device).homeTitle).toBe('');
});

it('includes a change that was applied on full storage in the next write', async () => {
  const { device, store } = await startStoredKiosk({ mode: 'UNLOCKED' });
  device.failCall('stateStore.write');
  await store.dispatch(applyChanges(SET_TITLE));
  device.restoreCall('stateStore.write');

  await store.dispatch(saveChanges(HIDE_LABELS));

  expect(readSavedPreferences(device).homeTitle).toBe('Clinic');
});

it('writes once for a double tap', async () => {
  const { device, store } = await startStoredKiosk({ mode: 'UNLOCKED' });
  device.clearCallLog();

  void store.dispatch(saveChanges(SET_TITLE));
  await store.dispatch(saveChanges(SET_TITLE));

  expect(device.getCallLog('stateStore.write')).toHaveLength(1);
});

it('does not write again for a change that changes nothing', async () => {
  const device = createFakeDevice();
  const stateStore = new InMemoryStore();
  const store = await startStore(device, { ...device.dependencies, stateStore });
  await store.dispatch(saveChanges(SET_TITLE));
  const writeSpy = jest.spyOn(stateStore, 'write');

  await store.dispatch(saveChanges(SET_TITLE));

  expect(writeSpy).not.toHaveBeenCalled();
});

it('does not write an unchanged state file at start', async () => {
  const { device } = await startStoredKiosk({ mode: 'LOCKED' });
  device.clearCallLog();

  await startStore(device);

  expect(device.getCallLog('stateStore.write')).toEqual([]);
});
