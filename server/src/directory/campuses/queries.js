import {
  deleteRow,
  insertRow,
  queryRow,
  queryRows,
  updateRow,
} from '../../infrastructure/database/rows.js';

// pg would send a JavaScript array as a PostgreSQL array, not as JSON.
function serializeCampus(fields) {
  return {
    ...fields,
    geocodes: JSON.stringify(fields.geocodes),
    escortHours: JSON.stringify(fields.escortHours),
  };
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

export function listCampusNames(database) {
  return queryRows(
    database,
    `SELECT id, name, false AS is_deleted FROM campuses
     UNION ALL SELECT id, name, true FROM former_campuses ORDER BY is_deleted, name, id`
  );
}

export function lockCampusIds(client, ids) {
  return queryRows(client, 'SELECT id FROM campuses WHERE id = ANY($1) FOR KEY SHARE', [ids]);
}

/** Returns the positions of a campus's map points, and the first vertex of each of its paths. */
export function listMapPositions(database, id) {
  return queryRows(
    database,
    `SELECT lat, lng FROM map_points WHERE campus_id = $1
     UNION ALL
     SELECT (vertex->>1)::float8, (vertex->>0)::float8
     FROM map_paths,
       jsonb_path_query_first(geometry, 'strict $.** ? (@[0].type() == "number")') AS vertex
     WHERE campus_id = $1`,
    [id]
  );
}

export function deleteFormerCampus(client, id) {
  return deleteRow(client, 'former_campuses', id);
}

/** Returns a Map from each deleted campus among `ids` that has a successor to that successor. */
export async function findSuccessorIds(database, ids) {
  const rows = await queryRows(
    database,
    'SELECT * FROM former_campuses WHERE id = ANY($1) AND successor_campus_id IS NOT NULL',
    [ids]
  );
  return new Map(rows.map((row) => [row.id, row.successorCampusId]));
}
