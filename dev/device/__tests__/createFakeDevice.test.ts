import { createFakeDevice, createMemoryStorage, NOTES } from '..';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('keeps the previous state text when a write fails', async () => {
  const device = createFakeDevice({ stateText: 'previous', failingCalls: ['stateStore.write'] });

  await expect(device.dependencies.stateStore.write('next')).rejects.toThrow('stateStore.write');

  expect(device.getStateText()).toBe('previous');
});

it('applies a delayed write only after its delay', async () => {
  const device = createFakeDevice({ callDelaysMs: { 'stateStore.write': 500 } });
  void device.dependencies.stateStore.write('next');

  await jest.advanceTimersByTimeAsync(499);
  expect(device.getStateText()).toBeNull();
  await jest.advanceTimersByTimeAsync(1);
  expect(device.getStateText()).toBe('next');
});

it('discards a delayed write when the process restarts', async () => {
  const device = createFakeDevice({ callDelaysMs: { 'stateStore.write': 500 } });
  void device.dependencies.stateStore.write('next');

  device.restartProcess();
  await jest.advanceTimersByTimeAsync(500);

  expect(device.getStateText()).toBeNull();
});

it('keeps the monotonic time when the wall clock moves', () => {
  const device = createFakeDevice();
  const expectedTime = device.dependencies.clock.getMonotonicTime();

  device.moveWallClock(-3_600_000);

  expect(device.dependencies.clock.getMonotonicTime()).toEqual(expectedTime);
});

it('rejects the launch of an uninstalled package', async () => {
  const device = createFakeDevice();

  device.uninstallApp(NOTES.packageName);

  await expect(device.dependencies.kioskNative.launchApp(NOTES.packageName)).rejects.toThrow(
    NOTES.packageName,
  );
});

it('restores package changes from a used storage', () => {
  const storage = createMemoryStorage();
  createFakeDevice({ storage }).uninstallApp(NOTES.packageName);

  const device = createFakeDevice({ storage });

  expect(device.getInstalledApps({ packageNames: [NOTES.packageName] })).toEqual([]);
});

it('measures a picked document in UTF-8 bytes', async () => {
  const device = createFakeDevice();

  device.setNextDocument({ text: 'éé' });

  expect(await device.dependencies.kioskNative.openDocument(3)).toEqual({ status: 'tooLarge' });
});
