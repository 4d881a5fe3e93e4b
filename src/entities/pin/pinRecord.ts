import * as v from '@badrap/valita';
import { logError, parseStoredJson, tryOperation } from '../../shared/lib';
import type { PinStorage } from '../../shared/platform';
import { secretHashSchema, type SecretHash } from './secretHash';

const PIN_RECORD_VERSION = 1;

const pinRecordSchema = v.object({
  version: v.literal(PIN_RECORD_VERSION),
  ...secretHashSchema.shape,
});

export function serializePinRecord({ salt, hash }: SecretHash): string {
  return JSON.stringify({ version: PIN_RECORD_VERSION, salt, hash });
}

export type PinRecordRead =
  { status: 'found'; record: SecretHash } | { status: 'absent' } | { status: 'unreadable' };

export async function readPinRecord(pinStorage: PinStorage): Promise<PinRecordRead> {
  try {
    const text = await pinStorage.read();
    if (text === null) {
      return { status: 'absent' };
    }
    const record = parseStoredJson(pinRecordSchema, text);
    if (record === null) {
      throw new Error(`the entry is not a PIN record of version=${PIN_RECORD_VERSION}`);
    }
    return { status: 'found', record };
  } catch (error) {
    logError('readPinRecord', error);
    return { status: 'unreadable' };
  }
}

/** Resolves to true only if `record` was written and then read back. */
export async function writePinRecord(pinStorage: PinStorage, record: SecretHash): Promise<boolean> {
  await tryOperation('writePinRecord', () => pinStorage.write(serializePinRecord(record)));
  return isPinRecordStored(pinStorage, record);
}

export async function isPinRecordStored(
  pinStorage: PinStorage,
  record: SecretHash,
): Promise<boolean> {
  const stored = await readPinRecord(pinStorage);
  return stored.status === 'found' && stored.record.hash === record.hash;
}
