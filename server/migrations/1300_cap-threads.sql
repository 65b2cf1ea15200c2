-- Up Migration

-- `campus_ids` are the campuses that a message names, and `cleared_campus_ids` those among them for
-- which a message that continues a warning elsewhere ends it. Without `has_area`, it applies to the
-- campuses of its thread. An ignored Update or Cancel is stored too, because the message that it
-- references can arrive after it.
ALTER TABLE cap_messages
  ADD COLUMN cleared_campus_ids text[] NOT NULL DEFAULT '{}',
  ADD COLUMN has_area boolean NOT NULL DEFAULT true,
  ADD COLUMN is_ignored boolean NOT NULL DEFAULT false;
CREATE INDEX ON cap_messages USING gin (reference_keys);
CREATE INDEX ON cap_messages (received_at);

-- A draft has its own content, because it can combine two messages. `replaced_draft_ids` are its
-- superseded predecessors, oldest first.
ALTER TABLE cap_drafts
  ADD COLUMN kind text,
  ADD COLUMN severity text,
  ADD COLUMN title text,
  ADD COLUMN body text,
  ADD COLUMN translations jsonb,
  ADD COLUMN full_text text,
  ADD COLUMN expires_at timestamptz(3),
  ADD COLUMN received_at timestamptz(3),
  ADD COLUMN is_silent boolean NOT NULL DEFAULT false,
  ADD COLUMN replaced_draft_ids uuid[] NOT NULL DEFAULT '{}';

UPDATE cap_drafts
SET (kind, severity, title, body, translations, full_text, expires_at, received_at) = (
  SELECT kind, severity, title, body, translations, full_text, expires_at, received_at
  FROM cap_messages WHERE cap_messages.id = message_id
);

ALTER TABLE cap_drafts
  ALTER kind SET NOT NULL,
  ALTER severity SET NOT NULL,
  ALTER title SET NOT NULL,
  ALTER body SET NOT NULL,
  ALTER translations SET NOT NULL,
  ALTER full_text SET NOT NULL,
  ALTER received_at SET NOT NULL;
