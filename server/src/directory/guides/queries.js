import { queryRows } from '../../infrastructure/database/rows.js';

export function listGuides(database) {
  return queryRows(database, 'SELECT * FROM guides ORDER BY title, id');
}
