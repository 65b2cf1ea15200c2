import { runQuery } from '../../infrastructure/database/pool.js';
import { findRow, queryRows, updateRow } from '../../infrastructure/database/rows.js';

/**
 * Inserts a delivery for each webhook of the alert's campuses. A webhook that got an earlier alert of
 * the thread gets the follow-ups too, even if its settings have changed since.
 */
export function insertDeliveries(client, { id, parentId, mode, campusIds }) {
  return queryRows(
    client,
    `INSERT INTO webhook_deliveries (integration_id, alert_id, thread_id)
     SELECT id, $1::uuid, $2::uuid FROM integrations
     WHERE webhook_url IS NOT NULL AND revoked_at IS NULL AND (
       id IN (SELECT integration_id FROM webhook_deliveries WHERE thread_id = $2)
       OR (($3 = 'live' OR ($3 = 'drill' AND includes_drills))
         AND (default_campus_ids = '{}' OR $4::text[] = '{}' OR default_campus_ids && $4))
     )
     RETURNING id`,
    [id, parentId ?? id, mode, campusIds]
  );
}

export function findDelivery(database, id) {
  return findRow(database, 'webhook_deliveries', id);
}

export function updateDelivery(database, id, changes) {
  return updateRow(database, 'webhook_deliveries', id, changes);
}

/** A refused document holds back only its own thread, so that it cannot delay a new emergency. */
export async function hasEarlierWaitingDelivery(database, { id, integrationId, threadId }) {
  const { rowCount } = await runQuery(
    database,
    `SELECT FROM webhook_deliveries
     WHERE integration_id = $2 AND id < $1 AND state = 'waiting' AND (NOT is_refused OR thread_id = $3)
     LIMIT 1`,
    [id, integrationId, threadId]
  );
  return rowCount > 0;
}

export function listThreadDeliveries(database, threadIds) {
  return queryRows(
    database,
    `SELECT alert_id, integration_id, name AS integration_name, state, error, delivered_at
     FROM webhook_deliveries JOIN integrations ON integrations.id = integration_id
     WHERE thread_id = ANY($1) ORDER BY name`,
    [threadIds]
  );
}
