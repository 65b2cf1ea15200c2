import { runQuery } from '../../infrastructure/database/pool.js';
import { queryRows } from '../../infrastructure/database/rows.js';

export function insertTrailPoints(database, helpRequestId, points) {
  return runQuery(
    database,
    `INSERT INTO help_request_points (help_request_id, recorded_at, position_at, lat, lng, accuracy_m)
     SELECT $1, coalesce("recordedAt", "positionAt"), "positionAt", lat, lng, "accuracyM"
     FROM json_to_recordset($2) AS point
       ("recordedAt" timestamptz, "positionAt" timestamptz, lat float8, lng float8, "accuracyM" float8)
     ON CONFLICT DO NOTHING`,
    [helpRequestId, JSON.stringify(points)]
  );
}

/** Reduces a trail to at most `maxCount` evenly spaced points, with its first and its last. */
export function downsampleTrail(database, helpRequestId, maxCount) {
  return runQuery(
    database,
    `WITH numbered AS (
       SELECT recorded_at, row_number() OVER (ORDER BY position_at, recorded_at) - 1 AS point_index,
         count(*) OVER () - 1 AS last_index
       FROM help_request_points WHERE help_request_id = $1
     ), deleted AS (
       DELETE FROM help_request_points
       WHERE help_request_id = $1 AND recorded_at = ANY(ARRAY(
         SELECT recorded_at FROM numbered
         WHERE point_index < last_index AND point_index % (last_index / ($2 - 1) + 1) > 0
       ))
       RETURNING recorded_at
     )
     UPDATE help_requests
     SET point_count = (SELECT count(*) FROM numbered) - (SELECT count(*) FROM deleted)
     WHERE id = $1`,
    [helpRequestId, maxCount]
  );
}

/** Returns the points from `since` on, oldest first. */
export function listTrailPoints(database, helpRequestId, since = '-infinity') {
  return queryRows(
    database,
    `SELECT lat, lng, accuracy_m, position_at FROM help_request_points
     WHERE help_request_id = $1 AND position_at >= $2 ORDER BY position_at, recorded_at`,
    [helpRequestId, since]
  );
}
