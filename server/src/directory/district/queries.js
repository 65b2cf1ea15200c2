import { lockRow, queryRow, updateRow } from '../../infrastructure/database/rows.js';

export function findDistrict(database) {
  return queryRow(
    database,
    `SELECT name, time_zone, office_hours, closed_dates, public_emergency_number, duty_mailbox,
       tip_retention_months, chat_retention_months, help_request_retention_months,
       app_store_url, play_store_url, alarm_words
     FROM district`
  );
}

export async function lockDistrict(client) {
  await lockRow(client, 'district', true);
  return findDistrict(client);
}

export function updateDistrict(database, changes) {
  const officeHours = JSON.stringify(changes.officeHours);
  return updateRow(database, 'district', true, { ...changes, officeHours });
}

export function findSetupProgress(database) {
  return queryRow(
    database,
    `SELECT name IS NOT NULL AS has_district_settings,
       coalesce(tested_mailbox = duty_mailbox, false) AS has_test_mail,
       (SELECT has_test_page FROM escalation_state),
       EXISTS (SELECT FROM campuses) AS has_campus,
       EXISTS (SELECT FROM map_points) AS has_map_points,
       EXISTS (SELECT FROM guides WHERE is_published) AS has_published_guide,
       (SELECT count(*) > 1 FROM staff_users WHERE NOT is_disabled) AS has_second_staff_user,
       EXISTS (SELECT FROM alerts WHERE mode = 'test' AND target_count > 0) AS has_test_alert
     FROM district`
  );
}
