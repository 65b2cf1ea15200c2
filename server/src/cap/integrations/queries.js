import { runQuery } from '../../infrastructure/database/pool.js';
import {
  insertRow,
  lockRow,
  queryRow,
  queryRows,
  updateRow,
} from '../../infrastructure/database/rows.js';

const MAX_OUTCOME_COUNT = 50;

// The last column replaces the stored one, and leaves out campuses that have since been deleted.
const SELECT_INTEGRATIONS = `
  SELECT *, default_campus_ids = '{}' AS has_all_campuses,
    array(SELECT id FROM campuses WHERE id = ANY(default_campus_ids) ORDER BY name)
      AS default_campus_ids
  FROM integrations`;

export function listIntegrations(database) {
  return queryRows(database, `${SELECT_INTEGRATIONS} ORDER BY created_at DESC, name`);
}

export function findIntegrationByKeyHash(database, keyHash) {
  const sql = `${SELECT_INTEGRATIONS} WHERE key_hash = $1 AND revoked_at IS NULL`;
  return queryRow(database, sql, [keyHash]);
}

export function findUnrevokedIntegration(database, id) {
  return queryRow(database, `${SELECT_INTEGRATIONS} WHERE id = $1 AND revoked_at IS NULL`, [id]);
}

export function lockIntegration(client, id) {
  return lockRow(client, 'integrations', id);
}

export function insertIntegration(client, integration) {
  return insertRow(client, 'integrations', integration);
}

export function updateIntegration(client, id, changes) {
  return updateRow(client, 'integrations', id, changes);
}

/** Keeps the latest MAX_OUTCOME_COUNT outcomes of the integration. */
export async function insertOutcome(database, outcome) {
  await insertRow(database, 'cap_outcomes', outcome);
  await runQuery(
    database,
    `DELETE FROM cap_outcomes WHERE id IN (
       SELECT id FROM cap_outcomes WHERE integration_id = $1 ORDER BY id DESC OFFSET $2
     )`,
    [outcome.integrationId, MAX_OUTCOME_COUNT]
  );
}

export function listOutcomes(database, integrationId) {
  return queryRows(
    database,
    `SELECT id, title, outcome, reason, received_at FROM cap_outcomes
     WHERE integration_id = $1 ORDER BY id DESC`,
    [integrationId]
  );
}

export function deleteOutcomesBefore(database, time) {
  return runQuery(database, 'DELETE FROM cap_outcomes WHERE received_at < $1', [time]);
}
