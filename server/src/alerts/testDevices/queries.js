import { runQuery } from '../../infrastructure/database/pool.js';
import { queryRow, queryRows } from '../../infrastructure/database/rows.js';

export function listTestDevices(database, now) {
  return queryRows(
    database,
    `SELECT id, label, code, code_expires_at, enrolled_at FROM test_devices
     WHERE device_id IS NOT NULL OR code_expires_at > $1 ORDER BY code_expires_at DESC`,
    [now]
  );
}

export function claimEnrollmentCode(database, { code, deviceId, now }) {
  return queryRow(
    database,
    `UPDATE test_devices SET code = NULL, device_id = $2, enrolled_at = $3
     WHERE code = $1 AND code_expires_at > $3 RETURNING id`,
    [code, deviceId, now]
  );
}

export function deleteEnrollment(database, deviceId) {
  return runQuery(database, 'DELETE FROM test_devices WHERE device_id = $1', [deviceId]);
}

export function listEnrollments(database) {
  return queryRows(database, 'SELECT device_id FROM test_devices WHERE device_id IS NOT NULL');
}
