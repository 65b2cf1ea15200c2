import { createThreadPool } from '../../server/src/infrastructure/threadPool.js';

const threadPoolsByUrl = new Map();

/**
 * Replaces the service `createThreadPool` with one whose threads outlive the server. Every app launch
 * and every map asks for tiles, so each test would otherwise start its own threads.
 */
export function reuseThreadPool(moduleUrl, options) {
  if (!threadPoolsByUrl.has(moduleUrl.href)) {
    threadPoolsByUrl.set(moduleUrl.href, createThreadPool(moduleUrl, options));
  }
  return { ...threadPoolsByUrl.get(moduleUrl.href), stop: async () => {} };
}
