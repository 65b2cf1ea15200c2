import { randomUUID } from 'node:crypto';

import { migrateDatabase } from './database/migrations.js';
import { createPool } from './database/pool.js';
import { createDeviceLoader } from './devices/authentication.js';
import { createJobQueue } from './jobs/jobQueue.js';
import { createHub } from './realtime/hub.js';
import { createVersionedCache } from './versions/service.js';

/** Migrates the database, and creates the object that every service takes as its first argument. */
export async function createContext({ config, services, logger }) {
  const { databaseUrl } = config;
  await migrateDatabase(databaseUrl);
  const pool = createPool(databaseUrl, logger);
  return {
    ...services,
    config,
    logger,
    pool,
    processId: randomUUID(),
    hub: createHub(),
    cache: createVersionedCache(pool),
    loadDevice: createDeviceLoader(pool),
    jobs: await createJobQueue({ databaseUrl, pool, logger }),
  };
}

export async function closeContext({ jobs, pool }) {
  await jobs.stop();
  await pool.end();
}
