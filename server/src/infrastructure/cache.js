import { LRUCache } from 'lru-cache';

import { createSharedLoader } from './database/batchLoader.js';
import { runQuery } from './database/pool.js';
import { queryRows } from './database/rows.js';
import { createBusyError, createUnavailableError } from './errors.js';
import { createFairQueue } from './limits/fairQueue.js';
import { publishFrame } from './realtime/events.js';
import { DEVICES_TOPIC, STAFF_TOPIC } from './realtime/topics.js';

const MAX_RESPONSE_BYTES = 64 * 1024 * 1024;
const MISS_QUEUE_OPTIONS = { concurrency: 2, maxClientSize: 100, maxSize: 500 };

function joinVersions(versions, resources) {
  return Array.isArray(resources)
    ? resources.map((resource) => versions[resource]).join()
    : versions[resources];
}

/**
 * Creates a cache whose `loadValue` is never stale: each read first loads the resources' versions,
 * in a query that concurrent reads share. It does not depend on the event listener.
 */
export function createVersionedCache(database, clock) {
  const serverEntries = new LRUCache({ max: 1000, maxSize: MAX_RESPONSE_BYTES });
  const clientEntries = new LRUCache({ max: 1000, maxSize: MAX_RESPONSE_BYTES });
  // One for each resource, so that alerts do not wait for a list that queues on a busier pool.
  const missQueues = {};
  let lastRead = { versions: {}, time: null };

  const loadVersions = createSharedLoader(async () => {
    const rows = await queryRows(database, 'SELECT resource, version FROM resource_versions');
    const versions = Object.fromEntries(rows.map(({ resource, version }) => [resource, version]));
    lastRead = { versions, time: clock.getCurrentTime() };
    return versions;
  });

  /**
   * Resolves to `computeValue()`, which runs once for each `key` and version of `resources`, which
   * is one name or a list of names.
   *
   * If a client chooses `key`, pass a `clientKey` that identifies it. Its misses then take turns with
   * those of other clients, or get a 429, and its values evict none that the server itself needs.
   * Such a `computeValue` must not load another value with a `clientKey`.
   */
  async function loadValue(resources, key, computeValue, { clientKey } = {}) {
    const entries = clientKey ? clientEntries : serverEntries;
    const version = joinVersions(await loadVersions(), resources);
    const entryKey = `${resources} ${key}`;
    const entry = entries.get(entryKey);
    if (entry?.version === version) {
      return entry.promise;
    }
    missQueues[resources] ??= createFairQueue(MISS_QUEUE_OPTIONS);
    const missQueue = missQueues[resources];
    // Refused before it takes an entry, which would evict another.
    if (clientKey && missQueue.isFull(clientKey)) {
      throw createBusyError();
    }
    const promise = clientKey ? missQueue.runTask(clientKey, computeValue) : computeValue();
    entries.set(entryKey, { version, promise }, { size: 1 });
    // A response counts by its `body` size. The other values count as 1 byte, and `max` bounds them.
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
        const entryKey = `${resources} ${key}`;
        const entry = serverEntries.get(entryKey) ?? clientEntries.get(entryKey);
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
