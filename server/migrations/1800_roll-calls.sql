-- Up Migration

-- In this file `alert_id` is always an original alert. `target_count` is the number of phones asked.
CREATE TABLE roll_calls (
  id uuid PRIMARY KEY,
  alert_id uuid NOT NULL REFERENCES alerts,
  staff_name text NOT NULL,
  target_count integer NOT NULL DEFAULT 0,
  asked_at timestamptz(3) NOT NULL
);
CREATE INDEX ON roll_calls (alert_id, asked_at);
INSERT INTO resource_versions (resource) VALUES ('rollCalls');

-- A batch is a range of devices.sequence_number. A retry covers only `retry_sequence_numbers`.
CREATE TABLE roll_call_batches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  roll_call_id uuid NOT NULL REFERENCES roll_calls,
  first_sequence_number integer NOT NULL,
  last_sequence_number integer NOT NULL,
  retry_sequence_numbers integer[]
);

-- `building_id` has no foreign key and `building_name` is a copy, because an answer outlives a
-- building. `is_quiet_ended`, here and on a help request, means that the member turned sound back on.
CREATE TABLE check_ins (
  alert_id uuid NOT NULL REFERENCES alerts,
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  status text NOT NULL,
  building_id uuid,
  building_name text,
  room text,
  room_key text,
  person_count integer NOT NULL,
  is_quiet_ended boolean NOT NULL DEFAULT false,
  answered_at timestamptz(3) NOT NULL,
  PRIMARY KEY (alert_id, device_id)
);
CREATE INDEX ON check_ins (device_id);

ALTER TABLE help_requests ADD is_quiet_ended boolean NOT NULL DEFAULT false;

-- A room counts its largest answer, or its number of phones if that is more. Answers without a room
-- are not known to describe the same people, so they are added up.
CREATE VIEW check_in_counts AS
SELECT alert_id, status, building_id, max(building_name) AS building_name, room_key,
  mode() WITHIN GROUP (ORDER BY room) FILTER (WHERE room_key IS NOT NULL) AS room,
  count(*)::int AS device_count,
  CASE WHEN room_key IS NULL THEN sum(person_count)
    ELSE greatest(max(person_count), count(*)) END::int AS person_count,
  max(answered_at) AS answered_at
FROM check_ins GROUP BY alert_id, status, building_id, room_key
UNION ALL
SELECT alert_id, 'notAnswered', NULL, NULL, NULL, NULL, device_count, device_count, NULL
FROM (SELECT alert_id, max(asked_at) AS asked_at FROM roll_calls GROUP BY alert_id) AS latest
  JOIN alerts ON alerts.id = alert_id,
  LATERAL (
    SELECT count(*)::int AS device_count FROM devices
    WHERE NOT is_uninstalled AND created_at <= asked_at
      AND (campus_ids = '{}' OR campus_id = ANY(campus_ids) OR extra_campus_ids && campus_ids)
      AND NOT EXISTS (SELECT FROM check_ins WHERE alert_id = alerts.id AND device_id = devices.id)
  ) AS unanswered;

-- What retention keeps of an alert's check_in_counts.
CREATE TABLE check_in_totals (
  alert_id uuid NOT NULL REFERENCES alerts,
  status text NOT NULL,
  building_id uuid,
  building_name text,
  device_count integer NOT NULL,
  person_count integer NOT NULL
);
CREATE INDEX ON check_in_totals (alert_id);
