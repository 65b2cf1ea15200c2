import { atom } from 'jotai';

/** The connectivity that the platform reports. It can be wrong, so it never blocks a request. */
export const isNetworkOnlineAtom = atom(true);

export const socketClientAtom = atom(null);

/** 'connecting', 'connected' or 'disconnected'. */
export const socketStatusAtom = atom('connecting');
