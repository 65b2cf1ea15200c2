import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as yieldEventLoop } from 'node:timers/promises';

import { createBatchLoader } from '../../../server/src/infrastructure/database/batchLoader.js';

const INTERVAL_MS = 60_000;

/** Returns a loader on a stopped clock, and the keys of each of its queries. */
function createRecordingLoader(context) {
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const queriedKeys = [];
  async function listRows(keys) {
    queriedKeys.push(keys);
    return keys.map((key) => ({ key }));
  }
  return { queriedKeys, loadRow: createBatchLoader('key', listRows, { intervalMs: INTERVAL_MS }) };
}

test('the first call does not wait for the interval', async (context) => {
  const { loadRow } = createRecordingLoader(context);

  assert.deepEqual(await loadRow('first'), { key: 'first' });
});

test('the calls of the following interval share one query', async (context) => {
  const { loadRow, queriedKeys } = createRecordingLoader(context);
  await loadRow('first');

  loadRow('second');
  await yieldEventLoop();
  const lastLoad = loadRow('third');
  context.mock.timers.tick(INTERVAL_MS);
  await lastLoad;

  assert.deepEqual(queriedKeys, [['first'], ['second', 'third']]);
});
