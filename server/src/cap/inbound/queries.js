import { runQuery } from '../../infrastructure/database/pool.js';
import { insertRow, queryRows, updateRow } from '../../infrastructure/database/rows.js';

export function listRelatedMessages(client, integrationId, keys) {
  return queryRows(
    client,
    `SELECT key, reference_keys, sent_at, thread_id FROM cap_messages
     WHERE integration_id = $1 AND (key = ANY($2) OR reference_keys && $2)
     ORDER BY sequence_number DESC`,
    [integrationId, keys]
  );
}

export function listThreadMessages(client, threadIds) {
  return queryRows(
    client,
    'SELECT * FROM cap_messages WHERE thread_id = ANY($1) ORDER BY sequence_number',
    [threadIds]
  );
}

export function markMessageIgnored(client, id) {
  return updateRow(client, 'cap_messages', id, { isIgnored: true });
}

/** Deletes an ignored copy of a message, so that a repeat is matched to today's campuses. */
export function deleteIgnoredMessage(client, integrationId, { key, sentAt }) {
  return runQuery(
    client,
    `DELETE FROM cap_messages
     WHERE integration_id = $1 AND key = $2 AND sent_at = $3 AND is_ignored
       AND NOT EXISTS (SELECT FROM cap_drafts WHERE message_id = cap_messages.id)`,
    [integrationId, key, sentAt]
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
