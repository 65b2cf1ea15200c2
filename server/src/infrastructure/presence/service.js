// Tells every process whether a console, or a walk's watcher, is connected to any of them.
import { deletePresence, hasRemotePresence, insertPresence, replacePresence } from './queries.js';
import { STAFF_TOPIC } from '../realtime/topics.js';

/**
 * Consoles and watchers subscribe to this. Each has a `presenceTopic`, under which it is stored as
 * present.
 */
export const PRESENCE_TOPIC = 'presence';

// A row that renewPresence has not renewed for this long is ignored, because its process was
// killed.
const PRESENCE_TIMEOUT_MS = 15_000;

export async function hasSubscribers({ hub, processId }, database, topic) {
  return hub.getConnections(topic).size > 0 || hasRemotePresence(database, { processId, topic });
}

export function isConsoleConnected(context, database) {
  return hasSubscribers(context, database, STAFF_TOPIC);
}

/** Stores whether `topic` has subscribers in this process. */
export function storePresence({ pool, hub, processId }, topic) {
  const writePresence = hub.getConnections(topic).size > 0 ? insertPresence : deletePresence;
  return writePresence(pool, { processId, topic, timeoutMs: PRESENCE_TIMEOUT_MS });
}

export function renewPresence({ pool, hub, processId }) {
  const connections = [...hub.getConnections(PRESENCE_TOPIC)];
  const topics = [...new Set(connections.map((connection) => connection.presenceTopic))];
  return replacePresence(pool, { processId, topics, timeoutMs: PRESENCE_TIMEOUT_MS });
}
