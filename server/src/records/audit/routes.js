import { exportAuditLog, searchAuditLog } from './search.js';
import { pageSchema } from '../../infrastructure/database/paging.js';
import { sendCsv } from '../csv.js';
import { filtersSchema } from '../filters.js';

export function registerAuditRoutes(app, { pool }) {
  app.get('/staff/audit-entries', ({ query }) =>
    searchAuditLog(pool, filtersSchema.parse(query), pageSchema.parse(query))
  );

  app.get('/staff/audit-entries/export.csv', async ({ staffUser, query }, reply) => {
    const table = await exportAuditLog(pool, staffUser, filtersSchema.parse(query));
    return sendCsv(reply, 'quadlight-audit-log.csv', table);
  });
}
