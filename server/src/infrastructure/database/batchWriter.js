import DataLoader from 'dataloader';

import { createBatchScheduler } from './batchLoader.js';

const BATCH_INTERVAL_MS = 50;
const MAX_BATCH_SIZE = 100;

/**
 * Returns `writeItem(item)`. The calls of BATCH_INTERVAL_MS share one `writeItems(items)`, which
 * must be atomic and resolve to a result or an Error for each item.
 *
 * If the database refuses a batch, each of its items is written alone, so that only the cause fails.
 */
export function createBatchWriter(writeItems) {
  async function writeBatch(items) {
    try {
      return await writeItems(items);
    } catch (error) {
      if (items.length === 1 || error.code === 'unavailable') {
        return items.map(() => error);
      }
      return (await Promise.all(items.map((item) => writeBatch([item])))).flat();
    }
  }

  const loader = new DataLoader(writeBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: createBatchScheduler(BATCH_INTERVAL_MS),
  });
  return (item) => loader.load(item);
}
