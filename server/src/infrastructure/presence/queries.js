import { runQuery } from '../database/pool.js';

export function replacePresence(database, { processId, topics, timeoutMs }) {
  return runQuery(
    database,
    `WITH removed AS (
       DELETE FROM socket_presence
       WHERE CASE WHEN process_id = $1 THEN topic <> ALL($2) ELSE expires_at < now() END
     )
     INSERT INTO socket_presence (process_id, topic, expires_at)
     SELECT $1, unnest($2::text[]), now() + $3 * interval '1 ms'
     ON CONFLICT (topic, process_id) DO UPDATE SET expires_at = excluded.expires_at`,
    [processId, topics, timeoutMs]
  );
}

export function insertPresence(database, { processId, topic, timeoutMs }) {
  return runQuery(
    database,
    `INSERT INTO socket_presence (process_id, topic, expires_at)
     VALUES ($1, $2, now() + $3 * interval '1 ms') ON CONFLICT DO NOTHING`,
    [processId, topic, timeoutMs]
  );
}

export function deletePresence(database, { processId, topic }) {
  return runQuery(database, 'DELETE FROM socket_presence WHERE process_id = $1 AND topic = $2', [
    processId,
    topic,
  ]);
}

export async function hasRemotePresence(database, { processId, topic }) {
  const { rowCount } = await runQuery(
    database,
    'SELECT FROM socket_presence WHERE topic = $1 AND process_id <> $2 AND expires_at > now()',
    [topic, processId]
  );
  return rowCount > 0;
}
