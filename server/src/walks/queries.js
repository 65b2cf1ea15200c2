import { queryPage } from '../infrastructure/database/paging.js';
import { runQuery } from '../infrastructure/database/pool.js';
import {
  findRow,
  insertRow,
  queryRow,
  queryRows,
  updateRow,
} from '../infrastructure/database/rows.js';
import { getWatcherTopic } from '../infrastructure/realtime/topics.js';

export function findWalk(database, id) {
  return findRow(database, 'walks', id);
}

export function findWalkByToken(database, token) {
  return queryRow(database, 'SELECT * FROM walks WHERE token = $1', [token]);
}

export function findWalkByPushKey(database, pushKey) {
  return queryRow(database, 'SELECT * FROM walks WHERE push_key = $1', [pushKey]);
}

export function findActiveWalk(database, deviceId) {
  const sql = "SELECT * FROM walks WHERE device_id = $1 AND ended_at IS NULL AND state = 'active'";
  return queryRow(database, sql, [deviceId]);
}

export function lockWalk(client, id) {
  return queryRow(client, 'SELECT * FROM walks WHERE id = $1 FOR NO KEY UPDATE', [id]);
}

export function lockUnendedWalk(client, deviceId) {
  const sql = 'SELECT * FROM walks WHERE device_id = $1 AND ended_at IS NULL FOR NO KEY UPDATE';
  return queryRow(client, sql, [deviceId]);
}

export function insertWalk(database, walk) {
  return insertRow(database, 'walks', walk);
}

export function updateWalk(database, id, changes) {
  return updateRow(database, 'walks', id, changes);
}

export function listDeviceWalks(database, deviceId, page) {
  const sql = 'SELECT * FROM walks WHERE device_id = $1';
  return queryPage(database, { sql, parameters: [deviceId], timeColumn: 'created_at', page });
}

export function listMonitoredWalks(database) {
  return queryRows(
    database,
    `SELECT * FROM walks WHERE ended_at IS NULL OR flagged_at IS NOT NULL
     ORDER BY flagged_at NULLS LAST, created_at DESC`
  );
}

/** Sets `watcher_absent_since` where the last page has closed, and clears it where one has opened. */
export function updateWatcherAbsences(database, now) {
  return runQuery(
    database,
    `UPDATE walks
     SET watcher_absent_since = CASE WHEN watcher_absent_since IS NULL THEN $1::timestamptz END
     WHERE id IN (
       SELECT id FROM walks
       WHERE ended_at IS NULL AND accepted_at IS NOT NULL AND NOT is_absence_reported
         AND (watcher_absent_since IS NOT NULL) = EXISTS (
           SELECT FROM socket_presence WHERE topic = $2::text || walks.id AND expires_at > now()
         )
       FOR NO KEY UPDATE SKIP LOCKED
     )`,
    [now, getWatcherTopic('')]
  );
}

/** Sets the pending push of each walk whose page has been closed since `cutoffTime`, once a walk. */
export function reportWatcherAbsences(database, cutoffTime) {
  return runQuery(
    database,
    `UPDATE walks SET pending_push = 'watcherAbsent', is_absence_reported = true
     WHERE id IN (
       SELECT id FROM walks
       WHERE ended_at IS NULL AND watcher_absent_since <= $1
         AND NOT is_absence_reported AND NOT has_watcher_left
       FOR NO KEY UPDATE SKIP LOCKED
     )`,
    [cutoffTime]
  );
}

/** Clears every `pending_push`, and returns each as `{walkId, pushName}`. */
export function claimPendingPushes(client) {
  return queryRows(
    client,
    `WITH pending AS (
       SELECT id, pending_push FROM walks WHERE pending_push IS NOT NULL FOR NO KEY UPDATE SKIP LOCKED
     )
     UPDATE walks SET pending_push = NULL FROM pending WHERE walks.id = pending.id
     RETURNING push_key, pending.pending_push AS push_name`
  );
}

export function insertWalkEvent(database, event) {
  return insertRow(database, 'walk_events', event);
}

export function listWalkEvents(database, walkId) {
  return queryRows(
    database,
    `SELECT id, type, staff_name, details, created_at FROM walk_events WHERE walk_id = $1
     ORDER BY sequence_number`,
    [walkId]
  );
}

/** Returns the points that were not stored before, oldest first. */
export function insertPoints(database, walkId, points) {
  return queryRows(
    database,
    `WITH inserted AS (
       INSERT INTO walk_points (walk_id, lat, lng, accuracy_m, recorded_at)
       SELECT $1, point.* FROM json_to_recordset($2)
         AS point (lat float8, lng float8, "accuracyM" float8, "recordedAt" timestamptz)
       ON CONFLICT DO NOTHING RETURNING lat, lng, accuracy_m, recorded_at
     )
     SELECT * FROM inserted ORDER BY recorded_at`,
    [walkId, JSON.stringify(points)]
  );
}

/** Deletes every second point of a path that exceeds `maxCount`, except the newest `keptCount`. */
export function downsamplePath(database, walkId, { maxCount, keptCount }) {
  return runQuery(
    database,
    `WITH numbered AS (
       SELECT recorded_at, row_number() OVER (ORDER BY recorded_at) AS point_number,
         count(*) OVER () AS point_count
       FROM walk_points WHERE walk_id = $1
     )
     DELETE FROM walk_points WHERE walk_id = $1 AND recorded_at = ANY(ARRAY(
       SELECT recorded_at FROM numbered
       WHERE point_count > $2 AND point_number <= point_count - $3 AND point_number % 2 = 0
     ))`,
    [walkId, maxCount, keptCount]
  );
}

/** Returns the newest `maxCount` points, or all of them, oldest first. */
export async function listPoints(database, walkId, maxCount) {
  const points = await queryRows(
    database,
    `SELECT lat, lng, accuracy_m, recorded_at FROM walk_points WHERE walk_id = $1
     ORDER BY recorded_at DESC LIMIT $2`,
    [walkId, maxCount]
  );
  return points.reverse();
}
