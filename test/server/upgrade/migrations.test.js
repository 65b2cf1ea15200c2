import { runner } from 'node-pg-migrate';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import pg from 'pg';

import { listDeliveries } from '../../../server/src/alerts/delivery/queries.js';
import { listMailResults } from '../../../server/src/alerts/mails/queries.js';
import { listAlertTemplates } from '../../../server/src/alerts/templates/queries.js';
import { insertRow } from '../../../server/src/infrastructure/database/rows.js';
import { lockAccountLink } from '../../../server/src/staff/accountLinks/queries.js';
import { expectFields } from '../../support/assertions.js';
import { createTestDatabase } from '../../support/database.js';

const FIRST_RELEASE_MIGRATION_COUNT = 9;
const ALERT_ID = randomUUID();

const database = await createTestDatabase();
const client = new pg.Client(database.url);
await client.connect();
after(() => client.end().then(database.drop));

function applyMigrations(count) {
  return runner({
    dbClient: client,
    dir: fileURLToPath(new URL('../../../server/migrations', import.meta.url)),
    migrationsTable: 'migrations',
    direction: 'up',
    count,
    log: () => {},
  });
}

async function insertFirstReleaseRows() {
  const account = { email: 'sam@example.edu', name: 'Sam', role: 'admin' };
  const { id: staffUserId } = await insertRow(client, 'staff_users', account);
  const link = { staffUserId, tokenHash: 'copied', mailTokenHash: 'mailed', expiresAt: 'infinity' };
  await insertRow(client, 'account_links', link);
  await client.query(
    `INSERT INTO alerts (id, kind, mode, severity, clery_category, title, body, campus_ids,
       campus_names, author_id, author_name, target_count, sent_at, expires_at)
     VALUES ($1, 'alert', 'live', 'info', 'general', 'A', 'B', '{}', '{}', $2, 'Sam', 0, now(), now())`,
    [ALERT_ID, staffUserId]
  );
  await insertRow(client, 'alert_mails', { alertId: ALERT_ID, address: 'north@example.edu' });
}

async function insertFirstReleaseDeliveries() {
  await insertRow(client, 'push_batches', {
    alertId: ALERT_ID,
    firstSequenceNumber: 1,
    lastSequenceNumber: 9,
    acceptedCount: 6,
    unregisteredCount: 1,
    retrySequenceNumbers: [8, 9],
  });
  await insertRow(client, 'alert_receipt_totals', { alertId: ALERT_ID, receiptCount: 4 });
}

function editFirstReleaseTemplates() {
  return client.query(`
    UPDATE alert_templates SET translations = jsonb_set(translations, '{es,title}', '"Sismo"')
    WHERE name = 'Earthquake';
    UPDATE alert_templates SET name = 'lockdown' WHERE name = 'Evacuation';
    UPDATE alert_templates SET name = 'Lockdown (2)' WHERE name = 'Shelter in place'`);
}

await applyMigrations(FIRST_RELEASE_MIGRATION_COUNT);
await insertFirstReleaseRows();
await insertFirstReleaseDeliveries();
await editFirstReleaseTemplates();
await applyMigrations(Infinity);

test('a link that was mailed before the upgrade still works', async () => {
  assert.equal((await lockAccountLink(client, 'mailed', new Date())).email, 'sam@example.edu');
});

test('an alert from before the upgrade claims no mail result', async () => {
  const [{ mails }] = await listMailResults(client, [ALERT_ID]);

  assert.deepEqual(mails, [{ address: 'north@example.edu', state: 'unknown', error: null }]);
});

test('an earlier alert keeps its delivery counts', async () => {
  const [delivery] = await listDeliveries(client, [ALERT_ID]);

  expectFields(delivery, { pushAcceptedCount: 6, pushFailedCount: 3, receivedCount: 4 });
});

test('a starter template with only its Spanish edited is not rewritten', async () => {
  const templates = await listAlertTemplates(client);

  assert.match(templates.find(({ name }) => name === 'Earthquake').body, /^Drop, cover/);
});

test('templates with one name get distinct names', async () => {
  const names = (await listAlertTemplates(client)).map(({ name }) => name);

  assert.deepEqual(names.slice(0, 3), ['Lockdown', 'lockdown (2)', 'Lockdown (2) (2)']);
});
