import { describeAuditEntry } from '@quadlight/common/auditLabels.js';
import { RESPONDER_LINK_DURATION_MS } from '@quadlight/common/helpRequests.js';
import { MINUTE_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';

import { expectError, expectFields } from '../../support/assertions.js';
import { startFileServer } from '../../support/hooks.js';
import { enrollDutyDevice } from '../../support/paging.js';
import {
  createActiveWalk,
  createPoint,
  postHelpRequest,
  postResponder,
} from '../../support/records.js';

const server = await startFileServer();
const { dispatcher, visitor } = server;

let device;
let request;
let requestPath;
let responder;
beforeEach(async () => {
  device = await server.registerDevice({ pushToken: randomUUID(), platform: 'ios' });
  const details = { room: '214', isHurt: true, accessNeeds: 'Deaf', callbackPhone: '555-0177' };
  request = (await postHelpRequest(device, { ...createPoint({ ageMs: MINUTE_MS }), ...details }))
    .body;
  requestPath = `/staff/help-requests/${request.id}`;
  responder = (await postResponder(dispatcher, request.id)).body;
});

const readLink = (query = '') => visitor.get(`/responders/${responder.token}${query}`);
const putStatus = (status, { token } = responder) =>
  visitor.put(`/responders/${token}/status`, { status });
const revokeResponder = () => dispatcher.delete(`${requestPath}/responders/${responder.id}`);
const getDetail = async () => (await dispatcher.get(requestPath)).body;
const getMemberStatus = async () =>
  (await device.get('/device/help-requests')).body[0].responseStatus;

async function listAuditSentences() {
  const { body: entries } = await server.admin.get('/staff/audit-entries');
  return entries
    .filter(({ subjectId }) => subjectId === request.id)
    .map((entry) => describeAuditEntry(entry, String))
    .map(({ actor, action }) => `${actor} ${action}`);
}

test('a link shows the position, answers, access needs and messages', async () => {
  await device.post(`/conversations/${request.conversationId}/messages`, { body: 'Two of us' });

  const { body } = await readLink();

  expectFields(body, {
    lat: request.lat,
    accuracyM: 8,
    room: '214',
    isHurt: true,
    accessNeeds: 'Deaf',
  });
  expectFields(body.messages[0], { sender: 'user', body: 'Two of us' });
});

test("a link shows nothing of the phone's walk, its earlier outcomes or staff notes", async () => {
  await dispatcher.post(`${requestPath}/resolve`, { outcome: 'falseReport' });
  const walk = await createActiveWalk(device);
  const { id } = (await postHelpRequest(device)).body;
  await dispatcher.post(`/staff/help-requests/${id}/notes`, { note: 'Known caller' });
  responder = (await postResponder(dispatcher, id)).body;

  const text = JSON.stringify((await readLink()).body);

  const secrets = [walk.id, walk.watcherName, walk.watcherValue, 'falseReport', 'Known caller'];
  assert.deepEqual(
    secrets.filter((secret) => text.includes(secret)),
    []
  );
});

test('since leaves out the earlier points of the trail', async () => {
  const batch = { points: [createPoint({ northM: 30 })], sentAt: new Date() };
  const { body } = await device.post(`/device/help-requests/${request.id}/points`, batch);

  assert.equal((await readLink(`?since=${body.positionAt}`)).body.points.length, 1);
});

test('a repeated assignment returns the same link', async () => {
  const { body } = await postResponder(dispatcher, request.id, { id: responder.id });

  assert.equal(body.url, `${server.url}/r/${responder.token}`);
});

test('a closed request takes no responder', async () => {
  await dispatcher.post(`${requestPath}/resolve`);

  expectError(await postResponder(dispatcher, request.id), 409, 'invalid_state');
});

test('creating a link and its first opening are audited', async () => {
  await Promise.all([readLink(), readLink()]);

  const [opening, creation, ...others] = await listAuditSentences();

  assert.match(creation, /created an officer’s link/);
  assert.deepEqual([opening, others], ['An officer opened their link to a help request', []]);
});

test('opening a link tells the member nothing', async () => {
  await readLink();

  assert.equal(await getMemberStatus(), null);
});

for (const status of ['enRoute', 'onScene']) {
  test(`the member reads ${status} after the responder sets it`, async () => {
    await putStatus(status);

    assert.equal(await getMemberStatus(), status);
  });
}

test('a dispatcher sets the status of an officer on the radio', async () => {
  await dispatcher.put(`${requestPath}/responders/${responder.id}/status`, { status: 'onScene' });

  assert.equal(await getMemberStatus(), 'onScene');
});

test('a status sends the member no push', async () => {
  const pushCount = server.push.sentAlerts.length;

  await putStatus('onScene');
  await server.drainJobs();

  assert.equal(server.push.sentAlerts.length, pushCount);
});

test('a repeated status is on the timeline once', async () => {
  await Promise.all([putStatus('enRoute'), putStatus('enRoute')]);

  assert.equal((await getDetail()).timeline.filter(({ type }) => type === 'enRoute').length, 1);
});

test('the member reads the furthest status of several responders', async () => {
  await putStatus('onScene');

  await putStatus('enRoute', (await postResponder(dispatcher, request.id)).body);

  assert.equal(await getMemberStatus(), 'onScene');
});

test("withdrawing one responder leaves the other's status", async () => {
  await putStatus('onScene');
  await putStatus('enRoute', (await postResponder(dispatcher, request.id)).body);

  await revokeResponder();

  assert.equal(await getMemberStatus(), 'enRoute');
});

test('asking again after an officer has arrived is an unseen change', async () => {
  await dispatcher.post(`${requestPath}/acknowledge`);
  await putStatus('onScene');

  expectFields((await postHelpRequest(device)).body, { hasUnseenChange: true });
});

test("a link outlives the member's cancellation", async () => {
  await device.post(`/device/help-requests/${request.id}/cancel`);

  expectFields((await readLink()).body, { state: 'cancelled', room: '214', isStatusShared: false });
});

const LINK_ENDINGS = {
  'it is revoked': revokeResponder,
  'the request is resolved': () => dispatcher.post(`${requestPath}/resolve`),
  '12 hours have passed': () => server.advanceClock(RESPONDER_LINK_DURATION_MS),
};

for (const [cause, endLink] of Object.entries(LINK_ENDINGS)) {
  test(`a link shows nothing once ${cause}`, async () => {
    await endLink();

    const { status, body } = await readLink();

    assert.deepEqual([status, Object.keys(body)], [410, ['code', 'message']]);
  });

  test(`a link sets no status once ${cause}`, async () => {
    await endLink();

    expectError(await putStatus('enRoute'), 410, 'link_expired');
  });

  test(`the member's status is withdrawn once ${cause}`, async () => {
    await putStatus('enRoute');

    await endLink();

    assert.equal(await getMemberStatus(), null);
  });
}

test('a duty device gets the link, with the place and no personal detail', async () => {
  const { id: dutyDeviceId } = await enrollDutyDevice(server, 'Patrol');

  const { url } = (await postResponder(dispatcher, request.id, { dutyDeviceId })).body;
  await server.drainJobs();

  expectFields(server.push.sentAlerts.at(-1), {
    title: 'Dispatch is sending you to a request',
    body: 'At North Campus. Tap to open it.',
    data: { dutyUrl: url },
  });
});

test('dispatch learns that the relay did not take the link within a minute', async (testContext) => {
  const { id: dutyDeviceId } = await enrollDutyDevice(server, 'Sergeant');
  server.push.isRelayDown = true;
  testContext.after(() => (server.push.isRelayDown = false));

  await postResponder(dispatcher, request.id, { dutyDeviceId });
  await server.advanceClock(MINUTE_MS);
  await server.drainJobs();

  expectFields((await getDetail()).responders.at(-1), { pushState: 'failed' });
});

test('an unknown duty device is refused', async () => {
  const response = await postResponder(dispatcher, request.id, { dutyDeviceId: randomUUID() });

  expectError(response, 400, 'unknown_duty_device');
});
