import { DAY_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startServerWithRelay } from './support.js';
import { OUTAGE_RETRY_DELAY_MS } from '../../../server/src/channels/push/service.js';
import { queryRow } from '../../../server/src/infrastructure/database/rows.js';
import { expectFields } from '../../support/assertions.js';
import { startForEachTest } from '../../support/hooks.js';
import { postAlert, postFollowUp } from '../../support/records.js';
import { insertDevices } from '../../support/seed.js';
import { openChat } from '../chat/support.js';

const server = startForEachTest(startServerWithRelay);

/** Runs each push attempt that falls within a 45 s outage, and skips the retry delays. */
async function simulateWaiting() {
  for (let elapsedMs = 0; elapsedMs <= 45_000; elapsedMs += OUTAGE_RETRY_DELAY_MS) {
    await server.runDueJobs();
  }
}

async function sendDuringOutage() {
  await insertDevices(server.pool, 40);
  await server.relay.stop();
  const { body: alert } = await postAlert(server.dispatcher);
  await simulateWaiting();
  return alert;
}

async function endOutage() {
  await server.relay.restart();
  await server.drainJobs();
}

test('after an outage of 45 s, each phone is pushed once', async () => {
  const alert = await sendDuringOutage();

  await endOutage();

  const tokens = server.relay.listTokens(alert.id);
  assert.deepEqual([tokens.length, new Set(tokens).size], [40, 40]);
});

test('after an outage of 45 s, the next attempt is due within 5 s', async () => {
  await sendDuringOutage();

  const job = await queryRow(
    server.pool,
    "SELECT start_after < now() + interval '5 s' AS is_due FROM pgboss.job WHERE name = 'push'"
  );

  assert.equal(job.isDue, true);
});

test('pushes count as waiting during an outage', async () => {
  const alert = await sendDuringOutage();

  expectFields(await server.getDelivery(alert.id), { pushWaitingCount: 40, pushFailedCount: 0 });
});

test('the status reports an outage', async () => {
  await sendDuringOutage();

  expectFields((await server.dispatcher.get('/staff/status')).body, { isPushFailing: true });
});

test('an all-clear waits for the relay, and its emergency is dropped', async () => {
  const alert = await sendDuringOutage();
  const { body: allClear } = await postFollowUp(server.dispatcher, alert.id, { kind: 'allClear' });
  await simulateWaiting();

  await endOutage();

  const pushCounts = [alert, allClear].map(({ id }) => server.relay.listTokens(id).length);
  assert.deepEqual(pushCounts, [0, 40]);
});

test('the pushes of an alert that expires during an outage count as failed', async () => {
  const alert = await sendDuringOutage();
  await server.advanceClock(DAY_MS);

  await endOutage();

  expectFields(await server.getDelivery(alert.id), { pushWaitingCount: 0, pushFailedCount: 40 });
});

test('an unread reply waits for the relay', async () => {
  const chat = await openChat(server, { pushToken: 'phone' });
  await server.relay.stop();
  await chat.postReply();
  await simulateWaiting();

  await endOutage();

  assert.equal(server.relay.notifications.length, 1);
});

async function sendDuringAppleOutage() {
  await server.registerPhone('accepted');
  await server.registerPhone('refused');
  await server.registerPhone('iphone', { platform: 'ios' });
  server.relay.errorsByToken.set('refused', 'SenderId mismatch');
  server.relay.errorsByToken.set('iphone', 'ServiceUnavailable');
  const { body: alert } = await postAlert(server.dispatcher);
  await simulateWaiting();
  return alert;
}

test('a waiting push adds no attempts for the other phones of its batch', async () => {
  const alert = await sendDuringAppleOutage();

  const tokens = server.relay.listTokens(alert.id).filter((token) => token !== 'iphone');

  assert.deepEqual(tokens.sort(), ['accepted', ...Array(4).fill('refused')]);
});

test("after Apple's outage, each phone of a mixed batch is counted once", async () => {
  const alert = await sendDuringAppleOutage();

  server.relay.errorsByToken.delete('iphone');
  await server.drainJobs();

  expectFields(await server.getDelivery(alert.id), {
    pushAcceptedCount: 2,
    pushWaitingCount: 0,
    pushFailedCount: 1,
  });
});
