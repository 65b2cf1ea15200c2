import { queryPage } from '../infrastructure/database/paging.js';
import {
  findRow,
  insertRow,
  lockRow,
  queryRow,
  queryRows,
  updateRow,
} from '../infrastructure/database/rows.js';
import { normalizeReadableCode } from '../infrastructure/tokens.js';

export function findTip(database, id) {
  return findRow(database, 'tips', id);
}

export function lockTip(client, id) {
  return lockRow(client, 'tips', id);
}

export function insertTip(database, tip) {
  return insertRow(database, 'tips', tip);
}

export function updateTip(database, id, changes) {
  return updateRow(database, 'tips', id, changes);
}

/** A filter that is absent matches every tip. */
export function listTips(database, filters, page) {
  const { deviceId, status, campus, category, search, alertId, isAlarming } = filters;
  const sql = `
    SELECT * FROM tips
    WHERE ($1::uuid IS NULL OR device_id = $1) AND ($2::text IS NULL OR status = $2)
      AND ($3::text IS NULL OR campus_id = $3) AND ($4::text IS NULL OR category = $4)
      AND ($5::text IS NULL OR search_text LIKE fold_text($5) OR ref_code = $7)
      AND ($6::uuid IS NULL OR alert_id = $6)
      AND ($8::boolean IS NULL OR (alarmed_at IS NOT NULL) = $8)`;
  const searchPattern = search ? `%${search.replace(/[\\%_]/g, '\\$&')}%` : null;
  const refCode = search && normalizeReadableCode(search);
  const parameters = [
    deviceId,
    status,
    campus,
    category,
    searchPattern,
    alertId,
    refCode,
    isAlarming,
  ];
  return queryPage(database, { sql, parameters, timeColumn: 'created_at', page });
}

/** No photo counts as more than `maxSizeBytes`. */
export async function sumPhotoSizesSince(database, startTime, maxSizeBytes) {
  const { sizeBytes } = await queryRow(
    database,
    `SELECT coalesce(sum(least(octet_length(jpeg), $2)), 0)::float8 AS size_bytes
     FROM tips JOIN tip_photos ON tip_id = id WHERE has_photo AND created_at > $1`,
    [startTime, maxSizeBytes]
  );
  return sizeBytes;
}

export function insertTipPhoto(database, photo) {
  return insertRow(database, 'tip_photos', photo);
}

export function findTipPhoto(database, tipId) {
  return queryRow(database, 'SELECT jpeg FROM tip_photos WHERE tip_id = $1', [tipId]);
}

export function insertTipNote(database, note) {
  return insertRow(database, 'tip_notes', note);
}

export function listTipNotes(database, tipId) {
  return queryRows(
    database,
    `SELECT tip_notes.id, note, name AS staff_name, tip_notes.created_at
     FROM tip_notes JOIN staff_users ON staff_users.id = staff_user_id
     WHERE tip_id = $1 ORDER BY tip_notes.created_at`,
    [tipId]
  );
}
