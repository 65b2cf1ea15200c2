import { startBackgroundWork } from './background.js';
import { createMetricsApp } from './channels/status/metrics.js';
import { ConfigError } from './infrastructure/config.js';
import { closeContext, createContext, toPriorityContext } from './infrastructure/context.js';
import { createApp } from './infrastructure/http/createApp.js';
import { startSocketServer } from './infrastructure/realtime/socketServer.js';
import { registerRoutes } from './routes.js';

// Every phone reconnects at once after an outage. The kernel caps this at net.core.somaxconn.
const LISTEN_BACKLOG = 65_535;
const DRAIN_INTERVAL_MS = 100;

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
  const metricsApp = config.metricsPort === undefined ? null : createMetricsApp(app, context);
  const socketServer = startSocketServer(context, app.server);
  const backgroundWork = await startBackgroundWork(toPriorityContext(context));

  /** Resolves to the server's address. A plugin added to `app` before this applies to every route. */
  async function startListening() {
    registerRoutes(app, context);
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
