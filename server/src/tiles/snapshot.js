import { subtle } from 'node:crypto';

import { listFeatureTexts } from './queries.js';

// Increase this when the drawing changes, so that phones replace their stored tiles.
const STYLE_VERSION = 1;

async function createSnapshot(pool) {
  const featureTexts = await listFeatureTexts(pool);
  const bytes = Buffer.from(`[${featureTexts.join(',')}]`);
  const digest = Buffer.from(await subtle.digest('SHA-1', bytes)).toString('hex');
  // Shared memory goes to a worker with each task, without being copied.
  const featuresJson = new SharedArrayBuffer(bytes.length);
  bytes.copy(new Uint8Array(featuresJson));
  return { version: `${STYLE_VERSION}-${digest}`, featuresJson };
}

/**
 * Resolves to the current `{version, featuresJson}`. The version depends only on what tiles show,
 * so moving an AED neither empties the tile cache nor makes phones download tiles again.
 */
export function loadSnapshot({ pool, cache }) {
  return cache.loadValue('mappoints', 'tile snapshot', () => createSnapshot(pool));
}
