import DataLoader from 'dataloader';

/**
 * Returns a `batchScheduleFn` that starts batches at most once per `intervalMs`. The first batch
 * after an idle interval starts at the end of the event loop turn.
 */
export function createBatchScheduler(intervalMs) {
  let lastStartMs = -Infinity;

  return function scheduleBatch(runBatch) {
    const startBatch = () => {
      lastStartMs = performance.now();
      runBatch();
    };
    const delayMs = lastStartMs + intervalMs - performance.now();
    return delayMs > 0 ? setTimeout(startBatch, delayMs) : setImmediate(startBatch);
  };
}

/**
 * Returns `loadRow(key)`. The calls of one event loop turn, or of `intervalMs` if that is given,
 * share one `listRows(keys)` query, so a burst does not fill the pool's queue. Nothing is cached.
 */
export function createBatchLoader(keyField, listRows, { intervalMs = 0 } = {}) {
  async function loadBatch(keys) {
    const rows = await listRows([...new Set(keys)]);
    const rowsByKey = new Map(rows.map((row) => [row[keyField], row]));
    return keys.map((key) => rowsByKey.get(key));
  }

  const batchScheduleFn = createBatchScheduler(intervalMs);
  const loader = new DataLoader(loadBatch, { cache: false, batchScheduleFn });
  return (key) => loader.load(key);
}

/** Returns a function whose calls of one event loop turn share one `loadValue()`. */
export function createSharedLoader(loadValue) {
  const loadRow = createBatchLoader('key', async ([key]) => [{ key, value: await loadValue() }]);
  return async () => (await loadRow('value')).value;
}
