import { Piscina } from 'piscina';

import { ApiError } from './errors.js';

/**
 * Creates a pool of worker threads that run the exports of `moduleUrl`. A thread starts on demand,
 * and an idle one does not keep the process alive. A full queue or a timeout is a 503.
 */
export function createThreadPool(
  moduleUrl,
  { threadCount, maxQueueSize, taskTimeoutMs, idleTimeoutMs }
) {
  const pool = new Piscina({
    filename: moduleUrl.href,
    minThreads: 0,
    maxThreads: threadCount,
    idleTimeout: idleTimeoutMs,
    // The default mode blocks a thread's event loop, whose turns free native memory.
    atomics: 'disabled',
  });
  let isStopped = false;

  async function runTask(name, task) {
    if (isStopped || pool.queueSize >= maxQueueSize) {
      throw new ApiError(
        503,
        'unavailable',
        `The ${name} queue is full or closed; retry the request`
      );
    }
    const signal = AbortSignal.timeout(taskTimeoutMs);
    return pool.run(task, { name, signal }).catch((error) => {
      if (isStopped) {
        throw new ApiError(503, 'unavailable', `${name} was cancelled by the server's shutdown`);
      }
      if (signal.aborted) {
        throw new ApiError(503, 'unavailable', `${name} did not finish in ${taskTimeoutMs} ms`);
      }
      throw error;
    });
  }

  /** Cancels the remaining tasks. Once the server has drained, no client is waiting for them. */
  function stopThreads() {
    isStopped = true;
    return pool.destroy();
  }

  return { runTask, stop: stopThreads };
}
