import { queryRows } from '../../infrastructure/database/rows.js';

/** Resolves to a line of JSON for each feature that tiles show. Only a worker thread parses it. */
export async function listFeatureLines(database) {
  const rows = await queryRows(
    database,
    `SELECT row_to_json(feature)::text || chr(10) AS line FROM (
       SELECT id, campus_id AS "campusId", type AS layer, footprint AS geometry, name, lat, lng
       FROM map_points WHERE type = 'building'
       UNION ALL
       SELECT id, campus_id, layer, geometry, NULL, NULL, NULL FROM map_paths
     ) feature ORDER BY name, id`
  );
  return rows.map((row) => row.line);
}
