import { runQuery } from '../../infrastructure/database/pool.js';
import {
  deleteRow,
  findRow,
  insertRow,
  queryRow,
  queryRows,
  updateRow,
} from '../../infrastructure/database/rows.js';

/** An empty `campusIds` selects every campus. */
export function listContacts(database, campusIds) {
  return queryRows(
    database,
    `SELECT * FROM contacts WHERE $1::text[] = '{}' OR campus_id = ANY($1)
     ORDER BY campus_id, sort_order, id`,
    [campusIds]
  );
}

export function findContact(database, id) {
  return findRow(database, 'contacts', id);
}

export function insertContact(database, contact) {
  return insertRow(database, 'contacts', contact);
}

export function updateContact(database, id, changes) {
  return updateRow(database, 'contacts', id, changes);
}

export function deleteContact(database, id) {
  return deleteRow(database, 'contacts', id);
}

export function findCampusWithoutPolice(database) {
  return queryRow(
    database,
    `SELECT id FROM campuses EXCEPT SELECT campus_id FROM contacts WHERE kind = 'police'`
  );
}

/** Contacts that `contactIds` omits follow the listed ones. */
export function updateContactOrder(database, campusId, contactIds) {
  return runQuery(
    database,
    `UPDATE contacts SET sort_order = ordered.sort_order
     FROM (
       SELECT id, row_number() OVER (ORDER BY array_position($2, id), sort_order) AS sort_order
       FROM contacts WHERE campus_id = $1
     ) AS ordered
     WHERE contacts.id = ordered.id`,
    [campusId, contactIds]
  );
}
