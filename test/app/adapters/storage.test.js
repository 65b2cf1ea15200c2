import * as SecureStore from 'expo-secure-store';

import { secureStorage } from '../../../src/adapters/secureStorage.js';
import { storage } from '../../../src/adapters/storage.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('a removed item reads as null', async () => {
  await storage.setItem('campusId', 'north');
  expect(await storage.getItem('campusId')).toBe('north');

  await storage.removeItem('campusId');

  expect(await storage.getItem('campusId')).toBeNull();
});

test('a secret is stored so that a locked phone can read it', async () => {
  await secureStorage.setItem('device', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('device', 'secret', {
    keychainAccessible: 'afterFirstUnlock',
  });
});

test('a failed read of a secret rejects, and does not look like a missing item', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('Keychain locked'));

  await expect(secureStorage.getItem('device')).rejects.toThrow('Keychain locked');
});
