-- Up Migration

-- True once the relay has reported the device's token as unregistered, or a new device has taken it.
ALTER TABLE devices ADD is_uninstalled boolean NOT NULL DEFAULT false;
-- The app sends `platform` only together with a token, so these devices have lost theirs.
UPDATE devices SET is_uninstalled = true WHERE platform IS NOT NULL AND push_token IS NULL;

-- Null for an alert that was sent before this migration.
ALTER TABLE alerts ADD push_target_count integer;

-- The totals of push_batches and alert_receipts, which the triggers below keep, so that a list of
-- alerts reads neither table. Deleting a receipt does not lower them. An alert's count is the sum of
-- its shards: each connection adds to one of 16, so that concurrent receipts seldom wait for a row.
CREATE TABLE alert_delivery_counts (
  alert_id uuid NOT NULL REFERENCES alerts,
  shard integer NOT NULL DEFAULT pg_backend_pid() % 16,
  accepted_count integer NOT NULL DEFAULT 0,
  waiting_count integer NOT NULL DEFAULT 0,
  failed_count integer NOT NULL DEFAULT 0,
  received_count integer NOT NULL DEFAULT 0,
  PRIMARY KEY (alert_id, shard)
);

ALTER TABLE push_batches ADD failed_count integer GENERATED ALWAYS AS (
  coalesce(unregistered_count + cardinality(retry_sequence_numbers) - waiting_count, 0)
) STORED;

CREATE FUNCTION count_push_results() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO alert_delivery_counts AS counts (alert_id, accepted_count, waiting_count, failed_count)
  VALUES (
    NEW.alert_id, NEW.accepted_count - OLD.accepted_count, NEW.waiting_count - OLD.waiting_count,
    NEW.failed_count - OLD.failed_count
  )
  ON CONFLICT (alert_id, shard) DO UPDATE
  SET accepted_count = counts.accepted_count + excluded.accepted_count,
    waiting_count = counts.waiting_count + excluded.waiting_count,
    failed_count = counts.failed_count + excluded.failed_count;
  RETURN NULL;
END $$;
CREATE TRIGGER count_results AFTER UPDATE ON push_batches
FOR EACH ROW EXECUTE FUNCTION count_push_results();

CREATE FUNCTION count_push_batches() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO alert_delivery_counts AS counts (alert_id, accepted_count, waiting_count, failed_count)
  SELECT alert_id, sum(accepted_count), sum(waiting_count), sum(failed_count)
  FROM new_batches GROUP BY alert_id
  ON CONFLICT (alert_id, shard) DO UPDATE
  SET accepted_count = counts.accepted_count + excluded.accepted_count,
    waiting_count = counts.waiting_count + excluded.waiting_count,
    failed_count = counts.failed_count + excluded.failed_count;
  RETURN NULL;
END $$;
CREATE TRIGGER count_batches AFTER INSERT ON push_batches REFERENCING NEW TABLE AS new_batches
FOR EACH STATEMENT EXECUTE FUNCTION count_push_batches();

-- The order keeps two statements with receipts for the same alerts from deadlocking.
CREATE FUNCTION count_alert_receipts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO alert_delivery_counts AS counts (alert_id, received_count)
  SELECT alert_id, count(*) FROM new_receipts GROUP BY alert_id ORDER BY alert_id
  ON CONFLICT (alert_id, shard) DO UPDATE
  SET received_count = counts.received_count + excluded.received_count;
  RETURN NULL;
END $$;
CREATE TRIGGER count_receipts AFTER INSERT ON alert_receipts REFERENCING NEW TABLE AS new_receipts
FOR EACH STATEMENT EXECUTE FUNCTION count_alert_receipts();

INSERT INTO alert_delivery_counts
  (alert_id, accepted_count, waiting_count, failed_count, received_count)
SELECT alerts.id, coalesce(sum(accepted_count), 0), coalesce(sum(waiting_count), 0),
  coalesce(sum(failed_count), 0),
  (SELECT count(*) FROM alert_receipts WHERE alert_id = alerts.id)
    + coalesce((SELECT receipt_count FROM alert_receipt_totals WHERE alert_id = alerts.id), 0)
FROM alerts LEFT JOIN push_batches ON push_batches.alert_id = alerts.id
GROUP BY alerts.id;

DROP TABLE alert_receipt_totals;
