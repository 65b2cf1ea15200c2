import { createFairQueue } from './fairQueue.js';
import { createProcessRateLimit } from '../rateLimits.js';

export const MAX_PENDING_CALL_COUNT = 50;
// The fastest real writer is a phone in a car, which sends a point each second.
export const WRITES_PER_MINUTE = 300;

const READ_METHODS = ['GET', 'HEAD'];

/**
 * Returns `runCall({clientId, operation, isWrite}, handleCall)`. One client's calls of one operation
 * run in sequence, so they cannot fill a connection pool. Each operation is counted separately, so
 * nothing else that a device does can delay or refuse its help request.
 */
export function createClientLimit() {
  const queue = createFairQueue({ maxClientSize: MAX_PENDING_CALL_COUNT });
  const writeLimit = createProcessRateLimit({ attemptCount: WRITES_PER_MINUTE, windowS: 60 });

  return async function runCall({ clientId, operation, isWrite }, handleCall) {
    const key = `${clientId} ${operation}`;
    if (isWrite) {
      await writeLimit.consumeAttempt(key);
    }
    return queue.runTask(key, handleCall);
  };
}

/** Limits every route whose credential is a device's token, or a link's `:token` parameter. */
export function limitClientRoutes(app) {
  const runCall = createClientLimit();

  app.addHook('onRoute', (route) => {
    const { url, handler, config } = route;
    if (config?.access !== 'device' && !url.includes(':token')) {
      return;
    }
    route.handler = (request, reply) => {
      const call = {
        clientId: request.device?.id ?? request.params.token,
        operation: `${request.method} ${url}`,
        isWrite: !READ_METHODS.includes(request.method),
      };
      return runCall(call, () => handler(request, reply));
    };
  });
}
