import { atom } from 'jotai';

/** The platform's opinion. It triggers retries and never blocks a request. */
export const isNetworkOnlineAtom = atom(true);

export const socketClientAtom = atom(null);

/** 'connecting', 'connected' or 'disconnected'. */
export const socketStatusAtom = atom('connecting');
