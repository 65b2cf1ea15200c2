-- Up Migration

-- "I'm safe" clears every column but `id` and `state`. The row stays, so that a repeated request
-- cannot start the timer again.
CREATE TABLE safety_timers (
  id uuid PRIMARY KEY,
  state text NOT NULL DEFAULT 'running',
  device_id uuid REFERENCES devices ON DELETE CASCADE,
  due_at timestamptz(3),
  -- Null once the reminder for `due_at` has been pushed.
  reminder_due_at timestamptz(3),
  -- The member's text and help profile, until they move to the help request.
  details jsonb,
  help_request_id uuid REFERENCES help_requests ON DELETE CASCADE,
  -- The `request_count` with which this timer opened the help request. Null if it joined an open one.
  opening_request_count integer,
  CHECK (state <> 'ended' OR num_nonnulls(device_id, due_at, reminder_due_at, details) = 0)
);
CREATE UNIQUE INDEX one_running_timer_per_device ON safety_timers (device_id) WHERE state = 'running';
CREATE INDEX ON safety_timers (due_at) WHERE state = 'running';
CREATE INDEX ON safety_timers (reminder_due_at) WHERE reminder_due_at IS NOT NULL;
CREATE INDEX ON safety_timers (device_id) WHERE device_id IS NOT NULL;
CREATE INDEX ON safety_timers (help_request_id) WHERE help_request_id IS NOT NULL;

CREATE TABLE safety_timer_points (
  timer_id uuid NOT NULL REFERENCES safety_timers ON DELETE CASCADE,
  -- The fix's time on the phone's clock. `position_at` is that time on the server's.
  recorded_at timestamptz(3) NOT NULL,
  position_at timestamptz(3) NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  accuracy_m double precision,
  PRIMARY KEY (timer_id, recorded_at)
);
