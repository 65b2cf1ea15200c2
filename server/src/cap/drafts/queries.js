import { findRow, insertRow, queryRows, updateRow } from '../../infrastructure/database/rows.js';

const DRAFTS_WITH_MESSAGES =
  'cap_drafts draft JOIN cap_messages message ON message.id = message_id';

/** Lists emergencies first, and then the oldest first. Deleted campuses are left out. */
export function listPendingDrafts(database, now) {
  return queryRows(
    database,
    `SELECT draft.id, integrations.name AS integration_name, sender, parent_alert_id, draft.kind,
       draft.severity, draft.title, draft.body, draft.translations, draft.full_text,
       draft.expires_at, draft.received_at, acknowledged_by, replaced_draft_ids,
       array(SELECT id FROM campuses WHERE id = ANY(draft.campus_ids) ORDER BY name) AS campus_ids,
       draft.severity = 'emergency' AND draft.kind IN ('alert', 'update') AND NOT is_silent
         AND acknowledged_by IS NULL AND coalesce(draft.expires_at > $1, true) AS is_alarming
     FROM ${DRAFTS_WITH_MESSAGES} JOIN integrations ON integrations.id = integration_id
     WHERE status = 'pending'
     ORDER BY draft.severity <> 'emergency', sequence_number, parent_alert_id`,
    [now]
  );
}

export function listThreadDrafts(database, threadIds) {
  return queryRows(
    database,
    `SELECT draft.* FROM ${DRAFTS_WITH_MESSAGES} WHERE thread_id = ANY($1)`,
    [threadIds]
  );
}

export function findDraft(database, id) {
  return findRow(database, 'cap_drafts', id);
}

export function insertDraft(client, draft) {
  return insertRow(client, 'cap_drafts', draft);
}

export function updateDraft(client, id, changes) {
  return updateRow(client, 'cap_drafts', id, changes);
}
