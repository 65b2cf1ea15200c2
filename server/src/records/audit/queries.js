import { queryPage } from '../../infrastructure/database/paging.js';
import { insertRow } from '../../infrastructure/database/rows.js';

export function insertAuditEntry(database, entry) {
  return insertRow(database, 'audit_entries', entry);
}

export function listAuditEntries(database, page) {
  const sql = `
    SELECT entry.id, staff_users.name AS staff_name, action, subject_id, summary, entry.created_at
    FROM audit_entries AS entry LEFT JOIN staff_users ON staff_users.id = staff_user_id`;
  return queryPage(database, { sql, timeColumn: 'created_at', page });
}
