import { atom } from 'jotai';

export const isForegroundAtom = atom(true);
