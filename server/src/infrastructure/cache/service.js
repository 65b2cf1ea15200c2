import { LRUCache } from 'lru-cache';

import { listVersions, updateVersion } from './queries.js';
import { createBatchLoader } from '../database/batchLoader.js';
import { publishFrame } from '../realtime/events.js';
import { DEVICES_TOPIC, STAFF_TOPIC } from '../realtime/topics.js';

const MAX_RESPONSE_BYTES = 64 * 1024 * 1024;

/**
 * Creates a cache that is never stale: each read first loads the resource's version, in a query
 * that concurrent reads share. It does not depend on the event listener.
 */
export function createVersionedCache(pool) {
  const loadVersionRow = createBatchLoader('resource', () => listVersions(pool));
  const entries = new LRUCache({ max: 1000, maxSize: MAX_RESPONSE_BYTES });

  /** Resolves to `computeValue()`, which runs once for each `key` and version of `resource`. */
  async function loadValue(resource, key, computeValue) {
    const { version } = await loadVersionRow(resource);
    const entryKey = `${resource} ${key}`;
    const entry = entries.get(entryKey);
    if (entry?.version === version) {
      return entry.promise;
    }
    const promise = computeValue();
    entries.set(entryKey, { version, promise }, { size: 1 });
    // Only responses count toward the size: their keys come from URLs, so their number is open.
    promise.then(
      (value) => entries.set(entryKey, { version, promise }, { size: value.body?.length ?? 1 }),
      () => entries.delete(entryKey)
    );
    return promise;
  }

  return { loadValue };
}

export function invalidateResource(client, resource) {
  return updateVersion(client, resource);
}

/** Invalidates `resource`, and tells the open apps and consoles to refetch it. */
export async function announceDirectoryChange(client, resource) {
  await invalidateResource(client, resource);
  const frame = { type: 'directory:changed', data: { resource } };
  await publishFrame(client, [DEVICES_TOPIC, STAFF_TOPIC], frame);
}
