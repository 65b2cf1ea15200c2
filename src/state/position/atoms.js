import { atom } from 'jotai';

/** The newest known fix, `{lat, lng, accuracyM, recordedAt}`, or null. It is never stored. */
export const positionAtom = atom(null);

/** 'locating', 'fresh', or 'stale' when no recent fix has arrived. */
export const fixStatusAtom = atom('locating');
