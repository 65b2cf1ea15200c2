import { execFile, spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';

import { waitUntil } from './waitUntil.js';

// The system assigns ports from 32,768 up, so another socket could take one before the server does.
const MIN_PORT = 15_000;
const MAX_PORT = 32_767;

export async function findFreePort() {
  const port = randomInt(MIN_PORT, MAX_PORT);
  const listener = createServer().listen(port, '127.0.0.1');
  try {
    await once(listener, 'listening');
  } catch (error) {
    if (error.code === 'EADDRINUSE') {
      return findFreePort();
    }
    throw error;
  }
  await new Promise((resolve) => listener.close(resolve));
  return port;
}

/** Runs the production entry point, by default as one process. `environment` needs DATABASE_URL and SMTP_URL. */
export async function startServerProcess(environment, { nodeArguments = [] } = {}) {
  const port = environment.PORT ?? (await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const settings = { PORT: port, PUBLIC_URL: url, WORKER_COUNT: 1, ...environment };
  const child = spawn(process.execPath, [...nodeArguments, 'server/index.js'], {
    env: { ...process.env, ...settings },
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
  const exit = once(child, 'exit');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (output += chunk));
  }

  const readyText = settings.WORKER_COUNT === 1 ? `listening at ${url}` : 'workers are ready';
  await waitUntil(() => output.includes(readyText) || child.exitCode !== null);
  if (!environment.PORT && output.includes(`Port ${port} is in use`)) {
    // Another test's process took the port after findFreePort.
    return startServerProcess(environment, { nodeArguments });
  }
  if (child.exitCode !== null) {
    throw new Error(`server/index.js exited with code ${child.exitCode}: ${output}`);
  }

  /** Resolves to the exit code. */
  async function stopProcess(signal = 'SIGTERM') {
    child.kill(signal);
    const [exitCode] = await exit;
    return exitCode;
  }

  return { url, child, environment: settings, getOutput: () => output, stop: stopProcess };
}

/** Resolves to the standard output of server/cli.js. */
export async function runCli(environment, ...commandArguments) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['server/cli.js', ...commandArguments],
    {
      env: { ...process.env, ...environment },
    }
  );
  return stdout;
}
