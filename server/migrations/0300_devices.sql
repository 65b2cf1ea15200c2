-- Up Migration

-- No column records when a device connects: that time could identify an anonymous tip's sender.
CREATE TABLE devices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number integer GENERATED ALWAYS AS IDENTITY UNIQUE,
  token_hash text NOT NULL UNIQUE,
  campus_id text NOT NULL REFERENCES campuses,
  extra_campus_ids text[] NOT NULL DEFAULT '{}',
  role text NOT NULL,
  language text NOT NULL DEFAULT 'en',
  platform text,
  push_token text UNIQUE,
  quiet_until timestamptz(3),
  created_at timestamptz(3) NOT NULL
);

CREATE TABLE test_devices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  label text NOT NULL,
  code text UNIQUE,
  code_expires_at timestamptz(3) NOT NULL,
  device_id uuid UNIQUE REFERENCES devices ON DELETE CASCADE,
  enrolled_at timestamptz(3)
);

CREATE TABLE recipients (
  id uuid PRIMARY KEY,
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  name text NOT NULL,
  channel text NOT NULL,
  value text NOT NULL
);
CREATE INDEX ON recipients (device_id);

CREATE TABLE share_events (
  id uuid PRIMARY KEY,
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  type text NOT NULL,
  recipient text NOT NULL,
  message text NOT NULL,
  lat double precision,
  lng double precision,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON share_events (device_id);
CREATE INDEX ON share_events (created_at);
