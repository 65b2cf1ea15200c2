import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createApiClient } from '../../support/apiClient.js';
import { expectError } from '../../support/assertions.js';
import { startFileServer } from '../../support/hooks.js';
import { findFreePort } from '../../support/serverProcess.js';

const metricsPort = await findFreePort();
const server = await startFileServer({ environment: { METRICS_PORT: metricsPort } });
const scraper = createApiClient(`http://127.0.0.1:${metricsPort}`);

test('the metrics count open sockets', async () => {
  await (await server.registerDevice()).openSocket();

  assert.match((await scraper.get('/metrics')).body, /quadlight_sockets\{client="device"\} 1/);
});

test('the metrics name a route by its pattern, without the token', async () => {
  await server.visitor.get('/walks/secret-token');

  assert.match((await scraper.get('/metrics')).body, /route="\/walks\/:token"/);
});

test('the public port serves no metrics', async () => {
  expectError(await server.visitor.get('/metrics'), 404, 'not_found');
});
