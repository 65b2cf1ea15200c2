import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startTestCluster } from '../../support/cluster.js';
import { startForEachTest } from '../../support/hooks.js';
import { postSafetyTimer } from '../../support/records.js';
import { waitUntil } from '../../support/waitUntil.js';

const cluster = startForEachTest(startTestCluster);

async function countRows(sql) {
  return (await cluster.pool.query(sql)).rowCount;
}

async function startTimer(server) {
  await postSafetyTimer(await server.registerDevice());
}

/**
 * Makes every timer overdue, and waits until `processCount` processes have each stored a help
 * request that they cannot commit. Resolves to a function that unblocks them.
 */
async function startBlockedExpiry(processCount) {
  const lockHolder = await cluster.pool.connect();
  await lockHolder.query('BEGIN; LOCK TABLE safety_timer_points IN SHARE MODE');
  await cluster.pool.query("UPDATE safety_timers SET due_at = now() - interval '2 minutes'");
  const blockedLocksSql = `SELECT FROM pg_locks JOIN pg_database ON pg_database.oid = database
    WHERE datname = current_database() AND relation = 'safety_timer_points'::regclass AND NOT granted`;
  await waitUntil(async () => (await countRows(blockedLocksSql)) === processCount);
  return () => lockHolder.release(true);
}

/** Waits until no timer is running, and resolves to the `requestCount` of each queued request. */
async function waitForRequestCounts({ dispatcher }) {
  await waitUntil(
    async () => (await countRows("SELECT FROM safety_timers WHERE state = 'running'")) === 0
  );
  const { body: helpRequests } = await dispatcher.get('/staff/help-requests');
  return helpRequests.map(({ requestCount }) => requestCount);
}

test('two processes raise one request for each overdue timer', async () => {
  const [server] = await Promise.all([cluster.startProcess(), cluster.startProcess()]);
  await Promise.all([startTimer(server), startTimer(server), startTimer(server)]);
  const unblockExpiry = await startBlockedExpiry(2);

  unblockExpiry();

  assert.deepEqual(await waitForRequestCounts(server), [1, 1, 1]);
});

test('after SIGKILL in an expiry, the next process raises one request', async () => {
  const killedServer = await cluster.startProcess();
  await startTimer(killedServer);
  const unblockExpiry = await startBlockedExpiry(1);

  await killedServer.stop('SIGKILL');
  unblockExpiry();

  assert.deepEqual(await waitForRequestCounts(await cluster.startProcess()), [1]);
});
