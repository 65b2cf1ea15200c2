import { runQuery } from '../../../infrastructure/database/pool.js';
import { deleteRow, insertRow, lockRow, queryRow } from '../../../infrastructure/database/rows.js';

/**
 * What the deletion of a campus does to each column that can name it. A test fails when the database
 * has such a column that is not listed here.
 */
export const CAMPUS_REFERENCES = {
  // These go to the successor. While any names the campus, its deletion needs a successor.
  moved: [
    'conversations.campus_id',
    'devices.campus_id',
    'help_requests.campus_id',
    'tips.campus_id',
    'walks.campus_id',
  ],
  // These go to the successor, or become null without one.
  movedOrCleared: ['former_campuses.successor_campus_id'],
  // In these arrays the successor replaces the campus, which is removed without one.
  replaced: [
    'cap_drafts.campus_ids',
    'cap_messages.campus_ids',
    'devices.extra_campus_ids',
    'integrations.default_campus_ids',
    'scheduled_alerts.campus_ids',
  ],
  // Their foreign keys delete these rows.
  deleted: ['contacts.campus_id', 'map_paths.campus_id', 'map_points.campus_id'],
  // These record what happened, and go on naming the deleted campus.
  kept: ['alerts.campus_ids', 'audit_entries.campus_ids', 'cap_messages.cleared_campus_ids'],
};

/** Unlike lockCampus, lets other transactions add help requests and other rows to the campus. */
export function lockCampusSettings(client, id) {
  return lockRow(client, 'campuses', id);
}

export function countOpenRecords(database, id) {
  return queryRow(
    database,
    `SELECT
       (SELECT count(*)::int FROM help_requests WHERE campus_id = $1 AND closed_at IS NULL)
         AS help_request_count,
       (SELECT count(*)::int FROM walks
        WHERE campus_id = $1 AND (ended_at IS NULL OR flagged_at IS NOT NULL)) AS walk_count`,
    [id]
  );
}

function splitReferences(references) {
  return references.map((reference) => reference.split('.'));
}

export async function needsSuccessor(database, campusId) {
  const selections = splitReferences(CAMPUS_REFERENCES.moved).map(
    ([table, column]) => `SELECT FROM ${table} WHERE ${column} = $1`
  );
  // An integration that lost its default campus would have its messages ignored.
  selections.push(
    'SELECT FROM integrations WHERE $1 = ANY(default_campus_ids) AND revoked_at IS NULL'
  );
  const sql = `${selections.join(' UNION ALL ')} LIMIT 1`;
  return (await runQuery(database, sql, [campusId])).rowCount > 0;
}

/** `successorId` may be null only if needsSuccessor is false. */
export async function moveReferences(client, campusId, successorId) {
  const { moved, movedOrCleared, replaced } = CAMPUS_REFERENCES;
  const parameters = [campusId, successorId];
  for (const [table, column] of splitReferences([...moved, ...movedOrCleared])) {
    await runQuery(client, `UPDATE ${table} SET ${column} = $2 WHERE ${column} = $1`, parameters);
  }
  for (const [table, column] of splitReferences(replaced)) {
    await runQuery(
      client,
      `UPDATE ${table}
       SET ${column} = array_remove(array_replace(array_remove(${column}, $2), $1, $2), NULL)
       WHERE $1 = ANY(${column})`,
      parameters
    );
  }
  // A device's own campus is not also one of its extra campuses.
  await runQuery(
    client,
    `UPDATE devices SET extra_campus_ids = array_remove(extra_campus_ids, $1)
     WHERE campus_id = $1 AND $1 = ANY(extra_campus_ids)`,
    [successorId]
  );
}

export function deleteCampus(client, id) {
  return deleteRow(client, 'campuses', id);
}

export function insertFormerCampus(client, formerCampus) {
  return insertRow(client, 'former_campuses', formerCampus);
}
