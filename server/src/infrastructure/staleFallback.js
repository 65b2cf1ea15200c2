import { SECOND_MS } from '@quadlight/common/time.js';

const DATABASE_TIMEOUT_MS = SECOND_MS;

function isUnavailableError(error) {
  return error.code === 'unavailable';
}

/** Resolves to whether `load` settles within DATABASE_TIMEOUT_MS, and not with a 503. */
function isAnsweredInTime(load) {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, DATABASE_TIMEOUT_MS, false);
    const reportOutcome = (isAnswered) => {
      clearTimeout(timer);
      resolve(isAnswered);
    };
    load.then(
      () => reportOutcome(true),
      (error) => reportOutcome(!isUnavailableError(error))
    );
  });
}

/**
 * Resolves to `{value}` from `loadValue(context)`. If the database fails or takes over a second, it
 * resolves to `{value, staleSince}` from `loadStaleValue(staleContext)`, which must read only through
 * the cache. If that rejects with a 503, the outcome is that of `loadValue` after all.
 */
export async function loadWithStaleFallback(context, loadValue, loadStaleValue = loadValue) {
  const load = loadValue(context);
  if (!(await isAnsweredInTime(load))) {
    const cache = context.cache.createStaleView();
    try {
      return { value: await loadStaleValue({ ...context, cache }), staleSince: cache.staleSince };
    } catch (error) {
      if (!isUnavailableError(error)) {
        throw error;
      }
    }
  }
  return { value: await load };
}
