import { runQuery } from '../../infrastructure/database/pool.js';
import {
  deleteRow,
  insertRow,
  queryRow,
  queryRows,
  updateRow,
} from '../../infrastructure/database/rows.js';

// The tables whose rows keep a campus from being deleted.
const DEPENDENT_TABLES = ['devices', 'tips', 'conversations', 'walks', 'help_requests'];

// pg would send a JavaScript array as a PostgreSQL array, not as JSON.
function serializeCampus(fields) {
  return { ...fields, geocodes: JSON.stringify(fields.geocodes) };
}

export function listCampuses(database) {
  return queryRows(database, 'SELECT * FROM campuses ORDER BY name, id');
}

export function listCampusesWithDeviceCounts(database) {
  return queryRows(
    database,
    `SELECT campuses.*, count(devices.id)::int AS device_count
     FROM campuses LEFT JOIN devices ON devices.campus_id = campuses.id
     GROUP BY campuses.id ORDER BY name, campuses.id`
  );
}

export function lockCampus(client, id) {
  return queryRow(client, 'SELECT * FROM campuses WHERE id = $1 FOR UPDATE', [id]);
}

export function insertCampus(database, campus) {
  return insertRow(database, 'campuses', serializeCampus(campus));
}

export function updateCampus(database, id, changes) {
  return updateRow(database, 'campuses', id, serializeCampus(changes));
}

export async function hasDependentRows(database, id) {
  const selections = DEPENDENT_TABLES.map((table) => `SELECT FROM ${table} WHERE campus_id = $1`);
  const { rowCount } = await runQuery(database, `${selections.join(' UNION ALL ')} LIMIT 1`, [id]);
  return rowCount > 0;
}

export async function moveDependentRows(client, id, targetId) {
  for (const table of DEPENDENT_TABLES) {
    await runQuery(client, `UPDATE ${table} SET campus_id = $2 WHERE campus_id = $1`, [
      id,
      targetId,
    ]);
  }
  await runQuery(
    client,
    `UPDATE devices SET extra_campus_ids = array_remove(extra_campus_ids, $2) || $2::text
     WHERE $1 = ANY(extra_campus_ids) AND campus_id <> $2`,
    [id, targetId]
  );
}

export async function deleteCampus(client, id) {
  await runQuery(
    client,
    `UPDATE devices SET extra_campus_ids = array_remove(extra_campus_ids, $1)
     WHERE $1 = ANY(extra_campus_ids)`,
    [id]
  );
  await deleteRow(client, 'campuses', id);
}
