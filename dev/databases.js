import pg from 'pg';

import { ConfigError } from '../server/src/infrastructure/config.js';
import { getConnectionOptions } from '../server/src/infrastructure/database/pool.js';

export const DEV_DATABASE_URL = process.env.DATABASE_URL || 'postgres://localhost/quadlight_dev';

export function replaceDatabaseName(databaseUrl, name) {
  return Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;
}

/** Calls `callback(client, name)` on the maintenance database of the server at `databaseUrl`. */
export async function administerDatabase(databaseUrl, callback) {
  const { host, pathname } = new URL(databaseUrl);
  const client = new pg.Client(getConnectionOptions(replaceDatabaseName(databaseUrl, 'postgres')));
  await client.connect().catch((error) => {
    throw new ConfigError(
      `Cannot use PostgreSQL at ${host} (${error.message || error.code}): start it, or set DATABASE_URL.`
    );
  });
  try {
    return await callback(client, decodeURIComponent(pathname.slice(1)));
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl) {
  return administerDatabase(databaseUrl, async (client, name) => {
    // Dev servers can start together. The lock ends with the connection.
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [name]);
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) {
      await client.query(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
    }
  });
}

/** Ends the role's connections to the database `name`, and resolves to how many there were. */
export async function terminateConnections(client, name) {
  const { rowCount } = await client.query(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = user',
    [name]
  );
  return rowCount;
}

export function dropDatabase(databaseUrl) {
  return administerDatabase(databaseUrl, async (client, name) => {
    // WITH (FORCE) fails during an autovacuum unless the role is a superuser.
    await terminateConnections(client, name);
    await client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`);
  });
}
