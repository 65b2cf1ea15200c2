import { DAY_MS, HOUR_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { startServerWithRelay } from './support.js';
import { expectFields } from '../../support/assertions.js';
import { startForEachTest } from '../../support/hooks.js';
import { postFollowUp, postHelpRequest } from '../../support/records.js';

const server = startForEachTest(startServerWithRelay);

/** Runs `interrupt(alertId)` while the relay holds its refusal of the first attempt. */
async function countAttemptsAround(interrupt) {
  await server.registerPhone('refused');
  const id = randomUUID();
  server.relay.errorsByToken.set('refused', 'SenderId mismatch');
  server.relay.beforeResponse = async () => {
    server.relay.beforeResponse = () => {};
    server.relay.errorsByToken.clear();
    await interrupt(id);
  };
  await server.deliverAlert({ id });
  return server.relay.listTokens(id).length;
}

test('an alert is pushed once to each device of its campuses', async () => {
  await server.registerPhone('both', { extraCampusIds: ['central'] });
  await server.registerPhone('extra', { campusId: 'south', extraCampusIds: ['north'] });
  await server.registerPhone('other', { campusId: 'south' });

  const alert = await server.deliverAlert({ campusIds: ['north', 'central'] });

  assert.deepEqual(server.relay.listTokens(alert.id).sort(), ['both', 'extra']);
});

test('only a refused push is retried, three times', async () => {
  await server.registerPhone('accepted');
  await server.registerPhone('refused');
  server.relay.errorsByToken.set('refused', 'SenderId mismatch');

  const alert = await server.deliverAlert();

  assert.deepEqual(server.relay.listTokens(alert.id).sort(), [
    'accepted',
    ...Array(4).fill('refused'),
  ]);
});

test('the counts separate accepted, failed and unreachable phones', async () => {
  await Promise.all([
    server.registerPhone('accepted'),
    server.registerPhone('refused'),
    server.registerDevice(),
  ]);
  server.relay.errorsByToken.set('refused', 'SenderId mismatch');

  const alert = await server.deliverAlert();

  expectFields(await server.getDelivery(alert.id), {
    targetCount: 3,
    pushAcceptedCount: 1,
    pushWaitingCount: 0,
    pushFailedCount: 1,
    receivedCount: 0,
  });
});

test('an unregistered token is deleted', async () => {
  const device = await server.registerPhone('gone');
  server.relay.errorsByToken.set('gone', 'Unregistered');

  await server.deliverAlert();

  expectFields((await device.get('/device')).body, { pushToken: null });
});

test('a phone that the relay reported as unregistered is no longer targeted', async () => {
  await Promise.all([
    server.registerPhone('gone'),
    server.registerPhone('present'),
    server.registerDevice(),
  ]);
  server.relay.errorsByToken.set('gone', 'Unregistered');
  await server.deliverAlert();

  const { delivery } = await server.deliverAlert();

  expectFields(delivery, { targetCount: 2, pushTargetCount: 1 });
});

test('an unregistered phone is targeted again once it sends a new token', async () => {
  const device = await server.registerPhone('expired');
  server.relay.errorsByToken.set('expired', 'Unregistered');
  await server.deliverAlert();

  await device.patch('/device', { pushToken: 'renewed' });

  expectFields((await server.deliverAlert()).delivery, { targetCount: 1 });
});

test('a reinstalled app with the same token gets one push', async () => {
  await server.registerPhone('same');
  await server.registerPhone('same');

  const alert = await server.deliverAlert();

  assert.deepEqual(server.relay.listTokens(alert.id), ['same']);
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
    await prepareDevice(await server.registerPhone('phone'));

    await server.deliverAlert();

    assert.equal(server.relay.notifications[0].android.notification.channel_id, expectedChannel);
  });
}

test('the status reports a relay that accepts nothing', async () => {
  await server.registerPhone('phone');
  server.relay.beforeResponse = () => ({ counts: 0 });

  await server.deliverAlert();

  expectFields((await server.dispatcher.get('/staff/status')).body, { isPushFailing: true });
});

test('the status reports a platform that fails while the other works', async () => {
  await Promise.all([
    server.registerPhone('android'),
    server.registerPhone('iphone', { platform: 'ios' }),
  ]);
  server.relay.errorsByToken.set('iphone', 'ExpiredProviderToken');

  await server.deliverAlert();

  expectFields((await server.dispatcher.get('/staff/status')).body, { isPushFailing: true });
});

test('one bad token among good ones is not a failing relay', async () => {
  await Promise.all([server.registerPhone('accepted'), server.registerPhone('refused')]);
  server.relay.errorsByToken.set('refused', 'BadDeviceToken');

  await server.deliverAlert();

  expectFields((await server.dispatcher.get('/staff/status')).body, { isPushFailing: false });
});

test('an accepted retry clears the failing status', async () => {
  await countAttemptsAround(() => {});

  expectFields((await server.dispatcher.get('/staff/status')).body, { isPushFailing: false });
});
