-- Up Migration

-- Enrolled as a test device is. The row outlives its device, so that the console can warn that the
-- phone is gone. `is_refused` is set while the relay refused the last push to it.
CREATE TABLE duty_devices (
  LIKE test_devices INCLUDING ALL,
  is_refused boolean NOT NULL DEFAULT false,
  FOREIGN KEY (device_id) REFERENCES devices ON DELETE SET NULL
);

-- `problem` is why an enrolled phone cannot be reached.
CREATE VIEW duty_device_states AS
SELECT duty_devices.id, label, code, code_expires_at, enrolled_at,
  CASE
    WHEN enrolled_at IS NULL THEN NULL
    WHEN device_id IS NULL THEN 'unenrolled'
    WHEN push_token IS NULL THEN 'noPushToken'
    WHEN is_refused THEN 'refused'
  END AS problem
FROM duty_devices LEFT JOIN devices ON devices.id = device_id;

CREATE TABLE escalation_steps (
  step_index integer PRIMARY KEY,
  delay_s integer NOT NULL,
  addresses text[] NOT NULL,
  duty_device_ids uuid[] NOT NULL
);

-- The latest page of each recipient. `recipient_id` is an address or a duty device's id, and
-- `alarm_keys` name each alarm and step that the page covers.
CREATE TABLE latest_pages (
  recipient_id text PRIMARY KEY,
  id uuid NOT NULL UNIQUE,
  alarm_keys jsonb NOT NULL,
  queued_at timestamptz(3) NOT NULL
);

ALTER TABLE escalation_state ADD has_test_page boolean NOT NULL DEFAULT false;

COMMENT ON COLUMN help_requests.escalation_due_at IS
  '30 s after the start of an alarm, until it is acknowledged. A repeated request does not move it.';
-- Release 1.0.0 cleared it after one mail.
UPDATE help_requests SET escalation_due_at = alarmed_at + interval '30 s'
WHERE escalation_due_at IS NULL AND acknowledged_at IS NULL AND closed_at IS NULL;

ALTER TABLE walks DROP escalated_at;
