import { listAuditEntries } from './queries.js';
import { pageSchema } from '../database/paging.js';

export function registerAuditRoutes(app, { pool }) {
  app.get('/staff/audit-entries', (request) =>
    listAuditEntries(pool, pageSchema.parse(request.query))
  );
}
