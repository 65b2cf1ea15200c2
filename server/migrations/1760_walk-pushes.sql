-- Up Migration

ALTER TABLE walks
  -- Set while the watcher has said that they can no longer watch.
  ADD COLUMN has_watcher_left boolean NOT NULL DEFAULT false,
  -- Set while no page of an accepted walk is open, until that has been reported once.
  ADD COLUMN watcher_absent_since timestamptz(3),
  ADD COLUMN is_absence_reported boolean NOT NULL DEFAULT false,
  -- The newest change that the walker is to be told of, until its push is queued.
  ADD COLUMN pending_push text,
  -- Names the walk in push jobs, whose rows outlast its deletion and so must not hold its id.
  ADD COLUMN push_key uuid NOT NULL UNIQUE DEFAULT gen_random_uuid();
CREATE INDEX ON walks (id) WHERE pending_push IS NOT NULL;
