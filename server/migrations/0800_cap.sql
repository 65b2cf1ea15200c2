-- Up Migration

CREATE TABLE integrations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  key_hash text NOT NULL UNIQUE,
  default_campus_ids text[] NOT NULL,
  created_at timestamptz(3) NOT NULL,
  revoked_at timestamptz(3)
);

-- The received messages that became drafts. A key is the hash of a sender and an identifier, and
-- the messages that reference one another share a `thread_id`.
CREATE TABLE cap_messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number serial,
  integration_id uuid NOT NULL REFERENCES integrations,
  thread_id uuid NOT NULL DEFAULT gen_random_uuid(),
  key text NOT NULL,
  reference_keys text[] NOT NULL,
  sender text NOT NULL,
  kind text NOT NULL,
  severity text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  translations jsonb NOT NULL,
  full_text text NOT NULL,
  campus_ids text[] NOT NULL,
  sent_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3),
  received_at timestamptz(3) NOT NULL,
  UNIQUE (integration_id, key, sent_at)
);
CREATE INDEX ON cap_messages (thread_id);

-- `status` is pending, sent, dismissed or superseded. `alert_id` is the alert that was sent.
CREATE TABLE cap_drafts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  message_id uuid NOT NULL REFERENCES cap_messages ON DELETE CASCADE,
  status text NOT NULL DEFAULT 'pending',
  campus_ids text[] NOT NULL,
  parent_alert_id uuid REFERENCES alerts,
  alert_id uuid REFERENCES alerts,
  acknowledged_by text
);
CREATE INDEX ON cap_drafts (message_id);
