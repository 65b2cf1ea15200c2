// What dispatch sees beside a request: its newest message, and its phone's history and walk.
import { HOUR_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { expectError, expectFields } from '../../support/assertions.js';
import { startFileServer } from '../../support/hooks.js';
import { createActiveWalk, postHelpRequest } from '../../support/records.js';

const server = await startFileServer();
const { dispatcher } = server;

let device;
let request;
beforeEach(async () => {
  device = await server.registerDevice();
  request = (await postHelpRequest(device)).body;
});

const getDetail = async ({ id }) => (await dispatcher.get(`/staff/help-requests/${id}`)).body;
const resolveRequest = (outcome, staff = dispatcher) =>
  staff.post(`/staff/help-requests/${request.id}/resolve`, { outcome });

test("a queue row has the member's newest message, also after a reply", async () => {
  const path = `/conversations/${request.conversationId}/messages`;
  await device.post(path, { body: 'Help' });
  await device.post(path, { body: 'Man with a rifle, library 2nd floor' });
  await dispatcher.post(`/staff${path}`, { body: 'Stay where you are' });

  const { body: queue } = await dispatcher.get('/staff/help-requests');

  assert.equal(
    queue.find(({ id }) => id === request.id).lastMessageBody,
    'Man with a rifle, library 2nd floor'
  );
});

test('a request after a false report alarms, and shows that outcome', async () => {
  await resolveRequest('falseReport');

  const detail = await getDetail((await postHelpRequest(device)).body);

  expectFields(detail, { isAlarming: true });
  expectFields(detail.earlierOutcomes[0], { outcome: 'falseReport', count: 1 });
});

test("a colleague's later outcome is kept on the timeline, and the first one stands", async () => {
  await resolveRequest('helped');

  await resolveRequest('duplicate', server.admin);

  const { outcome, timeline } = await getDetail(request);
  assert.deepEqual([outcome, timeline.at(-1).details], ['helped', { outcome: 'duplicate' }]);
});

test('a repeated resolution adds nothing to the timeline', async () => {
  await resolveRequest('helped');

  await resolveRequest('helped');

  assert.equal((await getDetail(request)).timeline.at(-1).type, 'resolved');
});

test('a phone is new only for a request in its first hour', async () => {
  await resolveRequest('helped');
  await server.advanceClock(HOUR_MS);

  const { body: laterRequest } = await postHelpRequest(device);

  expectFields(await getDetail(request), { isNewDevice: true });
  expectFields(await getDetail(laterRequest), { isNewDevice: false });
});

test('dispatch opens the running walk of an urgent request, and that is audited', async () => {
  await createActiveWalk(device);
  const { walkId } = await getDetail(request);

  const { body: walk } = await dispatcher.get(`/staff/walks/${walkId}`);

  expectFields(walk, { watcherName: 'Jordan', isFlagged: false });
  expectFields((await server.admin.get('/staff/audit-entries')).body[0], {
    action: 'walk.view',
    subjectId: walkId,
  });
});

test('the walk is private again once the request is closed', async () => {
  const walk = await createActiveWalk(device);

  await resolveRequest('helped');

  expectError(await dispatcher.get(`/staff/walks/${walk.id}`), 403, 'walk_not_flagged');
});

test("a preset reply reaches a group in each member's language", async () => {
  const spanishDevice = await server.registerDevice({ language: 'es' });
  const { body: spanishRequest } = await postHelpRequest(spanishDevice);
  const [{ body, translations }] = (await dispatcher.get('/staff/preset-replies')).body;

  const helpRequestIds = [request.id, spanishRequest.id];
  await dispatcher.post('/staff/help-requests/messages', { helpRequestIds, body, translations });

  expectFields((await getDetail(request)).messages[0], { body });
  expectFields((await getDetail(spanishRequest)).messages[0], translations.es);
});
