// `table` is test_devices or duty_devices.
import { runQuery } from '../../infrastructure/database/pool.js';
import { queryRow, queryRows, updateRow } from '../../infrastructure/database/rows.js';

export function listTestDevices(database, now) {
  return queryRows(
    database,
    `SELECT id, label, code, code_expires_at, enrolled_at FROM test_devices
     WHERE device_id IS NOT NULL OR code_expires_at > $1 ORDER BY code_expires_at DESC`,
    [now]
  );
}

export function listDutyDevices(database, now) {
  return queryRows(
    database,
    `SELECT * FROM duty_device_states
     WHERE enrolled_at IS NOT NULL OR code_expires_at > $1 ORDER BY label, id`,
    [now]
  );
}

export function lockEnrollmentCode(client, table, { code, now }) {
  const sql = `SELECT id FROM ${table} WHERE code = $1 AND code_expires_at > $2 FOR UPDATE`;
  return queryRow(client, sql, [code, now]);
}

export function updateEnrollment(client, table, id, changes) {
  return updateRow(client, table, id, changes);
}

export function deleteTestEnrollment(database, deviceId) {
  return runQuery(database, 'DELETE FROM test_devices WHERE device_id = $1', [deviceId]);
}

/** Keeps the row, so that the console warns that the phone can no longer be paged. */
export function unlinkDutyDevice(database, deviceId) {
  const sql = 'UPDATE duty_devices SET device_id = NULL WHERE device_id = $1';
  return runQuery(database, sql, [deviceId]);
}

export function listTestEnrollments(database) {
  return queryRows(database, 'SELECT device_id FROM test_devices WHERE device_id IS NOT NULL');
}
