import { atom } from 'jotai';

/** The newest known fix, `{lat, lng, accuracyM, recordedAt}`, or null. It is never stored. */
export const positionAtom = atom(null);

/** 'locating', 'fresh', or 'stale' when no recent fix has arrived. */
export const fixStatusAtom = atom('locating');

/** The result of `getLocalCampusId` for the last usable fix. It outlasts the loss of the signal. */
export const localCampusIdAtom = atom(null);
