import { STALE_SINCE_HEADER } from '@quadlight/common/staleResponses.js';
import { DAY_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { fetchPage } from './support.js';
import { runWithLockedTable } from '../../support/database.js';
import { startForEachTest } from '../../support/hooks.js';
import { postAlert, postFollowUp } from '../../support/records.js';
import { startTestServer } from '../../support/server.js';
import { waitUntil } from '../../support/waitUntil.js';

const PAGE_PATHS = ['/?campus=north', '/display?campus=north'];
const DATA_PATHS = [
  '/alerts?campus=north',
  '/feeds/cap.atom?campus=north',
  '/feeds/active.rss?campus=north',
  '/feeds/cap/latest.xml?campus=north',
];

const server = startForEachTest(() => startTestServer({ hasDatabaseProxy: true }));

function fetchAll(paths) {
  return Promise.all(paths.map((path) => server.visitor.get(path)));
}

/** Requests `paths`, cuts the database off, and resolves to their responses after that. */
async function fetchAfterOutage(paths) {
  await fetchAll(paths);
  server.databaseProxy.cutConnections();
  return fetchAll(paths);
}

function expectUnavailable(responses) {
  assert.deepEqual(
    responses.map(({ status }) => status),
    responses.map(() => 503)
  );
}

function expectStale(responses, pattern) {
  for (const { status, headers, body } of responses) {
    assert.deepEqual([status, headers.has(STALE_SINCE_HEADER)], [200, true]);
    assert.match(JSON.stringify(body), pattern);
  }
}

test('an active alert is served as stale, also at an address that nobody requested', async () => {
  const { body: alert } = await postAlert(server.dispatcher);
  await fetchAfterOutage(['/privacy', `/feeds/cap/${alert.id}.xml`]);

  const alertPaths = [`/a/${alert.id}`, `/feeds/cap/${alert.id}.xml`];

  expectStale(await fetchAll([...PAGE_PATHS, ...DATA_PATHS, ...alertPaths]), /Gas leak/);
});

test('the numbers to call are served as stale', async () => {
  expectStale(await fetchAfterOutage(['/contacts', '/district']), /555-01/);
});

test('a stale page warns, and calls no campus free of alerts', async () => {
  await postAlert(server.dispatcher);
  await fetchAfterOutage(['/']);

  const { text, body } = await fetchPage(server, '/');

  assert.match(text, /This may be out of date.*South Campus \| Status unknown/);
  assert.doesNotMatch(body, /No active alerts/);
});

test("another campus's alert does not allow a stale empty list", async () => {
  await postAlert(server.dispatcher, { campusIds: ['south'] });

  expectUnavailable(await fetchAfterOutage([...PAGE_PATHS, ...DATA_PATHS]));
});

test('an alert is not served as stale after its all-clear', async () => {
  const { body: alert } = await postAlert(server.dispatcher);
  await fetchAll(DATA_PATHS);
  await postFollowUp(server.dispatcher, alert.id, { kind: 'allClear' });
  await fetchAfterOutage(['/privacy']);

  expectUnavailable(await fetchAll([...PAGE_PATHS, ...DATA_PATHS, `/a/${alert.id}`]));
});

test('an alert that expires during the outage is no longer served', async () => {
  await postAlert(server.dispatcher);
  await fetchAfterOutage([...PAGE_PATHS, ...DATA_PATHS]);

  server.clock.offsetMs += DAY_MS;

  expectUnavailable(await fetchAll([...PAGE_PATHS, ...DATA_PATHS]));
});

test('a page that cannot check for alerts still gives the number to call', async () => {
  for (const { body } of await fetchAfterOutage(PAGE_PATHS)) {
    assert.match(body, /\(555\) 555-0111/);
    assert.doesNotMatch(body, /No active alerts/);
  }
});

test('a database that does not answer counts as down', async () => {
  await postAlert(server.dispatcher);
  await fetchAll(['/']);

  const responses = await runWithLockedTable(server.pool, 'resource_versions', () =>
    fetchAll(['/alerts'])
  );

  expectStale(responses, /Gas leak/);
});

test('responses are current again once the database returns', async () => {
  await postAlert(server.dispatcher);
  await fetchAfterOutage(['/']);

  server.databaseProxy.restoreConnections();

  await waitUntil(async () => (await server.visitor.get('/')).headers.has('etag'));
});
