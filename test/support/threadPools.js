import { createThreadPool } from '../../server/src/infrastructure/threadPool.js';

const resultsByTask = new Map();
let threadPool;

/**
 * Replaces the tile service's `createThreadPool` with one whose threads and results outlive the
 * server. Every map asks for the same tiles, and a task names the version of the map that it draws.
 */
export function reuseThreadPool(moduleUrl, options) {
  threadPool ??= createThreadPool(moduleUrl, options);

  async function runTask(name, task) {
    const key = JSON.stringify([name, task]);
    if (!resultsByTask.has(key)) {
      resultsByTask.set(key, await threadPool.runTask(name, task));
    }
    return resultsByTask.get(key);
  }

  return { runTask, stop: async () => {} };
}
