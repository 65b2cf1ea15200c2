import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { createPool } from '../../../server/src/infrastructure/database/pool.js';
import {
  createReadPipeline,
  MAX_CHECKOUT_AGE_MS,
} from '../../../server/src/infrastructure/database/readPipeline.js';
import { queryRow } from '../../../server/src/infrastructure/database/rows.js';
import { createTestDatabase } from '../../support/database.js';

const database = await createTestDatabase();
after(database.drop);

let pool;
let pipeline;
let nowMs;
beforeEach((context) => {
  nowMs = 0;
  context.mock.method(performance, 'now', () => nowMs);
  pool = createPool(database.url, { warn: () => {} });
  pipeline = createReadPipeline(pool);
  context.after(() => pool.end());
});

async function getBackendId() {
  return (await queryRow(pipeline, 'SELECT pg_backend_pid() AS id')).id;
}

test('reads that overlap share one connection', async () => {
  const backendIds = await Promise.all(Array.from({ length: 20 }, getBackendId));

  assert.equal(new Set(backendIds).size, 1);
});

test('the connection returns to the pool after the last read', async () => {
  await Promise.all([getBackendId(), getBackendId()]);

  assert.deepEqual([pool.totalCount, pool.idleCount], [1, 1]);
});

test('a read does not join a checkout that is too old', async () => {
  const firstRead = getBackendId();
  nowMs = MAX_CHECKOUT_AGE_MS;

  const [firstId, secondId] = await Promise.all([firstRead, getBackendId()]);

  assert.notEqual(firstId, secondId);
});

test('a refused read does not fail the reads behind it', async () => {
  const results = await Promise.allSettled([queryRow(pipeline, 'SELECT 1 / 0'), getBackendId()]);

  assert.deepEqual(
    results.map(({ status }) => status),
    ['rejected', 'fulfilled']
  );
});

test('a connection that was lost is not used again', async () => {
  const lostId = await getBackendId();
  await assert.rejects(queryRow(pipeline, 'SELECT pg_terminate_backend(pg_backend_pid())'), {
    code: 'unavailable',
  });

  assert.notEqual(await getBackendId(), lostId);
});
