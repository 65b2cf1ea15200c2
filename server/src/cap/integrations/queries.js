import { queryRow, queryRows } from '../../infrastructure/database/rows.js';

// Default campuses that have since been deleted are left out.
const COLUMNS = `id, name, created_at, revoked_at,
  array(SELECT id FROM campuses WHERE id = ANY(default_campus_ids) ORDER BY name)
    AS default_campus_ids`;

export function listIntegrations(database) {
  return queryRows(database, `SELECT ${COLUMNS} FROM integrations ORDER BY created_at DESC, name`);
}

export function findActiveIntegration(database, keyHash) {
  return queryRow(
    database,
    `SELECT ${COLUMNS} FROM integrations WHERE key_hash = $1 AND revoked_at IS NULL`,
    [keyHash]
  );
}

export function insertIntegration(client, { name, keyHash, defaultCampusIds, createdAt }) {
  return queryRow(
    client,
    `INSERT INTO integrations (name, key_hash, default_campus_ids, created_at)
     VALUES ($1, $2, $3, $4) RETURNING ${COLUMNS}`,
    [name, keyHash, defaultCampusIds, createdAt]
  );
}

export function markIntegrationRevoked(client, id, now) {
  return queryRow(
    client,
    `UPDATE integrations SET revoked_at = coalesce(revoked_at, $2) WHERE id = $1
     RETURNING ${COLUMNS}`,
    [id, now]
  );
}
