import { tryOperation } from '../../shared/lib';
import type { Dependencies } from '../../shared/platform';
import { readPinRecord, writePinRecord } from './pinRecord';
import { DEFAULT_PIN } from './pinRules';
import { createSecretHash, matchesSecret } from './secretHash';

/**
 * Makes the keychain hold the default PIN's hash. If the state file is later lost, this record is
 * the only evidence that the default PIN is the actual one. Call only while `isDefaultPin` is true.
 */
export async function storeDefaultPinRecord({
  kioskNative,
  pinStorage,
}: Dependencies): Promise<void> {
  const stored = await readPinRecord(pinStorage);
  if (stored.status === 'found' && matchesSecret(stored.record, DEFAULT_PIN)) {
    return;
  }
  await tryOperation('storeDefaultPinRecord', async () =>
    writePinRecord(pinStorage, await createSecretHash(kioskNative, DEFAULT_PIN)),
  );
}
