-- Up Migration

-- The pushes of a batch that the relay has neither accepted nor refused yet.
ALTER TABLE push_batches ADD waiting_count integer NOT NULL DEFAULT 0;
