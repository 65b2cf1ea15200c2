-- Up Migration

-- The words of `content`, without case or accents. Punctuation is replaced, because the parser
-- would keep an address or "24-0153" in one piece.
CREATE FUNCTION to_search_vector(content text) RETURNS tsvector LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN strip(
  to_tsvector('simple', regexp_replace(fold_text(coalesce(content, '')), '[[:punct:]]', ' ', 'g'))
);

-- Matches a vector in which each word of `content` starts a word. It is null without a word.
CREATE FUNCTION to_search_query(content text) RETURNS tsquery LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (
  SELECT string_agg(quote_literal(lexeme) || ':*', ' & ')::tsquery
  FROM unnest(to_search_vector(content))
);

-- "cp 24-0153" and "CP240153" are one case number.
CREATE FUNCTION to_code_key(code text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN upper(regexp_replace(code, '[[:punct:][:space:]]', '', 'g'));

-- Where a closed request last was, in words, which stay true when the map changes.
ALTER TABLE help_requests ADD closing_place text;
CREATE INDEX ON help_requests (id) WHERE closed_at IS NOT NULL AND closing_place IS NULL;

ALTER TABLE help_requests ADD search_vector tsvector GENERATED ALWAYS AS (
  to_search_vector(name) || to_search_vector(callback_phone) || to_search_vector(access_needs)
    || to_search_vector(room) || to_search_vector(note) || to_search_vector(closing_place)
) STORED;
ALTER TABLE help_request_events ADD search_vector tsvector GENERATED ALWAYS AS (
  to_search_vector(details ->> 'room') || to_search_vector(details ->> 'note')
) STORED;
ALTER TABLE walk_events ADD search_vector tsvector
  GENERATED ALWAYS AS (to_search_vector(details ->> 'note')) STORED;
ALTER TABLE tips ADD search_vector tsvector
  GENERATED ALWAYS AS (to_search_vector(category || ' ' || description)) STORED;
ALTER TABLE tip_notes ADD search_vector tsvector GENERATED ALWAYS AS (to_search_vector(note)) STORED;
ALTER TABLE deleted_tip_notes ADD search_vector tsvector
  GENERATED ALWAYS AS (to_search_vector(note)) STORED;
ALTER TABLE messages ADD search_vector tsvector GENERATED ALWAYS AS (to_search_vector(body)) STORED;
ALTER TABLE record_holds ADD search_vector tsvector
  GENERATED ALWAYS AS (to_search_vector(reason)) STORED;
ALTER TABLE record_case_numbers ADD search_vector tsvector
  GENERATED ALWAYS AS (to_search_vector(case_number)) STORED;

CREATE INDEX ON help_requests USING gin (search_vector);
CREATE INDEX ON help_request_events USING gin (search_vector);
CREATE INDEX ON walk_events USING gin (search_vector);
CREATE INDEX ON tips USING gin (search_vector);
CREATE INDEX ON tip_notes USING gin (search_vector);
CREATE INDEX ON messages USING gin (search_vector);
CREATE INDEX ON record_case_numbers USING gin (search_vector);
CREATE INDEX ON record_case_numbers (to_code_key(case_number));

-- The condition is outside the union: PostgreSQL reads a branch in index order only if the branch
-- has no WHERE clause.
CREATE VIEW records AS
SELECT id, type, campus_id, occurred_at, ref_code, conversation_id, search_vector
FROM (
  SELECT id, 'helpRequest'::text AS type, campus_id, created_at AS occurred_at,
    NULL::text AS ref_code, conversation_id, search_vector, true AS is_listed
  FROM help_requests
  UNION ALL
  SELECT id, 'tip'::text, campus_id, created_at, ref_code, NULL::uuid, search_vector, true FROM tips
  UNION ALL
  SELECT id, 'deletedTip'::text, NULL::text, deleted_at, ref_code, NULL::uuid, NULL::tsvector, true
  FROM deleted_tips
  UNION ALL
  SELECT id, 'chat'::text, campus_id, last_message_at, NULL::text, id, NULL::tsvector,
    device_id IS NOT NULL AND last_message_at IS NOT NULL
  FROM conversations
  UNION ALL
  SELECT id, 'walk'::text, campus_id, flag_closed_at, NULL::text, NULL::uuid, NULL::tsvector,
    flag_closed_at IS NOT NULL
  FROM walks
) AS record
WHERE is_listed;

-- An earlier entry is found by its summary and by its record's reference, such as "W-3F2A9C1B".
ALTER TABLE audit_entries ADD search_vector tsvector NOT NULL DEFAULT '';
UPDATE audit_entries SET search_vector = to_search_vector(summary) || to_search_vector(
  CASE WHEN action ~ '^(conversation|helpRequest|walk)\.'
  THEN left(action, 1) || '-' || left(subject_id, 8) END
);
CREATE INDEX ON audit_entries USING gin (search_vector);
CREATE INDEX ON audit_entries USING gin (campus_ids);
CREATE INDEX ON audit_entries (action);
CREATE INDEX ON audit_entries (staff_user_id);
