import { atom } from 'jotai';

import { socketStatusAtom } from './atoms.js';
import { deviceSyncStatusAtom } from '../device/atoms.js';

/** True once an attempt to reach the server has failed, and until the socket is open again. */
export const isDisconnectedAtom = atom((get) => {
  const socketStatus = get(socketStatusAtom);
  // A device that could not register has no socket yet.
  const hasSyncFailed = socketStatus === 'connecting' && get(deviceSyncStatusAtom) === 'failed';
  return socketStatus === 'disconnected' || hasSyncFailed;
});

/** Whether the server answers, by socket or, on a network that blocks sockets, by HTTP. */
export const isServerReachableAtom = atom(
  (get) => get(socketStatusAtom) === 'connected' || get(deviceSyncStatusAtom) === 'succeeded'
);
