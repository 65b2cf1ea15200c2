import { randomBytes } from 'node:crypto';

import {
  administerDatabase,
  DEV_DATABASE_URL,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/databases.js';

/** Creates a database on the server of DATABASE_URL: an empty one, or a copy of `templateName`. */
export async function createTestDatabase(templateName = 'template1') {
  const name = `quadlight_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(DEV_DATABASE_URL, name);
  await administerDatabase(url, (client) =>
    client.query(`CREATE DATABASE ${name} TEMPLATE ${templateName}`)
  );
  return { name, url, drop: () => dropDatabase(url) };
}

/** Resolves to `runCalls()`, during which every query of `table` waits. */
export async function runWithLockedTable(pool, table, runCalls) {
  const lockHolder = await pool.connect();
  await lockHolder.query(`BEGIN; LOCK TABLE ${table}`);
  return runCalls().finally(() => lockHolder.release(true));
}

/** Returns the tables, in any schema, that have a row whose text form contains `text`. */
export async function listTablesContaining(pool, text) {
  const { rows: tables } = await pool.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY 1`
  );
  const tableNames = [];
  for (const { name } of tables) {
    const sql = `SELECT FROM ${name} AS record WHERE strpos(record::text, $1) > 0`;
    if ((await pool.query(sql, [text])).rowCount > 0) {
      tableNames.push(name);
    }
  }
  return tableNames;
}
