import { runner } from 'node-pg-migrate';
import { fileURLToPath } from 'node:url';
import pg from 'pg';

import { getConnectionOptions } from './pool.js';
import { requireWritable } from './validatingPool.js';
import { ConfigError } from '../config.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../../migrations', import.meta.url));

function throwConnectionError(error) {
  throw new ConfigError(`Cannot connect to DATABASE_URL: ${error.message || error.code}`);
}

/** Applies the pending migrations. Of processes that start together, one migrates and the rest wait. */
export async function migrateDatabase(databaseUrl) {
  const client = new pg.Client({ ...getConnectionOptions(databaseUrl), query_timeout: 0 });
  await client.connect().catch(throwConnectionError);
  try {
    await requireWritable(client).catch(throwConnectionError);
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
  } finally {
    await client.end();
  }
}
