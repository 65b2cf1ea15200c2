import { runQuery } from '../../infrastructure/database/pool.js';
import {
  findRow,
  insertRow,
  pickFields,
  queryRows,
  updateRow,
} from '../../infrastructure/database/rows.js';

function toSequenceNumbers(devices) {
  return devices.map((device) => device.sequenceNumber);
}

export function insertPushBatches(database, alertId, ranges) {
  return queryRows(
    database,
    `INSERT INTO push_batches (alert_id, first_sequence_number, last_sequence_number, waiting_count)
     SELECT $1, * FROM unnest($2::int[], $3::int[], $4::int[]) RETURNING id`,
    [
      alertId,
      ranges.map((range) => range.firstSequenceNumber),
      ranges.map((range) => range.lastSequenceNumber),
      ranges.map((range) => range.deviceCount),
    ]
  );
}

/** Inserts a batch for the next attempt of `devices`, which are part of `batch`. */
export function insertRetryBatch(database, batch, devices) {
  return insertRow(database, 'push_batches', {
    ...pickFields(batch, ['alertId', 'firstSequenceNumber', 'lastSequenceNumber']),
    attemptCount: batch.attemptCount + 1,
    retrySequenceNumbers: toSequenceNumbers(devices),
  });
}

export function findPushBatch(database, id) {
  return findRow(database, 'push_batches', id);
}

/**
 * Adds the counts of `result` to `batch`, and sets the devices of its next run: the deferred ones,
 * at the same `attempt_count`, or else the failed ones. Returns false when another run of the same
 * job has already changed `batch`.
 */
export async function recordPushResult(database, batch, result) {
  const { acceptedDevices, deferredDevices, failedDevices, unregisteredCount } = result;
  const isWaiting = deferredDevices.length > 0;
  const { rowCount } = await runQuery(
    database,
    `UPDATE push_batches SET attempt_count = $4, retry_sequence_numbers = $5, waiting_count = $6,
       accepted_count = accepted_count + $7, unregistered_count = unregistered_count + $8
     WHERE id = $1 AND attempt_count = $2 AND retry_sequence_numbers IS NOT DISTINCT FROM $3`,
    [
      batch.id,
      batch.attemptCount,
      batch.retrySequenceNumbers,
      isWaiting ? batch.attemptCount : batch.attemptCount + 1,
      toSequenceNumbers(isWaiting ? deferredDevices : failedDevices),
      deferredDevices.length,
      acceptedDevices.length,
      unregisteredCount,
    ]
  );
  return rowCount > 0;
}

export function closePushBatch(database, id) {
  return updateRow(database, 'push_batches', id, { waitingCount: 0 });
}

/** Ignores an alert that did not target the device, so that receipts never overstate the reach. */
export function insertReceipts(database, receipts, minSentAt) {
  return runQuery(
    database,
    `INSERT INTO alert_receipts (alert_id, device_id)
     SELECT alerts.id, devices.id FROM unnest($1::uuid[], $2::uuid[]) AS receipts (alert_id, device_id)
       JOIN alerts ON alerts.id = alert_id JOIN devices ON devices.id = device_id
     WHERE sent_at >= greatest(created_at, $3)
       AND CASE WHEN mode = 'test' THEN devices.id IN (SELECT device_id FROM test_devices)
         ELSE campus_ids = '{}' OR campus_ids && (extra_campus_ids || campus_id) END
     ORDER BY alerts.id, devices.id ON CONFLICT DO NOTHING`,
    [receipts.map(({ alertId }) => alertId), receipts.map(({ deviceId }) => deviceId), minSentAt]
  );
}

export function listDeliveries(database, alertIds) {
  return queryRows(
    database,
    `SELECT alerts.id, target_count, push_target_count,
       coalesce(sum(accepted_count), 0)::int AS push_accepted_count,
       coalesce(sum(waiting_count), 0)::int AS push_waiting_count,
       coalesce(sum(failed_count), 0)::int AS push_failed_count,
       coalesce(sum(received_count), 0)::int AS received_count
     FROM alerts LEFT JOIN alert_delivery_counts ON alert_id = alerts.id AND alert_id = ANY($1)
     WHERE alerts.id = ANY($1) GROUP BY alerts.id`,
    [alertIds]
  );
}

export async function listReceivedAlertIds(database, deviceId) {
  const sql = 'SELECT alert_id FROM alert_receipts WHERE device_id = $1';
  const receipts = await queryRows(database, sql, [deviceId]);
  return receipts.map((receipt) => receipt.alertId);
}
