-- Up Migration

CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE tips (
  id uuid PRIMARY KEY,
  device_id uuid REFERENCES devices ON DELETE CASCADE,
  campus_id text NOT NULL REFERENCES campuses,
  ref_code text NOT NULL UNIQUE,
  category text NOT NULL,
  description text NOT NULL,
  lat double precision,
  lng double precision,
  anonymous boolean NOT NULL,
  status text NOT NULL DEFAULT 'received',
  has_photo boolean NOT NULL DEFAULT false,
  is_photo_omitted boolean NOT NULL DEFAULT false,
  needs_escalation boolean NOT NULL DEFAULT false,
  search_text text GENERATED ALWAYS AS (lower(ref_code || ' ' || description)) STORED,
  written_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL,
  closed_at timestamptz(3),
  CONSTRAINT anonymous_tip_has_no_device CHECK (anonymous = (device_id IS NULL))
);
CREATE INDEX ON tips (device_id);
CREATE INDEX ON tips (created_at, id);
CREATE INDEX ON tips (status, created_at, id);
CREATE INDEX ON tips (closed_at);
CREATE INDEX ON tips (id) WHERE needs_escalation;
CREATE INDEX ON tips USING gin (search_text gin_trgm_ops);

CREATE TABLE tip_photos (
  tip_id uuid PRIMARY KEY REFERENCES tips ON DELETE CASCADE,
  jpeg bytea NOT NULL
);

CREATE TABLE tip_notes (
  id uuid PRIMARY KEY,
  tip_id uuid NOT NULL REFERENCES tips ON DELETE CASCADE,
  staff_user_id uuid NOT NULL REFERENCES staff_users,
  note text NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON tip_notes (tip_id);

-- A device has one chat. A help request has its own conversation, which has no `device_id` because
-- it stays with the request when the device is deleted.
CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  device_id uuid UNIQUE REFERENCES devices ON DELETE CASCADE,
  campus_id text NOT NULL REFERENCES campuses,
  status text NOT NULL DEFAULT 'open',
  needs_escalation boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  last_message_at timestamptz(3),
  waiting_since timestamptz(3)
);
CREATE INDEX ON conversations (last_message_at, id);
CREATE INDEX ON conversations (waiting_since) WHERE waiting_since IS NOT NULL;
CREATE INDEX ON conversations (id) WHERE needs_escalation;

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  sender text NOT NULL,
  staff_user_id uuid REFERENCES staff_users,
  body text NOT NULL,
  sent_at timestamptz(3) NOT NULL,
  read_at timestamptz(3),
  UNIQUE (conversation_id, sent_at)
);
CREATE INDEX ON messages (sent_at);
