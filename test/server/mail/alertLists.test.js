import { addDuration, DAY_MS, MINUTE_MS } from '@quadlight/common/time.js';
import { parse } from 'csv-parse/sync';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { REPLIES, replyOnce, startServerWithSmtp } from './support.js';
import { expectFields } from '../../support/assertions.js';
import { startForEachTest } from '../../support/hooks.js';

const server = startForEachTest(startServerWithSmtp);

async function deliverWithOneRefusedList() {
  await server.setMailingLists(['old@example.edu', 'staff@example.edu', 'students@example.edu']);
  server.smtp.onRecipient = (address) => address === 'old@example.edu' && REPLIES.unknownUser;
  return server.deliverAlert();
}

test('a 550 for one of three lists is reported with its address', async () => {
  expectFields(await deliverWithOneRefusedList(), {
    mailAcceptedCount: 2,
    mailFailedCount: 1,
    mails: [
      { address: 'old@example.edu', state: 'refused', error: REPLIES.unknownUser },
      { address: 'staff@example.edu', state: 'accepted', error: null },
      { address: 'students@example.edu', state: 'accepted', error: null },
    ],
  });
});

test('the export names the list that refused', async () => {
  await deliverWithOneRefusedList();

  const { body } = await server.dispatcher.get('/staff/alerts/export.csv');

  expectFields(parse(body, { columns: true })[0], {
    'Mailing lists': '2 of 3 lists accepted',
    'Lists that did not accept': 'old@example.edu: Refused (550 5.1.1 User unknown)',
  });
});

test("an alert's mail results outlast those of other mail", async () => {
  await server.admin.post(`/staff/users/${server.dispatcher.id}/links`);
  await server.deliverAlert();

  await server.advanceClock(30 * DAY_MS);

  const { rows } = await server.pool.query(
    'SELECT address FROM mail_deliveries LEFT JOIN alert_mails USING (id)'
  );
  assert.deepEqual(rows, [{ address: 'north@example.edu' }]);
});

test('a 554 after the message is final', async () => {
  server.smtp.onMessage = () => REPLIES.spam;

  const { mails } = await server.deliverAlert();

  expectFields(mails[0], { state: 'refused', error: REPLIES.spam });
  assert.equal(server.smtp.messages.length, 1);
});

test('a 554 after the message reports that mail is failing', async () => {
  server.smtp.onMessage = () => REPLIES.spam;

  await server.deliverAlert();

  assert.equal(await server.isMailFailing(), true);
});

test('a greylisted mail is retried', async () => {
  server.smtp.onRecipient = replyOnce(() => REPLIES.greylisted);

  expectFields(await server.deliverAlert(), { mailAcceptedCount: 1 });
});

test('a 535 at sign-in is shown while the mail waits', async () => {
  server.smtp.onSignIn = () => REPLIES.wrongPassword;

  const { mails } = await server.getDelivery(await server.sendFailingAlert());

  expectFields(mails[0], { state: 'waiting', error: REPLIES.wrongPassword });
});

for (const [handlerName, reply] of [
  ['onSignIn', REPLIES.wrongPassword],
  ['onSender', REPLIES.senderNotOwned],
]) {
  test(`no mail signs in again for minutes after "${reply}"`, async () => {
    server.smtp[handlerName] = () => reply;
    await server.sendFailingAlert();
    const { signInCount } = server.smtp;

    await server.advanceClock(4 * MINUTE_MS);
    await server.sendFailingAlert();

    assert.equal(server.smtp.signInCount, signInCount);
  });
}

test('the health probe backs off after a 535', async () => {
  server.smtp.onSignIn = () => REPLIES.wrongPassword;
  await server.advanceClock(MINUTE_MS);
  const { signInCount } = server.smtp;

  await server.advanceClock(MINUTE_MS);

  assert.equal(server.smtp.signInCount, signInCount);
});

test("a health probe's 535 does not delay an alert", async () => {
  server.smtp.onSignIn = replyOnce(() => REPLIES.wrongPassword);
  await server.advanceClock(MINUTE_MS);

  expectFields(await server.deliverAlert(), { mailAcceptedCount: 1 });
});

test('a waiting mail is sent once the backoff has passed', async () => {
  server.smtp.onSignIn = replyOnce(() => REPLIES.wrongPassword);
  const alertId = await server.sendFailingAlert();

  await server.advanceClock(5 * MINUTE_MS);
  await server.drainJobs();

  expectFields(await server.getDelivery(alertId), { mailAcceptedCount: 1 });
});

test('a test mail ends the backoff', async () => {
  server.smtp.onSignIn = replyOnce(() => REPLIES.wrongPassword);
  const alertId = await server.sendFailingAlert();

  await server.admin.post('/staff/district/test-mail');
  await server.drainJobs();

  expectFields(await server.getDelivery(alertId), { mailAcceptedCount: 1 });
});

test('a mail that still waits when its alert expires counts as failed', async () => {
  server.smtp.onRecipient = () => REPLIES.greylisted;
  const expiresAt = addDuration(server.clock.getCurrentTime(), MINUTE_MS);
  const alertId = await server.sendFailingAlert({ expiresAt });

  await server.advanceClock(MINUTE_MS);
  await server.drainJobs();

  expectFields(await server.getDelivery(alertId), { mailAcceptedCount: 0, mailFailedCount: 1 });
});

test('a Sympa list distributes an alert', async () => {
  await server.deliverAlert();

  assert.equal(server.smtp.distributedMessages.length, 1);
});

test('an alert asks Exchange not to send automatic replies', async () => {
  await server.deliverAlert();

  assert.equal(server.smtp.messages[0].headers.get('x-auto-response-suppress'), 'OOF, AutoReply');
});
