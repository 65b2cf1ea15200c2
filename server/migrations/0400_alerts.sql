-- Up Migration

-- `campus_ids` has no foreign key and `campus_names` is a copy, because an alert outlives a campus.
CREATE TABLE alerts (
  id uuid PRIMARY KEY,
  parent_id uuid REFERENCES alerts,
  kind text NOT NULL,
  mode text NOT NULL,
  severity text NOT NULL,
  clery_category text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  translations jsonb NOT NULL DEFAULT '{}',
  campus_ids text[] NOT NULL,
  campus_names text[] NOT NULL,
  author_id uuid NOT NULL REFERENCES staff_users,
  author_name text NOT NULL,
  target_count integer NOT NULL,
  sent_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON alerts (sent_at, id);
CREATE INDEX ON alerts (parent_id);
CREATE INDEX ON alerts (expires_at);

CREATE FUNCTION reject_alert_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'Alerts are immutable: % of alert % refused', TG_OP, OLD.id;
END $$;
CREATE TRIGGER reject_change BEFORE UPDATE OR DELETE ON alerts
FOR EACH ROW EXECUTE FUNCTION reject_alert_change();

-- A batch is a range of devices.sequence_number. A retry covers only `retry_sequence_numbers`.
CREATE TABLE push_batches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  alert_id uuid NOT NULL REFERENCES alerts,
  first_sequence_number integer NOT NULL,
  last_sequence_number integer NOT NULL,
  retry_sequence_numbers integer[],
  attempt_count integer NOT NULL DEFAULT 0,
  accepted_count integer NOT NULL DEFAULT 0,
  unregistered_count integer NOT NULL DEFAULT 0
);
CREATE INDEX ON push_batches (alert_id);

CREATE TABLE alert_mails (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  alert_id uuid NOT NULL REFERENCES alerts,
  address text NOT NULL
);

CREATE TABLE alert_receipts (
  alert_id uuid NOT NULL REFERENCES alerts,
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  PRIMARY KEY (alert_id, device_id)
);
CREATE INDEX ON alert_receipts (device_id);

-- The number of an alert's receipts that retention has deleted.
CREATE TABLE alert_receipt_totals (
  alert_id uuid PRIMARY KEY REFERENCES alerts,
  receipt_count integer NOT NULL
);

CREATE TABLE alert_templates (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  kind text NOT NULL DEFAULT 'alert',
  severity text NOT NULL,
  clery_category text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  translations jsonb NOT NULL DEFAULT '{}',
  sort_order serial
);
