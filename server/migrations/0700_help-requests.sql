-- Up Migration

CREATE TABLE help_requests (
  id uuid PRIMARY KEY,
  device_id uuid REFERENCES devices ON DELETE SET NULL,
  campus_id text NOT NULL REFERENCES campuses,
  conversation_id uuid NOT NULL UNIQUE REFERENCES conversations ON DELETE CASCADE,
  kind text NOT NULL,
  state text NOT NULL DEFAULT 'open',
  request_count integer NOT NULL DEFAULT 0,
  name text,
  callback_phone text,
  access_needs text,
  is_hiding boolean NOT NULL DEFAULT false,
  is_hurt boolean NOT NULL DEFAULT false,
  is_followed boolean NOT NULL DEFAULT false,
  room text,
  note text,
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  position_at timestamptz(3),
  requested_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL,
  alarmed_at timestamptz(3) NOT NULL,
  -- Set from an alarm until it is acknowledged or mailed. A repeated request does not move it.
  escalation_due_at timestamptz(3),
  muted_until timestamptz(3),
  tracking_ends_at timestamptz(3),
  acknowledged_at timestamptz(3),
  acknowledged_by text,
  -- `ended_at` ends the request for the member; `closed_at` takes it off the dispatch queue.
  ended_at timestamptz(3),
  closed_at timestamptz(3)
);
CREATE UNIQUE INDEX one_open_request_per_device ON help_requests (device_id) WHERE ended_at IS NULL;
CREATE INDEX ON help_requests (device_id, created_at);
CREATE INDEX ON help_requests (created_at, id);
CREATE INDEX ON help_requests (closed_at);
CREATE INDEX ON help_requests (escalation_due_at) WHERE escalation_due_at IS NOT NULL;

CREATE VIEW owned_conversations AS
SELECT conversations.id, coalesce(conversations.device_id, request.device_id) AS owner_device_id,
  request.id AS help_request_id, request.kind AS help_request_kind,
  request.closed_at AS help_request_closed_at
FROM conversations LEFT JOIN help_requests AS request ON request.conversation_id = conversations.id;

-- The id of a 'requested' or 'repeated' event is the idempotency key that the phone sent.
CREATE TABLE help_request_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number integer GENERATED ALWAYS AS IDENTITY,
  help_request_id uuid NOT NULL REFERENCES help_requests ON DELETE CASCADE,
  type text NOT NULL,
  staff_name text,
  details jsonb NOT NULL DEFAULT '{}',
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON help_request_events (help_request_id);

-- The idempotency keys of messages sent to a group of help requests.
CREATE TABLE group_messages (id uuid PRIMARY KEY);

CREATE TABLE escalation_state (
  id boolean PRIMARY KEY DEFAULT true CHECK (id),
  last_digest_at timestamptz(3) NOT NULL DEFAULT 'epoch'
);
INSERT INTO escalation_state DEFAULT VALUES;
