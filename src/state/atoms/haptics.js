import { atom } from 'jotai';

/** Follows isQuietAtom, which the feedback actions cannot import: stored atoms depend on them. */
export const areHapticsMutedAtom = atom(false);
