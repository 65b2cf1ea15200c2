-- Up Migration

-- The browsers from which each staff user has signed in.
CREATE TABLE known_browsers (
  token_hash text NOT NULL,
  staff_user_id uuid NOT NULL REFERENCES staff_users ON DELETE CASCADE,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (token_hash, staff_user_id)
);
