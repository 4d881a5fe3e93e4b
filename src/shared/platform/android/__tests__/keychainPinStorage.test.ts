import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { keychainPinStorage } from '../keychainPinStorage';

jest.mock('react-native-keychain', () => ({
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
}));

const ENTRY_OPTIONS = {
  service: 'org.pinfold.launcher.pin',
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

it('reads the text of the entry', async () => {
  jest
    .mocked(getGenericPassword)
    .mockResolvedValue({ ...ENTRY_OPTIONS, username: 'administrator', password: 'record' });

  await expect(keychainPinStorage.read()).resolves.toBe('record');
});

it('reads null if there is no entry', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  await expect(keychainPinStorage.read()).resolves.toBeNull();
});

it('rejects a read if the entry cannot be decrypted', async () => {
  jest.mocked(getGenericPassword).mockRejectedValue(new Error('decryption failed'));

  await expect(keychainPinStorage.read()).rejects.toThrow('decryption failed');
});

it('writes with the storage type that never shows a prompt', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(ENTRY_OPTIONS);

  await keychainPinStorage.write('record');

  expect(setGenericPassword).toHaveBeenCalledWith('administrator', 'record', ENTRY_OPTIONS);
});

it('rejects a write that the keychain refuses', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(keychainPinStorage.write('record')).rejects.toThrow('PinStorage.write failed');
});

it('rejects a deletion that the keychain refuses', async () => {
  jest.mocked(resetGenericPassword).mockResolvedValue(false);

  await expect(keychainPinStorage.clear()).rejects.toThrow('PinStorage.clear failed');
});
