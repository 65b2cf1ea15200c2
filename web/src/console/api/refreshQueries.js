import { hashKey } from '@tanstack/react-query';

import { queryClient } from './queryClient.js';

const REFETCH_GAP_MS = 300;

const refreshesByKeyHash = new Map();

// The server writes an audit entry for each fetch of a `meta.isAudited` query, so none is refetched
// automatically.
function isUnaudited(query) {
  return !query.meta?.isAudited;
}

/**
 * Refetches the queries under `queryKey`. A burst of calls makes one request at a time, and the
 * last request always starts after the last call.
 */
export async function refreshQueries(queryKey = []) {
  if (!queryClient.getQueryCache().find({ queryKey, exact: false })) {
    return;
  }
  const keyHash = hashKey(queryKey);
  if (refreshesByKeyHash.has(keyHash)) {
    refreshesByKeyHash.get(keyHash).isDue = true;
    return;
  }
  const refresh = { isDue: true };
  const filters = { queryKey, predicate: isUnaudited };
  refreshesByKeyHash.set(keyHash, refresh);
  while (refresh.isDue) {
    // A fetch that is already in flight may return data from before the change, so one more follows
    // it.
    refresh.isDue = queryClient.isFetching(filters) > 0;
    await queryClient.invalidateQueries(filters, { cancelRefetch: false });
    await new Promise((resolve) => setTimeout(resolve, REFETCH_GAP_MS));
  }
  refreshesByKeyHash.delete(keyHash);
}
