import { HOUR_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';

import { expectError, expectFields } from '../../support/assertions.js';
import { startForEachTest } from '../../support/hooks.js';
import { postHelpRequest } from '../../support/records.js';

const server = startForEachTest();

let device;
let request;
beforeEach(async () => {
  device = await server.registerDevice();
  request = (await postHelpRequest(device)).body;
});

const postAction = (action, staff = server.dispatcher) =>
  staff.post(`/staff/help-requests/${request.id}/${action}`);
const cancelRequest = () => device.post(`/device/help-requests/${request.id}/cancel`);
const listQueue = async () => (await server.dispatcher.get('/staff/help-requests')).body;
const getDetail = async () =>
  (await server.dispatcher.get(`/staff/help-requests/${request.id}`)).body;

test('the member learns that no console is connected', () => {
  assert.equal(request.isConsoleConnected, false);
});

test('the member learns when a console connects', async () => {
  const socket = await device.openSocket();

  await server.dispatcher.openSocket();

  expectFields(await socket.waitForFrame('helpRequest:state', (data) => data.isConsoleConnected), {
    state: 'open',
  });
});

test('a console that connects gets no frame for an unchanged request', async () => {
  const memberSocket = await device.openSocket();
  const staffSocket = await server.dispatcher.openSocket();
  await memberSocket.waitForFrame('helpRequest:state', (data) => data.isConsoleConnected);

  await postAction('acknowledge');

  expectFields(await staffSocket.waitForFrame('helpRequest:state'), { state: 'acknowledged' });
});

for (const action of ['acknowledge', 'mute', 'resolve']) {
  test(`the queue’s summary agrees with the queue after "${action}"`, async () => {
    await postAction(action);

    const { body: summaries } = await server.dispatcher.get('/staff/help-requests/summary');

    assert.deepEqual(
      summaries,
      (await listQueue()).map(({ id, revision, state, isAlarming }) => ({
        id,
        revision,
        state,
        isAlarming,
      }))
    );
  });
}

test('an acknowledgement reaches the member without a name', async () => {
  const socket = await device.openSocket();

  await postAction('acknowledge');

  expectFields(await socket.waitForFrame('helpRequest:state', (data) => data.acknowledgedAt), {
    state: 'acknowledged',
    acknowledgedBy: undefined,
  });
});

test('the first dispatcher to acknowledge keeps the request', async () => {
  await postAction('acknowledge');

  expectFields((await postAction('acknowledge', server.admin)).body, {
    acknowledgedBy: server.dispatcher.name,
  });
});

test('a cancellation does not stop the alarm', async () => {
  await cancelRequest();

  expectFields((await listQueue())[0], { state: 'cancelled', isAlarming: true });
});

test('a cancellation leaves the queue once a dispatcher has seen it', async () => {
  await cancelRequest();

  await postAction('acknowledge');

  assert.deepEqual(await listQueue(), []);
});

test("a muted device's next request is listed without an alarm", async () => {
  await postAction('mute');
  await postAction('resolve');

  await postHelpRequest(device);

  expectFields((await listQueue())[0], { state: 'open', isAlarming: false });
});

test('a mute ends after an hour', async () => {
  await postAction('mute');

  await server.advanceClock(HOUR_MS);

  expectFields((await listQueue())[0], { isAlarming: true });
});

test('a member who is hurt is listed first', async () => {
  const { body: hurtRequest } = await postHelpRequest(await server.registerDevice(), {
    isHurt: true,
  });

  assert.deepEqual(
    (await listQueue()).map(({ id }) => id),
    [hurtRequest.id, request.id]
  );
});

test("a member's message counts as unread on the queue row", async () => {
  await device.post(`/conversations/${request.conversationId}/messages`, { body: 'Room 204' });

  expectFields((await listQueue())[0], { unreadCount: 1 });
});

test("a member's message sends consoles the request's new revision", async () => {
  const socket = await server.dispatcher.openSocket();
  const { revision } = await getDetail();

  await device.post(`/conversations/${request.conversationId}/messages`, { body: 'Room 204' });

  const record = await socket.waitForFrame('helpRequest:state', (data) => data.unreadCount === 1);
  assert.equal(record.revision, revision + 1);
});

test('a group message acknowledges nobody', async () => {
  await server.dispatcher.post('/staff/help-requests/messages', {
    helpRequestIds: [request.id],
    body: 'Stay inside.',
  });

  expectFields(await getDetail(), { state: 'open' });
});

test('a repeated group message is stored once', async () => {
  const message = { id: randomUUID(), helpRequestIds: [request.id], body: 'Stay inside.' };

  await Promise.all(
    [1, 2].map(() => server.dispatcher.post('/staff/help-requests/messages', message))
  );

  assert.deepEqual(
    (await getDetail()).messages.map(({ body }) => body),
    ['Stay inside.']
  );
});

test('the last reply to a resolved silent request is pushed silently', async () => {
  await device.patch('/device', { pushToken: 'phone' });
  await postAction('resolve');

  await server.dispatcher.post(`/staff/conversations/${request.conversationId}/messages`, {
    body: 'Police are outside.',
  });
  await server.drainJobs();

  expectFields(server.push.sentAlerts[0].devices[0], { isQuiet: true });
});

test('the timeline lists each step in order', async () => {
  await device.patch(`/device/help-requests/${request.id}`, { room: '204' });
  await postAction('acknowledge');
  await postAction('resolve');

  assert.deepEqual(
    (await getDetail()).timeline.map(({ type }) => type),
    ['requested', 'updated', 'acknowledged', 'resolved']
  );
});

test('a message to a closed request is refused, since nobody would see it', async () => {
  await postAction('resolve');

  const response = await device.post(`/conversations/${request.conversationId}/messages`, {
    body: 'He is back',
  });

  expectError(response, 409, 'invalid_state');
});

test('a group message skips a request that was resolved meanwhile', async () => {
  await postAction('resolve');

  const { body } = await server.dispatcher.post('/staff/help-requests/messages', {
    helpRequestIds: [request.id],
    body: 'Walk out now.',
  });

  assert.deepEqual(body, { sentCount: 0 });
});

const postNote = (staff, action, fields) =>
  staff.post(`/staff/help-requests/${request.id}/${action}`, fields);
const listNotes = async () =>
  (await getDetail()).timeline.flatMap(({ details }) => details.note ?? []).sort();

test('two dispatchers who resolve at once keep both notes', async () => {
  await Promise.all([
    postNote(server.dispatcher, 'resolve', { note: 'Escorted home' }),
    postNote(server.admin, 'resolve', { note: 'Suspect detained' }),
  ]);

  assert.deepEqual(await listNotes(), ['Escorted home', 'Suspect detained']);
});

test('a retried resolution stores its note once', async () => {
  await postNote(server.dispatcher, 'resolve', { note: 'Escorted home' });

  await postNote(server.dispatcher, 'resolve', { note: 'Escorted home' });

  assert.deepEqual(await listNotes(), ['Escorted home']);
});

test('a closed request stores a retried note once', async () => {
  const note = { id: randomUUID(), note: 'Case 27-114' };
  await postAction('resolve');

  await Promise.all([1, 2].map(() => postNote(server.dispatcher, 'notes', note)));

  assert.deepEqual(await listNotes(), ['Case 27-114']);
});
