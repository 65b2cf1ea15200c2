import { SECOND_MS } from '@quadlight/common/time.js';
import { setTimeout as sleep } from 'node:timers/promises';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

import { findStatus } from './queries.js';
import { DEVICES_TOPIC, STAFF_TOPIC } from '../../infrastructure/realtime/topics.js';

// The primary process fails the whole scrape if a worker takes 5 s.
const READ_TIMEOUT_MS = 2 * SECOND_MS;

function listGauges({ hub, jobs, pool }) {
  return [
    {
      name: 'quadlight_sockets',
      help: 'Open sockets of this server',
      label: 'client',
      readValues: async () => ({
        device: hub.getConnections(DEVICES_TOPIC).size,
        console: hub.getConnections(STAFF_TOPIC).size,
      }),
    },
    {
      name: 'quadlight_database_pool',
      help: 'Connections of this server, and requests that wait for one',
      label: 'state',
      readValues: async () => ({ open: pool.totalCount, waiting: pool.waitingCount }),
    },
    {
      name: 'quadlight_queued_jobs',
      help: 'Jobs that wait for a worker, across all servers',
      label: 'queue',
      aggregator: 'max',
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
      aggregator: 'max',
      async readValues() {
        const { isPushFailing, isMailFailing } = await findStatus(pool);
        return { push: Number(isPushFailing), mail: Number(isMailFailing) };
      },
    },
  ];
}

/** `aggregator` combines the values of a server's workers. */
function createGauge({ name, help, label, aggregator = 'sum', readValues }) {
  const gauge = new Gauge({
    name,
    help,
    aggregator,
    labelNames: [label],
    registers: [],
    collect: setValues,
  });

  async function setValues() {
    // During a database outage its gauges are absent, and the scrape still succeeds.
    const values = await Promise.race([
      readValues().catch(() => ({})),
      sleep(READ_TIMEOUT_MS, {}, { ref: false }),
    ]);
    gauge.reset();
    Object.entries(values).forEach(([labelValue, value]) => gauge.labels(labelValue).set(value));
  }

  return gauge;
}

/** Returns the registry that measures `app` and this process. */
export function createMetricsRegistry(app, context) {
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

  return registry;
}
