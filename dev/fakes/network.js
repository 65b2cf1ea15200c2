import { createEmitter } from './emitter.js';

export function createFakeNetwork() {
  const changes = createEmitter();
  const connectionLosses = createEmitter();
  let isOnline = true;

  return {
    isOnline: () => isOnline,
    onChange: changes.subscribe,

    /** Going offline also fails HTTP requests and drops sockets. */
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      if (!isOnline) {
        connectionLosses.emit();
      }
      changes.emit(isOnline);
    },
    dropSockets: connectionLosses.emit,
    onConnectionLoss: connectionLosses.subscribe,
    resetProcessState: changes.removeListeners,
  };
}
