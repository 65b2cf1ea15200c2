-- Up Migration

-- The alert that is sent gets the same `id`.
CREATE TABLE scheduled_alerts (
  id uuid PRIMARY KEY,
  -- The body of POST /staff/alerts, without `id` and `campusIds`.
  request jsonb NOT NULL,
  campus_ids text[] NOT NULL,
  send_at timestamptz(3) NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'sent', 'missed', 'cancelled')),
  revision integer NOT NULL DEFAULT 1,
  author_id uuid NOT NULL REFERENCES staff_users,
  author_name text NOT NULL,
  -- Why a missed alert was not sent: 'overdue', or the code of the error that refused it.
  failure_code text,
  acknowledged_by text,
  needs_escalation boolean NOT NULL DEFAULT false
);
CREATE INDEX ON scheduled_alerts (status, send_at);
