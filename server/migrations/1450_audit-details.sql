-- Up Migration

-- `campus_ids` has no foreign key and `campus_names` is a copy, because an entry outlives a campus.
-- `changes` is a list of {field, from, to}.
ALTER TABLE audit_entries
  ADD campus_ids text[] NOT NULL DEFAULT '{}',
  ADD campus_names text[] NOT NULL DEFAULT '{}',
  ADD changes jsonb NOT NULL DEFAULT '[]';
