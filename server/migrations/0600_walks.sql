-- Up Migration

CREATE TABLE walks (
  id uuid PRIMARY KEY,
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  campus_id text NOT NULL REFERENCES campuses,
  token text NOT NULL UNIQUE,
  state text NOT NULL DEFAULT 'invited',
  walker_name text,
  watcher_name text NOT NULL,
  channel text NOT NULL,
  watcher_value text NOT NULL,
  dest_lat double precision,
  dest_lng double precision,
  dest_label text,
  is_driving boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  accepted_at timestamptz(3),
  started_at timestamptz(3),
  due_at timestamptz(3),
  last_point_at timestamptz(3),
  ended_at timestamptz(3),
  flags text[] NOT NULL DEFAULT '{}',
  -- Set from the raising of a flag until every flag clears or a dispatcher closes the walk.
  flagged_at timestamptz(3),
  acknowledged_at timestamptz(3),
  acknowledged_by text,
  escalated_at timestamptz(3)
);
CREATE UNIQUE INDEX one_open_walk_per_device ON walks (device_id) WHERE ended_at IS NULL;
CREATE INDEX ON walks (device_id, created_at);
CREATE INDEX ON walks (ended_at);
CREATE INDEX ON walks (flagged_at) WHERE flagged_at IS NOT NULL;

-- `recorded_at` is on the phone's clock.
CREATE TABLE walk_points (
  walk_id uuid NOT NULL REFERENCES walks ON DELETE CASCADE,
  recorded_at timestamptz(3) NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  accuracy_m double precision,
  PRIMARY KEY (walk_id, recorded_at)
);
