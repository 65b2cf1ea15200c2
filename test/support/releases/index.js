// Each directory holds what that release stored, at one moment: `pg_dump --inserts` of its database
// and the storage of two phones. If a test of them fails, add a migration: never edit these files.
import { readFile } from 'node:fs/promises';
import pg from 'pg';

import { getConnectionOptions } from '../../../server/src/infrastructure/database/pool.js';

function readReleaseFile(version, fileName) {
  return readFile(new URL(`${version}/${fileName}`, import.meta.url), 'utf8');
}

/** Restores the dump of release `version` into an empty database, and resolves to its time. */
export async function restoreReleaseDump(databaseUrl, version) {
  const { capturedAt } = JSON.parse(await readReleaseFile(version, 'phones.json'));
  const client = new pg.Client(getConnectionOptions(databaseUrl));
  await client.connect();
  try {
    await client.query(await readReleaseFile(version, 'database.sql'));
    // pg-boss discards old jobs by PostgreSQL's clock, which a test cannot set back.
    await client.query('UPDATE pgboss.job SET keep_until = keep_until + (now() - $1)', [
      capturedAt,
    ]);
  } finally {
    await client.end();
  }
  return new Date(capturedAt);
}
