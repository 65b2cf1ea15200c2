import { queryRows } from '../../infrastructure/database/rows.js';

export function listGuides(database) {
  return queryRows(database, 'SELECT * FROM guides ORDER BY title, id');
}

export function listPublishedGuides(database) {
  return queryRows(database, 'SELECT * FROM guides WHERE is_published ORDER BY title, id');
}
