import { ConfigError } from './config.js';

/** Runs the server that `startServer()` resolves to, until SIGINT or SIGTERM drains it. */
export async function runServer(startServer) {
  try {
    const server = await startServer();
    await new Promise((resolve) => {
      process.once('SIGINT', resolve);
      process.once('SIGTERM', resolve);
    });
    await server.stop();
    process.exit(0);
  } catch (error) {
    console.error(error instanceof ConfigError ? error.message : error);
    process.exit(1);
  }
}
