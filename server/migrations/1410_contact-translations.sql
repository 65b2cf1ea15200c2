-- Up Migration

ALTER TABLE contacts ADD translations jsonb NOT NULL DEFAULT '{}';

-- The server gave this name to each new campus's police contact.
UPDATE contacts SET translations = '{"es": {"name": "Policía del campus"}}'
WHERE name = 'College Police';
