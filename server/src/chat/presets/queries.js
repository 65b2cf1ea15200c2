import { queryRows } from '../../infrastructure/database/rows.js';

export function listPresetReplies(database) {
  return queryRows(database, 'SELECT * FROM preset_replies ORDER BY sequence_number');
}
