import { createServices } from './src/adapters/createServices.js';
import { parseConfig } from './src/config.js';
import { createServer } from './src/createServer.js';
import { runServer } from './src/runServer.js';

await runServer(async () => {
  const config = parseConfig(process.env);
  const server = await createServer({ config, services: createServices(config) });
  await server.startListening();
  return server;
});
