import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import {
  deleteIfPresent,
  ensureDirectory,
  getDataDirectory,
  getExportDirectory,
} from './support/directories.js';

export const files = {
  /** The file stays in the cache, because the receiving app may read it after the sheet closes. */
  async shareJsonFile(fileName, content) {
    const file = new File(ensureDirectory(getExportDirectory()), fileName);
    file.write(JSON.stringify(content, null, 2));
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  /** Deletes photos, tiles, exports and the items of `fileStorage`. */
  async deleteAllFiles() {
    deleteIfPresent(getDataDirectory());
    deleteIfPresent(getExportDirectory());
  },
};
