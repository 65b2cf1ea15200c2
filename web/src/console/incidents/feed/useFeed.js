import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { fetchQueryKey } from '../../api/queryClient.js';
import { useIncidentAction, useIncidentKey, useIncidentQuery } from '../incidentQueries.js';
import { usePausedItems } from '../usePausedItems.js';

export const FEED_PAGE_SIZE = 50;
const RECEIPT_INTERVAL_MS = 500;

/** Returns the cursor of the page after `entries`, or null if they are the last. */
function getNextCursor(entries) {
  const pageEntries = entries.filter(({ isPinned }) => !isPinned);
  const lastEntry = pageEntries.at(-1);
  return pageEntries.length < FEED_PAGE_SIZE
    ? null
    : { before: lastEntry.createdAt, beforeId: lastEntry.id };
}

/** Polls the newest page. The older ones continue the list as it was when `isPaused` began. */
export function useFeed(filters, isPaused) {
  const parameters = { ...filters, limit: FEED_PAGE_SIZE };
  const query = useIncidentQuery('feed', parameters);
  const { shownItems, newItems, showNewItems } = usePausedItems(query.data ?? [], isPaused);
  const cursor = getNextCursor(shownItems);
  const olderQuery = useInfiniteQuery({
    queryKey: useIncidentKey('feed', { ...parameters, before: null, ...cursor }),
    queryFn: ({ queryKey, pageParam }) => fetchQueryKey([...queryKey, pageParam]),
    initialPageParam: {},
    getNextPageParam: getNextCursor,
    enabled: false,
    gcTime: 0,
  });
  // A tip that was pinned is also on an older page once it is read.
  const shownIds = new Set(shownItems.map(({ id }) => id));
  const olderEntries = olderQuery.data?.pages.flat().filter(({ id }) => !shownIds.has(id)) ?? [];

  function loadOlderEntries() {
    if (olderQuery.data ? olderQuery.hasNextPage : cursor) {
      olderQuery.fetchNextPage({ cancelRefetch: false });
    }
  }

  return {
    query,
    entries: [...shownItems, ...olderEntries],
    newCount: newItems.filter((entry) => entry.isPinned || !(entry.createdAt < cursor?.before))
      .length,
    showNewEntries: showNewItems,
    loadOlderEntries,
    olderError: olderQuery.error,
  };
}

/** Returns `reportRead(entry)`, whose calls are sent in batches, and the ids that the server took. */
export function useReadReceipts() {
  const mutation = useIncidentAction('read-receipts');
  const [pendingEntries, setPendingEntries] = useState([]);
  const [readIds, setReadIds] = useState(() => new Set());
  const hasPendingEntries = pendingEntries.length > 0;

  const sendReceipts = useEffectEvent(() => {
    const ids = pendingEntries.map(({ id }) => id);
    const tipIds = pendingEntries.filter(({ type }) => type === 'tip').map(({ id }) => id);
    const handleSuccess = () => {
      setReadIds((currentIds) => new Set([...currentIds, ...ids]));
      setPendingEntries((entries) => entries.filter(({ id }) => !ids.includes(id)));
    };
    if (!mutation.isPending) {
      mutation.mutate(
        { tipIds, messageIds: ids.filter((id) => !tipIds.includes(id)) },
        { onSuccess: handleSuccess }
      );
    }
  });

  useEffect(() => {
    const timer = hasPendingEntries && setInterval(() => sendReceipts(), RECEIPT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasPendingEntries]);

  const reportRead = useCallback(
    (entry) => setPendingEntries((entries) => [...entries, entry]),
    []
  );
  return { readIds, reportRead };
}
