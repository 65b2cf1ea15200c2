import { HOUR_MS, MINUTE_MS } from '@quadlight/common/time.js';
import { LRUCache } from 'lru-cache';
import { createHash } from 'node:crypto';
import { setImmediate as yieldEventLoop } from 'node:timers/promises';

import { listFeatureLines } from './queries.js';
import { loadCampuses } from '../../directory/campuses/service.js';
import { createBusyError, createUnknownCampusError } from '../../infrastructure/errors.js';
import { addEtag, serializeWithEtag } from '../../infrastructure/http/responses.js';
import { createFairQueue } from '../../infrastructure/limits/fairQueue.js';

// Increase this when the drawing changes, so that phones replace their stored tiles.
const STYLE_VERSION = 1;
const LINES_PER_BATCH = 500;

const CACHE_MAX_SIZE_BYTES = 128 * 1024 * 1024;
const CACHE_MAX_ENTRY_COUNT = 20_000;

async function createSnapshot(pool) {
  const lines = await listFeatureLines(pool);
  const sizeBytes = lines.reduce((sum, line) => sum + Buffer.byteLength(line), 0);
  // Shared memory goes to a thread with each task, without being copied.
  const jsonLines = new SharedArrayBuffer(sizeBytes);
  const hash = createHash('sha1');
  let offset = 0;
  for (let start = 0; start < lines.length; start += LINES_PER_BATCH) {
    const batch = lines.slice(start, start + LINES_PER_BATCH).join('');
    offset += Buffer.from(jsonLines).write(batch, offset);
    hash.update(batch);
    await yieldEventLoop();
  }
  return { version: `${STYLE_VERSION}-${hash.digest('hex')}`, jsonLines };
}

/**
 * Resolves to the current `{version, jsonLines}`. The version depends only on what tiles show, so
 * moving an AED neither empties the tile cache nor makes phones download tiles again.
 */
export function loadSnapshot({ pool, cache }) {
  return cache.loadValue('mappoints', 'tile snapshot', () => createSnapshot(pool));
}

/** Creates the tile renderer of one server. Its loaders resolve to responses for `sendWithEtag`. */
export function createTileService(context) {
  const threadPool = context.createThreadPool(new URL('./worker.js', import.meta.url), {
    threadCount: 2,
    maxQueueSize: 500,
    taskTimeoutMs: MINUTE_MS,
    idleTimeoutMs: HOUR_MS,
  });
  // Two tasks for each thread, so that none waits for its next one.
  const renderQueue = createFairQueue({
    concurrency: 4,
    clientConcurrency: 4,
    maxClientSize: 200,
    maxSize: 1000,
  });

  // Concurrent fetches of one key share one task.
  const responses = new LRUCache({
    max: CACHE_MAX_ENTRY_COUNT,
    maxSize: CACHE_MAX_SIZE_BYTES,
    sizeCalculation: (response) => response.body.length,
    ignoreFetchAbort: true,
    fetchMethod: (key, staleResponse, options) => options.context.createResponse(),
  });

  async function isInManifest({ z, x, y }) {
    const campuses = await loadCampuses(context);
    const manifests = await Promise.all(campuses.map(({ id }) => loadManifest(id)));
    return manifests.some(({ tileKeys }) => tileKeys.has([z, x, y].join()));
  }

  /** A campus has a bounded number of tiles, so they are drawn even when other tiles fill the queue. */
  async function queueRendering(snapshot, tile, address) {
    const renderTile = () => threadPool.runTask('renderSnapshotTile', { snapshot, tile });
    if (!renderQueue.isFull(address)) {
      return renderQueue.runTask(address, renderTile);
    }
    if (await isInManifest(tile)) {
      return renderQueue.runPriorityTask(renderTile);
    }
    throw createBusyError();
  }

  async function loadTile(tile, address) {
    const snapshot = await loadSnapshot(context);
    const createResponse = async () => {
      const body = await queueRendering(snapshot, tile, address);
      return addEtag({ body, type: 'image/png' });
    };
    const key = [snapshot.version, 'tile', tile.z, tile.x, tile.y].join(' ');
    return responses.fetch(key, { context: { createResponse } });
  }

  async function loadManifest(campusId) {
    const campus = (await loadCampuses(context)).find(({ id }) => id === campusId);
    if (!campus) {
      throw createUnknownCampusError('campus');
    }
    const snapshot = await loadSnapshot(context);
    const createResponse = async () => {
      const tiles = await threadPool.runTask('listSnapshotTiles', { snapshot, campus });
      const tileKeys = new Set(tiles.map((tile) => tile.join()));
      return { ...serializeWithEtag({ version: snapshot.version, tiles }), tileKeys };
    };
    const key = [snapshot.version, 'manifest', campus.id, campus.lat, campus.lng].join(' ');
    return responses.fetch(key, { context: { createResponse } });
  }

  return { loadTile, loadManifest, stop: threadPool.stop };
}
