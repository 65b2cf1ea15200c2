-- Up Migration

ALTER TABLE help_requests
  -- The position's time on the phone's clock. `position_at` is that time on the server's.
  ADD position_recorded_at timestamptz(3),
  -- An upper bound of the trail's length.
  ADD point_count integer NOT NULL DEFAULT 0,
  -- The last place on the timeline, and the number of places there.
  ADD timeline_place jsonb,
  ADD place_count integer NOT NULL DEFAULT 0,
  -- The furthest status of the current responders, and the number of times that it has changed.
  ADD response_status text,
  ADD response_revision integer NOT NULL DEFAULT 0,
  ADD outcome text;

CREATE TABLE help_request_points (
  help_request_id uuid NOT NULL REFERENCES help_requests ON DELETE CASCADE,
  recorded_at timestamptz(3) NOT NULL,
  position_at timestamptz(3) NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  accuracy_m double precision,
  PRIMARY KEY (help_request_id, recorded_at)
);
INSERT INTO help_request_points
SELECT id, position_at, position_at, lat, lng, accuracy_m FROM help_requests
WHERE closed_at IS NULL AND position_at IS NOT NULL;

CREATE TABLE responders (
  id uuid PRIMARY KEY,
  help_request_id uuid NOT NULL REFERENCES help_requests ON DELETE CASCADE,
  token text NOT NULL UNIQUE,
  label text NOT NULL,
  duty_device_id uuid REFERENCES duty_devices ON DELETE SET NULL,
  -- Null without a duty device, and otherwise 'pending', 'accepted' or 'failed'.
  push_state text,
  status text,
  status_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  opened_at timestamptz(3),
  -- Set when the link is revoked or expires. Closing the request ends the link without it.
  ended_at timestamptz(3)
);
CREATE INDEX ON responders (help_request_id);
