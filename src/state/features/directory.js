import { refreshDirectory, refreshResource } from '../actions/directory.js';
import { syncTiles } from '../actions/tiles.js';
import { campusIdAtom } from '../selectors/profile.js';

export const directoryFeature = {
  subscribe: (store) => [store.sub(campusIdAtom, () => syncTiles(store))],
  onResync(store) {
    refreshDirectory(store);
    syncTiles(store);
  },
  frames: {
    'directory:changed'(store, { resource }) {
      refreshResource(store, resource);
      if (resource === 'mappoints' || resource === 'campuses') {
        syncTiles(store);
      }
    },
  },
};
