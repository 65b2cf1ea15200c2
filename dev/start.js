// `npm run dev`: the dev server, the web pages, Metro for a phone and the browser preview.
import { mkdir } from 'node:fs/promises';

import { findPortProblem, waitForPort } from './launcher/ports.js';
import { startProcess, stopProcesses } from './launcher/processes.js';
import { ADMIN_LOGIN, DISPATCHER_LOGIN } from './logins.js';

const { HOST = '127.0.0.1' } = process.env;
const PORT = Number(process.env.PORT || 3000);
const METRO_PORT = Number(process.env.METRO_PORT || 8081);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT || 8082);

const serverUrl = `http://${HOST}:${PORT}`;
// Expo would otherwise contact its own servers, and fail to start with no network.
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const portProblem = await findPortProblem({ PORT, METRO_PORT, PREVIEW_PORT });
if (portProblem) {
  console.error(portProblem);
  process.exit(1);
}

for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM']) {
  process.on(signal, () => stopProcesses(0));
}

await mkdir(new URL('../web/dist', import.meta.url), { recursive: true });

// The server starts alone, so that its message about PostgreSQL is the only output on a failure.
startProcess({
  label: 'server',
  command: [process.execPath, 'dev/server.js'],
  environment: { HOST, PORT, PREVIEW_PORT },
});
await waitForPort(PORT, HOST);

startProcess({
  label: 'web',
  command: ['vite', 'build', 'web', '--watch', '--mode', 'development', '--logLevel', 'warn'],
});
startProcess({
  label: 'phone',
  command: ['expo', 'start', '--dev-client', '--port', METRO_PORT],
  environment: { ...EXPO_ENVIRONMENT, APP_VARIANT: 'development', SERVER_URL: serverUrl },
});
startProcess({
  label: 'preview',
  command: ['expo', 'start', 'dev', '--localhost', '--port', PREVIEW_PORT],
  environment: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_SERVER_URL: serverUrl },
});
await Promise.all([waitForPort(METRO_PORT), waitForPort(PREVIEW_PORT)]);

console.log(`
Quadlight is running. Press Ctrl-C to stop.

  App preview     http://localhost:${PREVIEW_PORT}
  Staff console   ${serverUrl}/console
  Status page     ${serverUrl}/
  Display         ${serverUrl}/display?campus=north
  Metro (phone)   http://localhost:${METRO_PORT}

  Admin           ${ADMIN_LOGIN.email}
  Dispatcher      ${DISPATCHER_LOGIN.email}
  Password        ${ADMIN_LOGIN.password}
`);
