import { randomUUID } from 'node:crypto';

import { createVersionedCache } from './cache.js';
import { migrateDatabase } from './database/migrations.js';
import { createPool } from './database/pool.js';
import { createJobQueue } from './jobs/jobQueue.js';
import { createHub } from './realtime/hub.js';
import { createDeviceLoaders } from '../devices/authentication.js';

/** Migrates the database, and creates the object that every service takes as its first argument. */
export async function createContext({ config, services, logger }) {
  const { databaseUrl } = config;
  await migrateDatabase(databaseUrl);
  const pool = createPool(databaseUrl, logger);
  const priorityPool = createPool(databaseUrl, logger);
  return {
    ...services,
    config,
    logger,
    pool,
    priorityPool,
    listenerStatus: { isListening: false },
    processId: randomUUID(),
    hub: createHub(),
    cache: createVersionedCache(priorityPool),
    deviceLoaders: createDeviceLoaders(priorityPool),
    jobs: await createJobQueue({ pool: priorityPool, logger }),
  };
}

/**
 * Returns `context` on its second pool. When every phone opens at once, their queries queue on the
 * first, and urgent work must not wait behind them.
 */
export function toPriorityContext(context) {
  return { ...context, pool: context.priorityPool };
}

export async function closeContext({ jobs, pool, priorityPool }) {
  await jobs.stop();
  await Promise.all([pool.end(), priorityPool.end()]);
}
