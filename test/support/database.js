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
