import type { PinStorage } from '../../src/shared/platform';
import { createMemoryStorage, createStoredValue, type StoredValue } from './keyValueStorage';

export class FakePinStorage implements PinStorage {
  readonly entry: StoredValue<string | null>;

  constructor(storage = createMemoryStorage()) {
    this.entry = createStoredValue<string | null>(storage, 'pinRecordText', null);
  }

  async read(): Promise<string | null> {
    return this.entry.get();
  }

  async write(text: string): Promise<void> {
    this.entry.set(text);
  }

  async clear(): Promise<void> {
    this.entry.set(null);
  }
}
