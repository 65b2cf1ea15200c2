import { DAY_MS, HOUR_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { assertFields } from '../../support/assertions.js';
import { startForEachTest } from '../../support/hooks.js';
import { postAlert, postFollowUp, postHelpRequest } from '../../support/records.js';
import { startTestRelay } from '../../support/relay.js';
import { startTestServer } from '../../support/server.js';

let relay;
const server = startForEachTest(async () => {
  relay = await startTestRelay();
  const testServer = await startTestServer({ environment: { PUSH_RELAY_URL: relay.url } });
  return { ...testServer, stop: () => relay.stop().then(testServer.stop) };
});

function registerPhone(pushToken, profile) {
  return server.registerDevice({ pushToken, platform: 'android', ...profile });
}

async function getDelivery(alertId) {
  return (await server.dispatcher.get(`/staff/alerts/${alertId}`)).body.delivery;
}

async function deliverAlert(fields) {
  const { body: alert } = await postAlert(server.dispatcher, fields);
  await server.drainJobs();
  return alert;
}

/** Runs `interrupt(alertId)` while the relay holds its refusal of the first attempt. */
async function countAttemptsAround(interrupt) {
  await registerPhone('refused');
  const id = randomUUID();
  relay.errorsByToken.set('refused', 'Unavailable');
  relay.beforeResponse = async () => {
    relay.beforeResponse = () => {};
    relay.errorsByToken.clear();
    await interrupt(id);
  };
  await deliverAlert({ id });
  return relay.listTokens(id).length;
}

test('an alert is pushed once to each device of its campuses', async () => {
  await registerPhone('both', { extraCampusIds: ['central'] });
  await registerPhone('extra', { campusId: 'south', extraCampusIds: ['north'] });
  await registerPhone('other', { campusId: 'south' });

  const alert = await deliverAlert({ campusIds: ['north', 'central'] });

  assert.deepEqual(relay.listTokens(alert.id).sort(), ['both', 'extra']);
});

test('only a refused push is retried, three times', async () => {
  await registerPhone('accepted');
  await registerPhone('refused');
  relay.errorsByToken.set('refused', 'Unavailable');

  const alert = await deliverAlert();

  assert.deepEqual(relay.listTokens(alert.id).sort(), ['accepted', ...Array(4).fill('refused')]);
});

test('the counts separate accepted, failed and unreachable phones', async () => {
  await Promise.all([registerPhone('accepted'), registerPhone('refused'), server.registerDevice()]);
  relay.errorsByToken.set('refused', 'Unavailable');

  const alert = await deliverAlert();

  assert.deepEqual(await getDelivery(alert.id), {
    targetCount: 3,
    pushAcceptedCount: 1,
    pushFailedCount: 1,
    receivedCount: 0,
  });
});

test('an unregistered token is deleted', async () => {
  const device = await registerPhone('gone');
  relay.errorsByToken.set('gone', 'Unregistered');

  await deliverAlert();

  assertFields((await device.get('/device')).body, { pushToken: null });
});

test('a reinstalled app with the same token gets one push', async () => {
  await registerPhone('same');
  await registerPhone('same');

  const alert = await deliverAlert();

  assert.deepEqual(relay.listTokens(alert.id), ['same']);
});

for (const [kind, expectedCount] of [
  ['allClear', 1],
  ['cancel', 1],
  ['update', 2],
]) {
  test(`after ${kind} a refused push has ${expectedCount} attempts`, async () => {
    const attemptCount = await countAttemptsAround((id) =>
      postFollowUp(server.dispatcher, id, { kind })
    );

    assert.equal(attemptCount, expectedCount);
  });
}

test('an expired alert is not pushed', async () => {
  assert.equal(await countAttemptsAround(() => server.advanceClock(DAY_MS)), 1);
});

const QUIET_CASES = [
  ['a silent help request', (device) => postHelpRequest(device), 'silent_v1'],
  ['quiet mode', (device) => device.patch('/device', { quietForMs: HOUR_MS }), 'silent_v1'],
  ['a call', (device) => postHelpRequest(device, { kind: 'call' }), 'emergency_v1'],
];

for (const [description, prepareDevice, expectedChannel] of QUIET_CASES) {
  test(`during ${description} an emergency uses ${expectedChannel}`, async () => {
    await prepareDevice(await registerPhone('phone'));

    await deliverAlert();

    assert.equal(relay.notifications[0].android.notification.channel_id, expectedChannel);
  });
}

test('the status reports a relay that accepts nothing', async () => {
  await registerPhone('phone');
  relay.beforeResponse = () => ({ counts: 0 });

  await deliverAlert();

  assertFields((await server.dispatcher.get('/staff/status')).body, { isPushFailing: true });
});

test('the status reports a platform that fails while the other works', async () => {
  await Promise.all([registerPhone('android'), registerPhone('iphone', { platform: 'ios' })]);
  relay.errorsByToken.set('iphone', 'ExpiredProviderToken');

  await deliverAlert();

  assertFields((await server.dispatcher.get('/staff/status')).body, { isPushFailing: true });
});

test('one bad token among good ones is not a failing relay', async () => {
  await Promise.all([registerPhone('accepted'), registerPhone('refused')]);
  relay.errorsByToken.set('refused', 'BadDeviceToken');

  await deliverAlert();

  assertFields((await server.dispatcher.get('/staff/status')).body, { isPushFailing: false });
});

test('an accepted retry clears the failing status', async () => {
  await countAttemptsAround(() => {});

  assertFields((await server.dispatcher.get('/staff/status')).body, { isPushFailing: false });
});
