import { fillFields, getButton, getField, getRows } from './interactions.js';
import { expect, test } from '../../support/web/fixtures.js';

const MESSAGE_WITHOUT_AREA = `<alert xmlns="urn:oasis:names:tc:emergency:cap:1.2">
  <identifier>1</identifier><sender>panel</sender><sent>${new Date().toISOString().slice(0, 19)}-00:00</sent>
  <status>Actual</status><msgType>Alert</msgType><scope>Public</scope>
  <info><event>Fire</event><severity>Minor</severity></info>
</alert>`;

async function createKey(page) {
  await getButton(page, 'New key').click();
  await fillFields(page, { 'Name of the system': 'Fire panel' });
  await page.getByRole('checkbox', { name: 'South Campus' }).check();
  await getButton(page, 'Create key').click();
  const apiKey = await getField(page, 'Key').inputValue();
  await getButton(page, 'Done').click();
  return apiKey;
}

function postMessage(server, apiKey) {
  const headers = { authorization: `Bearer ${apiKey}`, 'content-type': 'application/cap+xml' };
  return server.visitor.post('/integrations/cap', MESSAGE_WITHOUT_AREA, headers);
}

test.beforeEach(({ server, openConsole }) => openConsole('/integrations', server.admin));

test('a new key delivers a message to its default campus', async ({ page, server }) => {
  const apiKey = await createKey(page);

  expect((await postMessage(server, apiKey)).body).toMatchObject({ campusIds: ['south'] });
});

test('a revoked key is refused', async ({ page, server }) => {
  const apiKey = await createKey(page);

  await getButton(page, 'Revoke: Fire panel').click();
  await getButton(page, 'Revoke').click();

  await expect(getRows(page, 'Keys')).toContainText('Revoked');
  expect((await postMessage(server, apiKey)).status).toBe(401);
});
