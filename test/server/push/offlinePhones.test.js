import { PLATFORMS } from '@quadlight/common/enums.js';
import { addDuration, MINUTE_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startServerWithRelay } from './support.js';
import { startForEachTest } from '../../support/hooks.js';
import { postFollowUp } from '../../support/records.js';
import { openChat } from '../chat/support.js';

const server = startForEachTest(startServerWithRelay);

function expectStoredAlert(alert, token = 'phone') {
  assert.equal(server.relay.findStoredPush(token).data.body.alertId, alert.id);
}

function deliverNotice() {
  return server.deliverAlert({ severity: 'info', allCampuses: true });
}

async function deliverFollowUp(alert, kind) {
  const { body: followUp } = await postFollowUp(server.dispatcher, alert.id, { kind });
  await server.drainJobs();
  return followUp;
}

for (const platform of PLATFORMS) {
  test(`a notice is sent to ${platform} without replacing a stored emergency`, async () => {
    await server.registerPhone('phone', { platform });
    const emergency = await server.deliverAlert();

    const notice = await deliverNotice();

    assert.deepEqual(server.relay.listTokens(notice.id), ['phone']);
    expectStoredAlert(emergency);
  });
}

test('a reply is sent without replacing a stored emergency', async () => {
  const chat = await openChat(server, { pushToken: 'phone' });
  const emergency = await server.deliverAlert();

  await chat.postReply();
  await server.drainJobs();

  assert.equal(server.relay.notifications.at(-1).data.body.conversationId, chat.conversationId);
  expectStoredAlert(emergency);
});

test('a drill does not replace a stored emergency', async () => {
  await server.registerPhone('phone');
  const emergency = await server.deliverAlert();

  await server.deliverAlert({ mode: 'drill' });

  assert.equal(server.relay.notifications.length, 2);
  expectStoredAlert(emergency);
});

for (const kind of ['update', 'allClear']) {
  test(`its own ${kind} replaces a stored emergency`, async () => {
    await server.registerPhone('phone');
    const emergency = await server.deliverAlert();

    expectStoredAlert(await deliverFollowUp(emergency, kind));
  });
}

test("another emergency's all-clear does not replace a stored emergency", async () => {
  await server.registerPhone('phone');
  const endedEmergency = await server.deliverAlert();
  const activeEmergency = await server.deliverAlert();

  await deliverFollowUp(endedEmergency, 'allClear');

  expectStoredAlert(activeEmergency);
});

test("a notice is stored for a phone outside the emergency's campuses", async () => {
  await server.registerPhone('phone');
  await server.registerPhone('south', { campusId: 'south' });
  await server.deliverAlert();

  expectStoredAlert(await deliverNotice(), 'south');
});

test('a notice is stored for a phone that confirmed the emergency', async () => {
  const device = await server.registerPhone('phone');
  const emergency = await server.deliverAlert();
  await device.post('/device/alert-receipts', { alertIds: [emergency.id] });

  expectStoredAlert(await deliverNotice());
});

test('a notice is stored once the emergency has expired', async () => {
  await server.registerPhone('phone');
  await server.deliverAlert({ expiresAt: addDuration(new Date(), MINUTE_MS) });
  await server.advanceClock(MINUTE_MS);

  expectStoredAlert(await deliverNotice());
});
