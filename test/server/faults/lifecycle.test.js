import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';

import { createPool } from '../../../server/src/infrastructure/database/pool.js';
import { startTestCluster } from '../../support/cluster.js';
import { createTestDatabase } from '../../support/database.js';
import { startForEachTest } from '../../support/hooks.js';
import { postAlert, postHelpRequest, postTip } from '../../support/records.js';
import { insertDevices } from '../../support/seed.js';
import { waitUntil } from '../../support/waitUntil.js';

const cluster = startForEachTest(startTestCluster);

async function getAcceptedCount(server, alert) {
  return (await server.dispatcher.get(`/staff/alerts/${alert.id}`)).body.delivery.pushAcceptedCount;
}

test('a missing setting stops the start and is named', async () => {
  await assert.rejects(
    cluster.startProcess({ SMTP_URL: '' }),
    /code 1: Invalid configuration. SMTP_URL/
  );
});

test('simultaneous starts apply each migration once', async (context) => {
  const database = await createTestDatabase();
  const pool = createPool(database.url, console);
  context.after(() => pool.end().then(database.drop));

  await Promise.all([1, 2, 3].map(() => cluster.startProcess({ DATABASE_URL: database.url })));

  assert.equal(
    (await pool.query('SELECT FROM migrations')).rowCount,
    (await readdir('server/migrations')).length
  );
});

test('after SIGKILL in a fan-out, each device is pushed and only batches in flight repeat', async () => {
  const { relay, pool } = cluster;
  const deviceCount = 30_000;
  const answeredRequestCount = 20;
  const inFlightTokenCount = 16 * 500;
  await insertDevices(pool, deviceCount);
  relay.beforeResponse = () =>
    relay.notifications.length > answeredRequestCount && new Promise(() => {});
  const killedServer = await cluster.startProcess();
  const { body: alert } = await postAlert(killedServer.dispatcher);
  await waitUntil(
    async () =>
      (await getAcceptedCount(killedServer, alert)) > 0 &&
      relay.notifications.length > answeredRequestCount
  );

  await killedServer.stop('SIGKILL');
  // Expires the 15 s leases of the killed process.
  await pool.query("UPDATE pgboss.job SET started_on = started_on - interval '15 s'");
  relay.beforeResponse = () => {};
  const server = await cluster.startProcess();
  await waitUntil(async () => (await getAcceptedCount(server, alert)) === deviceCount, {
    timeoutMs: 30_000,
  });

  const tokens = relay.listTokens(alert.id);
  assert.equal(new Set(tokens).size, deviceCount);
  assert.ok(tokens.length <= deviceCount + inFlightTokenCount);
});

test('SIGTERM finishes the request in progress', async () => {
  const server = await cluster.startProcess();
  const lockHolder = await cluster.pool.connect();
  await lockHolder.query('BEGIN; LOCK TABLE tip_notes');
  const { body: tip } = await postTip(server.visitor, { anonymous: true });
  const response = server.dispatcher.post(`/staff/tips/${tip.id}/notes`, { note: 'Checked' });
  await waitUntil(
    async () =>
      (
        await cluster.pool.query(
          "SELECT FROM pg_locks WHERE relation = 'tip_notes'::regclass AND NOT granted"
        )
      ).rowCount
  );

  const exit = server.stop('SIGTERM');
  await waitUntil(() =>
    server.visitor.get('/healthz').then(
      ({ status }) => status === 503,
      () => true
    )
  );
  lockHolder.release(true);

  assert.deepEqual([(await response).status, await exit], [200, 0]);
});

test('an escalation survives a restart', async () => {
  const killedServer = await cluster.startProcess();
  await postHelpRequest(await killedServer.registerDevice());
  await killedServer.stop('SIGKILL');
  await cluster.pool.query(
    "UPDATE help_requests SET escalation_due_at = escalation_due_at - interval '30 s'"
  );

  await cluster.startProcess();

  assert.match((await waitUntil(() => cluster.mails[0])).subject, /1 unacknowledged help request/);
});
