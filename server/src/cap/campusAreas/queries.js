import { queryRows } from '../../infrastructure/database/rows.js';

export function listMapPositions(database, campusId) {
  return queryRows(database, 'SELECT lat, lng FROM map_points WHERE campus_id = $1', [campusId]);
}
