import { addDuration, DAY_MS, HOUR_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import {
  createCancel,
  createMessage,
  createSender,
  createUpdate,
  sendDraft,
} from './capMessages.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
after(() => server.stop());

const { admin, dispatcher } = server;

async function receiveDraft(message = createMessage()) {
  const sender = await createSender(server);
  const [draft] = await sender.createDrafts(message);
  return { sender, message, draft, path: `/staff/cap-drafts/${draft.id}` };
}

test('an open console hears of a new draft', async () => {
  const socket = await dispatcher.openSocket();

  const { draft } = await receiveDraft();

  assert.deepEqual(await socket.waitForFrame('capDraft:updated'), { id: draft.id });
});

test("a sent draft reaches phones with the dispatcher's edits", async () => {
  const { draft } = await receiveDraft();
  const socket = await (await server.registerDevice()).openSocket();

  await sendDraft(dispatcher, draft, { title: 'Lot B is flooded' });

  assert.equal((await socket.waitForFrame('alert:new')).title, 'Lot B is flooded');
});

test('of two dispatchers who send a draft at once, one is refused', async () => {
  const { draft } = await receiveDraft();

  const responses = await Promise.all([sendDraft(dispatcher, draft), sendDraft(admin, draft)]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409]);
});

test('a repeated send request returns the same alert', async () => {
  const { draft } = await receiveDraft();
  const { body: alert } = await sendDraft(dispatcher, draft);

  const { status, body } = await sendDraft(dispatcher, draft, { id: alert.id });

  assert.deepEqual([status, body.sentAt], [200, alert.sentAt]);
});

test('a refused send leaves the draft pending', async () => {
  const { sender, draft } = await receiveDraft();

  const { status } = await sendDraft(dispatcher, draft, { campusIds: ['west'] });

  assert.equal(status, 400);
  assert.deepEqual(await sender.listDrafts(), [draft]);
});

test('sending a draft as a test leaves it pending', async () => {
  const { sender, draft } = await receiveDraft();

  const { status } = await sendDraft(dispatcher, draft, { mode: 'test' });

  assert.equal(status, 201);
  assert.deepEqual(await sender.listDrafts(), [draft]);
});

test('a draft that its sender cancelled during the review cannot be sent', async () => {
  const { sender, message, draft } = await receiveDraft();
  await sender.postMessage(createCancel(message));

  const { status, body } = await sendDraft(dispatcher, draft);

  assert.deepEqual([status, body.status], [409, 'superseded']);
});

test('a draft names the drafts that it replaced, oldest first', async () => {
  const { sender, message, draft } = await receiveDraft();
  const update = createUpdate(message);
  const [secondDraft] = await sender.createDrafts(update);

  const [thirdDraft] = await sender.createDrafts(createUpdate(update));

  assert.deepEqual(thirdDraft.replacedDraftIds, [draft.id, secondDraft.id]);
});

test('a dismissed draft leaves the queue', async () => {
  const { sender, path } = await receiveDraft();

  await dispatcher.post(`${path}/dismiss`);

  assert.deepEqual(await sender.listDrafts(), []);
});

test('a dismissal is audited', async () => {
  const { draft, path } = await receiveDraft();

  await dispatcher.post(`${path}/dismiss`);

  const { body: entries } = await admin.get('/staff/audit-entries');
  const { action, staffName } = entries.find(({ subjectId }) => subjectId === draft.id);
  assert.deepEqual([action, staffName], ['capDraft.dismiss', dispatcher.name]);
});

test('a sent draft cannot be dismissed', async () => {
  const { draft, path } = await receiveDraft();
  await sendDraft(dispatcher, draft);

  assert.equal((await admin.post(`${path}/dismiss`)).status, 409);
});

test('acknowledging stops the alarm and names the first dispatcher', async () => {
  const { sender, path } = await receiveDraft();

  await dispatcher.post(`${path}/acknowledge`);
  await admin.post(`${path}/acknowledge`);

  const [{ isAlarming, acknowledgedBy }] = await sender.listDrafts();
  assert.deepEqual([isAlarming, acknowledgedBy], [false, dispatcher.name]);
});

test('a draft that expires stays in the queue without its alarm', async () => {
  const expires = addDuration(server.clock.getCurrentTime(), HOUR_MS).toISOString();
  const { sender } = await receiveDraft(createMessage({ info: { expires } }));

  await server.advanceClock(2 * HOUR_MS);

  assert.equal((await sender.listDrafts())[0].isAlarming, false);
});

test('a message is deleted after 90 days', async () => {
  const { sender } = await receiveDraft();

  await server.advanceClock(89 * DAY_MS);
  assert.equal((await sender.listDrafts()).length, 1);

  await server.advanceClock(2 * DAY_MS);
  assert.equal((await server.pool.query('SELECT FROM cap_messages')).rowCount, 0);
});
