import { queryRows } from '../../infrastructure/database/rows.js';

/** Returns the ids of the threads with an unexpired alert or one of the latest `latestCount`. */
export async function listPublicThreadIds(database, { now, latestCount }) {
  const selection = `SELECT coalesce(parent_id, id) AS thread_id FROM alerts WHERE mode <> 'test'`;
  const rows = await queryRows(
    database,
    `(${selection} AND expires_at > $1) UNION (${selection} ORDER BY sent_at DESC LIMIT $2)`,
    [now, latestCount]
  );
  return rows.map((row) => row.threadId);
}

/** Returns each campus with `formerIds`, the ids of the deleted campuses that it succeeds. */
export function listCampusesWithFormerIds(database) {
  return queryRows(
    database,
    `SELECT id, name,
       ARRAY(SELECT id FROM former_campuses WHERE successor_campus_id = campuses.id) AS former_ids
     FROM campuses ORDER BY name, id`
  );
}
