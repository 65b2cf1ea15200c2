import { NOTIFICATION_CHANNELS } from '@quadlight/common/push.js';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { expectError, expectFields } from '../../support/assertions.js';
import { startForEachTest } from '../../support/hooks.js';
import { postFollowUp, postHelpRequest, postRollCall, putCheckIn } from '../../support/records.js';
import { startServerWithRelay } from '../push/support.js';

const server = startForEachTest(startServerWithRelay);

async function startIncident(fields) {
  return { device: await server.registerPhone('phone'), alert: await server.deliverAlert(fields) };
}

/** Resolves to the last push that the relay got after `request`. */
async function getPushAfter(request) {
  await request;
  await server.drainJobs();
  const push = server.relay.notifications.at(-1);
  return {
    ...push,
    isSilent: push.android.notification.channel_id === NOTIFICATION_CHANNELS.silent,
  };
}

test('a roll call is pushed without sound', async () => {
  const { alert } = await startIncident();

  const push = await getPushAfter(postRollCall(server.dispatcher, alert.id));

  expectFields(push, { title: 'Are you safe?', isSilent: true });
});

test("a drill's roll call is labelled", async () => {
  const { alert } = await startIncident({ mode: 'drill' });

  const push = await getPushAfter(postRollCall(server.dispatcher, alert.id));

  assert.equal(push.title, 'DRILL: Are you safe?');
});

test('a roll call does not replace the emergency on an offline phone', async () => {
  const { alert } = await startIncident();

  await getPushAfter(postRollCall(server.dispatcher, alert.id));

  assert.equal(server.relay.findStoredPush('phone').data.body.alertId, alert.id);
});

test('a later roll call goes only to the phones that have not answered', async () => {
  const { device, alert } = await startIncident();
  const otherSocket = await (await server.registerPhone('other')).openSocket();
  const socket = await device.openSocket();
  await putCheckIn(device, alert.id);

  const { body: rollCall } = await postRollCall(server.dispatcher, alert.id);
  await otherSocket.waitForFrame('rollCall:new');

  assert.equal(rollCall.targetCount, 1);
  assert.deepEqual((await getPushAfter(rollCall)).tokens, ['other']);
  assert.deepEqual(socket.listFrameData('rollCall:new'), []);
});

test('a repeated id asks once', async () => {
  const { alert } = await startIncident();
  const id = randomUUID();

  await getPushAfter(Promise.all([1, 2].map(() => postRollCall(server.dispatcher, alert.id, id))));

  assert.equal(server.relay.notifications.length, 2);
});

test('an ended alert takes no roll call', async () => {
  const { alert } = await startIncident();
  await postFollowUp(server.dispatcher, alert.id, { kind: 'allClear' });

  expectError(await postRollCall(server.dispatcher, alert.id), 409, 'alert_ended');
});

test('a warning takes no roll call', async () => {
  const { alert } = await startIncident({ severity: 'warning' });

  expectError(await postRollCall(server.dispatcher, alert.id), 404, 'not_found');
});

test('a message to a sheltering phone is silent', async () => {
  const { device, alert } = await startIncident();
  const { body: checkIn } = await putCheckIn(device, alert.id);
  const path = `/staff/conversations/${checkIn.conversationId}/messages`;

  const push = await getPushAfter(server.dispatcher.post(path, { body: 'Stay inside.' }));

  expectFields(push, { message: 'You have a new message.', isSilent: true });
});

async function resolveSilentRequest({ device }) {
  const { body: helpRequest } = await postHelpRequest(device);
  await server.dispatcher.post(`/staff/help-requests/${helpRequest.id}/resolve`, { note: 'Done' });
}

const QUIET_CAUSES = {
  'a sheltering answer': ({ device, alert }) => putCheckIn(device, alert.id),
  'a resolved silent request': resolveSilentRequest,
};

for (const [cause, startQuiet] of Object.entries(QUIET_CAUSES)) {
  test(`after ${cause} an update is silent`, async () => {
    const incident = await startIncident();
    await startQuiet(incident);

    const push = await getPushAfter(postFollowUp(server.dispatcher, incident.alert.id));

    assert.equal(push.isSilent, true);
  });

  test(`after ${cause} the member can turn sound back on`, async () => {
    const incident = await startIncident();
    await startQuiet(incident);
    await incident.device.patch('/device', { quietForMs: 0 });

    const push = await getPushAfter(postFollowUp(server.dispatcher, incident.alert.id));

    assert.equal(push.isSilent, false);
  });

  test(`after ${cause} and the all-clear, the next emergency sounds`, async () => {
    const incident = await startIncident();
    await startQuiet(incident);
    await getPushAfter(postFollowUp(server.dispatcher, incident.alert.id, { kind: 'allClear' }));

    assert.equal((await getPushAfter(server.deliverAlert())).isSilent, false);
  });
}
