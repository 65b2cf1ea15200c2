-- Up Migration

ALTER TABLE district
  ADD tip_retention_months integer NOT NULL DEFAULT 24,
  ADD chat_retention_months integer NOT NULL DEFAULT 12,
  ADD help_request_retention_months integer NOT NULL DEFAULT 24;

-- What staff keep of a tip that its sender deleted. `id` is new and `deleted_at` is the start of the
-- day, so that neither leads to the device.
CREATE TABLE deleted_tips (
  id uuid PRIMARY KEY,
  ref_code text NOT NULL,
  deleted_at timestamptz(3) NOT NULL
);

CREATE TABLE deleted_tip_notes (
  id uuid PRIMARY KEY,
  deleted_tip_id uuid NOT NULL REFERENCES deleted_tips ON DELETE CASCADE,
  staff_user_id uuid NOT NULL REFERENCES staff_users,
  note text NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON deleted_tip_notes (deleted_tip_id);

-- In these two tables `id` is that of the record, whose table has the delete_annotations trigger.
CREATE TABLE record_holds (
  id uuid PRIMARY KEY,
  reason text NOT NULL,
  staff_name text NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE TABLE record_case_numbers (id uuid PRIMARY KEY, case_number text NOT NULL);

-- The records that retention skips.
CREATE VIEW held_records AS SELECT id FROM record_holds;

-- Phones choose ids, so a record of another type can have the id of the deleted one.
CREATE FUNCTION delete_annotations() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM record_holds
  WHERE id = OLD.id AND NOT EXISTS (SELECT FROM records WHERE id = record_holds.id);
  DELETE FROM record_case_numbers
  WHERE id = OLD.id AND NOT EXISTS (SELECT FROM records WHERE id = record_case_numbers.id);
  RETURN NULL;
END $$;
CREATE TRIGGER delete_annotations AFTER DELETE ON help_requests
FOR EACH ROW EXECUTE FUNCTION delete_annotations();
CREATE TRIGGER delete_annotations AFTER DELETE ON tips
FOR EACH ROW EXECUTE FUNCTION delete_annotations();
CREATE TRIGGER delete_annotations AFTER DELETE ON deleted_tips
FOR EACH ROW EXECUTE FUNCTION delete_annotations();
CREATE TRIGGER delete_annotations AFTER DELETE ON conversations
FOR EACH ROW EXECUTE FUNCTION delete_annotations();
CREATE TRIGGER delete_annotations AFTER DELETE ON walks
FOR EACH ROW EXECUTE FUNCTION delete_annotations();

-- What the Clery Act asks about an original alert. It is added afterwards, and alerts are immutable.
CREATE TABLE alert_clery_details (
  id uuid PRIMARY KEY REFERENCES alerts,
  description text NOT NULL DEFAULT '',
  is_announced boolean,
  evaluation text NOT NULL DEFAULT '',
  reported_at timestamptz(3),
  confirmed_at timestamptz(3)
);
