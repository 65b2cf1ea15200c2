import { createHash } from 'node:crypto';
import { setImmediate as yieldEventLoop } from 'node:timers/promises';

import { listFeatureLines } from './queries.js';

// Increase this when the drawing changes, so that phones replace their stored tiles.
const STYLE_VERSION = 1;
const LINES_PER_BATCH = 500;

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
