import { useQuery } from '@tanstack/react-query';

import { HELP_REQUESTS_PATH } from './helpRequestText.js';

/**
 * Returns the request `requestId`: its live row in `helpRequests` while it has one, over its fetched
 * record, which adds the trail, the responders and the phone's history.
 */
export function useSelectedRequest(helpRequests, requestId) {
  const { data, error, isError, refetch } = useQuery({
    queryKey: [HELP_REQUESTS_PATH, requestId],
    enabled: Boolean(requestId),
  });
  const liveRow = helpRequests.find(({ id }) => id === requestId);
  return { data: liveRow ? { ...data, ...liveRow } : data, error, isError, refetch };
}
