import { SECOND_MS } from '@quadlight/common/time.js';
import { focusManager, MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { sendRequest } from '../../ui/request.js';

export const SESSION_KEY = ['/staff/session'];
export const STATUS_KEY = ['/staff/status'];

/**
 * Converts a query key to its URL: strings are path segments and objects are query parameters, so
 * `['/staff/tips', id, {limit: 5}]` is `/staff/tips/<id>?limit=5`. Empty parameters are left out.
 */
export function createUrl(queryKey) {
  const [basePath, ...segments] = queryKey.filter((part) => typeof part === 'string');
  const parameters = Object.assign({}, ...queryKey.filter((part) => typeof part === 'object'));
  const search = new URLSearchParams(Object.entries(parameters).filter(([, value]) => value));
  const path = [basePath, ...segments.map(encodeURIComponent)].join('/');
  return search.size > 0 ? `${path}?${search}` : path;
}

export function fetchQueryKey(queryKey) {
  return sendRequest(createUrl(queryKey));
}

/** Tells whether the server may have processed the request, or may accept it when repeated. */
export function isTransientError(error) {
  return error.status === 0 || error.status >= 500;
}

function handleError(error) {
  // Only the server knows the session's state, because the request may predate a sign-in.
  if (error.code === 'unauthorized' || error.code === 'forbidden') {
    queryClient.invalidateQueries({ queryKey: SESSION_KEY });
  }
  // The status query reports an outage on every page, and its next poll can be 15 s away.
  if (isTransientError(error) && queryClient.getQueryState(STATUS_KEY)?.status === 'success') {
    queryClient.invalidateQueries({ queryKey: STATUS_KEY }, { cancelRefetch: false });
  }
}

/** Data stays cached when a refetch fails, unless the server says that its record is deleted. */
function handleQueryError(error, query) {
  handleError(error);
  if (error.code === 'not_found') {
    query.setState({ data: undefined });
  }
}

// TanStack Query pauses polling and retries in a hidden tab, where the alarm must still sound.
focusManager.setFocused(true);

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: handleQueryError }),
  mutationCache: new MutationCache({ onError: handleError }),
  defaultOptions: {
    queries: {
      queryFn: ({ queryKey }) => fetchQueryKey(queryKey),
      networkMode: 'always',
      staleTime: 5 * SECOND_MS,
      retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
    },
    // By default an offline mutation waits, and would send an alert whenever the network returns.
    mutations: { networkMode: 'always' },
  },
});
