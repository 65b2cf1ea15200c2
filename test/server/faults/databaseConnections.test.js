import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  createPool,
  runQuery,
  runTransaction,
} from '../../../server/src/infrastructure/database/pool.js';
import { VALIDATE_AFTER_IDLE_MS } from '../../../server/src/infrastructure/database/validatingPool.js';
import {
  publishEvent,
  startEventListener,
} from '../../../server/src/infrastructure/realtime/events.js';
import { createTestDatabase } from '../../support/database.js';
import { startTcpProxy } from '../../support/tcpProxy.js';
import { waitUntil } from '../../support/waitUntil.js';

const POOL_SIZE = 8;
const WRITE_SQL = 'CREATE TEMPORARY TABLE writes () ON COMMIT DROP';

const database = await createTestDatabase();
after(database.drop);

let proxy;
let logger;
let pool;
beforeEach(async (context) => {
  proxy = await startTcpProxy(database.url);
  logger = { warn: context.mock.fn() };
  pool = createPool(proxy.url, logger);
  context.after(() => pool.end().then(proxy.stop));
});

async function dropIdleConnections() {
  const clients = await Promise.all(Array.from({ length: POOL_SIZE }, () => pool.connect()));
  clients.forEach((client) => client.release());
  proxy.dropConnections();
  await sleep(2 * VALIDATE_AFTER_IDLE_MS);
}

test('a read-only connection never joins the pool', async (context) => {
  const url = new URL(database.url);
  url.searchParams.set('options', '-c default_transaction_read_only=on');
  const standbyPool = createPool(url.href, logger);
  context.after(() => standbyPool.end());

  await assert.rejects(runQuery(standbyPool, 'SELECT 1'), { code: 'unavailable' });

  assert.equal(standbyPool.totalCount, 0);
});

test('a connection that refuses a write as read-only leaves the pool', async () => {
  const transaction = runTransaction(pool, async (client) => {
    await client.query('SET TRANSACTION READ ONLY');
    await runQuery(client, WRITE_SQL);
  });

  await assert.rejects(transaction, { code: 'unavailable' });

  assert.equal(pool.totalCount, 0);
});

test('an idle connection that became read-only is replaced', async () => {
  await pool.query('SET default_transaction_read_only = on');
  await sleep(2 * VALIDATE_AFTER_IDLE_MS);

  await assert.doesNotReject(pool.query(WRITE_SQL));
});

test('a caller does not wait for each dropped connection to time out', async () => {
  await dropIdleConnections();
  const idleCounts = [];
  pool.once('remove', () => idleCounts.push(pool.idleCount));

  await pool.query(WRITE_SQL);

  assert.deepEqual(idleCounts, [0]);
});

test('a burst larger than the pool succeeds after its connections are dropped', async () => {
  await dropIdleConnections();

  const transactions = Array.from({ length: 5 * POOL_SIZE }, () =>
    runTransaction(pool, (client) => client.query(WRITE_SQL))
  );

  await assert.doesNotReject(Promise.all(transactions));
});

test('the listener reconnects when a handler fails on a dropped connection', async (context) => {
  const onListening = context.mock.fn();
  const listener = await startEventListener({
    databaseUrl: proxy.url,
    logger,
    status: {},
    onListening,
    async onEvent() {
      proxy.dropConnections();
      throw new Error('The handler lost its connection too');
    },
  });
  const directPool = createPool(database.url, logger);
  context.after(() => Promise.all([listener.stop(), directPool.end()]));

  await publishEvent(directPool, { type: 'sockets:resync' });

  await waitUntil(() => onListening.mock.callCount() === 2);
});
