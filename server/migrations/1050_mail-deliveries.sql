-- Up Migration

-- The outcome of one mail, from its first attempt on. `id` is that of its alert_mails row, its
-- account_links row or its duty digest, and is the local part of its Message-ID.
CREATE TABLE mail_deliveries (
  id uuid PRIMARY KEY,
  state text NOT NULL DEFAULT 'waiting'
    CHECK (state IN ('waiting', 'accepted', 'refused', 'unconfirmed', 'expired', 'unknown')),
  -- The SMTP reply or connection error of the last failed attempt.
  error text,
  -- The attempts that transmitted the whole message and got no reply.
  unanswered_count integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  attempted_at timestamptz(3)
);
CREATE INDEX ON alert_mails (alert_id);

-- No outcome was stored for earlier mail.
INSERT INTO mail_deliveries (id, state)
SELECT id, 'unknown' FROM alert_mails UNION ALL SELECT id, 'unknown' FROM account_links;

-- Each attempt mails a new token. All stay valid, because a mailbox that gets two copies with one
-- Message-ID shows only the first.
CREATE TABLE account_link_mail_tokens (
  token_hash text PRIMARY KEY,
  account_link_id uuid NOT NULL REFERENCES account_links ON DELETE CASCADE
);
INSERT INTO account_link_mail_tokens
SELECT mail_token_hash, id FROM account_links WHERE mail_token_hash IS NOT NULL;
ALTER TABLE account_links DROP COLUMN mail_token_hash;
