import {
  ACKNOWLEDGEMENT_TIMEOUT_MS,
  REVISION_EVENT_TYPES,
} from '@quadlight/common/helpRequests.js';
import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { expectError, expectFields } from '../../support/assertions.js';
import { startForEachTest } from '../../support/hooks.js';
import { createPoint, postHelpRequest } from '../../support/records.js';

const server = startForEachTest();

let device;
// The request as the dispatcher has it on screen.
let request;
beforeEach(async () => {
  device = await server.registerDevice();
  await postHelpRequest(device);
  [request] = (await server.dispatcher.get('/staff/help-requests')).body;
});

const postAction = (action, body) =>
  server.dispatcher.post(`/staff/help-requests/${request.id}/${action}`, body);
const postFromScreen = (action) => postAction(action, { revision: request.revision });
const getDetail = async () =>
  (await server.dispatcher.get(`/staff/help-requests/${request.id}`)).body;
const saveDetails = (details) => device.patch(`/device/help-requests/${request.id}`, details);
const cancelRequest = () => device.post(`/device/help-requests/${request.id}/cancel`);
const sendMessage = () =>
  device.post(`/conversations/${request.conversationId}/messages`, { body: 'He came back' });

const URGENT_CHANGES = {
  '"hurt"': () => saveDetails({ isHurt: true }),
  '"being followed"': () => saveDetails({ isFollowed: true }),
  'a cancellation': cancelRequest,
  'the deletion of the device': () => device.delete('/device'),
};

for (const [name, makeChange] of Object.entries(URGENT_CHANGES)) {
  test(`${name} alarms an acknowledged request again`, async () => {
    await postAction('acknowledge');

    await makeChange();

    expectFields(await getDetail(), { isAlarming: true, hasUnseenChange: true });
  });

  test(`${name} after the acknowledgement is mailed if nobody sees it`, async () => {
    await postAction('acknowledge');
    await makeChange();

    await server.advanceClock(ACKNOWLEDGEMENT_TIMEOUT_MS);
    await server.drainJobs();

    assert.match(server.mails[0].subject, /1 unacknowledged help request/);
  });

  test(`an acknowledgement from a screen without ${name} is refused`, async () => {
    await makeChange();

    expectError(await postFromScreen('acknowledge'), 409, 'unseen_change');
  });
}

test('acknowledging the revision of an urgent change ends its alarm', async () => {
  await postAction('acknowledge');
  await saveDetails({ isHurt: true });

  const { body } = await postAction('acknowledge', { revision: (await getDetail()).revision });

  expectFields(body, { state: 'acknowledged', isAlarming: false, hasUnseenChange: false });
});

test('a retried, withdrawn or routine answer does not alarm', async () => {
  await saveDetails({ isHurt: true, isFollowed: true });
  await postAction('acknowledge');

  await saveDetails({ isHurt: true, isFollowed: false, isHiding: true, room: '204' });

  expectFields(await getDetail(), { state: 'acknowledged', isAlarming: false });
});

test('a new message does not get an acknowledgement refused', async () => {
  await sendMessage();

  const { body } = await postFromScreen('acknowledge');

  expectFields(body, { state: 'acknowledged', unreadCount: 1 });
});

test('a resolution over a new message is refused', async () => {
  await sendMessage();

  expectError(await postFromScreen('resolve'), 409, 'unseen_change');
});

test('a resolution over a new position is accepted', async () => {
  await device.post(`/device/help-requests/${request.id}/points`, { points: [createPoint()] });

  expectFields((await postFromScreen('resolve')).body, { state: 'resolved' });
});

test('of a simultaneous message and resolution, exactly one is refused', async () => {
  const responses = await Promise.all([sendMessage(), postFromScreen('resolve')]);

  assert.equal(responses.filter(({ status }) => status === 409).length, 1);
});

test('a cancellation is not closed over a later message', async () => {
  await cancelRequest();
  const { revision } = await getDetail();

  await sendMessage();

  expectError(await postAction('acknowledge', { revision }), 409, 'unseen_change');
});

test('a cancellation that is kept in the queue stops alarming', async () => {
  await cancelRequest();

  const { body } = await postAction('acknowledge', { shouldStayQueued: true });

  expectFields(body, { state: 'cancelled', isAlarming: false, closedAt: null });
});

test("the revision counts the member's messages and REVISION_EVENT_TYPES", async () => {
  await saveDetails({ room: '204' });
  await sendMessage();
  await device.post(`/device/help-requests/${request.id}/extend`);
  await postAction('acknowledge');
  await postHelpRequest(device);
  for (const makeChange of Object.values(URGENT_CHANGES)) {
    await makeChange();
  }

  const { revision, timeline, messages } = await getDetail();

  const events = timeline.filter(({ type }) => REVISION_EVENT_TYPES.includes(type));
  assert.equal(revision, events.length + messages.length);
});
