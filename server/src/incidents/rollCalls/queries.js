import { runQuery } from '../../infrastructure/database/pool.js';
import {
  findRow,
  insertRow,
  queryRow,
  queryRows,
  updateRow,
} from '../../infrastructure/database/rows.js';

const CHECK_IN_COLUMNS =
  'alert_id, status, building_id, building_name, room, person_count, answered_at';

export function findRollCall(database, id) {
  return findRow(database, 'roll_calls', id);
}

/** Sets `target_count` in a second statement, because check_in_counts reads the inserted row. */
export async function insertRollCall(client, rollCall) {
  await insertRow(client, 'roll_calls', rollCall);
  return queryRow(
    client,
    `UPDATE roll_calls SET target_count = (
       SELECT device_count FROM check_in_counts WHERE alert_id = $2 AND status = 'notAnswered'
     ) WHERE id = $1 RETURNING *`,
    [rollCall.id, rollCall.alertId]
  );
}

/** Returns the roll calls of `alertId`, oldest first. */
export function listRollCalls(database, alertId) {
  const sql = 'SELECT * FROM roll_calls WHERE alert_id = $1 ORDER BY asked_at';
  return queryRows(database, sql, [alertId]);
}

/** Returns the latest roll call of each of the 50 alerts that had one most recently. */
export function listLatestRollCalls(database) {
  return queryRows(
    database,
    `SELECT * FROM (
       SELECT DISTINCT ON (alert_id) * FROM roll_calls ORDER BY alert_id, asked_at DESC
     ) AS latest ORDER BY asked_at DESC LIMIT 50`
  );
}

export function insertRollCallBatches(database, rollCallId, ranges) {
  return queryRows(
    database,
    `INSERT INTO roll_call_batches (roll_call_id, first_sequence_number, last_sequence_number)
     SELECT $1, * FROM unnest($2::int[], $3::int[]) RETURNING id`,
    [
      rollCallId,
      ranges.map((range) => range.firstSequenceNumber),
      ranges.map((range) => range.lastSequenceNumber),
    ]
  );
}

/** `answered_sequence_numbers` lists the devices of the batch's range that have answered. */
export function findRollCallBatch(database, id) {
  return queryRow(
    database,
    `SELECT batch.*, ARRAY(
       SELECT sequence_number FROM devices JOIN check_ins ON device_id = devices.id
       WHERE check_ins.alert_id = roll_calls.alert_id
         AND sequence_number BETWEEN first_sequence_number AND last_sequence_number
     ) AS answered_sequence_numbers
     FROM roll_call_batches AS batch JOIN roll_calls ON roll_calls.id = roll_call_id
     WHERE batch.id = $1`,
    [id]
  );
}

export function updateBatchRetryDevices(database, id, devices) {
  const retrySequenceNumbers = devices.map((device) => device.sequenceNumber);
  return updateRow(database, 'roll_call_batches', id, { retrySequenceNumbers });
}

/** Stores an unknown `buildingId` as null: a phone with an outdated map must not lose its answer. */
export function upsertCheckIn(database, checkIn) {
  const { alertId, deviceId, status, buildingId, room, roomKey, personCount, answeredAt } = checkIn;
  return queryRow(
    database,
    `WITH building AS (SELECT id, name FROM map_points WHERE id = $4 AND type = 'building')
     INSERT INTO check_ins (alert_id, device_id, status, building_id, building_name,
       room, room_key, person_count, answered_at, is_quiet_ended)
     VALUES ($1, $2, $3, (SELECT id FROM building), (SELECT name FROM building), $5, $6, $7, $8, $9)
     ON CONFLICT (alert_id, device_id) DO UPDATE SET status = $3, building_id = excluded.building_id,
       building_name = excluded.building_name, room = $5, room_key = $6, person_count = $7,
       answered_at = $8, is_quiet_ended = $9
     RETURNING ${CHECK_IN_COLUMNS}`,
    [
      alertId,
      deviceId,
      status,
      buildingId,
      room,
      roomKey,
      personCount,
      answeredAt,
      checkIn.isQuietEnded,
    ]
  );
}

export function listAnsweredDevices(database, alertId) {
  const sql = 'SELECT device_id AS id FROM check_ins WHERE alert_id = $1';
  return queryRows(database, sql, [alertId]);
}

export function listDeviceCheckIns(database, deviceId) {
  const sql = `SELECT ${CHECK_IN_COLUMNS} FROM check_ins WHERE device_id = $1 ORDER BY answered_at`;
  return queryRows(database, sql, [deviceId]);
}

/**
 * Returns each sheltering device with the conversation that takes a message to its room or building:
 * that of its open help request, wherever the request is located, or else its chat.
 */
export function listShelteringDevices(database, alertId) {
  return queryRows(
    database,
    `SELECT device_id, building_id, room_key, coalesce(
       (SELECT conversation_id FROM help_requests
        WHERE device_id = check_ins.device_id AND ended_at IS NULL),
       conversations.id
     ) AS conversation_id
     FROM check_ins JOIN conversations USING (device_id)
     WHERE alert_id = $1 AND check_ins.status = 'sheltering'`,
    [alertId]
  );
}

/** Once retention has replaced the answers by totals, the stored 'notAnswered' row is the true one. */
export function listCheckInCounts(database, alertId) {
  return queryRows(
    database,
    `WITH totals AS (SELECT * FROM check_in_totals WHERE alert_id = $1)
     SELECT status, building_id, building_name, room_key, room, device_count, person_count,
       answered_at
     FROM check_in_counts
     WHERE alert_id = $1 AND (status <> 'notAnswered' OR NOT EXISTS (TABLE totals))
     UNION ALL
     SELECT status, building_id, building_name, NULL, NULL, device_count, person_count, NULL
     FROM totals
     ORDER BY building_name, room_key`,
    [alertId]
  );
}

export function markQuietEnded(database, deviceId) {
  return runQuery(
    database,
    `WITH answers AS (UPDATE check_ins SET is_quiet_ended = true WHERE device_id = $1)
     UPDATE help_requests SET is_quiet_ended = true WHERE device_id = $1 AND state = 'resolved'`,
    [deviceId]
  );
}
