import { MINUTE_MS } from '@quadlight/common/time.js';

import { startTestFeed, startTestSign } from '../../support/capServers.js';
import { createCapXml, postCapMessage } from '../../support/web/capMessages.js';
import { sendAlert } from '../../support/web/composer.js';
import { expect, test as baseTest } from '../../support/web/fixtures.js';
import { fillFields } from '../../support/web/interactions.js';
import { getButton, getField, getRows } from '../../support/web/locators.js';

function createServerFixture(startServer) {
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  return async ({}, provideFixture) => {
    const server = await startServer();
    await provideFixture(server);
    await server.stop();
  };
}

const test = baseTest.extend({
  feed: createServerFixture(startTestFeed),
  sign: createServerFixture(startTestSign),
});

async function createIntegration(page, name, fields) {
  await getButton(page, 'New integration').click();
  await fillFields(page, { 'Name of the system': name, ...fields });
  await page.getByRole('checkbox', { name: 'North Campus' }).check();
  await getButton(page, 'Create').click();
  await getButton(page, 'Done').click();
}

async function createKey(page) {
  await getButton(page, 'New integration').click();
  await fillFields(page, { 'Name of the system': 'Fire panel' });
  await page.getByRole('checkbox', { name: 'South Campus' }).check();
  await getButton(page, 'Create').click();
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

  await expect(getRows(page, 'Integrations')).toContainText('Revoked');
  expect((await postCapMessage(server, apiKey)).status).toBe(401);
});

test("a feed's warning reaches a phone and a sign through the console", async ({
  page,
  server,
  feed,
  sign,
}) => {
  feed.publishDocument(createCapXml());
  const phoneSocket = await (await server.registerDevice()).openSocket();
  await createIntegration(page, 'Lobby sign', { 'Webhook address (optional)': sign.url });
  await createIntegration(page, 'Weather', { 'Feed address (optional)': feed.url });

  await page.getByRole('link', { name: 'Dashboard' }).click();
  await page.getByRole('link', { name: 'Incoming alert · Tornado warning' }).click();
  await sendAlert(page, server);

  expect(await phoneSocket.waitForFrame('alert:new')).toMatchObject({ title: 'Tornado warning' });
  await expect(page.getByRole('status', { name: 'Signs and sirens' })).toContainText(
    'Lobby sign: accepted'
  );
  expect(sign.headlines).toEqual(['Tornado warning']);
});

test("a feed's recent messages show their outcomes", async ({ page, feed }) => {
  feed.publishDocument(createCapXml());
  await createIntegration(page, 'Weather', { 'Feed address (optional)': feed.url });
  await page.getByText('Feed is working').waitFor();

  await getButton(page, 'Recent messages: Weather').click();

  await expect(getRows(page, 'Recent messages')).toContainText(/Tornado warning.*Sent to dispatch/);
});

test('a feed that has failed for 5 minutes shows its error and the banner', async ({
  page,
  server,
  feed,
}) => {
  feed.failRequests(503);
  await server.admin.post('/staff/integrations', { name: 'Weather', feedUrl: feed.url });
  await server.drainJobs();

  await server.advanceClock(5 * MINUTE_MS);
  await page.reload();

  await expect(page.getByText('Warnings from Weather may not be arriving.')).toBeVisible();
  await expect(getRows(page, 'Integrations')).toContainText('HTTP status 503');
});

test("a webhook's test shows its result", async ({ page, sign }) => {
  await createIntegration(page, 'Lobby sign', { 'Webhook address (optional)': sign.url });

  await getButton(page, 'Send test: Lobby sign').click();

  await expect(page.getByText('The webhook accepted the test.')).toBeVisible();
});
