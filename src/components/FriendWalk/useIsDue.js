import { SECOND_MS } from '@quadlight/common/time.js';
import { useStore } from 'jotai';
import { useCallback, useSyncExternalStore } from 'react';

import { walkAtom } from '../../state/walks/atoms.js';

/** Returns whether `getDelayMs(walk, nowMs)` is at most 0. Re-renders only when that changes. */
export function useIsDue(getDelayMs) {
  const store = useStore();
  const subscribe = useCallback(
    (listener) => {
      const interval = setInterval(listener, SECOND_MS);
      const unsubscribe = store.sub(walkAtom, listener);
      return () => {
        clearInterval(interval);
        unsubscribe();
      };
    },
    [store]
  );

  return useSyncExternalStore(subscribe, () => {
    const walk = store.get(walkAtom);
    return walk !== null && getDelayMs(walk, Date.now()) <= 0;
  });
}
