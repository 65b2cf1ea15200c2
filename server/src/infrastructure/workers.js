// The primary process. It hands connections to the workers, counts the rate limits that they share
// and serves their metrics. Node ends the workers when it exits.
import { SECOND_MS } from '@quadlight/common/time.js';
import Fastify from 'fastify';
import cluster from 'node:cluster';
import { setTimeout as sleep } from 'node:timers/promises';
import { RateLimiterClusterMaster } from 'rate-limiter-flexible';

import { ConfigError } from './config.js';
import { serveWorkerMetrics } from './http/metricsServer.js';

const RESTART_DELAY_MS = SECOND_MS;

/** Returns `{listening, exit}`. `exit` resolves to the reason why the worker ended. */
function forkWorker() {
  const worker = cluster.fork();
  let failureMessage;
  worker.on('message', (message) => (failureMessage ??= message.failureMessage));
  // A message to a worker that has just died is an error event, which must not end this process.
  worker.on('error', (error) => (failureMessage ??= error.message));
  return {
    listening: new Promise((resolve) => worker.once('listening', resolve)),
    // Unlike 'exit', 'close' follows the worker's last message.
    exit: new Promise((resolve) => {
      worker.process.once('close', (exitCode, signal) =>
        resolve(failureMessage ?? `A worker ended with ${signal ?? `exit code ${exitCode}`}`)
      );
    }),
  };
}

function signalWorkers(signal) {
  Object.values(cluster.workers).forEach((worker) => worker.process.kill(signal));
}

function waitUntilListening({ listening, exit }) {
  return Promise.race([listening, exit.then((reason) => Promise.reject(new ConfigError(reason)))]);
}

/** Resolves to `{stop}` once every worker listens. Rejects if one ends before that. */
export async function startWorkers(config) {
  const logger = Fastify({ logger: { level: config.logLevel } }).log;
  let isStopping = false;

  async function superviseWorker({ exit }) {
    let reason = await exit;
    while (!isStopping) {
      logger.error({ reason }, 'Replacing a worker');
      await sleep(RESTART_DELAY_MS);
      if (!isStopping) {
        reason = await forkWorker().exit;
      }
    }
  }

  // eslint-disable-next-line no-new -- The constructor subscribes to the workers' messages.
  new RateLimiterClusterMaster();
  const metricsServer = config.metricsPort === undefined ? null : await serveWorkerMetrics(config);
  const workers = Array.from({ length: config.workerCount }, forkWorker);
  try {
    await Promise.all(workers.map(waitUntilListening));
  } catch (error) {
    // A worker that outlives this process would print an EPIPE error after the real cause.
    signalWorkers('SIGKILL');
    throw error;
  }
  const supervisions = workers.map(superviseWorker);
  logger.info(`${config.workerCount} workers are ready`);

  async function stopWorkers() {
    isStopping = true;
    signalWorkers('SIGTERM');
    await Promise.all([...supervisions, metricsServer?.close()]);
  }

  return { stop: stopWorkers };
}
