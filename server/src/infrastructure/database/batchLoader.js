import DataLoader from 'dataloader';

/**
 * Returns `loadRow(key)`. The calls of one event loop turn, or of `windowMs` if that is given,
 * share one `listRows(keys)` query, so a burst does not fill the pool's queue. Nothing is cached.
 */
export function createBatchLoader(keyField, listRows, { windowMs } = {}) {
  async function loadBatch(keys) {
    const rows = await listRows([...new Set(keys)]);
    const rowsByKey = new Map(rows.map((row) => [row[keyField], row]));
    return keys.map((key) => rowsByKey.get(key));
  }

  const batchScheduleFn = windowMs ? (runBatch) => setTimeout(runBatch, windowMs) : setImmediate;
  const loader = new DataLoader(loadBatch, { cache: false, batchScheduleFn });
  return (key) => loader.load(key);
}
