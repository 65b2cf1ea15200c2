import { queryPage } from '../../infrastructure/database/paging.js';
import { runQuery } from '../../infrastructure/database/pool.js';

/** Stores those of `campusIds` that exist, with their names. */
export function insertAuditEntry(database, entry) {
  const { staffUserId, action, subjectId, summary, campusIds = [], changes = [] } = entry;
  return runQuery(
    database,
    `INSERT INTO audit_entries
       (staff_user_id, action, subject_id, summary, changes, campus_ids, campus_names)
     SELECT $1, $2, $3, $4, $5, coalesce(array_agg(id ORDER BY name), '{}'),
       coalesce(array_agg(name ORDER BY name), '{}')
     FROM campuses WHERE id = ANY($6)`,
    [staffUserId, action, subjectId, summary, JSON.stringify(changes), campusIds]
  );
}

export function listAuditEntries(database, page) {
  const sql = `
    SELECT entry.id, staff_users.name AS staff_name, action, subject_id, summary, campus_names,
      changes, entry.created_at
    FROM audit_entries AS entry LEFT JOIN staff_users ON staff_users.id = staff_user_id`;
  return queryPage(database, { sql, timeColumn: 'created_at', page });
}
