import { SECOND_MS } from '@quadlight/common/time.js';
import { useQuery } from '@tanstack/react-query';

import { recordServerTime } from './serverClock.js';
import { fetchQueryKey, STATUS_KEY } from '../api/queryClient.js';

/** Query options for data that must stay current without the socket. */
export const POLLING_OPTIONS = { refetchInterval: 15 * SECOND_MS };

async function fetchStatus({ queryKey }) {
  const status = await fetchQueryKey(queryKey);
  recordServerTime(status.serverTime);
  return status;
}

/** Each poll also extends the session, so that an open console stays signed in. */
export function useServerStatus() {
  return useQuery({ queryKey: STATUS_KEY, queryFn: fetchStatus, ...POLLING_OPTIONS });
}
