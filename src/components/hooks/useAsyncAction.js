import { useStore } from 'jotai';
import { useState } from 'react';

/** Returns `[runAction, isRunning]`. `runAction(...args)` calls `action(store, ...args)`. */
export function useAsyncAction(action) {
  const store = useStore();
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...args) {
    setIsRunning(true);
    try {
      return await action(store, ...args);
    } finally {
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
