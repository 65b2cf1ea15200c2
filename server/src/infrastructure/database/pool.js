import { userInfo } from 'node:os';
import pg from 'pg';

import { ValidatingPool } from './validatingPool.js';
import { createUnavailableError } from '../errors.js';

// SQLSTATE classes: connection, transaction rollback, insufficient resources, operator intervention;
// and the codes for a read-only standby and an idle transaction's timeout.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57|25006|25P03)/;
const READ_ONLY_SQLSTATE = '25006';

// pg takes its default from $USER, which a service manager can leave unset.
pg.defaults.user ??= userInfo().username;

export function getConnectionOptions(databaseUrl) {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    query_timeout: 20_000,
    keepAlive: true,
    // The system default is two hours, which is longer than a firewall keeps an idle connection.
    keepAliveInitialDelayMillis: 10_000,
  };
}

export function createPool(databaseUrl, logger, poolSize = 8) {
  const pool = new ValidatingPool({
    ...getConnectionOptions(databaseUrl),
    max: poolSize,
    // Statements that one client starts together, as in Promise.all, share a round trip and run in
    // order.
    pipeline: true,
    idleTimeoutMillis: 0,
    // Releases the row locks of a process that lost its connection in mid-transaction.
    idle_in_transaction_session_timeout: 20_000,
  });
  pool.on('error', (error) => logger.warn({ err: error }, 'Idle database connection failed'));
  // A checked-out client's failure rejects its query; without a listener it also ends the process.
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

/** Rethrows `error` from pg, as a 503 unless PostgreSQL refused the statement itself. */
export function throwDatabaseError(error) {
  if (error instanceof pg.DatabaseError && !TRANSIENT_SQLSTATE_PATTERN.test(error.code)) {
    throw error;
  }
  throw Object.assign(createUnavailableError(), { cause: error });
}

/** Runs one statement on `database`, which is a pool or a transaction's client. */
export function runQuery(database, sql, parameters) {
  return database.query(sql, parameters).catch(throwDatabaseError);
}

/** Runs `callback(client)` in a transaction and resolves to its result after the commit. */
export async function runTransaction(pool, callback) {
  const client = await pool.connect().catch(throwDatabaseError);
  try {
    await runQuery(client, 'BEGIN');
    const result = await callback(client);
    await runQuery(client, 'COMMIT');
    client.release();
    return result;
  } catch (error) {
    // A truthy argument makes release() close the connection.
    const isReadOnly = error.cause?.code === READ_ONLY_SQLSTATE;
    await client.query('ROLLBACK').then(
      () => client.release(isReadOnly),
      (rollbackError) => client.release(rollbackError)
    );
    throw error;
  }
}
