import cluster from 'node:cluster';

import { parseConfig } from './src/infrastructure/config.js';
import { runServer } from './src/infrastructure/runServer.js';
import { startWorkers } from './src/infrastructure/workers.js';

async function startServer(config) {
  // Imported here, so that a primary process neither loads them nor delays its workers.
  const { createServer } = await import('./src/createServer.js');
  const { createServices } = await import('./src/infrastructure/adapters/createServices.js');
  const server = await createServer({ config, services: createServices(config) });
  await server.startListening();
  return server;
}

await runServer(() => {
  const config = parseConfig(process.env);
  return cluster.isPrimary && config.workerCount > 1 ? startWorkers(config) : startServer(config);
});
