const POLL_INTERVAL_MS = 1000;

/**
 * Runs the jobs of queue `name` on up to `workerCount` workers.
 *
 * This uses fetch, complete and fail, because pg-boss's own work() does not await the last two: a
 * database outage during a job would end the process with an unhandled rejection.
 */
export function startWorkerPool({ boss, logger, name, workerCount, runJob }) {
  const workers = new Set();
  let isStopped = false;

  async function processJob({ id, data }) {
    try {
      await runJob(data);
    } catch (error) {
      logger.warn({ err: error, jobType: data.type }, 'Job failed');
      await boss.fail(name, id);
      return;
    }
    await boss.complete(name, id);
  }

  async function drainQueue() {
    while (!isStopped) {
      const [job] = await boss.fetch(name);
      if (!job) {
        return;
      }
      wakeWorker();
      await processJob(job);
    }
  }

  function wakeWorker() {
    if (workers.size >= workerCount) {
      return;
    }
    const worker = drainQueue()
      .catch((error) => logger.warn({ err: error }, 'Job result not stored; the job will rerun'))
      .finally(() => workers.delete(worker));
    workers.add(worker);
  }

  const timer = setInterval(wakeWorker, POLL_INTERVAL_MS);

  /** Resolves when the running jobs have finished. */
  function stopWorkers() {
    isStopped = true;
    clearInterval(timer);
    return Promise.all(workers);
  }

  return { wakeWorker, stop: stopWorkers };
}
