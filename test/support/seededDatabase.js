// DROP DATABASE waits for a checkpoint, which takes seconds with fsync on. So a test's database is
// renamed as idle afterwards, and the next test, in any process, restores its seed and reuses it.
import pg from 'pg';

import { createDatabaseHandle, createTestDatabase } from './database.js';
import { createTemplateIfMissing, listDatabaseNames, TEMPLATE_NAME } from './templateDatabase.js';
import { waitUntil } from './waitUntil.js';
import { administerDatabase, DEV_DATABASE_URL, terminateConnections } from '../../dev/databases.js';
import { getConnectionOptions } from '../../server/src/infrastructure/database/pool.js';

const IDLE_PREFIX = `${TEMPLATE_NAME}_idle_`;
const UNKNOWN_DATABASE_SQLSTATE = '3D000';
const ASSERT_FAILURE_SQLSTATE = 'P0004';

function ignoreUnknownDatabase(error) {
  if (error.code !== UNKNOWN_DATABASE_SQLSTATE) {
    throw error;
  }
  return null;
}

/** Renames an idle database to `name`, and resolves to whether there was one. */
async function claimIdleDatabase(client, name) {
  for (const idleName of await listDatabaseNames(client, IDLE_PREFIX)) {
    // Of processes that rename the same database, only the first finds it.
    if (
      await client
        .query(`ALTER DATABASE ${idleName} RENAME TO ${name}`)
        .catch(ignoreUnknownDatabase)
    ) {
      return true;
    }
  }
  return false;
}

async function markDatabaseIdle(client, name) {
  await waitUntil(async () => (await terminateConnections(client, name)) === 0);
  await client.query(`ALTER DATABASE ${name} RENAME TO ${IDLE_PREFIX}${name.split('_').at(-1)}`);
}

async function restoreSeed(databaseUrl) {
  const client = new pg.Client(getConnectionOptions(databaseUrl));
  await client.connect();
  await client.query('CALL restore_seed()').finally(() => client.end());
}

/** Resolves to null if no database is idle, or if `restore_seed()` refuses the one that was. */
async function reuseIdleDatabase() {
  const database = createDatabaseHandle();
  if (!(await administerDatabase(database.url, claimIdleDatabase))) {
    return null;
  }
  try {
    await restoreSeed(database.url);
    return database;
  } catch (error) {
    await database.drop();
    if (error.code !== ASSERT_FAILURE_SQLSTATE) {
      throw error;
    }
    return null;
  }
}

async function copyTemplate() {
  await administerDatabase(DEV_DATABASE_URL, createTemplateIfMissing);
  return createTestDatabase(TEMPLATE_NAME);
}

/**
 * Resolves to the `{url, recycle}` of a migrated database with the demo district's settings,
 * campuses, contacts and staff users. The caller has it alone until it calls `recycle()`.
 */
export async function acquireSeededDatabase() {
  const { url } = (await reuseIdleDatabase()) ?? (await copyTemplate());
  return { url, recycle: () => administerDatabase(url, markDatabaseIdle) };
}
