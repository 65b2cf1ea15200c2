import { runQuery } from '../infrastructure/database/pool.js';
import {
  insertRow,
  lockRow,
  queryRow,
  queryRows,
  updateRow,
} from '../infrastructure/database/rows.js';

/** Returns undefined if the id is taken, or the device already has a running timer. */
export function insertTimer(database, timer) {
  return insertRow(database, 'safety_timers', timer);
}

export function lockTimer(client, id) {
  return lockRow(client, 'safety_timers', id);
}

export function updateTimer(database, id, changes) {
  return updateRow(database, 'safety_timers', id, changes);
}

export function listDeviceTimers(database, deviceId) {
  const sql = 'SELECT * FROM safety_timers WHERE device_id = $1 ORDER BY due_at DESC';
  return queryRows(database, sql, [deviceId]);
}

export function deleteDeviceTimers(database, deviceId) {
  return runQuery(database, 'DELETE FROM safety_timers WHERE device_id = $1', [deviceId]);
}

export function listOverdueTimers(database, cutoffTime) {
  return queryRows(
    database,
    "SELECT id FROM safety_timers WHERE state = 'running' AND due_at <= $1 ORDER BY due_at",
    [cutoffTime]
  );
}

/** Returns undefined if the timer is no longer overdue, or another transaction has locked it. */
export function lockOverdueTimer(client, id, cutoffTime) {
  return queryRow(
    client,
    `SELECT timer.*, devices.campus_id AS device_campus_id
     FROM safety_timers AS timer JOIN devices ON devices.id = device_id
     WHERE timer.id = $1 AND state = 'running' AND due_at <= $2
     FOR NO KEY UPDATE OF timer SKIP LOCKED`,
    [id, cutoffTime]
  );
}

/** Returns the timers whose reminder is due, each to only one caller. */
export function claimDueReminders(database, now) {
  return queryRows(
    database,
    `UPDATE safety_timers SET reminder_due_at = NULL
     WHERE id IN (SELECT id FROM safety_timers WHERE reminder_due_at <= $1 FOR NO KEY UPDATE SKIP LOCKED)
     RETURNING id, device_id, due_at`,
    [now]
  );
}

export function insertTimerPoints(database, timerId, points) {
  return runQuery(
    database,
    `INSERT INTO safety_timer_points (timer_id, recorded_at, position_at, lat, lng, accuracy_m)
     SELECT $1, point.* FROM json_to_recordset($2) AS point
       ("recordedAt" timestamptz, "positionAt" timestamptz, lat float8, lng float8, "accuracyM" float8)
     ON CONFLICT DO NOTHING`,
    [timerId, JSON.stringify(points)]
  );
}

export function deleteOldestTimerPoints(database, timerId, keptCount) {
  return runQuery(
    database,
    `DELETE FROM safety_timer_points WHERE timer_id = $1 AND recorded_at <= (
       SELECT recorded_at FROM safety_timer_points WHERE timer_id = $1
       ORDER BY recorded_at DESC OFFSET $2 LIMIT 1
     )`,
    [timerId, keptCount]
  );
}

export function deleteTimerPoints(database, timerId) {
  return runQuery(database, 'DELETE FROM safety_timer_points WHERE timer_id = $1', [timerId]);
}

/** Returns the points oldest first, with `recordedAt` on the server's clock. */
export function listTimerPoints(database, timerId) {
  return queryRows(
    database,
    `SELECT lat, lng, accuracy_m, position_at AS recorded_at FROM safety_timer_points
     WHERE timer_id = $1 ORDER BY position_at`,
    [timerId]
  );
}
