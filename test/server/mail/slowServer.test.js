import { MINUTE_MS, SECOND_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { REPLIES, replyOnce, startServerWithSmtp, withholdReply } from './support.js';
import { expectFields } from '../../support/assertions.js';
import { startForEachTest } from '../../support/hooks.js';
import { postAlert } from '../../support/records.js';
import { waitUntil } from '../../support/waitUntil.js';

// Multiplies the SMTP timeouts and delays, so that 60 s take 1 s.
const TIME_SCALE = 1 / 60;

const server = startForEachTest(startServerWithSmtp);

for (const delayS of [15, 120]) {
  test(`a server that answers ${delayS} s after the message gets one copy`, async () => {
    server.scaleTimeouts(TIME_SCALE);
    server.smtp.onMessage = () => sleep(delayS * SECOND_MS * TIME_SCALE);

    const { mailAcceptedCount } = await server.deliverAlert();

    assert.equal(mailAcceptedCount, 1);
    assert.equal(server.smtp.messages.length, 1);
  });
}

test('a list does not count as accepted before the server answers', async () => {
  server.smtp.onMessage = withholdReply;

  const { body: alert } = await postAlert(server.dispatcher);
  await waitUntil(() => server.smtp.messages[0]);

  expectFields(await server.getDelivery(alert.id), { mailAcceptedCount: 0, mailFailedCount: 0 });
});

test('a server that stalls before the message is tried again', async () => {
  server.scaleTimeouts(TIME_SCALE);
  server.smtp.onSender = replyOnce(withholdReply);

  expectFields(await server.deliverAlert(), { mailAcceptedCount: 1 });
});

test('a retry has the Message-ID and Date of the first attempt', async () => {
  server.smtp.onMessage = replyOnce(() => REPLIES.localError);
  await server.sendFailingAlert();

  await server.advanceClock(MINUTE_MS);
  await server.drainJobs();

  const [{ messageId, date }, retry] = server.smtp.messages;
  expectFields(retry, { messageId, date });
});

test("each list's mail has its own Message-ID", async () => {
  await server.setMailingLists(['staff@example.edu', 'students@example.edu']);

  await server.deliverAlert();

  assert.equal(new Set(server.smtp.messages.map(({ messageId }) => messageId)).size, 2);
});

test('a server that always disconnects after the message gets two copies at most', async () => {
  server.smtp.onMessage = server.smtp.dropConnections;

  const { mails } = await server.deliverAlert();

  assert.equal(mails[0].state, 'unconfirmed');
  assert.equal(server.smtp.messages.length, 2);
});

test('a job that runs again after its mail was accepted sends no copy', async () => {
  await server.deliverAlert();
  const { rows } = await server.pool.query('SELECT id FROM alert_mails');

  const job = { data: { type: 'alertMail', mailId: rows[0].id } };
  await server.context.jobs.enqueueJobs(server.pool, 'mail', [job]);
  await server.drainJobs();

  assert.equal(server.smtp.messages.length, 1);
});

test('eight lists and a health probe use three connections at once', async () => {
  const { smtp } = server;
  await server.setMailingLists(Array.from({ length: 8 }, (_, index) => `list${index}@example.edu`));
  const release = new AbortController();
  const released = once(release.signal, 'abort');
  smtp.onMessage = () => released.then(() => {});
  smtp.connectionCount = 0;

  await postAlert(server.dispatcher);
  await waitUntil(() => smtp.messages.length === 3);
  await server.advanceClock(MINUTE_MS);
  const { connectionCount } = smtp;
  release.abort();
  await server.drainJobs();

  assert.equal(connectionCount, 3);
  assert.equal(smtp.distributedMessages.length, 8);
});
