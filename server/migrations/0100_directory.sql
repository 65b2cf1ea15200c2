-- Up Migration

CREATE TABLE district (
  id boolean PRIMARY KEY DEFAULT true CHECK (id),
  name text,
  time_zone text NOT NULL DEFAULT 'UTC',
  office_hours jsonb NOT NULL DEFAULT '[]',
  closed_dates text[] NOT NULL DEFAULT '{}',
  public_emergency_number text,
  duty_mailbox text,
  tested_mailbox text
);
INSERT INTO district DEFAULT VALUES;

-- A resource's version changes in the transaction that changes its rows. Caches are keyed by it.
CREATE TABLE resource_versions (
  resource text PRIMARY KEY,
  version uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO resource_versions (resource)
VALUES ('district'), ('campuses'), ('contacts'), ('mappoints'), ('guides'), ('alerts');

CREATE TABLE campuses (
  id text PRIMARY KEY,
  name text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  zoom double precision NOT NULL,
  mailing_lists text[] NOT NULL DEFAULT '{}',
  geocodes jsonb NOT NULL DEFAULT '[]'
);

CREATE TABLE contacts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  campus_id text NOT NULL REFERENCES campuses ON DELETE CASCADE,
  name text NOT NULL,
  phone text NOT NULL,
  kind text NOT NULL,
  description text NOT NULL DEFAULT '',
  sort_order serial
);

-- `import_key` identifies an imported feature, so that a repeated import adds nothing.
CREATE TABLE map_points (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  campus_id text NOT NULL REFERENCES campuses ON DELETE CASCADE,
  type text NOT NULL,
  name text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  notes text,
  footprint jsonb,
  import_key text,
  UNIQUE (campus_id, import_key)
);

CREATE TABLE map_paths (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  campus_id text NOT NULL REFERENCES campuses ON DELETE CASCADE,
  layer text NOT NULL DEFAULT 'path',
  geometry jsonb NOT NULL,
  import_key text,
  UNIQUE (campus_id, import_key)
);

CREATE TABLE guides (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  title text NOT NULL,
  body_markdown text NOT NULL,
  translations jsonb NOT NULL DEFAULT '{}',
  is_published boolean NOT NULL DEFAULT false,
  updated_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE FUNCTION set_updated_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.updated_at = now();
  RETURN NEW;
END $$;
CREATE TRIGGER set_updated_at BEFORE UPDATE ON guides
FOR EACH ROW EXECUTE FUNCTION set_updated_at();
