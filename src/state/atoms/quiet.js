import { atom } from 'jotai';

/** While true, the app's notifications are silent and it plays no haptics. */
export const isQuietAtom = atom(false);
