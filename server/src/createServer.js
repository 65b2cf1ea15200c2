import { randomUUID } from 'node:crypto';

import { startBackgroundWork } from './background.js';
import { createMetricsApp } from './channels/status/metrics.js';
import { createDeviceLoaders } from './devices/authentication.js';
import { createHelpRequestLoaders } from './helpRequests/views.js';
import { createVersionedCache } from './infrastructure/cache.js';
import { ConfigError } from './infrastructure/config.js';
import { migrateDatabase } from './infrastructure/database/migrations.js';
import { createPool } from './infrastructure/database/pool.js';
import { createApp } from './infrastructure/http/createApp.js';
import { createJobQueue } from './infrastructure/jobs/jobQueue.js';
import { createHub } from './infrastructure/realtime/hub.js';
import { registerRoutes } from './routes.js';
import { startSockets } from './sockets.js';

// Every phone reconnects at once after an outage. The kernel caps this at net.core.somaxconn.
const LISTEN_BACKLOG = 65_535;
const DRAIN_INTERVAL_MS = 100;

/** Migrates the database, and creates the object that every service takes as its first argument. */
export async function createContext({ config, services, logger }) {
  const { databaseUrl } = config;
  await migrateDatabase(databaseUrl);
  const pool = createPool(databaseUrl, logger);
  const priorityPool = createPool(databaseUrl, logger);
  return {
    ...services,
    config,
    logger,
    pool,
    priorityPool,
    listenerStatus: { isListening: false },
    processId: randomUUID(),
    hub: createHub(),
    cache: createVersionedCache(priorityPool, services.clock),
    deviceLoaders: createDeviceLoaders(priorityPool),
    helpRequestLoaders: createHelpRequestLoaders(priorityPool),
    jobs: await createJobQueue({ pool: priorityPool, logger }),
  };
}

export async function closeContext({ jobs, pool, priorityPool }) {
  await jobs.stop();
  await Promise.all([pool.end(), priorityPool.end()]);
}

function listenOnPort(app, host, port, settingName) {
  return app.listen({ host, port, backlog: LISTEN_BACKLOG }).catch((error) => {
    throw error.code === 'EADDRINUSE'
      ? new ConfigError(`Port ${port} is in use: set ${settingName} to a free port.`)
      : error;
  });
}

/** Creates the server on `services`: `{clock, mailer, pushGateway, secondFactor}`. */
export async function createServer({ config, services }) {
  const app = createApp(config);
  const context = await createContext({ config, services, logger: app.log });
  // When every phone opens at once, their queries queue on `context.pool`. Urgent work avoids that
  // queue through `priorityContext`, which only the wiring files hand out.
  const priorityContext = { ...context, pool: context.priorityPool };
  const metricsApp = config.metricsPort === undefined ? null : createMetricsApp(app, context);
  const socketServer = startSockets(app.server, { context, priorityContext });
  const backgroundWork = await startBackgroundWork(priorityContext);

  /** Resolves to the server's address. A plugin added to `app` before this applies to every route. */
  async function startListening() {
    registerRoutes(app, { context, priorityContext });
    if (metricsApp) {
      await listenOnPort(metricsApp, config.metricsHost, config.metricsPort, 'METRICS_PORT');
    }
    return listenOnPort(app, config.host, config.port, 'PORT');
  }

  /** Finishes the requests and jobs in progress, and then releases everything. */
  async function stopServer() {
    // A connection whose request ends after close() would stay open for its keep-alive timeout.
    const timer = setInterval(() => app.server.closeIdleConnections(), DRAIN_INTERVAL_MS);
    await Promise.all([socketServer.stop(), app.close(), metricsApp?.close()]);
    clearInterval(timer);
    await backgroundWork.stop();
    await closeContext(context);
  }

  return { app, context, startListening, stop: stopServer };
}
