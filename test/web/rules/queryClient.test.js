import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';

import { queryClient, STATUS_KEY } from '../../../web/src/console/api/queryClient.js';

function failQuery(queryKey, status) {
  const error = Object.assign(new Error(`The request failed with status ${status}`), { status });
  return queryClient.prefetchQuery({
    queryKey,
    queryFn: () => Promise.reject(error),
    retry: false,
  });
}

beforeEach(() => queryClient.setQueryData(STATUS_KEY, {}));
afterEach(() => queryClient.clear());

test('a server error invalidates the server status', async () => {
  await failQuery(['/staff/tips'], 503);

  assert.equal(queryClient.getQueryState(STATUS_KEY).isInvalidated, true);
});

test('a client error leaves the server status valid', async () => {
  await failQuery(['/staff/tips'], 400);

  assert.equal(queryClient.getQueryState(STATUS_KEY).isInvalidated, false);
});
