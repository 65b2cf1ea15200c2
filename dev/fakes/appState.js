import { createEmitter } from './emitter.js';

export function createFakeAppState() {
  const changes = createEmitter();
  let isForeground = true;

  return {
    isForeground: () => isForeground,
    onChange: changes.subscribe,

    setForeground(nextIsForeground) {
      isForeground = nextIsForeground;
      changes.emit(isForeground);
    },
    resetProcessState: changes.removeListeners,
  };
}
