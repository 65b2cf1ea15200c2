import cluster from 'node:cluster';
import {
  RateLimiterCluster,
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';

import { throwDatabaseError } from './database/pool.js';
import { createRateLimitError } from './errors.js';
import { hashToken } from './tokens.js';

function wrapLimiter(limiter) {
  return {
    /** Counts an attempt for `key`, `weight` times, and throws a 429 past the limit. */
    async consumeAttempt(key, weight = 1) {
      try {
        await limiter.consume(hashToken(key), weight);
      } catch (rejection) {
        if (rejection instanceof RateLimiterRes) {
          throw createRateLimitError(rejection.msBeforeNext);
        }
        throwDatabaseError(rejection);
      }
    },
    resetAttempts: (key) => limiter.delete(hashToken(key)).catch(throwDatabaseError),
  };
}

/** Creates a limit that is kept in this process's memory and never stored. */
export function createProcessRateLimit({ attemptCount, windowS }) {
  return wrapLimiter(new RateLimiterMemory({ points: attemptCount, duration: windowS }));
}

/** Creates a limit that one server's workers share, in the memory of their primary process. */
export function createServerRateLimit({ name, attemptCount, windowS }) {
  const RateLimiter = cluster.isWorker ? RateLimiterCluster : RateLimiterMemory;
  return wrapLimiter(new RateLimiter({ keyPrefix: name, points: attemptCount, duration: windowS }));
}

/** Creates a limit, far above real use, that keeps one device from filling the database. */
export function createDeviceWriteLimit(name) {
  return createServerRateLimit({ name, attemptCount: 1000, windowS: 3600 });
}

/** Creates a limit that all servers share, in the database. */
export function createSharedRateLimit(pool, { name, attemptCount, windowS }) {
  return wrapLimiter(
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix: name,
      points: attemptCount,
      duration: windowS,
    })
  );
}
