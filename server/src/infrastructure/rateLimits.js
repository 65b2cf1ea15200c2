import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { throwDatabaseError } from './database/pool.js';
import { createRateLimitError } from './errors.js';
import { hashToken } from './tokens.js';

function wrapLimiter(limiter) {
  return {
    /** Counts one attempt for `key`, and throws a 429 past the limit. */
    async consumeAttempt(key) {
      try {
        await limiter.consume(hashToken(key));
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

/** Creates a limit, far above real use, that keeps one device from filling the database. */
export function createDeviceWriteLimit() {
  return createProcessRateLimit({ attemptCount: 1000, windowS: 3600 });
}

/** Creates a limit that all server processes share. */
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
