import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { PinStorage } from '../Dependencies';

/** Names the entry and its Keystore key. Changing it loses every saved PIN. */
const SERVICE = 'org.pinfold.launcher.pin';
/** The keychain requires a user name. */
const USERNAME = 'administrator';

export const keychainPinStorage: PinStorage = {
  async read() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials === false ? null : credentials.password;
  },

  async write(text) {
    const result = await setGenericPassword(USERNAME, text, {
      service: SERVICE,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (result === false) {
      throw new Error(`PinStorage.write failed: the keychain refused service=${SERVICE}`);
    }
  },

  async clear() {
    const isCleared = await resetGenericPassword({ service: SERVICE });
    if (!isCleared) {
      throw new Error(`PinStorage.clear failed: the keychain refused service=${SERVICE}`);
    }
  },
};
