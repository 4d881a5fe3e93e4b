import type { Store } from '../../src/shared/platform';
import { createMemoryStorage, createStoredValue, type StoredValue } from './keyValueStorage';

/** The state file. In memory unless another `storage` is passed. */
export class FakeStore implements Store {
  readonly file: StoredValue<string | null>;
  readonly damagedFile: StoredValue<string | null>;

  constructor(storage = createMemoryStorage()) {
    this.file = createStoredValue<string | null>(storage, 'stateText', null);
    this.damagedFile = createStoredValue<string | null>(storage, 'damagedStateText', null);
  }

  async read(): Promise<string | null> {
    return this.file.get();
  }

  async write(text: string): Promise<void> {
    this.file.set(text);
  }

  async preserveDamagedFile(): Promise<void> {
    const text = this.file.get();
    if (text !== null) {
      this.damagedFile.set(text);
    }
  }
}
