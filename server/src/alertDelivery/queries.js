import { runQuery } from '../database/pool.js';
import { findRow, queryRows } from '../database/rows.js';

/** Divides the sequence numbers of `audienceSize` into batches of at most `batchSize` devices. */
export function insertPushBatches(database, { alertId, audienceSize, batchSize }) {
  return queryRows(
    database,
    `INSERT INTO push_batches (alert_id, first_sequence_number, last_sequence_number)
     SELECT $1, start, least(start + $4 - 1, $3) FROM generate_series($2::int, $3::int, $4::int) AS start
     RETURNING id`,
    [alertId, audienceSize.firstSequenceNumber, audienceSize.lastSequenceNumber, batchSize]
  );
}

export function findPushBatch(database, id) {
  return findRow(database, 'push_batches', id);
}

/** Returns false when another run of the same job has already recorded this attempt. */
export async function recordPushAttempt(database, batch, result) {
  const { rowCount } = await runQuery(
    database,
    `UPDATE push_batches SET attempt_count = attempt_count + 1, accepted_count = accepted_count + $3,
       unregistered_count = unregistered_count + $4, retry_sequence_numbers = $5
     WHERE id = $1 AND attempt_count = $2`,
    [
      batch.id,
      batch.attemptCount,
      result.acceptedDevices.length,
      result.unregisteredCount,
      result.failedDevices.map((device) => device.sequenceNumber),
    ]
  );
  return rowCount > 0;
}

/** Ignores an alert that did not target the device, so that receipts never overstate the reach. */
export function insertReceipts(database, { deviceId, alertIds, minSentAt }) {
  return runQuery(
    database,
    `INSERT INTO alert_receipts (alert_id, device_id)
     SELECT alerts.id, devices.id FROM alerts, devices
     WHERE devices.id = $1 AND alerts.id = ANY($2) AND sent_at >= greatest(created_at, $3)
       AND CASE WHEN mode = 'test' THEN EXISTS (SELECT FROM test_devices WHERE device_id = $1)
         ELSE campus_ids = '{}' OR campus_ids && (extra_campus_ids || campus_id) END
     ON CONFLICT DO NOTHING`,
    [deviceId, alertIds, minSentAt]
  );
}

export function listDeliveries(database, alertIds) {
  return queryRows(
    database,
    `SELECT alerts.id, target_count,
       coalesce(sum(accepted_count), 0)::int AS push_accepted_count,
       coalesce(sum(unregistered_count + cardinality(retry_sequence_numbers)), 0)::int
         AS push_failed_count,
       (SELECT count(*)::int FROM alert_receipts WHERE alert_id = alerts.id) + coalesce(
         (SELECT receipt_count FROM alert_receipt_totals WHERE alert_id = alerts.id), 0
       ) AS received_count
     FROM alerts LEFT JOIN push_batches ON push_batches.alert_id = alerts.id
     WHERE alerts.id = ANY($1) GROUP BY alerts.id`,
    [alertIds]
  );
}

export function listReceipts(database, deviceId) {
  return queryRows(database, 'SELECT alert_id FROM alert_receipts WHERE device_id = $1', [
    deviceId,
  ]);
}
