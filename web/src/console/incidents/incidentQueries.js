import { SECOND_MS } from '@quadlight/common/time.js';
import { useQuery } from '@tanstack/react-query';
import { useParams } from 'react-router';

import { useRecordAction } from '../api/useRecordAction.js';

export const INCIDENTS_PATH = '/staff/incidents';

// The page polls, so that its cost does not grow with the number of answers and positions.
const POLL_INTERVAL_MS = SECOND_MS;

/** Returns the query key of `keyParts` under the incident of the current page. */
export function useIncidentKey(...keyParts) {
  return [INCIDENTS_PATH, useParams().alertId, ...keyParts];
}

export function useIncidentQuery(...keyParts) {
  return useQuery({
    queryKey: useIncidentKey(...keyParts),
    refetchInterval: ({ state }) => state.error?.code !== 'not_found' && POLL_INTERVAL_MS,
    // A paused list would keep showing a cached result.
    gcTime: 0,
  });
}

export function useIncidentAction(action, options) {
  return useRecordAction({ listPath: INCIDENTS_PATH, id: useParams().alertId, action, ...options });
}
