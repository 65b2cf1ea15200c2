import { MINUTE_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createThreadPool } from '../../../server/src/threads/threadPool.js';

const WORKER_URL = new URL('../../../server/src/tiles/worker.js', import.meta.url);
const TASK = {
  snapshot: { version: 'empty', jsonLines: new SharedArrayBuffer(0) },
  tile: { z: 14, x: 0, y: 0 },
};

test('a full queue refuses new tasks and finishes the queued ones', async (testContext) => {
  const { runTask, stop } = createThreadPool(WORKER_URL, {
    threadCount: 1,
    maxQueueSize: 2,
    taskTimeoutMs: MINUTE_MS,
    idleTimeoutMs: MINUTE_MS,
  });
  testContext.after(stop);

  const results = await Promise.allSettled(
    Array.from({ length: 6 }, () => runTask('renderSnapshotTile', TASK))
  );

  assert.equal(results[1].status, 'fulfilled');
  assert.equal(results.at(-1).reason.status, 503);
});
