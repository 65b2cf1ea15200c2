import { MINUTE_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';

import { createPool } from '../../../server/src/infrastructure/database/pool.js';
import { queryRow } from '../../../server/src/infrastructure/database/rows.js';
import { createJobQueue } from '../../../server/src/infrastructure/jobs/jobQueue.js';
import { RetryJobError } from '../../../server/src/infrastructure/jobs/retryJobError.js';
import { createTestDatabase } from '../../support/database.js';
import { startForEachTest } from '../../support/hooks.js';
import { waitUntil } from '../../support/waitUntil.js';

// Two job queues on one database simulate two processes.
const fixture = startForEachTest(async () => {
  const database = await createTestDatabase();
  const pool = createPool(database.url, console);
  const queues = await Promise.all([1, 2].map(() => createJobQueue({ pool, logger: console })));
  const release = new AbortController();
  return {
    pool,
    released: once(release.signal, 'abort'),
    async runJobs(queueName, jobCount, runJob) {
      await queues[0].enqueueJobs(pool, queueName, Array(jobCount).fill({ data: {} }));
      for (const queue of queues) {
        queue.startWorkers(runJob);
        queue.wakeWorker(queueName);
      }
    },
    async stop() {
      release.abort();
      await Promise.all(queues.map((queue) => queue.stop()));
      await pool.end();
      await database.drop();
    },
  };
});

function waitForJob(condition) {
  return waitUntil(() => queryRow(fixture.pool, `SELECT * FROM pgboss.job WHERE ${condition}`));
}

/** Moves each lease's `started_on` back by 10 s, and waits for its renewal. */
async function ageLeases() {
  await waitForJob("state = 'active'");
  await fixture.pool.query("UPDATE pgboss.job SET started_on = started_on - interval '10 s'");
  return waitForJob("started_on > now() - interval '5 s'");
}

test('a job that outlasts its lease duration runs once', async (context) => {
  const runJob = context.mock.fn(() => fixture.released);
  await fixture.runJobs('mail', 1, runJob);

  await ageLeases();
  await ageLeases();

  assert.equal(runJob.mock.callCount(), 1);
});

test('a running job whose lease expired in a database outage runs once', async (context) => {
  const runJob = context.mock.fn(() => fixture.released);
  await fixture.runJobs('mail', 1, runJob);
  await waitForJob("state = 'active'");

  await fixture.pool.query("UPDATE pgboss.job SET state = 'retry', start_after = now() + '10 s'");
  await ageLeases();

  assert.equal(runJob.mock.callCount(), 1);
});

for (const [queueName, concurrency] of [
  ['push', 16],
  ['mail', 3],
]) {
  test(`two processes together run ${concurrency} ${queueName} jobs at once`, async (context) => {
    const runJob = context.mock.fn(() => fixture.released);

    await fixture.runJobs(queueName, 40, runJob);
    await waitUntil(() => runJob.mock.callCount() >= concurrency);
    await waitForJob("started_on > created_on + interval '1 s'");

    assert.equal(runJob.mock.callCount(), concurrency);
  });
}

test('a job that throws RetryJobError is queued again with its delay', async () => {
  await fixture.runJobs('mail', 1, () => {
    throw new RetryJobError(5 * MINUTE_MS);
  });

  const job = await waitForJob("start_after > now() + interval '4 min'");

  assert.equal(job.state, 'created');
});
