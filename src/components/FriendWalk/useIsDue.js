import { SECOND_MS } from '@quadlight/common/time.js';
import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { walkAtom } from '../../state/atoms/walks.js';
import { useNow } from '../hooks/useNow.js';

/** Tells whether `getDelayMs(walk, nowMs)` has run out. A point alone does not re-render it. */
export function useIsDue(getDelayMs) {
  const nowMs = useNow(SECOND_MS);
  const isDueAtom = useMemo(
    () => atom((get) => get(walkAtom) !== null && getDelayMs(get(walkAtom), nowMs) <= 0),
    [getDelayMs, nowMs]
  );
  return useAtomValue(isDueAtom);
}
