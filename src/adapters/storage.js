import AsyncStorage from '@react-native-async-storage/async-storage';

/** Small string values. Android allows 2 MB per value and 6 MB in all: see `fileStorage`. */
export const storage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
};
