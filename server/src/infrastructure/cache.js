import { LRUCache } from 'lru-cache';

import { createBatchLoader } from './database/batchLoader.js';
import { runQuery } from './database/pool.js';
import { queryRows } from './database/rows.js';
import { createUnavailableError } from './errors.js';
import { publishFrame } from './realtime/events.js';
import { DEVICES_TOPIC, STAFF_TOPIC } from './realtime/topics.js';

const MAX_RESPONSE_BYTES = 64 * 1024 * 1024;

function joinVersions(versions, resources) {
  return Array.isArray(resources)
    ? resources.map((resource) => versions[resource]).join()
    : versions[resources];
}

/**
 * Creates a cache whose `loadValue` is never stale: each read first loads the resources' versions,
 * in a query that concurrent reads share. It does not depend on the event listener.
 */
export function createVersionedCache(pool, clock) {
  const entries = new LRUCache({ max: 1000, maxSize: MAX_RESPONSE_BYTES });
  let lastRead = { versions: {}, time: null };

  const loadVersions = createBatchLoader('key', async ([key]) => {
    const rows = await queryRows(pool, 'SELECT resource, version FROM resource_versions');
    const versions = Object.fromEntries(rows.map(({ resource, version }) => [resource, version]));
    lastRead = { versions, time: clock.getCurrentTime() };
    return [{ key, versions }];
  });

  /**
   * Resolves to `computeValue()`, which runs once for each `key` and version of `resources`, which
   * is one name or a list of names.
   */
  async function loadValue(resources, key, computeValue) {
    const { versions } = await loadVersions('all');
    const version = joinVersions(versions, resources);
    const entryKey = `${resources} ${key}`;
    const entry = entries.get(entryKey);
    if (entry?.version === version) {
      return entry.promise;
    }
    const promise = computeValue();
    entries.set(entryKey, { version, promise }, { size: 1 });
    // Any client can create a response entry by varying the URL, so those count by their `body`
    // size. The other values count as 1 byte, and `max` bounds them.
    promise.then(
      (value) => {
        const size = value.body?.length ?? 1;
        entries.set(entryKey, { version, promise, isResolved: true }, { size });
      },
      () => entries.delete(entryKey)
    );
    return promise;
  }

  /**
   * Returns a cache that sends no query. Its values were current at `staleSince`, when the database
   * last answered. Any other value is a 503, also one that is known to be outdated.
   */
  function createStaleView() {
    const { versions, time } = lastRead;
    return {
      staleSince: time,
      async loadValue(resources, key) {
        const entry = entries.get(`${resources} ${key}`);
        if (!entry?.isResolved || entry.version !== joinVersions(versions, resources)) {
          throw createUnavailableError();
        }
        return entry.promise;
      },
    };
  }

  return { loadValue, createStaleView };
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
