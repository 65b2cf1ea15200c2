import { MINUTE_MS } from '@quadlight/common/time.js';
import { useAtomValue, useStore } from 'jotai';
import { useEffect, useState } from 'react';

import { refreshResource } from '../../state/directory/actions.js';
import { DIRECTORY_RESOURCES } from '../../state/directory/atoms.js';
import { districtAtom } from '../../state/directory/selectors.js';
import { useIsScreenVisible } from '../hooks/useIsScreenVisible.js';
import { useNow } from '../hooks/useNow.js';

/**
 * Returns 'open', 'closed' or 'unknown'. The stored `isOfficeOpen` ages without any event, so it
 * counts only once the server has confirmed it, and is revalidated each minute.
 */
export function useOfficeStatus() {
  const store = useStore();
  const district = useAtomValue(districtAtom);
  const syncStatus = useAtomValue(DIRECTORY_RESOURCES.district.statusAtom);
  const isVisible = useIsScreenVisible();
  const now = useNow(MINUTE_MS);
  const [hasRevalidated, setHasRevalidated] = useState(false);

  useEffect(() => {
    if (isVisible) {
      refreshResource(store, 'district').then(() => setHasRevalidated(true));
    }
  }, [store, isVisible, now]);
  // Hours can pass in the background.
  useEffect(() => () => setHasRevalidated(false), [isVisible]);

  if (!hasRevalidated || syncStatus !== 'succeeded' || !district) {
    return 'unknown';
  }
  return district.isOfficeOpen ? 'open' : 'closed';
}
