import { atom } from 'jotai';

import { createStoredAtom } from '../core/storage.js';

/** One track for each record that receives the phone's position, oldest first. See `createTrack`. */
export const tracksAtom = createStoredAtom('tracks', [], { isLarge: true });

/** The phone's Location switch, as last read. */
export const isLocationEnabledAtom = atom(true);

export const hasTrackerFailedAtom = atom(false);

export const pointUploadStatusAtom = atom('pending');

/** TRACK_TYPES of handlers.js, set by `createAppStore`. Importing the table would form a cycle. */
export const trackTypesAtom = atom({});
