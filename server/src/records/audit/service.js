import { insertAuditEntry } from './queries.js';

/** Records a staff action. `staffUser` is null for the command line. */
export function recordAuditEntry(client, staffUser, { action, subjectId, summary }) {
  return insertAuditEntry(client, { staffUserId: staffUser?.id, action, subjectId, summary });
}
