import { queryRows } from '../../infrastructure/database/rows.js';

/** An empty `campusIds` selects every campus. */
export function listMapPoints(database, campusIds) {
  return queryRows(
    database,
    `SELECT id, campus_id, type, name, lat, lng, notes FROM map_points
     WHERE $1::text[] = '{}' OR campus_id = ANY($1) ORDER BY campus_id, name, id`,
    [campusIds]
  );
}

/** `geometry` is a building's GeoJSON MultiPolygon, or null. */
export function listMapPointsWithGeometry(database) {
  return queryRows(
    database,
    `SELECT id, campus_id, type, name, lat, lng, notes,
       CASE WHEN type = 'building' THEN footprint END AS geometry
     FROM map_points ORDER BY campus_id, name, id`
  );
}
