import { runQuery } from '../infrastructure/database/pool.js';
import { deleteRow, findRow, lockRow, queryRows } from '../infrastructure/database/rows.js';

function selectMessages(conversationIdColumn) {
  return `ARRAY(
    SELECT json_build_object('id', messages.id, 'sender', sender, 'staffName', staff_users.name,
      'body', body, 'sentAt', sent_at)
    FROM messages LEFT JOIN staff_users ON staff_users.id = staff_user_id
    WHERE conversation_id = record.${conversationIdColumn} ORDER BY sent_at
  ) AS messages`;
}

function selectTimeline(table, recordIdColumn) {
  return `ARRAY(
    SELECT json_build_object('id', id, 'type', type, 'staffName', staff_name, 'details', details,
      'createdAt', created_at)
    FROM ${table} WHERE ${recordIdColumn} = record.id ORDER BY sequence_number
  ) AS timeline`;
}

function selectNotes(table, recordIdColumn) {
  return `ARRAY(
    SELECT json_build_object('id', notes.id, 'staffName', name, 'note', note,
      'createdAt', notes.created_at)
    FROM ${table} AS notes JOIN staff_users ON staff_users.id = staff_user_id
    WHERE ${recordIdColumn} = record.id ORDER BY notes.created_at
  ) AS notes`;
}

const RECORD_SOURCES = {
  helpRequest: {
    table: 'help_requests',
    lists: [
      selectTimeline('help_request_events', 'help_request_id'),
      selectMessages('conversation_id'),
    ],
  },
  tip: { table: 'tips', lists: [selectNotes('tip_notes', 'tip_id')] },
  deletedTip: {
    table: 'deleted_tips',
    lists: [selectNotes('deleted_tip_notes', 'deleted_tip_id')],
  },
  chat: { table: 'conversations', lists: [selectMessages('id')] },
  walk: { table: 'walks', lists: [selectTimeline('walk_events', 'walk_id')] },
};

/** Returns the record's row of the `records` view: `{id, type, campusId, occurredAt, refCode}`. */
export function findRecordKey(database, id) {
  return findRow(database, 'records', id);
}

export function lockRecord(client, { type, id }) {
  return lockRow(client, RECORD_SOURCES[type].table, id);
}

/** Returns the rows of `type` among `ids`, with their notes, messages, case number and hold. */
export function listRecordRows(database, type, ids) {
  const { table, lists } = RECORD_SOURCES[type];
  return queryRows(
    database,
    `SELECT record.*, ${lists},
       (SELECT case_number FROM record_case_numbers WHERE id = record.id),
       (SELECT json_build_object('reason', reason, 'staffName', staff_name, 'createdAt', created_at)
        FROM record_holds WHERE id = record.id) AS hold, held_incident_id
     FROM ${table} AS record LEFT JOIN (
       SELECT DISTINCT ON (id) id, incident_id AS held_incident_id FROM held_records
       WHERE incident_id IS NOT NULL AND id = ANY($1)
     ) AS incident_holds USING (id)
     WHERE id = ANY($1)`,
    [ids]
  );
}

/** Returns '' for a record without one. */
export async function findCaseNumber(database, id) {
  const row = await findRow(database, 'record_case_numbers', id);
  return row?.caseNumber ?? '';
}

export function updateCaseNumber(database, id, caseNumber) {
  if (caseNumber === '') {
    return deleteRow(database, 'record_case_numbers', id);
  }
  return runQuery(
    database,
    `INSERT INTO record_case_numbers (id, case_number) VALUES ($1, $2)
     ON CONFLICT (id) DO UPDATE SET case_number = $2`,
    [id, caseNumber]
  );
}
