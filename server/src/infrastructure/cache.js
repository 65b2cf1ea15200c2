import { LRUCache } from 'lru-cache';

import { createBatchLoader } from './database/batchLoader.js';
import { runQuery } from './database/pool.js';
import { queryRows } from './database/rows.js';
import { publishFrame } from './realtime/events.js';
import { DEVICES_TOPIC, STAFF_TOPIC } from './realtime/topics.js';

const MAX_RESPONSE_BYTES = 64 * 1024 * 1024;

/**
 * Creates a cache that is never stale: each read first loads the resource's version, in a query
 * that concurrent reads share. It does not depend on the event listener.
 */
export function createVersionedCache(pool) {
  const loadVersionRow = createBatchLoader('resource', () =>
    queryRows(pool, 'SELECT resource, version FROM resource_versions')
  );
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
    // Any client can create a response entry by varying the URL, so those count by their `body`
    // size. The other values count as 1 byte, and `max` bounds them.
    promise.then(
      (value) => entries.set(entryKey, { version, promise }, { size: value.body?.length ?? 1 }),
      () => entries.delete(entryKey)
    );
    return promise;
  }

  return { loadValue };
}

export function invalidateResource(client, resource) {
  const sql = 'UPDATE resource_versions SET version = DEFAULT WHERE resource = $1';
  return runQuery(client, sql, [resource]);
}

/** Invalidates `resource`, and tells the open apps and consoles to refetch it. */
export async function publishDirectoryChange(client, resource) {
  await invalidateResource(client, resource);
  const frame = { type: 'directory:changed', data: { resource } };
  await publishFrame(client, [DEVICES_TOPIC, STAFF_TOPIC], frame);
}
