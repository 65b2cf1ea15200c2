import {
  DIRECTORY_RESOURCES,
  storedTilesAtom,
  tileDownloadPercentAtom,
  tileSyncStatusAtom,
} from './atoms.js';
import { fetchChangedResource, fetchTileManifest } from '../../api/directory.js';
import { ApiError, getStaleData } from '../../api/errors.js';
import { abortScopeAtom } from '../core/abortScope.js';
import { getServices } from '../core/services.js';
import { saveStoredValue } from '../core/storage.js';
import { createSyncAction } from '../core/syncAction.js';
import { getApi } from '../device/credentials.js';
import { campusIdAtom } from '../profile/selectors.js';

function createRefreshAction(name) {
  const { cacheAtom, statusAtom } = DIRECTORY_RESOURCES[name];
  return createSyncAction(async (store) => {
    const { etag } = store.get(cacheAtom);
    try {
      const resource = await fetchChangedResource(getApi(store), name, etag);
      if (resource) {
        await saveStoredValue(store, cacheAtom, resource);
      }
    } catch (error) {
      // Stale numbers are better than none, but may be older than a stored copy.
      if (!etag && getStaleData(error)) {
        await saveStoredValue(store, cacheAtom, { etag: null, data: getStaleData(error) });
      }
      throw error;
    }
  }, statusAtom);
}

const REFRESH_ACTIONS = new Map(
  Object.keys(DIRECTORY_RESOURCES).map((name) => [name, createRefreshAction(name)])
);

/** Revalidates one of DIRECTORY_RESOURCES. A name that only a newer server knows is ignored. */
export function refreshResource(store, name) {
  return REFRESH_ACTIONS.get(name)?.(store);
}

/** Resolves with whether every resource is up to date. */
export async function refreshDirectory(store) {
  const results = await Promise.all([...REFRESH_ACTIONS.values()].map((action) => action(store)));
  return results.every(Boolean);
}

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

function hasStoredTiles(store, campusId, version) {
  const storedTiles = store.get(storedTilesAtom);
  return storedTiles?.campusId === campusId && storedTiles.version === version;
}

/** Stores the chosen campus's tiles for offline use, unless their current version is stored. */
export const syncTiles = createSyncAction(async (store) => {
  const campusId = store.get(campusIdAtom);
  if (!campusId) {
    return;
  }
  const { signal } = store.get(abortScopeAtom);
  const manifest = await fetchTileManifest(getApi(store), campusId);
  if (hasStoredTiles(store, campusId, manifest.version)) {
    return;
  }
  await downloadTiles(store, manifest);
  if (!signal.aborted) {
    await saveStoredValue(store, storedTilesAtom, { campusId, version: manifest.version });
  }
}, tileSyncStatusAtom);

export function receiveDirectoryChange(store, { resource }) {
  refreshResource(store, resource);
  if (resource === 'mappoints' || resource === 'campuses') {
    syncTiles(store);
  }
}

/** Fetches each resource, and the tiles, unless a sync response shows the stored copy to be current. */
export function revalidateDirectory(store, { directoryHashes, tileVersion }) {
  for (const [name, { cacheAtom, statusAtom }] of Object.entries(DIRECTORY_RESOURCES)) {
    // A compressing proxy adds a prefix or a suffix to the ETag.
    if (store.get(cacheAtom).etag?.includes(directoryHashes[name])) {
      store.set(statusAtom, 'succeeded');
    } else {
      refreshResource(store, name);
    }
  }
  if (hasStoredTiles(store, store.get(campusIdAtom), tileVersion)) {
    store.set(tileSyncStatusAtom, 'succeeded');
  } else {
    syncTiles(store);
  }
}

/** After a failed sync request, only a resource without a stored copy is worth its own request. */
export function handleRevalidationFailure(store) {
  for (const [name, { cacheAtom, statusAtom }] of Object.entries(DIRECTORY_RESOURCES)) {
    if (store.get(cacheAtom).etag) {
      store.set(statusAtom, 'failed');
    } else {
      refreshResource(store, name);
    }
  }
  store.set(tileSyncStatusAtom, 'failed');
}
