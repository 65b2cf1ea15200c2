import { runQuery } from '../../infrastructure/database/pool.js';
import { queryRows } from '../../infrastructure/database/rows.js';

/** Stores the `changes` of createTrailUpdate results, and returns the updated requests. */
export function updatePositions(database, trailUpdates) {
  const rows = trailUpdates.map(({ helpRequestId, changes }) => ({
    ...changes,
    id: helpRequestId,
  }));
  return queryRows(
    database,
    `UPDATE help_requests
     SET lat = new.lat, lng = new.lng, accuracy_m = "accuracyM", position_at = "positionAt",
       position_recorded_at = "positionRecordedAt", campus_id = "campusId",
       timeline_place = "timelinePlace", place_count = "placeCount", point_count = "pointCount",
       room_origin_name = "roomOriginName"
     FROM json_to_recordset($2) AS new (
       id uuid, lat float8, lng float8, "accuracyM" float8, "positionAt" timestamptz,
       "positionRecordedAt" timestamptz, "campusId" text, "timelinePlace" jsonb, "placeCount" int,
       "pointCount" int, "roomOriginName" text
     )
     WHERE help_requests.id = ANY($1) AND help_requests.id = new.id RETURNING help_requests.*`,
    [rows.map(({ id }) => id), JSON.stringify(rows)]
  );
}

export function insertTrailPoints(database, points) {
  return runQuery(
    database,
    `INSERT INTO help_request_points (help_request_id, recorded_at, position_at, lat, lng, accuracy_m)
     SELECT "helpRequestId", coalesce("recordedAt", "positionAt"), "positionAt", lat, lng, "accuracyM"
     FROM json_to_recordset($1) AS point (
       "helpRequestId" uuid, "recordedAt" timestamptz, "positionAt" timestamptz, lat float8,
       lng float8, "accuracyM" float8
     )
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(points)]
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
