import { atom } from 'jotai';

import { createStoredAtom } from '../core/storedAtoms.js';

/** The `{campusId, version}` of the last complete download, or null. */
export const storedTilesAtom = createStoredAtom('storedTiles', null);

/** The whole percentage of the download in progress, or null. */
export const tileDownloadPercentAtom = atom(null);

export const tileSyncStatusAtom = atom('pending');
