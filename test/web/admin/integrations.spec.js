import { postCapMessage } from '../../support/web/capMessages.js';
import { expect, test } from '../../support/web/fixtures.js';
import { fillFields } from '../../support/web/interactions.js';
import { getButton, getField, getRows } from '../../support/web/locators.js';

async function createKey(page) {
  await getButton(page, 'New key').click();
  await fillFields(page, { 'Name of the system': 'Fire panel' });
  await page.getByRole('checkbox', { name: 'South Campus' }).check();
  await getButton(page, 'Create key').click();
  const apiKey = await getField(page, 'Key').inputValue();
  await getButton(page, 'Done').click();
  return apiKey;
}

test.beforeEach(({ server, openConsole }) => openConsole('/integrations', server.admin));

test('a new key delivers a message to its default campus', async ({ page, server }) => {
  const apiKey = await createKey(page);

  expect((await postCapMessage(server, apiKey)).body).toMatchObject({ campusIds: ['south'] });
});

test('a revoked key is refused', async ({ page, server }) => {
  const apiKey = await createKey(page);

  await getButton(page, 'Revoke: Fire panel').click();
  await getButton(page, 'Revoke').click();

  await expect(getRows(page, 'Keys')).toContainText('Revoked');
  expect((await postCapMessage(server, apiKey)).status).toBe(401);
});
