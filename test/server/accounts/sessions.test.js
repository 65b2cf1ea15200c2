import { HOUR_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DISPATCHER_LOGIN } from '../../../dev/logins.js';
import { createApiClient } from '../../support/apiClient.js';
import { expectError, expectFields } from '../../support/assertions.js';
import { startFileServer } from '../../support/hooks.js';

const server = await startFileServer();
const { visitor, dispatcher, admin } = server;
const OTHER_ORIGIN = { origin: 'https://other.example.org' };

async function signIn() {
  const { headers } = await visitor.post('/staff/session', DISPATCHER_LOGIN);
  return createApiClient(server.url, {
    headers: { cookie: headers.get('set-cookie').split(';')[0] },
  });
}

test('the session cookie is HttpOnly and SameSite', async () => {
  const { headers } = await visitor.post('/staff/session', DISPATCHER_LOGIN);

  assert.match(headers.get('set-cookie'), /HttpOnly; SameSite=Strict/);
});

test('the email may have capitals and spaces', async () => {
  const email = ` ${DISPATCHER_LOGIN.email.toUpperCase()} `;

  const { body } = await visitor.post('/staff/session', { ...DISPATCHER_LOGIN, email });

  assert.equal(body.id, dispatcher.id);
});

test('a wrong password and an unknown account get the same answer', async () => {
  const wrongPassword = await visitor.post('/staff/session', {
    ...DISPATCHER_LOGIN,
    password: 'x',
  });
  const unknownAccount = await visitor.post('/staff/session', {
    email: 'a@example.org',
    password: 'x',
  });

  expectFields(unknownAccount, { status: 401, body: wrongPassword.body });
});

test('the eleventh sign-in attempt is throttled', async () => {
  const credentials = { email: 'guessed@example.org', password: 'x' };
  await Promise.all(Array.from({ length: 10 }, () => visitor.post('/staff/session', credentials)));

  expectError(await visitor.post('/staff/session', credentials), 429, 'rate_limit');
});

test('failed attempts from one address do not lock out another', async () => {
  const wrongCredentials = { ...DISPATCHER_LOGIN, password: 'x' };
  const headers = { 'x-forwarded-for': '192.0.2.1' };
  await Promise.all(
    Array.from({ length: 40 }, () => visitor.post('/staff/session', wrongCredentials, headers))
  );

  assert.equal((await visitor.post('/staff/session', DISPATCHER_LOGIN)).status, 200);
});

test("a staff request from another site's origin is refused", async () => {
  expectError(await dispatcher.get('/staff/tips', OTHER_ORIGIN), 403, 'forbidden');
});

test("a staff socket from another site's origin is refused", async () => {
  const client = createApiClient(server.url, {
    headers: { ...dispatcher.headers, ...OTHER_ORIGIN },
  });

  await assert.rejects(client.openSocket(), /403/);
});

test('signing out ends the session', async () => {
  const client = await signIn();

  await client.delete('/staff/session');

  expectError(await client.get('/staff/session'), 401, 'unauthorized');
});

test('an unused session ends after 12 hours', async () => {
  const client = await signIn();

  await server.advanceClock(12 * HOUR_MS);

  expectError(await client.get('/staff/session'), 401, 'unauthorized');
});

test('an open console stays signed in past 12 hours', async () => {
  const client = await signIn();
  await client.openSocket();

  await server.advanceClock(8 * HOUR_MS);
  await server.advanceClock(8 * HOUR_MS);

  assert.equal((await client.get('/staff/session')).status, 200);
});

for (const changes of [{ isDisabled: true }, { role: 'dispatcher' }]) {
  test(`the last admin cannot be changed to ${JSON.stringify(changes)}`, async () => {
    expectError(await admin.patch(`/staff/users/${admin.id}`, changes), 409, 'last_admin');
  });
}
