import { MINUTE_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { expectError, expectFields } from '../../support/assertions.js';
import { startForEachTest } from '../../support/hooks.js';
import { postAlert, postFollowUp } from '../../support/records.js';
import { waitUntil } from '../../support/waitUntil.js';

const server = startForEachTest();

async function createEnrollmentCode() {
  const { body } = await server.dispatcher.post('/staff/test-devices', { label: 'Desk phone' });
  return body.code;
}

async function enrollDevice(code, profile) {
  const device = await server.registerDevice(profile);
  return { device, response: await device.post('/device/test-enrollment', { code }) };
}

test('a drill starts with DRILL in every language', async () => {
  const translations = { es: { title: 'Cierre', body: 'Cierra la puerta.' } };

  const { body } = await postAlert(server.dispatcher, { mode: 'drill', translations });

  for (const text of [body.title, body.body, ...Object.values(body.translations.es)]) {
    assert.match(text, /^DRILL/);
  }
});

test("a drill's follow-up starts with DRILL", async () => {
  const { body: alert } = await postAlert(server.dispatcher, { mode: 'drill' });

  const { body } = await postFollowUp(server.dispatcher, alert.id, { title: 'All clear' });

  assert.equal(body.title, 'DRILL: All clear');
});

test('a test is pushed to enrolled phones only', async () => {
  await server.registerDevice({ pushToken: 'member' });
  await enrollDevice(await createEnrollmentCode(), { pushToken: 'enrolled' });

  await postAlert(server.dispatcher, { mode: 'test' });

  const { devices } = await waitUntil(() => server.push.sentAlerts[0]);
  assert.deepEqual(
    devices.map(({ pushToken }) => pushToken),
    ['enrolled']
  );
});

test("a test does not reach a member's socket", async () => {
  const socket = await (await server.registerDevice()).openSocket();

  await postAlert(server.dispatcher, { mode: 'test' });
  await postAlert(server.dispatcher);

  expectFields(await socket.waitForFrame('alert:new'), { mode: 'live' });
});

test('a test is in no public list', async () => {
  await postAlert(server.dispatcher, { mode: 'test' });

  assert.deepEqual((await server.visitor.get('/alerts')).body, []);
});

test('an enrolled phone can fetch a test', async () => {
  const { device } = await enrollDevice((await createEnrollmentCode()).toLowerCase());

  const { body: alert } = await postAlert(server.dispatcher, { mode: 'test' });

  expectFields((await device.get('/device/test-alerts')).body[0], { id: alert.id });
});

test('an enrollment code works once', async () => {
  const code = await createEnrollmentCode();
  await enrollDevice(code);

  expectError((await enrollDevice(code)).response, 400, 'invalid_code');
});

test('an enrollment code expires', async () => {
  const code = await createEnrollmentCode();

  await server.advanceClock(15 * MINUTE_MS);

  expectError((await enrollDevice(code)).response, 400, 'invalid_code');
});
