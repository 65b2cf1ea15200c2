import { runner } from 'node-pg-migrate';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import pg from 'pg';

import { listMailResults } from '../../../server/src/alerts/mails/queries.js';
import { insertRow } from '../../../server/src/infrastructure/database/rows.js';
import { lockAccountLink } from '../../../server/src/staff/accountLinks/queries.js';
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

await applyMigrations(FIRST_RELEASE_MIGRATION_COUNT);
await insertFirstReleaseRows();
await applyMigrations(Infinity);

test('a link that was mailed before the upgrade still works', async () => {
  assert.equal((await lockAccountLink(client, 'mailed', new Date())).email, 'sam@example.edu');
});

test('an alert from before the upgrade claims no mail result', async () => {
  const [{ mails }] = await listMailResults(client, [ALERT_ID]);

  assert.deepEqual(mails, [{ address: 'north@example.edu', state: 'unknown', error: null }]);
});
