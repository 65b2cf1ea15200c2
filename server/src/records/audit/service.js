import { insertAuditEntry } from './queries.js';

/** Records a staff action. `staffUser` is null for the command line. */
export function recordAuditEntry(client, staffUser, { action, subjectId, summary }) {
  return insertAuditEntry(client, { staffUserId: staffUser?.id, action, subjectId, summary });
}

/** Records `action` on a record, with its `name`, `title` or `label` as the summary. */
export function auditRecordChange(client, staffUser, action, { id, name, title, label }) {
  const summary = name ?? title ?? label;
  return recordAuditEntry(client, staffUser, { action, subjectId: id, summary });
}
