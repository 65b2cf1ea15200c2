import Fastify from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

import { findStatus } from './queries.js';
import { DEVICES_TOPIC, STAFF_TOPIC } from '../../infrastructure/realtime/topics.js';

function listGauges({ hub, jobs, pool }) {
  return [
    {
      name: 'quadlight_sockets',
      help: 'Open sockets of this process',
      label: 'client',
      readValues: async () => ({
        device: hub.getConnections(DEVICES_TOPIC).size,
        console: hub.getConnections(STAFF_TOPIC).size,
      }),
    },
    {
      name: 'quadlight_database_pool',
      help: 'Connections of this process, and requests that wait for one',
      label: 'state',
      readValues: async () => ({ open: pool.totalCount, waiting: pool.waitingCount }),
    },
    {
      name: 'quadlight_queued_jobs',
      help: 'Jobs that wait for a worker, across all processes',
      label: 'queue',
      readValues: async () => ({
        push: await jobs.countQueuedJobs('push'),
        dutyPush: await jobs.countQueuedJobs('dutyPush'),
        mail: await jobs.countQueuedJobs('mail'),
        webhook: await jobs.countQueuedJobs('webhook'),
      }),
    },
    {
      name: 'quadlight_channel_failing',
      help: '1 while the last send or probe of a channel failed',
      label: 'channel',
      async readValues() {
        const { isPushFailing, isMailFailing } = await findStatus(pool);
        return { push: Number(isPushFailing), mail: Number(isMailFailing) };
      },
    },
  ];
}

function createGauge({ name, help, label, readValues }) {
  const gauge = new Gauge({ name, help, labelNames: [label], registers: [], collect: setValues });

  async function setValues() {
    // During a database outage its gauges are absent, and the scrape still succeeds.
    const values = await readValues().catch(() => ({}));
    gauge.reset();
    Object.entries(values).forEach(([labelValue, value]) => gauge.labels(labelValue).set(value));
  }

  return gauge;
}

/** Measures `app`, and returns a separate app that serves /metrics on the private port. */
export function createMetricsApp(app, context) {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  listGauges(context).forEach((definition) => registry.registerMetric(createGauge(definition)));

  const requestDuration = new Histogram({
    name: 'quadlight_http_request_duration_seconds',
    help: 'Duration of HTTP requests, by route pattern',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  app.addHook('onResponse', async ({ method, routeOptions }, reply) => {
    const labels = { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode };
    requestDuration.observe(labels, reply.elapsedTime / 1000);
  });

  return Fastify().get('/metrics', async (request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics())
  );
}
