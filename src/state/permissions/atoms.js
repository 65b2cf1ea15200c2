import { atom } from 'jotai';

/** The last read `{status, canAskAgain, ...}` of each permission, by name. */
export const permissionsAtom = atom({});
