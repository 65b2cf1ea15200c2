import { DAY_MS, MINUTE_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { TOTP } from 'otpauth';

import { createSecondFactor } from '../../../server/src/infrastructure/adapters/secondFactor.js';
import { resetSecondFactor } from '../../../server/src/staff/users/service.js';
import { createApiClient } from '../../support/apiClient.js';
import { expectError } from '../../support/assertions.js';
import { startFileServer } from '../../support/hooks.js';
import { runCli } from '../../support/serverProcess.js';
import { waitUntil } from '../../support/waitUntil.js';

const server = await startFileServer({ services: { secondFactor: createSecondFactor() } });
const { visitor, admin } = server;
const password = 'a long enough password';

const extractToken = (text) => text.match(/#([\w-]+)/)[1];
const redeemLink = (fields) => visitor.post('/account/link-redemptions', { password, ...fields });
const signIn = (email, totpCode) => visitor.post('/staff/session', { email, password, totpCode });

function generateCode(secret) {
  return new TOTP({ secret }).generate({ timestamp: server.clock.getCurrentTime().getTime() });
}

async function waitForMailedToken(email, subjectPattern) {
  const mail = await waitUntil(() =>
    server.mails.find(({ to, subject }) => to === email && subjectPattern.test(subject))
  );
  return extractToken(mail.text);
}

async function inviteUser(email = `${randomUUID()}@example.org`) {
  const { body } = await admin.post('/staff/users', { email, name: 'Sam', role: 'dispatcher' });
  const token = extractToken(body.link.url);
  const { totpSecret } = (await visitor.post('/account/link-lookups', { token })).body;
  return { id: body.id, email, token, totpSecret };
}

async function enrollUser() {
  const user = await inviteUser();
  const { body } = await redeemLink({ token: user.token, totpCode: generateCode(user.totpSecret) });
  await server.advanceClock(MINUTE_MS);
  return { ...user, ...body };
}

test('an enrolled user signs in with a code', async () => {
  const { email, totpSecret } = await enrollUser();

  assert.equal((await signIn(email, generateCode(totpSecret))).status, 200);
});

test('a password alone does not sign in', async () => {
  expectError(await signIn((await enrollUser()).email), 401, 'totp_required');
});

test('a code works once', async () => {
  const { email, totpSecret } = await enrollUser();
  const code = generateCode(totpSecret);

  const responses = await Promise.all([signIn(email, code), signIn(email, code)]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 401]);
});

test('a recovery code works once', async () => {
  const { email, recoveryCodes } = await enrollUser();
  const code = recoveryCodes[0].toLowerCase();

  const responses = [await signIn(email, code), await signIn(email, code)];

  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 401]
  );
});

async function requestRecoveryCodes({ email, totpSecret, recoveryCodes }, fields) {
  const { headers } = await signIn(email, generateCode(totpSecret));
  const client = createApiClient(server.url, {
    headers: { cookie: headers.get('set-cookie').split(';')[0] },
  });
  return client.post('/staff/session/recovery-codes', {
    password,
    totpCode: recoveryCodes[0],
    ...fields,
  });
}

test('new recovery codes replace the old ones', async () => {
  const user = await enrollUser();

  const { body } = await requestRecoveryCodes(user);

  assert.equal((await signIn(user.email, user.recoveryCodes[1])).status, 401);
  assert.equal((await signIn(user.email, body.recoveryCodes[0])).status, 200);
});

for (const [factor, fields, expectedCode] of [
  ['the password', { password: 'wrong' }, 'invalid_password'],
  ['the second factor', { totpCode: '' }, 'totp_required'],
]) {
  test(`new recovery codes need ${factor}`, async () => {
    expectError(await requestRecoveryCodes(await enrollUser(), fields), 401, expectedCode);
  });
}

for (const weakPassword of [
  'password1234',
  'P@ssw0rd2027',
  'qwertyuiop12',
  'aaaaaaaaaaaa',
  'Quadlight123',
]) {
  test(`the password "${weakPassword}" is refused`, async () => {
    const { token } = await inviteUser();

    expectError(await redeemLink({ token, password: weakPassword }), 400, 'weak_password');
  });
}

test("the account's email is refused as its password", async () => {
  const { token, email } = await inviteUser('sam.lee@example.org');

  expectError(await redeemLink({ token, password: email }), 400, 'weak_password');
});

test('removing an invitation ends its link', async () => {
  const { id, token } = await inviteUser();

  await admin.delete(`/staff/users/${id}`);

  expectError(await redeemLink({ token }), 410, 'link_expired');
});

test('an account that was set up cannot be removed, even after a reset', async () => {
  const { id, email } = await enrollUser();
  await resetSecondFactor(server.context, email);

  expectError(await admin.delete(`/staff/users/${id}`), 409, 'account_used');
});

test('an invitation cannot be redeemed without a matching code', async () => {
  expectError(await redeemLink({ token: (await inviteUser()).token }), 400, 'invalid_totp');
});

test('redeeming the mailed link ends the copied one', async () => {
  const { email, token, totpSecret } = await inviteUser();

  await redeemLink({
    token: await waitForMailedToken(email, /Set up/),
    totpCode: generateCode(totpSecret),
  });

  expectError(await redeemLink({ token }), 410, 'link_expired');
});

test('an invitation expires after 3 days', async () => {
  const { token } = await inviteUser();

  await server.advanceClock(3 * DAY_MS);

  expectError(await redeemLink({ token }), 410, 'link_expired');
});

test('disabling an account ends its invitation', async () => {
  const { id, token } = await inviteUser();

  await admin.patch(`/staff/users/${id}`, { isDisabled: true });

  expectError(await redeemLink({ token }), 410, 'link_expired');
});

test('a password reset keeps the second factor', async () => {
  const { email } = await enrollUser();
  const newPassword = 'another long password';
  await visitor.post('/account/password-resets', { email });

  await redeemLink({ token: await waitForMailedToken(email, /Reset/), password: newPassword });

  expectError(
    await visitor.post('/staff/session', { email, password: newPassword }),
    401,
    'totp_required'
  );
});

test('a reset request does not reveal an unknown account', async () => {
  const response = await visitor.post('/account/password-resets', { email: 'nobody@example.org' });

  assert.equal(response.status, 204);
});

test('the CLI reset gives a link that enrolls a new second factor', async () => {
  const { email, totpSecret } = await enrollUser();
  server.clock.offsetMs = 0;

  const token = extractToken(await runCli(server.environment, 'reset-second-factor', email));

  const { body } = await visitor.post('/account/link-lookups', { token });
  assert.ok(body.totpSecret && body.totpSecret !== totpSecret);
});
