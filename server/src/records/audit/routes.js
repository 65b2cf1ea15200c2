import { listAuditEntries } from './queries.js';
import { pageSchema } from '../../infrastructure/database/paging.js';

export function registerAuditRoutes(app, { pool }) {
  app.get('/staff/audit-entries', (request) =>
    listAuditEntries(pool, pageSchema.parse(request.query))
  );
}
