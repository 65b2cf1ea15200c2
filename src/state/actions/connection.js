import { openDeviceSocket } from '../../api/socket.js';
import { socketClientAtom, socketStatusAtom } from '../atoms/connection.js';
import { credentialsAtom } from '../atoms/device.js';
import { getServices } from '../atoms/services.js';
import { emitEvent, emitKeyedEvent } from '../core/events.js';

function handleConnectionChange(store, isConnected) {
  const hasAttemptFailed = !isConnected && store.get(socketStatusAtom) !== 'connected';
  store.set(socketStatusAtom, isConnected ? 'connected' : 'disconnected');
  if (hasAttemptFailed) {
    emitEvent(store, 'onConnectionFailure');
  }
}

export function closeSocket(store) {
  store.get(socketClientAtom)?.close();
  store.set(socketClientAtom, null);
  store.set(socketStatusAtom, 'connecting');
}

/** Replaces the socket with one for the current credentials, if there are any. */
export function reopenSocket(store) {
  closeSocket(store);
  const credentials = store.get(credentialsAtom);
  if (!credentials) {
    return;
  }
  const { config, WebSocket } = getServices(store);
  const socketClient = openDeviceSocket({
    serverUrl: config.serverUrl,
    credentials,
    WebSocket,
    onFrame: ({ type, data }) => emitKeyedEvent(store, 'frames', type, data),
    onConnectionChange: (isConnected) => handleConnectionChange(store, isConnected),
    onResync: () => emitEvent(store, 'onResync'),
  });
  store.set(socketClientAtom, socketClient);
}

/** Probes an open socket, or reconnects without waiting for the backoff. */
export function checkConnection(store) {
  store.get(socketClientAtom)?.checkConnection();
}

/** Returns false when the socket is not open. */
export function sendFrame(store, type, data) {
  return store.get(socketClientAtom)?.sendFrame(type, data) ?? false;
}
