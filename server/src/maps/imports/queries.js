import { MAP_POINT_TYPES } from '@quadlight/common/enums.js';

import { runQuery } from '../../infrastructure/database/pool.js';
import { queryRows } from '../../infrastructure/database/rows.js';

const POINT_STATEMENTS = {
  layerRows: 'map_points WHERE campus_id = $1 AND type = $2',
  insertion: `
    INSERT INTO map_points (campus_id, type, name, notes, lat, lng, footprint, import_key)
    SELECT $1, $2, name, notes, lat, lng,
      CASE WHEN geometry->>'type' <> 'Point' THEN geometry END, "importKey"
    FROM jsonb_to_recordset($3)
      AS feature(name text, notes text, lat float8, lng float8, geometry jsonb, "importKey" text)
    ON CONFLICT DO NOTHING`,
};

const PATH_STATEMENTS = {
  layerRows: 'map_paths WHERE campus_id = $1 AND layer = $2',
  insertion: `
    INSERT INTO map_paths (campus_id, layer, geometry, import_key)
    SELECT $1, $2, geometry, "importKey"
    FROM jsonb_to_recordset($3) AS feature(geometry jsonb, "importKey" text)
    ON CONFLICT DO NOTHING`,
};

function getStatements(layer) {
  return MAP_POINT_TYPES.includes(layer) ? POINT_STATEMENTS : PATH_STATEMENTS;
}

export async function listImportKeys(database, { campusId, layer }) {
  const sql = `SELECT import_key FROM ${getStatements(layer).layerRows}`;
  const rows = await queryRows(database, sql, [campusId, layer]);
  return rows.map((row) => row.importKey);
}

/** Resolves to the number of features in `featuresJson` that were new. */
export async function insertFeatures(client, { campusId, layer }, featuresJson) {
  const { insertion } = getStatements(layer);
  const { rowCount } = await runQuery(client, insertion, [campusId, layer, featuresJson]);
  return rowCount;
}

export async function deleteFeatures(client, { campusId, layer }) {
  const sql = `DELETE FROM ${getStatements(layer).layerRows}`;
  const { rowCount } = await runQuery(client, sql, [campusId, layer]);
  return rowCount;
}
