import { addDuration, DAY_MS, MINUTE_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { afterEach, test } from 'node:test';

import { expectFields } from '../../support/assertions.js';
import { startTestSign } from '../../support/capServers.js';
import { startFileServer } from '../../support/hooks.js';
import { postAlert, postFollowUp } from '../../support/records.js';
import { waitUntil } from '../../support/waitUntil.js';

const server = await startFileServer();
const { admin, dispatcher } = server;

const cleanups = [];
afterEach(() => Promise.all(cleanups.splice(0).map((cleanUp) => cleanUp())));

async function connectSign(fields) {
  const sign = await startTestSign();
  const { body: integration } = await admin.post('/staff/integrations', {
    name: 'Lobby sign',
    defaultCampusIds: ['north'],
    webhookUrl: `${sign.url}/cap?token=private`,
    ...fields,
  });
  const path = `/staff/integrations/${integration.id}`;
  cleanups.push(() => admin.delete(path).then(sign.stop));
  return Object.assign(sign, { integration, path });
}

async function sendLockdown(fields) {
  return (await postAlert(dispatcher, { title: 'Lockdown', ...fields })).body;
}

function sendAllClear(alert) {
  return postFollowUp(dispatcher, alert.id, { kind: 'allClear', title: 'All clear' });
}

async function fetchDelivery(alert) {
  return (await dispatcher.get(`/staff/alerts/${alert.id}`)).body.webhookDeliveries[0];
}

/** Sends a lockdown that `sign` answers with `status`, and waits for that failure. */
async function sendFailingLockdown(sign, status, fields) {
  sign.failRequests(status, ({ body }) => body.includes('Lockdown'));
  const alert = await sendLockdown(fields);
  await waitUntil(async () => (await fetchDelivery(alert)).error);
  return alert;
}

test("a webhook is posted the alert's CAP document", async () => {
  const sign = await connectSign();

  const alert = await sendLockdown();
  await server.drainJobs();

  const { body: xml } = await server.visitor.get(`/feeds/cap/${alert.id}.xml`);
  expectFields(sign.requests[0], { method: 'POST', path: '/cap?token=private', body: xml });
  expectFields(await fetchDelivery(alert), { integrationName: 'Lobby sign', state: 'delivered' });
});

test('a post is signed with the HMAC of its body', async () => {
  const sign = await connectSign();

  await sendLockdown({ body: 'Evacúe ahora.' });
  await server.drainJobs();

  const [{ headers, body }] = sign.requests;
  const digest = createHmac('sha256', sign.integration.webhookSecret).update(body).digest('hex');
  assert.equal(headers['x-quadlight-signature'], `sha256=${digest}`);
});

test("a webhook whose only campus was deleted gets no other campus's alert", async () => {
  const sign = await connectSign({ defaultCampusIds: ['central'] });
  // Release 1.0.0 left a deleted campus among the defaults.
  await server.pool.query("DELETE FROM campuses WHERE id = 'central'");

  await sendLockdown();
  await server.drainJobs();

  assert.deepEqual(sign.requests, []);
});

const AUDIENCES = [
  ["another campus's alert", {}, { campusIds: ['south'] }, 0],
  ['a district-wide alert', {}, { allCampuses: true }, 1],
  ['any alert, if it has no campuses', { defaultCampusIds: [] }, { campusIds: ['south'] }, 1],
  ['a drill', {}, { mode: 'drill' }, 0],
  ['a drill, if it opted in', { includesDrills: true }, { mode: 'drill' }, 1],
  ['a test, even if it opted in to drills', { includesDrills: true }, { mode: 'test' }, 0],
];

for (const [description, integrationFields, alertFields, expectedCount] of AUDIENCES) {
  test(`a webhook is ${expectedCount ? 'posted' : 'not posted'} ${description}`, async () => {
    const sign = await connectSign(integrationFields);

    await sendLockdown(alertFields);
    await server.drainJobs();

    assert.equal(sign.requests.length, expectedCount);
  });
}

test('later alerts wait for an earlier one that is retried', async () => {
  const sign = await connectSign();
  const alert = await sendFailingLockdown(sign, 503);
  await postAlert(dispatcher, { title: 'Road closed' });
  await postFollowUp(dispatcher, alert.id, { title: 'Stay inside' });
  await server.runDueJobs();

  sign.clearOverride();
  await server.drainJobs();

  assert.deepEqual(sign.headlines, ['Lockdown', 'Road closed', 'Stay inside']);
});

test("a failure is shown without the response's body", async () => {
  const alert = await sendFailingLockdown(await connectSign(), 500);

  const expected = { state: 'waiting', error: 'It answered with HTTP status 500.' };
  expectFields(await fetchDelivery(alert), expected);
});

test('an all-clear replaces the alert that is still undelivered', async () => {
  const sign = await connectSign();
  const alert = await sendFailingLockdown(sign, 503);

  await sendAllClear(alert);
  await server.drainJobs();

  assert.deepEqual(sign.headlines, ['All clear']);
  assert.equal((await fetchDelivery(alert)).state, 'replaced');
});

test('an all-clear waits for the answer to its alert', async () => {
  const sign = await connectSign();
  const pendingAnswers = [];
  sign.override = () => new Promise((resolve) => pendingAnswers.push(resolve));
  const alert = await sendLockdown();
  const answerLockdown = await waitUntil(() => pendingAnswers[0]);
  sign.clearOverride();

  await sendAllClear(alert);
  // A job that is rescheduled has run and found the earlier delivery.
  await waitUntil(async () => {
    const sql = `SELECT FROM pgboss.job WHERE name = 'webhook' AND start_after > created_on
      AND data->>'deliveryId' = (SELECT max(id)::text FROM webhook_deliveries)`;
    return (await server.pool.query(sql)).rowCount;
  });
  answerLockdown();
  await server.drainJobs();

  assert.deepEqual(sign.headlines, ['Lockdown', 'All clear']);
});

test('an all-clear is retried for as long as its alert can be on the sign', async () => {
  const sign = await connectSign();
  const expiresAt = addDuration(server.clock.getCurrentTime(), DAY_MS);
  const alert = await sendLockdown({ expiresAt });
  await server.drainJobs();
  sign.failRequests(503);
  await postFollowUp(dispatcher, alert.id, {
    kind: 'allClear',
    title: 'All clear',
    expiresAt: addDuration(server.clock.getCurrentTime(), MINUTE_MS),
  });

  await server.advanceClock(2 * MINUTE_MS);
  await server.runDueJobs();
  sign.clearOverride();
  await server.drainJobs();

  assert.deepEqual(sign.headlines, ['Lockdown', 'All clear']);
});

test('an all-clear reaches a sign whose campuses changed after the alert', async () => {
  const sign = await connectSign();
  const alert = await sendLockdown();
  await server.drainJobs();

  await admin.patch(sign.path, { defaultCampusIds: ['south'] });
  await sendAllClear(alert);
  await server.drainJobs();

  assert.deepEqual(sign.headlines, ['Lockdown', 'All clear']);
});

test('retries end when the alert expires', async () => {
  const expiresAt = addDuration(server.clock.getCurrentTime(), MINUTE_MS);
  const alert = await sendFailingLockdown(await connectSign(), 503, { expiresAt });

  await server.advanceClock(2 * MINUTE_MS);
  await server.drainJobs();

  assert.equal((await fetchDelivery(alert)).state, 'expired');
});

test('a document that the sign refuses does not hold back another alert', async () => {
  const sign = await connectSign();
  await sendFailingLockdown(sign, 422);

  await postAlert(dispatcher, { title: 'Fire' });
  await server.runDueJobs();

  assert.deepEqual(sign.headlines, ['Fire']);
});

test('a sign that is down does not hold back another sign', async () => {
  const [failingSign, sign] = [await connectSign(), await connectSign()];
  failingSign.failRequests(503);

  await sendLockdown();
  await server.runDueJobs();

  assert.deepEqual(sign.headlines, ['Lockdown']);
});

test('revoking an integration ends its retries', async () => {
  const sign = await connectSign();
  const alert = await sendFailingLockdown(sign, 503);

  await admin.delete(sign.path);
  await server.drainJobs();

  assert.equal((await fetchDelivery(alert)).state, 'disconnected');
});

test('a test posts a document with the status Test', async () => {
  const sign = await connectSign();

  const { body: result } = await admin.post(`${sign.path}/test`);

  assert.deepEqual(result, { isDelivered: true, error: null });
  assert.match(sign.requests[0].body, /<status>Test<\/status>/);
});

test('a redirect to another origin is a failure, and is not followed', async () => {
  const [sign, otherSign] = [await connectSign(), await connectSign()];
  sign.override = (request, response) => response.writeHead(307, { location: otherSign.url }).end();

  const { body: result } = await admin.post(`${sign.path}/test`);

  assert.deepEqual([result.isDelivered, otherSign.requests], [false, []]);
});

test('a redirect to a sign-in page does not count as delivered', async () => {
  const sign = await connectSign();
  sign.override = ({ path }, response) =>
    path !== '/login' && response.writeHead(302, { location: '/login' }).end();

  assert.equal((await admin.post(`${sign.path}/test`)).body.isDelivered, false);
});

test('adding a webhook to an integration returns its secret', async () => {
  const sign = await connectSign({ webhookUrl: null });

  const { body } = await admin.patch(sign.path, { webhookUrl: sign.url });

  assert.match(body.webhookSecret, /^[\w-]{32}$/);
});

test("the audit log holds a webhook's host, and not the token in its address", async () => {
  const sign = await connectSign();

  const { body: entries } = await admin.get('/staff/audit-entries');

  const entry = JSON.stringify(entries.find(({ subjectId }) => subjectId === sign.integration.id));
  assert.deepEqual(
    [entry.includes(new URL(sign.url).host), entry.includes('private')],
    [true, false]
  );
});
