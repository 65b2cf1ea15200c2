export function createEmitter() {
  const listeners = new Set();
  return {
    /** Returns the function that unsubscribes `listener`. */
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    hasListeners: () => listeners.size > 0,
    removeListeners: () => listeners.clear(),
  };
}
