import { runQuery } from '../../infrastructure/database/pool.js';
import { insertRow, queryRow, queryRows, updateRow } from '../../infrastructure/database/rows.js';

const DRAFTS_WITH_MESSAGES =
  'cap_drafts draft JOIN cap_messages message ON message.id = message_id';

/** Lists emergencies first, and then the oldest first. Deleted campuses are left out. */
export function listPendingDrafts(database, now) {
  return queryRows(
    database,
    `SELECT draft.id, integrations.name AS integration_name, sender, kind, parent_alert_id, severity,
       title, body, translations, full_text, expires_at, received_at, acknowledged_by,
       array(SELECT id FROM campuses WHERE id = ANY(draft.campus_ids) ORDER BY name) AS campus_ids,
       severity = 'emergency' AND kind IN ('alert', 'update') AND acknowledged_by IS NULL
         AND coalesce(expires_at > $1, true) AS is_alarming
     FROM ${DRAFTS_WITH_MESSAGES} JOIN integrations ON integrations.id = integration_id
     WHERE status = 'pending'
     ORDER BY severity <> 'emergency', sequence_number, parent_alert_id`,
    [now]
  );
}

export function findDraft(database, id) {
  return queryRow(
    database,
    `SELECT draft.*, title FROM ${DRAFTS_WITH_MESSAGES} WHERE draft.id = $1`,
    [id]
  );
}

export function insertDraft(client, draft) {
  return insertRow(client, 'cap_drafts', draft);
}

export function updateDraft(client, id, changes) {
  return updateRow(client, 'cap_drafts', id, changes);
}

export function supersedePendingDrafts(client, threadId) {
  return runQuery(
    client,
    `UPDATE cap_drafts SET status = 'superseded'
     WHERE status = 'pending' AND message_id IN (SELECT id FROM cap_messages WHERE thread_id = $1)`,
    [threadId]
  );
}

/** Lists the drafts of a thread that were sent as new alerts. */
export function listSentOriginalDrafts(database, threadId) {
  return queryRows(
    database,
    `SELECT alert_id, severity, draft.campus_ids FROM ${DRAFTS_WITH_MESSAGES}
     WHERE thread_id = $1 AND status = 'sent' AND parent_alert_id IS NULL`,
    [threadId]
  );
}
