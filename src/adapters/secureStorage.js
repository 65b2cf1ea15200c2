import * as SecureStore from 'expo-secure-store';

// With the default accessibility, a walk's background task could not read on a locked iPhone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage = {
  /** Resolves to null for a missing item. A rejection does not mean that the item is missing. */
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
