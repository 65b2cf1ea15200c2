import { findStatus } from './queries.js';
import { listFailingFeedNames } from '../../cap/polling/service.js';
import { throwDatabaseError } from '../../infrastructure/database/pool.js';
import { requireWritable } from '../../infrastructure/database/validatingPool.js';
import { ApiError } from '../../infrastructure/errors.js';
import { PUBLIC, STAFF } from '../../infrastructure/http/access.js';

/** Throws a 503 unless this process can both store a request and deliver live events. */
async function requireReadiness({ pool, listenerStatus }) {
  await requireWritable(pool).catch(throwDatabaseError);
  if (!listenerStatus.isListening) {
    throw new ApiError(503, 'unavailable', 'The event listener is reconnecting to the database');
  }
}

export function registerStatusRoutes(app, context) {
  const { pool, clock, pushGateway } = context;

  app.get('/healthz', PUBLIC, () => ({ status: 'ok' }));

  app.get('/readyz', PUBLIC, async () => {
    await requireReadiness(context);
    return { status: 'ok' };
  });

  app.get('/staff/status', STAFF, async () => ({
    ...(await findStatus(pool)),
    failingFeedNames: await listFailingFeedNames(context),
    isPushConfigured: pushGateway !== null,
    serverTime: clock.getCurrentTime(),
  }));
}
