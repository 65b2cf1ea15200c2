import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { createCancel, createMessage, createSender, createUpdate } from './capMessages.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
after(() => server.stop());

const ORIGINAL = createMessage();
const LATER_TIME = '2026-03-01T13:00:00-08:00';

function listTitles(drafts) {
  return drafts.map((draft) => draft.title);
}

test('an Update replaces the pending draft', async () => {
  const sender = await createSender(server);
  const update = createUpdate(ORIGINAL, { info: { headline: 'Water is rising' } });

  assert.deepEqual(listTitles(await sender.createDrafts(ORIGINAL, update)), ['Water is rising']);
});

test('a Cancel replaces the pending draft with a silent notice', async () => {
  const sender = await createSender(server);

  const drafts = await sender.createDrafts(ORIGINAL, createCancel(ORIGINAL));

  assert.deepEqual(listTitles(drafts), ['Cancelled: Flooding on Alder Creek']);
  assert.equal(drafts[0].isAlarming, false);
});

test("a Cancel that repeats the warning's text does not read as the warning", async () => {
  const sender = await createSender(server);

  const drafts = await sender.createDrafts(ORIGINAL, createCancel(ORIGINAL, { infos: [{}] }));

  assert.deepEqual(listTitles(drafts), ['Cancelled: Flooding on Alder Creek']);
});

test('an Update of a dismissed draft is reviewed again', async () => {
  const sender = await createSender(server);
  const [{ id }] = await sender.createDrafts(ORIGINAL);
  await server.dispatcher.post(`/staff/cap-drafts/${id}/dismiss`);

  const [draft] = await sender.createDrafts(createUpdate(ORIGINAL));

  assert.deepEqual([draft.parentAlertId, draft.isAlarming], [null, true]);
});

test("an Update without an area keeps the original's campuses, not the key's", async () => {
  const sender = await createSender(server, { defaultCampusIds: ['south'] });

  const [draft] = await sender.createDrafts(
    ORIGINAL,
    createUpdate(ORIGINAL, { info: { area: undefined } })
  );

  assert.deepEqual(draft.campusIds, ['north']);
});

test('an Update of an unknown message is a new alert', async () => {
  const sender = await createSender(server);

  const [draft] = await sender.createDrafts(createUpdate(ORIGINAL));

  assert.equal(draft.kind, 'alert');
});

test('two Updates of an unknown message give one draft', async () => {
  const sender = await createSender(server);

  const drafts = await sender.createDrafts(createUpdate(ORIGINAL), createUpdate(ORIGINAL));

  assert.equal(drafts.length, 1);
});

test('an Update that references itself is a new alert', async () => {
  const sender = await createSender(server);
  const update = createUpdate(createMessage({ identifier: 'A' }), { identifier: 'A' });

  assert.equal((await sender.createDrafts(update))[0].kind, 'alert');
});

test("a Cancel of another integration's message is ignored", async () => {
  const [sender, otherSender] = [await createSender(server), await createSender(server)];
  await sender.postMessage(ORIGINAL);

  assert.equal((await otherSender.postMessage(createCancel(ORIGINAL))).reason, 'unknown_reference');
});

test('a test Cancel leaves a real draft pending', async () => {
  const sender = await createSender(server);

  const drafts = await sender.createDrafts(ORIGINAL, createCancel(ORIGINAL, { status: 'Test' }));

  assert.deepEqual(listTitles(drafts), ['Flooding on Alder Creek']);
});

test('an original that arrives after its Update is ignored', async () => {
  const sender = await createSender(server);
  await sender.postMessage(createUpdate(ORIGINAL, { sent: LATER_TIME }));

  assert.equal((await sender.postMessage(ORIGINAL)).reason, 'superseded');
});

test('an Update that arrives after a later Cancel is ignored', async () => {
  const sender = await createSender(server);
  await sender.createDrafts(ORIGINAL, createCancel(ORIGINAL, { sent: LATER_TIME }));

  assert.equal((await sender.postMessage(createUpdate(ORIGINAL))).reason, 'superseded');
});

test('a Cancel ends only its own alarm when a panel reuses the identifier', async () => {
  const sender = await createSender(server);
  const header = { sender: 'Fire panel 2', identifier: '1' };
  const gymAlarm = createMessage({ ...header, info: { headline: 'Gym' } });
  const artsAlarm = createMessage({ ...header, sent: LATER_TIME, info: { headline: 'Arts' } });

  const drafts = await sender.createDrafts(gymAlarm, artsAlarm, createCancel(gymAlarm));

  assert.deepEqual(listTitles(drafts), ['Arts', 'Cancelled: Gym']);
});
