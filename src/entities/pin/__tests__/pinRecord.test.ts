import { createFakeDevice } from '../../../../dev/device';
import { replaceField } from '../../../../test/fixtures/jsonFields';
import { readFixture } from '../../../../test/fixtures/readFixture';
import { silenceWarnings } from '../../../../test/startStore';
import type { PinStorage } from '../../../shared/platform';
import { readPinRecord, serializePinRecord, writePinRecord } from '../pinRecord';

const FIXTURE_TEXT = readFixture('pin-record-v1');
const { version, ...RECORD } = JSON.parse(FIXTURE_TEXT);

silenceWarnings();

function createPinStorage(pinRecordText?: string): PinStorage {
  return createFakeDevice({ pinRecordText }).dependencies.pinStorage;
}

it('opens version 1', async () => {
  const stored = await readPinRecord(createPinStorage(FIXTURE_TEXT));

  expect(stored).toMatchObject({ status: 'found', record: RECORD });
});

it('is written in the format of the latest fixture', () => {
  expect(JSON.parse(serializePinRecord(RECORD))).toEqual({ version, ...RECORD });
});

it.each([
  ['empty', ''],
  ['truncated', FIXTURE_TEXT.slice(0, -5)],
  ['of a newer version', replaceField(FIXTURE_TEXT, 'version', 2)],
  ['without a salt', replaceField(FIXTURE_TEXT, 'salt', undefined)],
])('is unreadable, and not absent, when it is %s', async (_name, text) => {
  expect(await readPinRecord(createPinStorage(text))).toEqual({ status: 'unreadable' });
});

it('reports a write that the keychain accepts but does not store as failed', async () => {
  const pinStorage = { ...createPinStorage(), write: async () => undefined };

  expect(await writePinRecord(pinStorage, RECORD)).toBe(false);
});

it('reports a write that the keychain stores and then rejects as done', async () => {
  const pinStorage = createPinStorage();
  const write = (text: string) =>
    pinStorage.write(text).then(() => Promise.reject(new Error('write failed')));

  expect(await writePinRecord({ ...pinStorage, write }, RECORD)).toBe(true);
});
