import { addDuration, HOUR_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { createPushGateway } from '../../../server/src/infrastructure/adapters/pushGateway.js';
import { expectFields } from '../../support/assertions.js';
import { startTestRelay } from '../../support/relay.js';

const IPHONE = { pushToken: 'ios-1', platform: 'ios', language: 'en', isQuiet: false };
const ANDROID = { ...IPHONE, pushToken: 'android-1', platform: 'android' };
const NOW = new Date('2030-01-01T00:00:00Z');

let relay;
beforeEach(async (context) => {
  relay = await startTestRelay();
  context.after(() => relay.stop());
});

function sendAlert(devices, fields) {
  const config = { pushRelayUrl: relay.url, iosBundleId: 'edu.example.safety' };
  return createPushGateway(config, { getCurrentTime: () => NOW }).send({
    id: 'alert-1',
    parentId: null,
    kind: 'alert',
    mode: 'live',
    title: 'Lockdown',
    body: 'Lock the door.',
    translations: {},
    severity: 'emergency',
    campusIds: ['north'],
    sentAt: NOW,
    expiresAt: addDuration(NOW, HOUR_MS),
    data: { alertId: 'alert-1' },
    devices,
    ...fields,
  });
}

test('an iOS emergency is time-sensitive, with the emergency sound', async () => {
  await sendAlert([IPHONE]);

  expectFields(relay.notifications[0], {
    tokens: ['ios-1'],
    platform: 1,
    topic: 'edu.example.safety',
    push_type: 'alert',
    collapse_id: 'alert-1',
    expiration: 1_893_459_600,
    interruption_level: 'time-sensitive',
    sound: 'emergency.wav',
  });
});

test('an Android emergency uses the emergency channel and no topic', async () => {
  await sendAlert([ANDROID]);

  expectFields(relay.notifications[0], {
    platform: 2,
    priority: 'high',
    topic: undefined,
    android: { ttl: '3600s', notification: { channel_id: 'emergency_v1', tag: 'alert-1' } },
  });
});

test('a quiet iPhone gets a passive push without sound', async () => {
  await sendAlert([{ ...IPHONE, isQuiet: true }]);

  expectFields(relay.notifications[0], { interruption_level: 'passive', sound: undefined });
});

test('a quiet Android phone gets the silent channel', async () => {
  await sendAlert([{ ...ANDROID, isQuiet: true }]);

  assert.equal(relay.notifications[0].android.notification.channel_id, 'silent_v1');
});

test('a Spanish device gets the Spanish text', async () => {
  const translations = { es: { title: 'Cierre', body: 'Cierra la puerta.' } };

  await sendAlert([{ ...IPHONE, language: 'es' }], { translations });

  expectFields(relay.notifications[0], { title: 'Cierre', message: 'Cierra la puerta.' });
});

test('a Spanish device gets the English text when there is no other', async () => {
  await sendAlert([{ ...IPHONE, language: 'es' }]);

  expectFields(relay.notifications[0], { title: 'Lockdown' });
});

test('a push has the tag that replaces it in an open Android app', async () => {
  await sendAlert([ANDROID]);

  assert.equal(relay.notifications[0].data.tag, 'alert-1');
});

test("an alert's push carries a copy of the alert", async () => {
  await sendAlert([ANDROID]);

  assert.deepEqual(relay.notifications[0].data.body, {
    alertId: 'alert-1',
    alertCopy: {
      id: 'alert-1',
      parentId: null,
      kind: 'alert',
      mode: 'live',
      severity: 'emergency',
      campusIds: ['north'],
      sentAt: '2030-01-01T00:00:00.000Z',
      expiresAt: '2030-01-01T01:00:00.000Z',
      title: 'Lockdown',
      body: 'Lock the door.',
      isTruncated: false,
    },
  });
});

test("a reply's push carries only its conversation id", async () => {
  await sendAlert([ANDROID], { data: { conversationId: 'conversation-1' } });

  assert.deepEqual(relay.notifications[0].data.body, { conversationId: 'conversation-1' });
});

test('the copy of a long alert is marked as truncated', async () => {
  await sendAlert([IPHONE], { body: 'a'.repeat(2000) });

  assert.equal(relay.notifications[0].data.body.alertCopy.isTruncated, true);
});

for (const [character, campusCount] of [
  ['😀', 5],
  ['<', 5],
  ['a', 200],
]) {
  test(`the longest text of "${character}" for ${campusCount} campuses fits in 4,096 bytes`, async () => {
    await sendAlert([ANDROID], {
      title: character.repeat(100),
      body: character.repeat(2000),
      campusIds: Array.from({ length: campusCount }, () => crypto.randomUUID()),
    });

    const [notification] = relay.notifications;
    const payload = JSON.stringify([notification, notification.title, notification.message]);
    assert.ok(Buffer.byteLength(payload) < 4096);
  });
}

for (const error of ['Unregistered', 'ExpiredToken', 'Requested entity was not found.']) {
  test(`the error "${error}" marks a token as unregistered`, async () => {
    relay.errorsByToken.set('ios-1', error);

    expectFields(await sendAlert([IPHONE]), {
      failedTokens: [],
      unregisteredTokens: ['ios-1'],
    });
  });
}

const FAILED_RESPONSES = {
  'a configuration error': {
    logs: [{ type: 'failed-push', token: 'ios-1', error: 'BadDeviceToken' }],
  },
  'a disabled platform': { counts: 0 },
  'a failure without a token': { logs: [{ type: 'failed-push', token: '', error: 'denied' }] },
  'a masked token': { logs: [{ type: 'failed-push', token: '**s-*', error: 'Unregistered' }] },
  'an unexpected body': { counts: 'many' },
};

for (const [description, response] of Object.entries(FAILED_RESPONSES)) {
  test(`${description} fails the push and keeps the token`, async () => {
    relay.beforeResponse = () => response;

    expectFields(await sendAlert([IPHONE]), {
      failedTokens: ['ios-1'],
      unregisteredTokens: [],
    });
  });
}

for (const error of [
  'TooManyRequests',
  'ServiceUnavailable',
  'The service is currently unavailable.',
  'Post "https://api.push.apple.com/3/device/ios-1": dial tcp: i/o timeout',
  'max capacity reached',
]) {
  test(`the error "${error}" defers the push`, async () => {
    relay.errorsByToken.set('ios-1', error);

    expectFields(await sendAlert([IPHONE]), { failedTokens: [], deferredTokens: ['ios-1'] });
  });
}

for (const [status, field] of [
  [400, 'failedTokens'],
  [429, 'deferredTokens'],
  [502, 'deferredTokens'],
]) {
  test(`status ${status} puts the push in ${field}`, async () => {
    relay.errorStatus = status;

    expectFields(await sendAlert([IPHONE]), { [field]: ['ios-1'] });
  });
}
