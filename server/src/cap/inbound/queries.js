import { runQuery } from '../../infrastructure/database/pool.js';
import { insertRow, queryRow, queryRows } from '../../infrastructure/database/rows.js';

export function listRelatedMessages(client, integrationId, keys) {
  return queryRows(
    client,
    `SELECT key, reference_keys, sent_at, thread_id FROM cap_messages
     WHERE integration_id = $1 AND (key = ANY($2) OR reference_keys && $2)
     ORDER BY sequence_number DESC`,
    [integrationId, keys]
  );
}

export function findLatestMessage(client, threadIds) {
  return queryRow(
    client,
    `SELECT * FROM cap_messages WHERE thread_id = ANY($1)
     ORDER BY sent_at DESC, sequence_number DESC LIMIT 1`,
    [threadIds]
  );
}

export function insertMessage(client, message) {
  return insertRow(client, 'cap_messages', message);
}

export function mergeThreads(client, threadIds, targetThreadId) {
  return runQuery(
    client,
    'UPDATE cap_messages SET thread_id = $2 WHERE thread_id = ANY($1) AND thread_id <> $2',
    [threadIds, targetThreadId]
  );
}

export function deleteMessagesBefore(database, time) {
  return runQuery(database, 'DELETE FROM cap_messages WHERE received_at < $1', [time]);
}
