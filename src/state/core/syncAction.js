import { atom } from 'jotai';

import { createScopedAtom, scheduleAction } from './abortScope.js';
import { getServices } from './services.js';
import { ApiError, getRetryDelayMs, isRetryableError } from '../../api/errors.js';

/**
 * Returns an action that runs `synchronize(store)`, an idempotent exchange with the server, and
 * resolves with whether it succeeded. It never rejects, so a caller need not await it.
 *
 * Runs never overlap: all calls during one run share one more run. A retryable failure is repeated
 * with backoff. `statusAtom` receives 'succeeded' or 'failed' after each run.
 */
export function createSyncAction(synchronize, statusAtom = atom('pending')) {
  const runsAtom = createScopedAtom(() => ({
    lastRun: Promise.resolve(),
    isRunQueued: false,
    failureCount: 0,
    retryTimer: null,
  }));

  function handleFailure(store, runs, error) {
    if (isRetryableError(error)) {
      runs.retryTimer = scheduleAction(store, queueRun, getRetryDelayMs(error, runs.failureCount));
      runs.failureCount += 1;
    } else if (!(error instanceof ApiError)) {
      getServices(store).crashReporter.reportError(error);
    }
  }

  async function executeRun(store, runs) {
    const isScopeAborted = runs !== store.get(runsAtom);
    if (isScopeAborted) {
      return false;
    }
    runs.isRunQueued = false;
    clearTimeout(runs.retryTimer);
    try {
      await synchronize(store);
      runs.failureCount = 0;
      store.set(statusAtom, 'succeeded');
      return true;
    } catch (error) {
      handleFailure(store, runs, error);
      store.set(statusAtom, 'failed');
      return false;
    }
  }

  function queueRun(store) {
    const runs = store.get(runsAtom);
    if (!runs.isRunQueued) {
      runs.isRunQueued = true;
      runs.lastRun = runs.lastRun.then(() => executeRun(store, runs));
    }
    return runs.lastRun;
  }

  return queueRun;
}
