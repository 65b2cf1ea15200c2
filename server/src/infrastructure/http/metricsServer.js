import Fastify from 'fastify';
import cluster from 'node:cluster';
import { AggregatorRegistry, prometheusContentType } from 'prom-client';

import { listenOnPort } from './connections.js';

async function startMetricsServer({ metricsHost, metricsPort }, readMetrics) {
  const app = Fastify().get('/metrics', async (request, reply) =>
    reply.type(prometheusContentType).send(await readMetrics())
  );
  await listenOnPort(app, metricsHost, metricsPort, 'METRICS_PORT');
  return app;
}

/** Serves the totals of all the workers. Runs in the primary process. */
export function serveWorkerMetrics(config) {
  const aggregator = new AggregatorRegistry();
  return startMetricsServer(config, () => aggregator.clusterMetrics());
}

/** Resolves to the server of `registry`, or to null in a worker, which reports to the primary. */
export async function exposeMetrics(config, registry) {
  if (cluster.isPrimary) {
    return startMetricsServer(config, () => registry.metrics());
  }
  AggregatorRegistry.setRegistries(registry);
  // eslint-disable-next-line no-new -- The constructor subscribes to the primary's requests.
  new AggregatorRegistry();
  return null;
}
