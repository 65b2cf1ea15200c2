-- Up Migration

-- A photo is uploaded before its alert is sent. A withdrawn one stays as a record, for staff only.
CREATE TABLE alert_photos (
  id uuid PRIMARY KEY,
  jpeg bytea NOT NULL,
  created_at timestamptz(3) NOT NULL,
  withdrawn_at timestamptz(3)
);

-- `building_id` and `guide_id` have no foreign key and `building_name` is a copy, because an alert
-- outlives both.
ALTER TABLE alerts
  ADD building_id uuid,
  ADD building_name text,
  ADD guide_id uuid,
  ADD photo_id uuid REFERENCES alert_photos,
  ADD photo_alt_text text;
CREATE INDEX ON alerts (photo_id) WHERE photo_id IS NOT NULL;

-- The original alert that the tip answers.
ALTER TABLE tips ADD alert_id uuid REFERENCES alerts;
CREATE INDEX ON tips (alert_id, created_at, id) WHERE alert_id IS NOT NULL;
