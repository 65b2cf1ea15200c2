import { createTileUrl } from '@quadlight/common/tiles.js';
import { Directory, File } from 'expo-file-system';

import { ensureDirectory, getTileDirectory } from './support/directories.js';
import { createTaskQueue } from './support/taskQueue.js';

const BATCH_SIZE = 6;

async function downloadTile([z, x, y], { serverUrl, version }) {
  // UrlTile reads z/x/y, with no file extension.
  const directory = ensureDirectory(new Directory(getTileDirectory(version), `${z}`, `${x}`));
  const file = new File(directory, `${y}`);
  if (!file.exists) {
    // Android leaves a partial file when a download fails.
    const partialFile = new File(directory, `${y}.partial`);
    const url = createTileUrl({ serverUrl, version, z, x, y });
    await File.downloadFileAsync(url, partialFile, { idempotent: true });
    await partialFile.move(file, { overwrite: true });
  }
}

function deleteOtherVersions(version) {
  const directory = ensureDirectory(getTileDirectory(version));
  directory.parentDirectory
    .list()
    .filter((entry) => entry.name !== directory.name)
    .forEach((entry) => entry.delete());
}

export function createTileCache(serverUrl) {
  // Two prefetches at once could delete each other's directory.
  const enqueueTask = createTaskQueue();

  async function storeTiles({ version, tiles }, onProgress) {
    const totalCount = tiles.length;
    for (let storedCount = 0; storedCount < totalCount; storedCount += BATCH_SIZE) {
      onProgress?.({ storedCount, totalCount });
      const batch = tiles.slice(storedCount, storedCount + BATCH_SIZE);
      await Promise.all(batch.map((tile) => downloadTile(tile, { serverUrl, version })));
    }
    deleteOtherVersions(version);
    onProgress?.({ storedCount: totalCount, totalCount });
  }

  return {
    /**
     * Stores the tiles of the server's `manifest`. After a failure the previous version is intact,
     * and the next call downloads only what is missing.
     */
    prefetchTiles: (manifest, onProgress) => enqueueTask(() => storeTiles(manifest, onProgress)),
  };
}
