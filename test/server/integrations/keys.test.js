import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { startTestServer } from '../../support/server.js';
import { createMessage, createSender } from '../cap/capMessages.js';

const server = await startTestServer();
after(() => server.stop());

async function findListedIntegration({ id }) {
  const { body: integrations } = await server.admin.get('/staff/integrations');
  return integrations.find((integration) => integration.id === id);
}

test('the list shows an integration without its key', async () => {
  const fields = { name: 'Fire panel', defaultCampusIds: ['north'] };
  const { apiKey, ...expected } = (await server.admin.post('/staff/integrations', fields)).body;

  const integration = await findListedIntegration(expected);

  assert.deepEqual(integration, { ...expected, ...fields });
  assert.doesNotMatch(Object.keys(integration).join(), /key|secret/i);
});

test('recent messages are listed with their outcomes, newest first', async () => {
  const sender = await createSender(server);
  await sender.createDrafts(createMessage(), createMessage({ status: 'Test' }), { xml: '<html/>' });

  const { body: messages } = await server.admin.get(`/staff/integrations/${sender.id}/messages`);

  assert.deepEqual(
    messages.map(({ title, outcome, reason }) => [title, outcome, reason]),
    [
      [null, 'refused', 'invalid_cap'],
      ['Flooding on Alder Creek', 'ignored', 'test'],
      ['Flooding on Alder Creek', 'draft', null],
    ]
  );
});

for (const field of ['feedUrl', 'webhookUrl']) {
  test(`${field} must be an HTTP address without credentials`, async () => {
    const { host } = new URL(server.url);

    for (const url of [host, `ftp://${host}`, `http://user:password@${host}`, 'http://']) {
      const { body } = await server.admin.post('/staff/integrations', {
        name: 'Sign',
        [field]: url,
      });

      assert.deepEqual([body.code, body.field], ['invalid_url', field]);
    }
  });
}

test('the database does not hold the key', async () => {
  const { id, apiKey } = await createSender(server);

  const { rows } = await server.pool.query('SELECT * FROM integrations WHERE id = $1', [id]);

  assert.ok(!JSON.stringify(rows[0]).includes(apiKey));
});

test('a revoked key is refused at once', async () => {
  const sender = await createSender(server);
  assert.equal((await sender.postXml(createMessage().xml)).status, 200);

  await server.admin.delete(`/staff/integrations/${sender.id}`);

  assert.equal((await sender.postXml(createMessage().xml)).status, 401);
});

test('a staff session is not a key', async () => {
  const headers = { 'content-type': 'application/cap+xml' };

  const { status } = await server.admin.post('/integrations/cap', createMessage().xml, headers);

  assert.equal(status, 401);
});

test('a dispatcher cannot create a key', async () => {
  assert.equal(
    (await server.dispatcher.post('/staff/integrations', { name: 'Sirens' })).status,
    403
  );
});

test('an unknown default campus is refused', async () => {
  const fields = { name: 'Sirens', defaultCampusIds: ['west'] };

  const { body } = await server.admin.post('/staff/integrations', fields);

  assert.deepEqual([body.code, body.field], ['unknown_campus', 'defaultCampusIds']);
});

test('a key whose only default campus was deleted does not fall back to every campus', async () => {
  const sender = await createSender(server, { defaultCampusIds: ['south'] });
  // Release 1.0.0 left a deleted campus among the defaults.
  await server.pool.query("DELETE FROM campuses WHERE id = 'south'");

  const { reason } = await sender.postMessage(createMessage({ info: { area: undefined } }));

  assert.equal(reason, 'no_area');
});
