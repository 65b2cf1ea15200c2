-- Up Migration

-- `feed_failing_since` is the time of the first of the consecutive failed polls.
ALTER TABLE integrations
  ADD COLUMN feed_url text,
  ADD COLUMN feed_etag text,
  ADD COLUMN feed_last_modified text,
  ADD COLUMN feed_polled_at timestamptz(3),
  ADD COLUMN feed_succeeded_at timestamptz(3),
  ADD COLUMN feed_failed_at timestamptz(3),
  ADD COLUMN feed_failing_since timestamptz(3),
  ADD COLUMN feed_error text,
  ADD COLUMN webhook_url text,
  ADD COLUMN webhook_secret text,
  ADD COLUMN includes_drills boolean NOT NULL DEFAULT false;

-- The documents of a feed that need no further request. `listed_at` is when the feed last had one.
CREATE TABLE feed_documents (
  integration_id uuid NOT NULL REFERENCES integrations,
  key text NOT NULL,
  listed_at timestamptz(3) NOT NULL,
  PRIMARY KEY (integration_id, key)
);

-- What became of an integration's latest messages. `outcome` is draft, ignored or refused.
CREATE TABLE cap_outcomes (
  id bigserial PRIMARY KEY,
  integration_id uuid NOT NULL REFERENCES integrations,
  title text,
  outcome text NOT NULL,
  reason text,
  received_at timestamptz(3) NOT NULL
);
CREATE INDEX ON cap_outcomes (integration_id, id);

-- One alert for one webhook, posted in the order of `id`. `is_refused` means that the last response
-- rejected the document itself.
CREATE TABLE webhook_deliveries (
  id bigserial PRIMARY KEY,
  integration_id uuid NOT NULL REFERENCES integrations,
  alert_id uuid NOT NULL REFERENCES alerts,
  thread_id uuid NOT NULL REFERENCES alerts,
  state text NOT NULL DEFAULT 'waiting'
    CHECK (state IN ('waiting', 'delivered', 'replaced', 'expired', 'disconnected')),
  is_refused boolean NOT NULL DEFAULT false,
  error text,
  delivered_at timestamptz(3)
);
CREATE INDEX ON webhook_deliveries (thread_id);
CREATE INDEX ON webhook_deliveries (integration_id, id) WHERE state = 'waiting';
