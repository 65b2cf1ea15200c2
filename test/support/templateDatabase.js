// Migrating and seeding cost more than most tests, so they run once, in a template database.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { createTestDatabase } from './database.js';
import { createRestoreProcedure } from './restoreProcedure.js';
import { DEV_DATABASE_URL } from '../../dev/databases.js';
import { seedDistrict, seedStaffUsers } from '../../dev/demo/district.js';
import { closeContext, createContext } from '../../server/src/createServer.js';
import { createServices } from '../../server/src/infrastructure/adapters/createServices.js';
import { parseConfig } from '../../server/src/infrastructure/config.js';

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '../..');
// Everything that the template's content can depend on. A change here gives a new template.
const INPUT_PATHS = [
  'common',
  'dev/demo',
  'dev/logins.js',
  'package-lock.json',
  'server/migrations',
  'server/src',
  'test/support/restoreProcedure.js',
  'test/support/templateDatabase.js',
];
const TEMPLATE_PREFIX = 'quadlight_template_';
// Several checkouts can share one PostgreSQL server, each with its own template.
const MAX_TEMPLATE_COUNT = 10;

function listFiles(relativePath) {
  const absolutePath = path.join(PROJECT_DIRECTORY, relativePath);
  if (!statSync(absolutePath).isDirectory()) {
    return [relativePath];
  }
  return readdirSync(absolutePath)
    .filter((name) => name !== 'node_modules')
    .flatMap((name) => listFiles(path.join(relativePath, name)));
}

function createTemplateName() {
  const hash = createHash('sha256')
    // Seeded rows have timestamps, which retention periods apply to.
    .update(new Date().toDateString())
    // Only the role that owns a database can copy it.
    .update(new URL(DEV_DATABASE_URL).username);
  for (const filePath of INPUT_PATHS.flatMap(listFiles)) {
    hash.update(filePath).update(readFileSync(path.join(PROJECT_DIRECTORY, filePath)));
  }
  return `${TEMPLATE_PREFIX}${hash.digest('hex').slice(0, 16)}`;
}

export const TEMPLATE_NAME = createTemplateName();

async function seedDatabase(databaseUrl) {
  const config = parseConfig({
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'http://localhost',
    // A required setting. Seeding sends no mail.
    SMTP_URL: 'smtp://localhost',
  });
  const context = await createContext({
    config,
    services: createServices(config),
    logger: console,
  });
  try {
    const { admin } = await seedStaffUsers(context);
    await seedDistrict(context, admin);
    await createRestoreProcedure(context.pool);
  } finally {
    await closeContext(context);
  }
}

/** Resolves to the role's databases whose names start with `prefix`, the newest first. */
export async function listDatabaseNames(client, prefix) {
  const { rows } = await client.query(
    `SELECT datname FROM pg_database
     WHERE starts_with(datname, $1) AND pg_has_role(datdba, 'USAGE') ORDER BY oid DESC`,
    [prefix]
  );
  return rows.map(({ datname }) => datname);
}

/** Also drops the oldest templates, and the idle copies whose names start with theirs. */
export async function createTemplateIfMissing(client) {
  // Test processes start together. The lock ends with the connection.
  await client.query({
    text: 'SELECT pg_advisory_lock(hashtext($1))',
    values: [TEMPLATE_PREFIX],
    query_timeout: 120_000,
  });
  const templateNames = (await listDatabaseNames(client, TEMPLATE_PREFIX)).filter(
    (name) => name.length === TEMPLATE_NAME.length
  );
  if (templateNames.includes(TEMPLATE_NAME)) {
    return;
  }
  for (const oldTemplateName of templateNames.slice(MAX_TEMPLATE_COUNT - 1)) {
    for (const name of await listDatabaseNames(client, oldTemplateName)) {
      await client.query(`DROP DATABASE IF EXISTS ${name}`);
    }
  }

  // The rename comes last, so that no test copies a partly seeded database.
  const database = await createTestDatabase();
  try {
    await seedDatabase(database.url);
    await client.query(`ALTER DATABASE ${database.name} RENAME TO ${TEMPLATE_NAME}`);
  } catch (error) {
    await database.drop();
    throw error;
  }
}
