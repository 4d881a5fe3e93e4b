import type { KioskNative } from './KioskNative';

/** The state file in the app's private storage. */
export interface Store {
  /** Resolves to null if the file does not exist. Rejects if it exists and cannot be read. */
  read(): Promise<string | null>;
  /** Replaces the file atomically. A rejected write leaves the previous content. */
  write(text: string): Promise<void>;
  /** Copies the file under another name, replacing an earlier copy. */
  preserveDamagedFile(): Promise<void>;
}

/** The keychain entry that holds the PIN record. */
export interface PinStorage {
  /** Resolves to null if there is no entry. Rejects if the entry cannot be decrypted. */
  read(): Promise<string | null>;
  write(text: string): Promise<void>;
  /** Deletes the entry and its Keystore key. */
  clear(): Promise<void>;
}

export interface Haptics {
  signalError(): void;
}

export interface MonotonicTime {
  /** Ms since boot, sleep included. Unaffected by clock changes. */
  elapsedMs: number;
  /** Identifies the boot. Constant on a device that does not count boots. */
  bootCount: number;
}

export interface Clock {
  getEpochMs(): number;
  getMonotonicTime(): MonotonicTime;
}

export interface Dependencies {
  kioskNative: KioskNative;
  stateStore: Store;
  pinStorage: PinStorage;
  haptics: Haptics;
  clock: Clock;
}
