import { DAY_MS, SECOND_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { REPLIES, replyOnce, startServerWithSmtp } from './support.js';
import { DISPATCHER_LOGIN } from '../../../dev/logins.js';
import { expectFields } from '../../support/assertions.js';
import { startForEachTest } from '../../support/hooks.js';
import { postHelpRequest, postTip } from '../../support/records.js';
import { waitUntil } from '../../support/waitUntil.js';

const server = startForEachTest(startServerWithSmtp);

async function getFinalLinkMail(staffUserId) {
  await server.drainJobs();
  const { body: staffUsers } = await server.admin.get('/staff/users');
  return staffUsers.find(({ id }) => id === staffUserId).linkMail;
}

async function deliverInvitation() {
  const fields = { email: 'sam@example.edu', name: 'Sam', role: 'dispatcher' };
  return getFinalLinkMail((await server.admin.post('/staff/users', fields)).body.id);
}

async function escalateHelpRequest() {
  const { body: helpRequest } = await postHelpRequest(await server.registerDevice());
  await server.advanceClock(30 * SECOND_MS);
  return helpRequest.id;
}

test('a refused invitation is reported with its account', async () => {
  server.smtp.onRecipient = () => REPLIES.unknownUser;

  assert.deepEqual(await deliverInvitation(), { state: 'refused', error: REPLIES.unknownUser });
});

test('a mistyped address does not report that mail is failing', async () => {
  server.smtp.onRecipient = () => REPLIES.unknownUser;

  await deliverInvitation();

  assert.equal(await server.isMailFailing(), false);
});

test('a 554 after a password reset is reported with its account', async () => {
  server.smtp.onMessage = () => REPLIES.spam;

  await server.admin.post(`/staff/users/${server.dispatcher.id}/links`);

  expectFields(await getFinalLinkMail(server.dispatcher.id), { error: REPLIES.spam });
});

test("a new link's result replaces a refusal", async () => {
  const { email } = DISPATCHER_LOGIN;
  server.smtp.onMessage = replyOnce(() => REPLIES.spam);
  await server.visitor.post('/account/password-resets', { email });
  await server.drainJobs();

  await server.visitor.post('/account/password-resets', { email });

  assert.deepEqual(await getFinalLinkMail(server.dispatcher.id), {
    state: 'accepted',
    error: null,
  });
});

test('the link in each copy of a repeated invitation works', async () => {
  server.smtp.onMessage = replyOnce(server.smtp.dropConnections);
  await deliverInvitation();

  const lookups = server.smtp.messages.map(async ({ text }) => {
    const [, token] = text.match(/#([\w-]+)/);
    return (await server.visitor.post('/account/link-lookups', { token })).status;
  });

  assert.deepEqual(await Promise.all(lookups), [200, 200]);
});

for (const [kind, queueMail] of [
  ['an invitation', deliverInvitation],
  ['a page', escalateHelpRequest],
]) {
  test(`the retry of ${kind} keeps its Message-ID`, async () => {
    server.smtp.onMessage = replyOnce(() => REPLIES.localError);

    await queueMail();
    await server.drainJobs();

    const [{ messageId }, retry] = server.smtp.messages;
    expectFields(retry, { messageId });
  });
}

test("a refused page to the duty mailbox is on the help request's timeline", async () => {
  server.smtp.onRecipient = () => REPLIES.unknownUser;

  const helpRequestId = await escalateHelpRequest();
  await server.drainJobs();

  const { body } = await server.dispatcher.get(`/staff/help-requests/${helpRequestId}`);
  const escalations = body.timeline.filter(({ type }) => type.startsWith('escalat'));
  assert.deepEqual(
    escalations.map(({ type, details }) => ({ type, details })),
    [{ type: 'escalationFailed', details: { note: REPLIES.unknownUser } }]
  );
});

test('a refused duty mailbox is still reported after other mail is accepted', async () => {
  server.smtp.onRecipient = (address) => address === 'duty@example.edu' && REPLIES.unknownUser;
  await escalateHelpRequest();
  await server.drainJobs();

  await server.deliverAlert();

  assert.equal(await server.isMailFailing(), true);
});

test('a duty digest is dropped after a day', async () => {
  server.smtp.onMessage = () => REPLIES.localError;
  await postTip(await server.registerDevice());
  await server.advanceClock(0);
  await waitUntil(async () => (await server.pool.query('SELECT FROM mail_deliveries')).rowCount);

  await server.advanceClock(DAY_MS);
  await server.drainJobs();

  const { rows } = await server.pool.query('SELECT state FROM mail_deliveries');
  assert.deepEqual(rows, [{ state: 'expired' }]);
});

test("a refused test mail returns the server's reply", async () => {
  server.smtp.onSignIn = () => REPLIES.wrongPassword;

  const { body } = await server.admin.post('/staff/district/test-mail');

  expectFields(body, { code: 'mail_failed', mailError: REPLIES.wrongPassword });
});
