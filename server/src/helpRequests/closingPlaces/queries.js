import { runQuery } from '../../infrastructure/database/pool.js';
import { queryRows } from '../../infrastructure/database/rows.js';

export function listRequestsWithoutPlace(database, limit) {
  return queryRows(
    database,
    'SELECT * FROM help_requests WHERE closed_at IS NOT NULL AND closing_place IS NULL LIMIT $1',
    [limit]
  );
}

/** Skips a locked request, so that it cannot deadlock with a change of several requests. */
export function updateClosingPlaces(database, ids, places) {
  return runQuery(
    database,
    `UPDATE help_requests SET closing_place = ($2::text[])[array_position($1::uuid[], id)]
     WHERE id IN (SELECT id FROM help_requests WHERE id = ANY($1) FOR NO KEY UPDATE SKIP LOCKED)`,
    [ids, places]
  );
}
