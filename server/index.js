import { createServer } from './src/createServer.js';
import { createServices } from './src/infrastructure/adapters/createServices.js';
import { parseConfig } from './src/infrastructure/config.js';
import { runServer } from './src/infrastructure/runServer.js';

await runServer(async () => {
  const config = parseConfig(process.env);
  const server = await createServer({ config, services: createServices(config) });
  await server.startListening();
  return server;
});
