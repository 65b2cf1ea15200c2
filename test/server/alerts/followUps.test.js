import { DAY_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { expectFields } from '../../support/assertions.js';
import { startFileServer } from '../../support/hooks.js';
import { postAlert, postFollowUp } from '../../support/records.js';

const server = await startFileServer();
const { dispatcher } = server;

async function isListedAsActive(alertId) {
  const { body } = await dispatcher.get('/staff/alerts?status=active');
  return body.some((alert) => alert.id === alertId);
}

test("a follow-up goes to the original's campuses", async () => {
  const { body: alert } = await postAlert(dispatcher, { campusIds: ['south'] });

  const { body } = await postFollowUp(dispatcher, alert.id, { campusIds: ['north'] });

  expectFields(body, { parentId: alert.id, campusIds: ['south'] });
});

test('a follow-up of a follow-up belongs to the original', async () => {
  const { body: alert } = await postAlert(dispatcher);
  const { body: update } = await postFollowUp(dispatcher, alert.id);

  const { body } = await postFollowUp(dispatcher, update.id);

  assert.equal(body.parentId, alert.id);
});

for (const [kind, isActive] of [
  ['update', true],
  ['allClear', false],
  ['cancel', false],
]) {
  test(`after ${kind} the thread is active: ${isActive}`, async () => {
    const { body: alert } = await postAlert(dispatcher);

    await postFollowUp(dispatcher, alert.id, { kind });

    assert.equal(await isListedAsActive(alert.id), isActive);
  });
}

test('of two simultaneous endings one is sent', async () => {
  const { body: alert } = await postAlert(dispatcher);

  const responses = await Promise.all(
    ['allClear', 'cancel'].map((kind) => postFollowUp(dispatcher, alert.id, { kind }))
  );

  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409]);
});

test('a repeated all-clear request succeeds', async () => {
  const { body: alert } = await postAlert(dispatcher);
  const allClear = { id: randomUUID(), kind: 'allClear' };
  await postFollowUp(dispatcher, alert.id, allClear);

  const response = await postFollowUp(dispatcher, alert.id, allClear);

  assert.equal(response.status, 200);
});

test('an alert expires after 24 hours by default', async () => {
  const { body: alert } = await postAlert(dispatcher);

  await server.advanceClock(DAY_MS);

  assert.equal(await isListedAsActive(alert.id), false);
});

test("a follow-up with its original's id is not reported as sent", async () => {
  const { body: alert } = await postAlert(dispatcher);

  assert.equal((await postFollowUp(dispatcher, alert.id, { id: alert.id })).status, 409);
});

test('renaming the all-clear template keeps its kind and its Spanish text', async () => {
  const { body: templates } = await dispatcher.get('/staff/alert-templates');
  const template = templates.find(({ kind }) => kind === 'allClear');

  const { body } = await dispatcher.patch(`/staff/alert-templates/${template.id}`, {
    name: 'Over',
  });

  assert.deepEqual(body, { ...template, name: 'Over' });
});
