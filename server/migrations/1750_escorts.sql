-- Up Migration

-- Spans as in `district.office_hours`. A campus with none offers no escorts.
ALTER TABLE campuses ADD COLUMN escort_hours jsonb NOT NULL DEFAULT '[]';

ALTER TABLE help_requests ADD COLUMN pickup_place text, ADD COLUMN destination_place text;
