import cluster from 'node:cluster';
import { inspect } from 'node:util';

import { ConfigError } from './config.js';

function exitWithError(error) {
  const failureMessage = error instanceof ConfigError ? error.message : inspect(error);
  if (cluster.isWorker) {
    // The primary process prints it, once for all the workers.
    process.send({ failureMessage }, () => process.exit(1));
  } else {
    console.error(failureMessage);
    process.exit(1);
  }
}

/** Runs the server that `startServer()` resolves to, until SIGINT or SIGTERM drains it. */
export async function runServer(startServer) {
  try {
    const server = await startServer();
    await new Promise((resolve) => {
      process.once('SIGINT', resolve);
      // A worker can get SIGTERM twice: from the supervisor and from the primary process.
      process.on('SIGTERM', resolve);
    });
    await server.stop();
    process.exit(0);
  } catch (error) {
    exitWithError(error);
  }
}
