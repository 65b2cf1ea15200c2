import { runQuery } from '../../infrastructure/database/pool.js';

/** Makes a note, a hold or a case number that is being added commit first, or find no tip. */
export function lockDeviceTips(client, deviceId) {
  return runQuery(client, 'SELECT FROM tips WHERE device_id = $1 FOR UPDATE', [deviceId]);
}

export function insertDeletedTips(client, deviceId, deletedAt) {
  return runQuery(
    client,
    `WITH tip_holds AS (
       SELECT DISTINCT ON (held.id) held.id, reason, staff_name, created_at
       FROM held_records AS held JOIN record_holds ON record_holds.id = coalesce(incident_id, held.id)
       WHERE held.id IN (SELECT id FROM tips WHERE device_id = $1)
       ORDER BY held.id, incident_id NULLS FIRST
     ), annotated AS (
       SELECT id, ref_code, gen_random_uuid() AS new_id FROM tips
       WHERE device_id = $1 AND (
         EXISTS (SELECT FROM tip_notes WHERE tip_id = tips.id)
         OR EXISTS (SELECT FROM tip_holds WHERE id = tips.id)
         OR EXISTS (SELECT FROM record_case_numbers WHERE id = tips.id)
       )
     ), notes AS (
       INSERT INTO deleted_tip_notes (id, deleted_tip_id, staff_user_id, note, created_at)
       SELECT tip_notes.id, new_id, staff_user_id, note, created_at
       FROM annotated JOIN tip_notes ON tip_id = annotated.id
     ), holds AS (
       INSERT INTO record_holds (id, reason, staff_name, created_at)
       SELECT new_id, reason, staff_name, created_at FROM annotated JOIN tip_holds USING (id)
     ), case_numbers AS (
       INSERT INTO record_case_numbers (id, case_number)
       SELECT new_id, case_number FROM annotated JOIN record_case_numbers USING (id)
     )
     INSERT INTO deleted_tips (id, ref_code, deleted_at)
     SELECT new_id, ref_code, $2 FROM annotated`,
    [deviceId, deletedAt]
  );
}
