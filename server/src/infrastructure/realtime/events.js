// An event reaches every server process when the transaction that published it commits.
import { runQuery } from '../database/pool.js';

export const EVENT_CHANNEL = 'quadlight_events';

/** Publishes `{type, ...}` to its handler in background.js. Its JSON must be under 8,000 bytes. */
export function publishEvent(database, event) {
  return runQuery(database, 'SELECT pg_notify($1, $2)', [EVENT_CHANNEL, JSON.stringify(event)]);
}

/** Sends a small `frame` to `topics`. A record that can exceed the size limit is published by id. */
export function publishFrame(database, topics, frame) {
  return publishEvent(database, { type: 'sockets:send', topics, frame });
}

export function publishDisconnect(database, topic) {
  return publishEvent(database, { type: 'sockets:close', topic });
}
