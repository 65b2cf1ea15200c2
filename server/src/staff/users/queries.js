import {
  deleteRow,
  findRow,
  insertRow,
  queryRow,
  queryRows,
  updateRow,
} from '../../infrastructure/database/rows.js';

export function listStaffUsers(database) {
  return queryRows(database, 'SELECT * FROM staff_users ORDER BY is_disabled, name, id');
}

export function findStaffUser(database, id) {
  return findRow(database, 'staff_users', id);
}

export function findEnabledStaffUser(database, email) {
  return queryRow(database, 'SELECT * FROM staff_users WHERE email = $1 AND NOT is_disabled', [
    email,
  ]);
}

export function insertStaffUser(database, staffUser) {
  return insertRow(database, 'staff_users', staffUser);
}

export function updateStaffUser(database, id, changes) {
  return updateRow(database, 'staff_users', id, changes);
}

export function deleteStaffUser(database, id) {
  return deleteRow(database, 'staff_users', id);
}
