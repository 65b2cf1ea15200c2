-- Up Migration

-- A deleted campus keeps its name for the records, and its successor for clients that still name it.
CREATE TABLE former_campuses (
  id text PRIMARY KEY,
  name text NOT NULL,
  successor_campus_id text REFERENCES campuses ON DELETE SET NULL
);

-- No successor was stored for an earlier deletion.
INSERT INTO former_campuses (id, name)
SELECT DISTINCT ON (subject_id) subject_id, summary FROM audit_entries
WHERE action = 'campus.delete' AND subject_id NOT IN (SELECT id FROM campuses)
ORDER BY subject_id, created_at DESC;
