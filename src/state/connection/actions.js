import { socketClientAtom, socketStatusAtom } from './atoms.js';

export function closeSocket(store) {
  store.get(socketClientAtom)?.close();
  store.set(socketClientAtom, null);
  store.set(socketStatusAtom, 'connecting');
}

/** Probes an open socket, or reconnects without waiting for the backoff. */
export function checkConnection(store) {
  store.get(socketClientAtom)?.checkConnection();
}

/** Returns false when the socket is not open. */
export function sendFrame(store, type, data) {
  return store.get(socketClientAtom)?.sendFrame(type, data) ?? false;
}
