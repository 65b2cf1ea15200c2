import { getApi } from './credentials.js';
import { fetchChangedResource } from '../../api/directory.js';
import { DIRECTORY_RESOURCES } from '../atoms/directory.js';
import { saveStoredValue } from '../core/storedAtoms.js';
import { createSyncAction } from '../core/syncAction.js';

function createRefreshAction(name) {
  const { cacheAtom, statusAtom } = DIRECTORY_RESOURCES[name];
  return createSyncAction(async (store) => {
    const resource = await fetchChangedResource(getApi(store), name, store.get(cacheAtom).etag);
    if (resource) {
      await saveStoredValue(store, cacheAtom, resource);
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
