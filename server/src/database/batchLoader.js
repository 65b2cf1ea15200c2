import DataLoader from 'dataloader';

/**
 * Returns `loadRow(key)`. The calls of one event loop turn share one `listRows(keys)` query, so a
 * burst of requests does not fill the pool's queue. Nothing is cached.
 */
export function createBatchLoader(keyField, listRows) {
  async function loadBatch(keys) {
    const rows = await listRows([...new Set(keys)]);
    const rowsByKey = new Map(rows.map((row) => [row[keyField], row]));
    return keys.map((key) => rowsByKey.get(key));
  }

  const loader = new DataLoader(loadBatch, { cache: false, batchScheduleFn: setImmediate });
  return (key) => loader.load(key);
}
