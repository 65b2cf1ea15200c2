-- Up Migration

-- `revision` counts what came from the member's phone, except positions. `alarm_revision` is its
-- value at the latest change that needs an acknowledgement.
ALTER TABLE help_requests
  ADD revision integer NOT NULL DEFAULT 0,
  ADD alarm_revision integer NOT NULL DEFAULT 0;
