-- Up Migration

-- An exact time could be matched with what the sender's phone did at that moment, such as reading a
-- chat reply. The period is ANONYMOUS_TIP_PERIOD_MS in common/tips.js.
CREATE FUNCTION round_tip_times() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.written_at := date_bin('10 minutes', NEW.written_at, 'epoch');
  NEW.created_at := date_bin('10 minutes', NEW.created_at, 'epoch');
  RETURN NEW;
END $$;

CREATE TRIGGER round_anonymous_times BEFORE INSERT OR UPDATE OF written_at, created_at ON tips
FOR EACH ROW WHEN (NEW.anonymous) EXECUTE FUNCTION round_tip_times();

-- Runs the trigger on the existing rows.
UPDATE tips SET created_at = created_at WHERE anonymous;

-- A duty digest used to follow a tip within seconds, so the times of past digests go too.
UPDATE escalation_state SET last_digest_at = date_bin('10 minutes', last_digest_at, 'epoch');
UPDATE mail_deliveries SET created_at = date_bin('10 minutes', created_at, 'epoch'),
  attempted_at = date_bin('10 minutes', attempted_at, 'epoch')
WHERE id NOT IN (SELECT id FROM alert_mails UNION ALL SELECT id FROM account_links);
DO $$
BEGIN
  IF to_regclass('pgboss.archive') IS NOT NULL THEN
    DELETE FROM pgboss.job WHERE data->>'type' = 'dutyDigest' AND completed_on IS NOT NULL;
    DELETE FROM pgboss.archive WHERE data->>'type' = 'dutyDigest';
  END IF;
END $$;

CREATE EXTENSION IF NOT EXISTS unaccent;

-- The form in which searches compare text: lower case, no accents, plain quotes, single spaces.
CREATE FUNCTION fold_text(value text) RETURNS text LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN regexp_replace(lower(unaccent('unaccent', value)), '\s+', ' ', 'g');

ALTER TABLE tips DROP COLUMN search_text;
ALTER TABLE tips ADD COLUMN search_text text
  GENERATED ALWAYS AS (fold_text(ref_code || ' ' || description)) STORED;
CREATE INDEX ON tips USING gin (search_text gin_trgm_ops);
