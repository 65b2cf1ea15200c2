import { deleteRow } from '../../infrastructure/database/rows.js';

/** The foreign keys delete the device's records, and unlink its help requests. */
export function deleteDevice(database, id) {
  return deleteRow(database, 'devices', id);
}
