import { findRow, queryRows, updateRow } from '../../infrastructure/database/rows.js';

export function findDutyDevice(database, id) {
  return findRow(database, 'duty_devices', id);
}

export function updateDutyDevice(database, id, changes) {
  return updateRow(database, 'duty_devices', id, changes);
}

export function listEnrolledDutyDevices(database) {
  const sql = 'SELECT id, label, problem FROM duty_device_states WHERE enrolled_at IS NOT NULL';
  return queryRows(database, sql);
}
