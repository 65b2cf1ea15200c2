import { SECOND_MS } from '@quadlight/common/time.js';
import { useStore } from 'jotai';
import { useEffect, useState } from 'react';

import { isForegroundAtom } from '../../state/device/atoms.js';

/** Returns the time in epoch milliseconds, updated every `intervalMs` and on each foreground. */
export function useNow(intervalMs = 10 * SECOND_MS) {
  const store = useStore();
  const [now, setNow] = useState(() => Date.now());

  useEffect(() => {
    const updateNow = () => setNow(Date.now());
    const interval = setInterval(updateNow, intervalMs);
    const unsubscribe = store.sub(isForegroundAtom, updateNow);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [store, intervalMs]);

  return now;
}
