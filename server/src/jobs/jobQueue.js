import PgBoss from 'pg-boss';

import { startWorkerPool } from './workerPool.js';
import { getConnectionOptions, runQuery, runTransaction } from '../database/pool.js';
import { lockKey } from '../database/rows.js';
import { publishEvent } from '../realtime/events.js';

// Each channel has its own workers, so one that hangs delays no other. The job of a killed process
// runs again after `expireInSeconds`, which must exceed the timeouts of the channel's adapter.
const QUEUES = [
  {
    name: 'push',
    workerCount: 16,
    options: { expireInSeconds: 15, retryLimit: 20, retryDelay: 1 },
  },
  {
    // A fixed delay, for about a day: with backoff, an urgent mail would outwait a short outage.
    name: 'mail',
    workerCount: 4,
    options: { expireInSeconds: 90, retryLimit: 8640, retryDelay: 10 },
  },
];

/** Finished jobs are kept for days, so a job's `data` holds only its `type`, record ids and counts. */
export async function createJobQueue({ databaseUrl, pool, logger }) {
  const boss = new PgBoss({
    ...getConnectionOptions(databaseUrl),
    max: 4,
    schedule: false,
    maintenanceIntervalSeconds: 3,
  });
  boss.on('error', (error) => logger.warn({ err: error }, 'Job queue maintenance failed'));
  const workerPools = new Map();

  // Processes that start together would deadlock while creating the same queues.
  await runTransaction(pool, async (client) => {
    await lockKey(client, 'job-queue-setup');
    await boss.start();
    for (const { name, options } of QUEUES) {
      await boss.createQueue(name, { ...options });
    }
  });

  /** Starts the workers, which call `runJob(data)`. */
  function startWorkers(runJob) {
    for (const { name, workerCount } of QUEUES) {
      workerPools.set(name, startWorkerPool({ boss, logger, name, workerCount, runJob }));
    }
  }

  /** Adds `jobs`, each `{data, priority?, delayMs?}`, in the transaction of `client`. */
  async function enqueueJobs(client, queueName, jobs) {
    if (jobs.length === 0) {
      return;
    }
    const db = { executeSql: (sql, parameters) => runQuery(client, sql, parameters) };
    const rows = jobs.map(({ data, priority, delayMs }) => ({
      name: queueName,
      data,
      priority,
      startAfter: delayMs && `${delayMs} milliseconds`,
    }));
    await boss.insert(rows, { db });
    await publishEvent(client, { type: 'jobs:queued', queueName });
  }

  async function stopJobQueue() {
    await Promise.all([...workerPools.values()].map((workerPool) => workerPool.stop()));
    await boss.stop();
  }

  return {
    startWorkers,
    stop: stopJobQueue,
    enqueueJobs,
    wakeWorker: (queueName) => workerPools.get(queueName)?.wakeWorker(),
    countQueuedJobs: (queueName) => boss.getQueueSize(queueName),
  };
}
