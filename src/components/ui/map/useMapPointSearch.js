import { createSearchIndex, searchMapPoints } from '@quadlight/common/mapSearch.js';
import { useMemo } from 'react';

import { useMapPointTitle } from './useMapPointTitle.js';

/** Returns those of `mapPoints`, a memoized array, that match `query`. */
export function useMapPointSearch(mapPoints, query) {
  const getTitle = useMapPointTitle();
  const searchIndex = useMemo(() => createSearchIndex(mapPoints, getTitle), [mapPoints, getTitle]);
  return useMemo(() => searchMapPoints(searchIndex, query), [searchIndex, query]);
}
