import { insertRow, queryRows, updateRow } from '../../infrastructure/database/rows.js';

/** Returns a row for each of `alertIds`, with empty values where nothing was recorded. */
export function listCleryDetails(database, alertIds) {
  return queryRows(
    database,
    `SELECT id, coalesce(description, '') AS description, is_announced,
       coalesce(evaluation, '') AS evaluation, reported_at, confirmed_at
     FROM unnest($1::uuid[]) AS alert (id) LEFT JOIN alert_clery_details USING (id)`,
    [alertIds]
  );
}

export async function upsertCleryDetails(client, id, changes) {
  await insertRow(client, 'alert_clery_details', { id });
  return updateRow(client, 'alert_clery_details', id, changes);
}
