import { runQuery } from '../infrastructure/database/pool.js';
import {
  deleteRow,
  insertRow,
  queryRow,
  queryRows,
  updateRow,
} from '../infrastructure/database/rows.js';

export function insertDevice(database, device) {
  return insertRow(database, 'devices', device);
}

export function updateDevice(database, id, changes) {
  return updateRow(database, 'devices', id, changes);
}

export function listDevicesByTokenHash(database, tokenHashes) {
  return queryRows(
    database,
    'SELECT id, token_hash, campus_id, extra_campus_ids FROM devices WHERE token_hash = ANY($1)',
    [tokenHashes]
  );
}

export function findDeviceProfile(database, id) {
  return queryRow(
    database,
    `SELECT id, campus_id, extra_campus_ids, role, language, platform, push_token, quiet_until,
       EXISTS (SELECT FROM test_devices WHERE device_id = $1) AS is_test_device,
       EXISTS (SELECT FROM duty_devices WHERE device_id = $1) AS is_duty_device, created_at
     FROM devices WHERE id = $1`,
    [id]
  );
}

/** Also marks the devices as uninstalled, so that an alert no longer counts them as targeted. */
export function clearPushTokens(database, pushTokens) {
  return runQuery(
    database,
    'UPDATE devices SET push_token = NULL, is_uninstalled = true WHERE push_token = ANY($1)',
    [pushTokens]
  );
}

/** The foreign keys delete the device's records, and unlink its help requests. */
export function deleteDevice(database, id) {
  return deleteRow(database, 'devices', id);
}
