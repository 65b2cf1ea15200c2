import PgBoss from 'pg-boss';

import { toBossDatabase } from './queries.js';
import { startWorkerPool } from './workerPool.js';
import { runTransaction } from '../database/pool.js';
import { lockKey } from '../database/rows.js';
import { publishEvent } from '../realtime/events.js';

// The job of a killed process runs again once its lease is this old.
const LEASE_DURATION_S = 15;

// Each channel has its own queue, so one that hangs delays no other. `concurrency` is the limit for
// all processes together.
const QUEUES = [
  {
    // 16 batches of 500 are 8,000 pushes, which a relay with default settings sends well within
    // PUSH_TIMEOUT_MS.
    name: 'push',
    concurrency: 16,
    options: { expireInSeconds: LEASE_DURATION_S, retryLimit: 20, retryDelay: 1 },
  },
  {
    // Pushes to duty devices, which must not wait for the batches of an alert.
    name: 'dutyPush',
    concurrency: 8,
    options: { expireInSeconds: LEASE_DURATION_S, retryLimit: 20, retryDelay: 1 },
  },
  {
    // Microsoft 365 allows three connections.
    name: 'mail',
    concurrency: 3,
    // 8,640 retries 10 s apart last a day. Exponential backoff would delay an urgent mail after an
    // outage.
    options: { expireInSeconds: LEASE_DURATION_S, retryLimit: 8640, retryDelay: 10 },
  },
  {
    // A webhook that hangs occupies one slot.
    name: 'webhook',
    concurrency: 50,
    options: { expireInSeconds: LEASE_DURATION_S, retryLimit: 8640, retryDelay: 3 },
  },
  {
    // The next poll takes the place of a retry.
    name: 'feed',
    concurrency: 8,
    options: { expireInSeconds: LEASE_DURATION_S, retryLimit: 0 },
  },
];

/** Finished jobs are kept for days, so a job's `data` holds only its `type`, record ids and counts. */
export async function createJobQueue({ pool, logger }) {
  const boss = new PgBoss({
    db: toBossDatabase(pool),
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
      // createQueue leaves the options of an existing queue unchanged.
      await boss.updateQueue(name, { ...options });
    }
  });

  /** Starts the workers, which call `runJob(data)`. */
  function startWorkers(runJob) {
    for (const { name, concurrency } of QUEUES) {
      workerPools.set(name, startWorkerPool({ boss, pool, logger, name, concurrency, runJob }));
    }
  }

  /** Adds `jobs`, each `{data, priority?, delayMs?}`, in the transaction of `client`. */
  async function enqueueJobs(client, queueName, jobs) {
    if (jobs.length === 0) {
      return;
    }
    const rows = jobs.map(({ data, priority, delayMs }) => ({
      name: queueName,
      data,
      priority,
      startAfter: delayMs && `${delayMs} milliseconds`,
    }));
    await boss.insert(rows, { db: toBossDatabase(client) });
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
