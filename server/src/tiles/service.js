import { HOUR_MS } from '@quadlight/common/time.js';
import { LRUCache } from 'lru-cache';
import { Piscina } from 'piscina';

import { loadSnapshot } from './snapshot.js';
import { requireCampuses } from '../campuses/service.js';
import { ApiError } from '../errors.js';
import { addEtag, serializeWithEtag } from '../http/responses.js';

const THREAD_COUNT = 2;
const MAX_QUEUE_SIZE = 500;
const CACHE_MAX_SIZE_BYTES = 128 * 1024 * 1024;

/** Creates the tile renderer of one server. Its loaders resolve to responses for `sendWithEtag`. */
export function createTileService(context) {
  const workerPool = new Piscina({
    filename: new URL('./worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: THREAD_COUNT,
    idleTimeout: HOUR_MS,
    // The default mode blocks a worker's event loop, whose turns free resvg's native bitmaps.
    atomics: 'disabled',
  });

  // Concurrent fetches of one key share one task.
  const responses = new LRUCache({
    maxSize: CACHE_MAX_SIZE_BYTES,
    sizeCalculation: (response) => response.body.length,
    ignoreFetchAbort: true,
    fetchMethod: (key, staleResponse, options) => options.context.createResponse(),
  });

  function runTask(name, task) {
    if (workerPool.queueSize >= MAX_QUEUE_SIZE) {
      throw new ApiError(503, 'unavailable', 'The tile queue is full; retry the request');
    }
    return workerPool.run(task, { name });
  }

  async function loadTile(tile) {
    const snapshot = await loadSnapshot(context);
    const createResponse = async () => {
      const body = await runTask('renderSnapshotTile', { snapshot, tile });
      return addEtag({ body, type: 'image/png' });
    };
    const key = [snapshot.version, 'tile', tile.z, tile.x, tile.y].join(' ');
    return responses.fetch(key, { context: { createResponse } });
  }

  async function loadManifest(campusId) {
    const [campus] = await requireCampuses(context.pool, [campusId], 'campus');
    const snapshot = await loadSnapshot(context);
    const createResponse = async () => {
      const tiles = await runTask('listSnapshotTiles', { snapshot, campus });
      return serializeWithEtag({ version: snapshot.version, tiles });
    };
    const key = [snapshot.version, 'manifest', campus.id, campus.lat, campus.lng].join(' ');
    return responses.fetch(key, { context: { createResponse } });
  }

  return { loadTile, loadManifest, stop: () => workerPool.destroy() };
}
