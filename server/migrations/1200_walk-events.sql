-- Up Migration

-- When the walk last left the dispatch queue: its flags cleared, or a dispatcher closed it.
ALTER TABLE walks ADD COLUMN flag_closed_at timestamptz(3);
CREATE INDEX ON walks (flag_closed_at) WHERE flag_closed_at IS NOT NULL;

-- The timeline of a walk that was flagged. The id of a 'closed' or 'note' event is the idempotency
-- key that the console sent.
CREATE TABLE walk_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number integer GENERATED ALWAYS AS IDENTITY,
  walk_id uuid NOT NULL REFERENCES walks ON DELETE CASCADE,
  type text NOT NULL,
  staff_name text,
  details jsonb NOT NULL DEFAULT '{}',
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON walk_events (walk_id);

-- Release 1.0.0 kept a closing note only in the audit log.
INSERT INTO walk_events (walk_id, type, staff_name, details, created_at)
SELECT walks.id, 'closed', staff_users.name, jsonb_build_object('note', summary), entry.created_at
FROM audit_entries AS entry
  JOIN walks ON walks.id::text = entry.subject_id
  LEFT JOIN staff_users ON staff_users.id = entry.staff_user_id
WHERE action = 'walk.close' ORDER BY entry.created_at;

UPDATE walks SET flag_closed_at = (SELECT max(created_at) FROM walk_events WHERE walk_id = walks.id)
WHERE id IN (SELECT walk_id FROM walk_events);

INSERT INTO walk_events (walk_id, type, details, created_at)
SELECT id, 'flagged', jsonb_build_object('flags', flags), flagged_at
FROM walks WHERE flagged_at IS NOT NULL;
