import { getApi } from './credentials.js';
import { fetchTileManifest } from '../../api/directory.js';
import { ApiError } from '../../api/errors.js';
import { getServices } from '../atoms/services.js';
import { storedTilesAtom, tileDownloadPercentAtom, tileSyncStatusAtom } from '../atoms/tiles.js';
import { sessionAtom } from '../core/session.js';
import { saveStoredValue } from '../core/storedAtoms.js';
import { createSyncAction } from '../core/syncAction.js';
import { campusIdAtom } from '../selectors/profile.js';

async function downloadTiles(store, manifest) {
  try {
    await getServices(store).tileCache.prefetchTiles(manifest, ({ storedCount, totalCount }) =>
      store.set(tileDownloadPercentAtom, Math.floor((100 * storedCount) / Math.max(totalCount, 1)))
    );
  } catch (error) {
    throw new ApiError({ code: 'network', message: `Tile download failed: ${error.message}` });
  } finally {
    store.set(tileDownloadPercentAtom, null);
  }
}

/** Stores the chosen campus's tiles for offline use, unless their current version is stored. */
export const syncTiles = createSyncAction(async (store) => {
  const campusId = store.get(campusIdAtom);
  if (!campusId) {
    return;
  }
  const { signal } = store.get(sessionAtom);
  const manifest = await fetchTileManifest(getApi(store), campusId);
  const storedTiles = store.get(storedTilesAtom);
  if (storedTiles?.campusId === campusId && storedTiles.version === manifest.version) {
    return;
  }
  await downloadTiles(store, manifest);
  if (!signal.aborted) {
    await saveStoredValue(store, storedTilesAtom, { campusId, version: manifest.version });
  }
}, tileSyncStatusAtom);
