import { queryRows } from '../../infrastructure/database/rows.js';

export function listAlertTemplates(database) {
  return queryRows(database, 'SELECT * FROM alert_templates ORDER BY sort_order');
}
