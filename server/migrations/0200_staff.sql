-- Up Migration

CREATE TABLE staff_users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  name text NOT NULL,
  role text NOT NULL,
  is_disabled boolean NOT NULL DEFAULT false,
  password_hash text,
  totp_secret text,
  totp_last_counter integer NOT NULL DEFAULT 0,
  recovery_code_hashes text[] NOT NULL DEFAULT '{}',
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CONSTRAINT password_requires_second_factor CHECK (password_hash IS NULL OR totp_secret IS NOT NULL)
);

CREATE TABLE staff_sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash text NOT NULL UNIQUE,
  staff_user_id uuid NOT NULL REFERENCES staff_users,
  expires_at timestamptz(3) NOT NULL
);

-- A link has one token for the admin to copy and one that the mail job creates, so that no job
-- payload holds a token. Redeeming either deletes the row.
CREATE TABLE account_links (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  staff_user_id uuid NOT NULL REFERENCES staff_users,
  token_hash text NOT NULL UNIQUE,
  mail_token_hash text UNIQUE,
  -- The secret to enroll, when the account has no second factor yet.
  totp_secret text,
  expires_at timestamptz(3) NOT NULL
);

-- The layout is rate-limiter-flexible's.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE audit_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  staff_user_id uuid REFERENCES staff_users,
  action text NOT NULL,
  subject_id text,
  summary text,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON audit_entries (created_at, id);

CREATE TABLE failing_checks (
  channel text NOT NULL,
  operation text NOT NULL,
  PRIMARY KEY (channel, operation)
);

CREATE TABLE socket_presence (
  topic text NOT NULL,
  process_id uuid NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (topic, process_id)
);
