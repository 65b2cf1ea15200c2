import PQueue from 'p-queue';

import { createBusyError } from '../errors.js';

/**
 * Creates a queue in which clients take turns: it runs `concurrency` tasks at once, and
 * `clientConcurrency` of one client. A client's task is a 429 while that client has `maxClientSize`
 * unfinished tasks, or all clients together have `maxSize`. Half of `maxSize` is reserved for
 * clients with no unfinished task, so that a few clients' backlogs cannot get every other refused.
 */
export function createFairQueue({
  concurrency = Infinity,
  maxSize = Infinity,
  clientConcurrency = 1,
  maxClientSize,
}) {
  const sharedQueue = new PQueue({ concurrency });
  const clientsByKey = new Map();
  let size = 0;

  function isFull(clientKey) {
    const client = clientsByKey.get(clientKey);
    return client ? client.size >= maxClientSize || size >= maxSize / 2 : size >= maxSize;
  }

  async function runTask(clientKey, task) {
    if (isFull(clientKey)) {
      throw createBusyError();
    }
    if (!clientsByKey.has(clientKey)) {
      clientsByKey.set(clientKey, {
        queue: new PQueue({ concurrency: clientConcurrency }),
        size: 0,
      });
    }
    const client = clientsByKey.get(clientKey);
    size += 1;
    client.size += 1;
    try {
      return await client.queue.add(() => sharedQueue.add(() => task()));
    } finally {
      size -= 1;
      client.size -= 1;
      if (client.size === 0) {
        clientsByKey.delete(clientKey);
      }
    }
  }

  /** Runs a trusted `task` before those that wait. It is never refused. */
  function runPriorityTask(task) {
    return sharedQueue.add(() => task(), { priority: 1 });
  }

  return { runTask, runPriorityTask, isFull };
}
