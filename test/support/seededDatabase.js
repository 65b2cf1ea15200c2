// Copying and dropping a database, and connecting to it, cost more than most tests. So a process
// locks a copy of the template until it exits, keeps its connections, and restores the seed each time.
import { createTemplateIfMissing, listDatabaseNames, TEMPLATE_NAME } from './templateDatabase.js';
import { waitUntil } from './waitUntil.js';
import {
  administerDatabase,
  DEV_DATABASE_URL,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/databases.js';
import { createPool } from '../../server/src/infrastructure/database/pool.js';

const PERSISTENT_APPLICATION_NAME = 'quadlight-test';

const idleCopies = [];
const lockPool = createPersistentPool(replaceDatabaseName(DEV_DATABASE_URL, 'postgres'), 1);
let nextCopyIndex = 0;

/** Creates a pool that stays open between tests, and does not keep the process alive. */
function createPersistentPool(databaseUrl, poolSize) {
  const url = new URL(databaseUrl);
  url.searchParams.set('application_name', PERSISTENT_APPLICATION_NAME);
  const pool = createPool(url.href, console, poolSize);
  pool.options.allowExitOnIdle = true;
  return pool;
}

/** Returns a view of `pool` whose `end()` refuses further queries, and closes no connection. */
function createPoolView(pool) {
  let isEnded = false;
  const callPool = async (methodName, parameters) => {
    if (isEnded) {
      throw new Error(`${methodName}() was called after end()`);
    }
    return pool[methodName](...parameters);
  };
  return {
    query: (...parameters) => callPool('query', parameters),
    connect: () => callPool('connect', []),
    get totalCount() {
      return pool.totalCount;
    },
    get waitingCount() {
      return pool.waitingCount;
    },
    end() {
      isEnded = true;
      return waitUntil(() => pool.idleCount === pool.totalCount && pool.waitingCount === 0);
    },
  };
}

/** Resolves to the name of a copy that no other process has locked. The copy may not exist yet. */
async function lockCopyName() {
  const name = `${TEMPLATE_NAME}_${nextCopyIndex}`;
  nextCopyIndex += 1;
  const sql = 'SELECT pg_try_advisory_lock(hashtext($1)) AS is_locked';
  const { rows } = await lockPool.query(sql, [name]);
  return rows[0].is_locked ? name : lockCopyName();
}

async function openCopy(url) {
  await administerDatabase(url, async (client, name) => {
    if (!(await listDatabaseNames(client, name)).includes(name)) {
      await createTemplateIfMissing(client);
      await client.query(`CREATE DATABASE ${name} TEMPLATE ${TEMPLATE_NAME}`);
    }
  });
  return { url, restorePool: createPersistentPool(url, 1), serverPools: [] };
}

/** Ends the connections that the last test's processes left, whose writes could follow a restore. */
async function terminateOtherConnections(pool) {
  const { rowCount } = await pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND usename = user AND application_name <> $1`,
    [PERSISTENT_APPLICATION_NAME]
  );
  return rowCount;
}

/**
 * Resolves to `copy` with only the seed in it. If that fails, as after a test changed its schema or
 * left it read-only, it resolves to a new copy.
 */
async function restoreCopy(copy) {
  const { url, restorePool, serverPools } = copy;
  try {
    await waitUntil(async () => (await terminateOtherConnections(restorePool)) === 0);
    await restorePool.query('CALL restore_seed()');
    return copy;
  } catch {
    await Promise.all([restorePool, ...serverPools].map((pool) => pool.end()));
    await dropDatabase(url);
    return openCopy(url);
  }
}

/**
 * Resolves to the `{url, createPool, release}` of a migrated database with the demo district's
 * settings, campuses, contacts and staff users. The caller has it alone until it calls `release()`.
 * `createPool` replaces the server's service of that name with one that reuses connections.
 */
export async function acquireSeededDatabase() {
  const copy = await restoreCopy(
    idleCopies.pop() ??
      (await openCopy(replaceDatabaseName(DEV_DATABASE_URL, await lockCopyName())))
  );
  let poolCount = 0;

  function reusePool(databaseUrl, logger, poolSize) {
    const index = poolCount;
    poolCount += 1;
    copy.serverPools[index] ??= createPersistentPool(databaseUrl, poolSize);
    return createPoolView(copy.serverPools[index]);
  }

  return { url: copy.url, createPool: reusePool, release: () => idleCopies.push(copy) };
}
