-- Up Migration

-- What staff did on the incident page. `area_name` is a copy, because an entry outlives a building.
CREATE TABLE incident_log_entries (
  id uuid PRIMARY KEY,
  sequence_number integer GENERATED ALWAYS AS IDENTITY,
  alert_id uuid NOT NULL REFERENCES alerts,
  type text NOT NULL,
  staff_name text NOT NULL,
  body text NOT NULL DEFAULT '',
  area_id text,
  area_name text,
  room_key text,
  room text,
  -- The phones that got a message, or the requests that a bulk action changed.
  subject_count integer,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON incident_log_entries (alert_id, created_at);

-- Not a time, which would narrow down when an anonymous tip arrived.
ALTER TABLE tips ADD is_read boolean NOT NULL DEFAULT false;

-- The first time from `alert_ends_at` on at which no help request of `campuses` is in the queue. It
-- is 'infinity' while one still is.
CREATE FUNCTION get_incident_end(campuses text[], alert_ends_at timestamptz) RETURNS timestamptz
LANGUAGE sql STABLE AS $$
  WITH RECURSIVE candidates (ends_at) AS (
    SELECT alert_ends_at
    UNION
    SELECT (
      SELECT max(coalesce(closed_at, 'infinity')) FROM help_requests
      WHERE campus_id = ANY(campuses) AND created_at <= ends_at
        AND (closed_at IS NULL OR closed_at > ends_at)
    )
    FROM candidates WHERE ends_at < 'infinity'
  )
  SELECT max(ends_at) FROM candidates
$$;

-- `campuses` are the alert's, with each deleted one replaced by its successor.
CREATE VIEW incidents AS
SELECT id, title, mode, sent_at, campuses, sent_at - interval '30 minutes' AS starts_at,
  get_incident_end(campuses, alert_ends_at) AS ends_at
FROM (
  SELECT *,
    ARRAY(
      SELECT id FROM campuses
      WHERE alert.campus_ids = '{}' OR id = ANY(alert.campus_ids) OR id IN (
        SELECT successor_campus_id FROM former_campuses WHERE id = ANY(alert.campus_ids)
      )
    ) AS campuses,
    coalesce(
      (SELECT min(sent_at) FROM alerts WHERE parent_id = alert.id AND kind IN ('allClear', 'cancel')),
      (SELECT expires_at FROM alerts WHERE parent_id = alert.id ORDER BY sent_at DESC LIMIT 1),
      expires_at
    ) AS alert_ends_at
  FROM alerts AS alert WHERE parent_id IS NULL AND severity = 'emergency' AND mode <> 'test'
) AS emergencies;

CREATE FUNCTION list_incident_requests(incident_id uuid) RETURNS SETOF uuid LANGUAGE sql STABLE AS $$
  WITH incident AS MATERIALIZED (SELECT * FROM incidents WHERE id = incident_id)
  SELECT request.id FROM incident, help_requests AS request
  WHERE campus_id = ANY(campuses) AND created_at <= ends_at
    AND (closed_at IS NULL OR closed_at >= starts_at)
$$;

-- An anonymous tip can have arrived up to 10 minutes after its `created_at`.
CREATE FUNCTION list_incident_tips(incident_id uuid) RETURNS SETOF uuid LANGUAGE sql STABLE AS $$
  WITH incident AS MATERIALIZED (SELECT * FROM incidents WHERE id = incident_id)
  SELECT tips.id FROM incident, tips
  WHERE campus_id = ANY(campuses) AND (anonymous OR created_at >= starts_at)
    AND created_at BETWEEN starts_at - interval '10 minutes' AND ends_at
  UNION
  SELECT id FROM tips WHERE alert_id = incident_id
$$;

CREATE FUNCTION list_incident_chat_messages(incident_id uuid) RETURNS SETOF uuid
LANGUAGE sql STABLE AS $$
  WITH incident AS MATERIALIZED (SELECT * FROM incidents WHERE id = incident_id)
  SELECT messages.id FROM incident, messages JOIN conversations ON conversations.id = conversation_id
  WHERE device_id IS NOT NULL AND messages.sent_at BETWEEN starts_at AND ends_at AND (
    campus_id = ANY(campuses) OR EXISTS (
      SELECT FROM check_ins
      WHERE alert_id = incident_id AND device_id = conversations.device_id AND status = 'sheltering'
    )
  )
$$;

-- A hold on an incident has the id of its alert, and covers each of its records.
CREATE OR REPLACE VIEW held_records AS
WITH held_incidents AS MATERIALIZED (SELECT id FROM record_holds JOIN incidents USING (id))
SELECT id, NULL::uuid AS incident_id FROM record_holds
UNION ALL
SELECT record_id, id FROM held_incidents, list_incident_requests(id) AS record_id
UNION ALL
SELECT record_id, id FROM held_incidents, list_incident_tips(id) AS record_id
UNION ALL
SELECT DISTINCT conversation_id, held_incidents.id
FROM held_incidents, list_incident_chat_messages(id) AS message_id
  JOIN messages ON messages.id = message_id;

-- Phones choose ids, so an incident or a record of another type can have the id of the deleted one.
CREATE OR REPLACE FUNCTION delete_annotations() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM record_holds
  WHERE id = OLD.id AND NOT EXISTS (SELECT FROM records WHERE id = record_holds.id)
    AND NOT EXISTS (SELECT FROM incidents WHERE id = record_holds.id);
  DELETE FROM record_case_numbers
  WHERE id = OLD.id AND NOT EXISTS (SELECT FROM records WHERE id = record_case_numbers.id);
  RETURN NULL;
END $$;
