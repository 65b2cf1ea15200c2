import { File } from 'expo-file-system';

import { deleteIfPresent, ensureDirectory, getDataDirectory } from './support/directories.js';

function getStorageDirectory() {
  return getDataDirectory('storage');
}

/** Large string values, one file each. `key` is the file's name. */
export const fileStorage = {
  async getItem(key) {
    const file = new File(getStorageDirectory(), key);
    return file.exists ? file.textSync() : null;
  },

  async setItem(key, value) {
    // Writing in place would leave half a value if the app were killed meanwhile.
    const directory = ensureDirectory(getStorageDirectory());
    const partialFile = new File(directory, `${key}.partial`);
    partialFile.write(value);
    partialFile.moveSync(new File(directory, key), { overwrite: true });
  },

  removeItem: async (key) => deleteIfPresent(new File(getStorageDirectory(), key)),
};
