import { MINUTE_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { listMessages, startCampusServer, startIncident } from './support.js';
import { expectError, expectFields } from '../../support/assertions.js';
import { startForEachTest } from '../../support/hooks.js';
import { postFollowUp, postResponder, postTip } from '../../support/records.js';
import {
  ARTS,
  createChat,
  createHelpRequest,
  createTip,
  LIBRARY,
  postMemberMessage,
} from '../../support/web/queueRecords.js';

const server = startForEachTest(startCampusServer);

const listTypes = async (incident, query = '') =>
  (await incident.get(`/feed${query}`)).map(({ type }) => type);
const sendText = async ({ device, conversationId }, body) =>
  (await postMemberMessage(device, conversationId, body)).body;
const resolveRequest = ({ id }) => server.dispatcher.post(`/staff/help-requests/${id}/resolve`);

test('only a live or drill emergency is an incident', async () => {
  const drill = await startIncident(server, { mode: 'drill' });
  const warning = await startIncident(server, { severity: 'warning' });
  await startIncident(server, { mode: 'test' });

  assert.deepEqual(
    (await server.dispatcher.get('/staff/incidents')).body.map(({ id }) => id),
    [drill.id]
  );
  expectError(await server.dispatcher.get(warning.path), 404, 'not_found');
});

test('the feed has every kind of record, newest first', async () => {
  const helpRequest = await createHelpRequest(server, LIBRARY);
  const incident = await startIncident(server);
  await sendText(helpRequest, 'He just went into Science');
  await createChat(server);
  await createTip(server);
  await postResponder(server.dispatcher, helpRequest.id);
  await server.dispatcher.post(`/staff/alerts/${incident.id}/roll-calls`, {});
  await incident.post('/log-entries', { body: 'Command post at Lot B' });

  assert.deepEqual(await listTypes(incident), [
    'log',
    'rollCall',
    'responder',
    'tip',
    'chatMessage',
    'helpMessage',
    'alert',
    'helpRequest',
  ]);
});

test('a sheltering member’s chat has their building and room', async () => {
  const incident = await startIncident(server);

  await sendText(await incident.addShelter({ room: '214' }), 'The door does not lock');

  expectFields((await incident.get('/feed'))[0], {
    type: 'chatMessage',
    place: 'Library',
    room: '214',
  });
});

test('an incident starts 30 minutes before its alert', async () => {
  await createTip(server);
  await server.advanceClock(2 * MINUTE_MS);
  await createChat(server);
  await server.advanceClock(29 * MINUTE_MS);

  assert.deepEqual(await listTypes(await startIncident(server)), ['alert', 'chatMessage']);
});

test('an older request that is still open belongs to the incident', async () => {
  await createHelpRequest(server);
  await server.advanceClock(45 * MINUTE_MS);

  assert.deepEqual(await listTypes(await startIncident(server)), ['alert', 'helpRequest']);
});

test('an incident leaves out the other campuses', async () => {
  const incident = await startIncident(server, { campusIds: ['south'] });

  await Promise.all([createHelpRequest(server, LIBRARY), createChat(server), createTip(server)]);

  assert.deepEqual(await listTypes(incident), ['alert']);
});

test('after the all-clear an incident lasts until its last request is closed', async () => {
  const incident = await startIncident(server);
  const earlyRequest = await createHelpRequest(server);
  await postFollowUp(server.dispatcher, incident.id, { kind: 'allClear' });
  const lateRequest = await createHelpRequest(server);
  await resolveRequest(earlyRequest);
  assert.equal((await incident.get()).endedAt, null);

  const { body: closedRequest } = await resolveRequest(lateRequest);
  await createHelpRequest(server);

  expectFields(await incident.get(), { endedAt: closedRequest.closedAt, helpRequestCount: 0 });
});

test('"Delete my data" takes a member’s chat and tip out of the feed', async () => {
  const incident = await startIncident(server);
  const { device } = await createChat(server);
  await postTip(device);

  await device.delete('/device');

  assert.deepEqual(await listTypes(incident), ['alert']);
});

test('an anonymous tip stays on top until it is read', async () => {
  const incident = await startIncident(server);
  const { body: tip } = await postTip(server.visitor, { anonymous: true });
  await incident.post('/log-entries', { body: 'Later' });
  assert.deepEqual(await listTypes(incident), ['tip', 'log', 'alert']);

  await incident.post('/read-receipts', { tipIds: [tip.id] });

  assert.equal((await listTypes(incident))[0], 'log');
});

test('pages of the feed add up to the whole feed', async () => {
  const incident = await startIncident(server);
  await Promise.all(
    [createHelpRequest, createHelpRequest, createChat, createTip].map((createRecord) =>
      createRecord(server)
    )
  );

  const firstPage = await incident.get('/feed?limit=2');
  const { createdAt, id } = firstPage.at(-1);
  const secondPage = await incident.get(`/feed?before=${createdAt}&beforeId=${id}`);

  assert.deepEqual([...firstPage, ...secondPage], await incident.get('/feed'));
});

test('the feed filters by building and by unread', async () => {
  const incident = await startIncident(server);
  await sendText(await createHelpRequest(server, LIBRARY), 'From the library');
  await sendText(await createHelpRequest(server, ARTS), 'From arts');

  const entries = await incident.get(`/feed?isUnread=true&areaId=${server.libraryId}`);

  assert.deepEqual(
    entries.map(({ body }) => body),
    ['From the library']
  );
});

test('reading a text in the feed leaves the earlier one unread', async () => {
  const incident = await startIncident(server);
  const helpRequest = await createHelpRequest(server);
  await sendText(helpRequest, 'Off screen');
  const message = await sendText(helpRequest, 'On screen');

  await incident.post('/read-receipts', { messageIds: [message.id] });

  assert.deepEqual(
    (await listMessages(helpRequest)).map(({ readAt }) => readAt !== null),
    [false, true]
  );
});

test('the phone’s read frame stops before its first unread text', async () => {
  const incident = await startIncident(server);
  const helpRequest = await createHelpRequest(server);
  const socket = await helpRequest.device.openSocket();
  const firstMessage = await sendText(helpRequest, 'First');
  await sendText(helpRequest, 'Second');
  const thirdMessage = await sendText(helpRequest, 'Third');

  await incident.post('/read-receipts', { messageIds: [firstMessage.id, thirdMessage.id] });

  await socket.waitForFrame('read');
  assert.deepEqual(
    socket.listFrameData('read').map(({ messageId }) => messageId),
    [firstMessage.id]
  );
});

test('a repeated log entry is stored once', async () => {
  const incident = await startIncident(server);
  const entry = { id: randomUUID(), body: 'Command post at Lot B' };

  await Promise.all([1, 2].map(() => incident.post('/log-entries', entry)));

  assert.deepEqual(await listTypes(incident), ['log', 'alert']);
});

test('a group message from the Dashboard is one entry', async () => {
  const incident = await startIncident(server);
  const helpRequests = await Promise.all([1, 2].map(() => createHelpRequest(server)));

  await server.dispatcher.post('/staff/help-requests/messages', {
    helpRequestIds: helpRequests.map(({ id }) => id),
    body: 'Stay hidden.',
  });

  assert.deepEqual(await listTypes(incident), ['log', 'helpRequest', 'helpRequest', 'alert']);
});
