import { runQuery } from '../database/pool.js';
import { queryRows } from '../database/rows.js';

export function listVersions(database) {
  return queryRows(database, 'SELECT resource, version FROM resource_versions');
}

export function updateVersion(database, resource) {
  return runQuery(database, 'UPDATE resource_versions SET version = DEFAULT WHERE resource = $1', [
    resource,
  ]);
}
