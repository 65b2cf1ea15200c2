import assert from 'node:assert/strict';
import { test } from 'node:test';

import { queuePushRetry } from '../../../server/src/channels/push/service.js';
import { runTransaction } from '../../../server/src/infrastructure/database/pool.js';
import { queryRows } from '../../../server/src/infrastructure/database/rows.js';
import { startFileServer } from '../../support/hooks.js';

const { context, pool } = await startFileServer();

test('retries wait 1, 3 and 9 seconds', async () => {
  const jobs = await runTransaction(pool, async (client) => {
    for (const attemptIndex of [0, 1, 2, 3]) {
      await queuePushRetry(context, client, { data: { attemptIndex } });
    }
    return queryRows(
      client,
      'DELETE FROM pgboss.job RETURNING extract(epoch FROM start_after - created_on)::int AS delay_s'
    );
  });

  assert.deepEqual(jobs.map(({ delayS }) => delayS).sort(), [1, 3, 9]);
});
