/** The part of the Web Storage interface that backs the fake device's persistent state. */
export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, text: string): void;
}

export function createMemoryStorage(): KeyValueStorage {
  const entries = new Map<string, string>();
  return {
    getItem: key => entries.get(key) ?? null,
    setItem: (key, text) => entries.set(key, text),
  };
}

export interface StoredValue<Value> {
  get(): Value;
  set(value: Value): void;
}

/** A JSON value under `key`. Every `get` returns a new copy, as a native call does. */
export function createStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  defaultValue: Value,
): StoredValue<Value> {
  const storageKey = `fakeDevice.${key}`;
  return {
    get: () => JSON.parse(storage.getItem(storageKey) ?? JSON.stringify(defaultValue)),
    set: value => storage.setItem(storageKey, JSON.stringify(value)),
  };
}
