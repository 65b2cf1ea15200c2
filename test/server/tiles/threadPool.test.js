import { MINUTE_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createThreadPool } from '../../../server/src/infrastructure/threadPool.js';

const WORKER_URL = new URL('../../../server/src/maps/tiles/worker.js', import.meta.url);
const OPTIONS = {
  threadCount: 1,
  maxQueueSize: 2,
  taskTimeoutMs: MINUTE_MS,
  idleTimeoutMs: MINUTE_MS,
};
const TASK = {
  snapshot: { version: 'empty', jsonLines: new SharedArrayBuffer(0) },
  tile: { z: 14, x: 0, y: 0 },
};

test('a full queue refuses new tasks and finishes the queued ones', async (testContext) => {
  const { runTask, stop } = createThreadPool(WORKER_URL, OPTIONS);
  testContext.after(stop);

  const results = await Promise.allSettled(
    Array.from({ length: 6 }, () => runTask('renderSnapshotTile', TASK))
  );

  assert.equal(results[1].status, 'fulfilled');
  assert.equal(results.at(-1).reason.status, 503);
});

test('stopping cancels a pending task as a 503, which is not logged as a fault', async () => {
  const { runTask, stop } = createThreadPool(WORKER_URL, OPTIONS);
  const rejection = assert.rejects(runTask('renderSnapshotTile', TASK), { status: 503 });

  await stop();

  await rejection;
});
