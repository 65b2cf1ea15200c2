import { atom } from 'jotai';

import { createStoredAtom } from '../core/storage.js';

function createResource(name, emptyData, options) {
  return {
    cacheAtom: createStoredAtom(name, { etag: null, data: emptyData }, options),
    statusAtom: atom('pending'),
  };
}

/** The district's public data, by the name that its route and `directory:changed` use. */
export const DIRECTORY_RESOURCES = {
  district: createResource('district', null),
  campuses: createResource('campuses', []),
  contacts: createResource('contacts', []),
  mappoints: createResource('mappoints', [], { isLarge: true }),
  guides: createResource('guides', [], { isLarge: true }),
};

/** The `{campusId, version}` of the last complete download, or null. */
export const storedTilesAtom = createStoredAtom('storedTiles', null);

/** The whole percentage of the download in progress, or null. */
export const tileDownloadPercentAtom = atom(null);

export const tileSyncStatusAtom = atom('pending');
