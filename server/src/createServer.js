import { SECOND_MS } from '@quadlight/common/time.js';
import { randomUUID } from 'node:crypto';

import { startBackgroundWork } from './background.js';
import { createMetricsRegistry } from './channels/status/metrics.js';
import { createDeviceLoaders } from './devices/authentication.js';
import { createHelpRequestLoaders } from './helpRequests/views.js';
import { createVersionedCache } from './infrastructure/cache.js';
import { migrateDatabase } from './infrastructure/database/migrations.js';
import { createReadPipeline } from './infrastructure/database/readPipeline.js';
import { listenOnPort } from './infrastructure/http/connections.js';
import { createApp } from './infrastructure/http/createApp.js';
import { exposeMetrics } from './infrastructure/http/metricsServer.js';
import { createJobQueue } from './infrastructure/jobs/jobQueue.js';
import { createHub } from './infrastructure/realtime/hub.js';
import { registerRoutes } from './routes.js';
import { startSockets } from './sockets.js';

// A draining server takes no help request, and one stalled upload makes it wait this long.
const DRAIN_TIMEOUT_MS = 3 * SECOND_MS;
const DRAIN_INTERVAL_MS = 100;

/** Migrates the database, and creates the object that every service takes as its first argument. */
export async function createContext({ config, services, logger }) {
  const { databaseUrl, poolSize } = config;
  await migrateDatabase(databaseUrl);
  const pool = services.createPool(databaseUrl, logger, poolSize);
  const priorityPool = services.createPool(databaseUrl, logger, poolSize);
  const readPipeline = createReadPipeline(priorityPool);
  const processId = randomUUID();
  const hub = createHub();
  return {
    ...services,
    config,
    logger,
    pool,
    priorityPool,
    listenerStatus: { isListening: false },
    processId,
    hub,
    cache: createVersionedCache(readPipeline, services.clock),
    deviceLoaders: createDeviceLoaders({ pool, readPipeline }),
    helpRequestLoaders: createHelpRequestLoaders(readPipeline, { hub, processId }),
    jobs: await createJobQueue({ pool: priorityPool, logger }),
  };
}

export async function closeContext({ jobs, pool, priorityPool }) {
  await jobs.stop();
  await Promise.all([pool.end(), priorityPool.end()]);
}

/** Creates the server on `services`, which has the members of `createServices()`. */
export async function createServer({ config, services }) {
  const app = createApp(config);
  const context = await createContext({ config, services, logger: app.log });
  // When every phone opens at once, their queries queue on `context.pool`. Urgent work avoids that
  // queue through `priorityContext`, which only the wiring files hand out.
  const priorityContext = { ...context, pool: context.priorityPool };
  const metrics = config.metricsPort === undefined ? null : createMetricsRegistry(app, context);
  const socketServer = startSockets(app.server, { context, priorityContext });
  const backgroundWork = await startBackgroundWork(priorityContext);
  let metricsServer = null;

  /** Resolves to the server's address. A plugin added to `app` before this applies to every route. */
  async function startListening() {
    registerRoutes(app, { context, priorityContext });
    metricsServer = metrics && (await exposeMetrics(config, metrics));
    return listenOnPort(app, config.host, config.port, 'PORT');
  }

  /**
   * Finishes the requests and jobs in progress, and then releases everything. A request that is
   * unanswered after `drainTimeoutMs` loses its connection, and its client retries.
   */
  async function stopServer({ drainTimeoutMs = DRAIN_TIMEOUT_MS } = {}) {
    const timeoutTimer = setTimeout(() => app.server.closeAllConnections(), drainTimeoutMs);
    // A connection whose request ends after close() would stay open for its keep-alive timeout.
    const timer = setInterval(() => app.server.closeIdleConnections(), DRAIN_INTERVAL_MS);
    await Promise.all([socketServer.stop(), app.close(), metricsServer?.close()]);
    clearInterval(timer);
    clearTimeout(timeoutTimer);
    await backgroundWork.stop();
    await closeContext(context);
  }

  return { app, context, startListening, stop: stopServer };
}
