import { queryPage } from '../../infrastructure/database/paging.js';
import { runQuery } from '../../infrastructure/database/pool.js';

/** Stores those of `campusIds` that exist, or with `isForAllCampuses` all, and their names. */
export function insertAuditEntry(database, entry) {
  const { staffUserId, action, subjectId, summary, campusIds, changes, searchText } = entry;
  return runQuery(
    database,
    `INSERT INTO audit_entries
       (staff_user_id, action, subject_id, summary, changes, campus_ids, campus_names, search_vector)
     SELECT $1, $2, $3, $4, $5, coalesce(array_agg(id ORDER BY name), '{}'),
       coalesce(array_agg(name ORDER BY name), '{}'),
       to_search_vector(concat($7::text, ' ', string_agg(name, ' ')))
     FROM campuses WHERE id = ANY($6) OR $8`,
    [
      staffUserId,
      action,
      subjectId,
      summary,
      JSON.stringify(changes),
      campusIds,
      searchText,
      entry.isForAllCampuses,
    ]
  );
}

/** An entry matches a term by its `word`, by one of its `actions` or by one of its `staffUserIds`. */
export function listAuditEntries(database, { campus, startTime, endTime, terms }, page) {
  const parameters = [campus, startTime ?? '-infinity', endTime ?? 'infinity'];
  const addParameter = (value) => `$${parameters.push(value)}`;
  const termConditions = terms.map(
    ({ word, actions, staffUserIds }) => `
      AND (search_vector @@ to_search_query(${addParameter(word)})
        OR action = ANY(${addParameter(actions)})
        OR staff_user_id = ANY(${addParameter(staffUserIds)}))`
  );
  // OFFSET 0 makes PostgreSQL use the text index. It otherwise expects an early match in time order,
  // and reads the whole log for a rare word.
  const needsTextIndex = terms.some((term) => term.actions.length + term.staffUserIds.length === 0);
  const sql = `
    SELECT id, (SELECT name FROM staff_users WHERE id = staff_user_id) AS staff_name, action,
      subject_id, summary, campus_names, changes, created_at
    FROM (
      SELECT * FROM audit_entries
      WHERE ($1::text IS NULL OR campus_ids @> ARRAY[$1]) AND created_at >= $2 AND created_at < $3
        ${termConditions.join('')}
      ${needsTextIndex ? 'OFFSET 0' : ''}
    ) AS entry`;
  return queryPage(database, { sql, parameters, timeColumn: 'created_at', page });
}
