import { pingDatabase } from './queries.js';
import { getStatus } from './service.js';
import { PUBLIC, STAFF } from '../http/access.js';

export function registerStatusRoutes(app, { pool, clock, pushGateway }) {
  app.get('/healthz', PUBLIC, () => ({ status: 'ok' }));

  app.get('/readyz', PUBLIC, async () => {
    await pingDatabase(pool);
    return { status: 'ok' };
  });

  app.get('/staff/status', STAFF, async () => ({
    ...(await getStatus(pool)),
    isPushConfigured: pushGateway !== null,
    serverTime: clock.getCurrentTime(),
  }));
}
