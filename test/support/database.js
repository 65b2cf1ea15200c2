import { randomBytes } from 'node:crypto';

import {
  createDatabaseIfMissing,
  DEV_DATABASE_URL,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/databases.js';

/** Creates an empty database on the PostgreSQL server of DATABASE_URL. */
export async function createTestDatabase() {
  const name = `quadlight_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(DEV_DATABASE_URL, name);
  await createDatabaseIfMissing(url);
  return { url, drop: () => dropDatabase(url) };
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
