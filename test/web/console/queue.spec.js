import { randomUUID } from 'node:crypto';

import { createPoint, postHelpRequest } from '../../support/records.js';
import { createCapSender } from '../../support/web/capMessages.js';
import { expect, test } from '../../support/web/fixtures.js';
import { getQueueRows } from '../../support/web/locators.js';
import {
  ARTS,
  createBuildings,
  createChat,
  createFlaggedWalk,
  createHelpRequest,
  createTip,
  LIBRARY,
} from '../../support/web/queueRecords.js';

test('the queue is ordered by urgency and then by age', async ({ page, server, openConsole }) => {
  await openConsole();

  await createTip(server, { description: 'The older tip' });
  await createTip(server, { description: 'The newer tip' });
  await createChat(server);
  await createFlaggedWalk(server);
  await createHelpRequest(server, { name: 'Older' });
  await createHelpRequest(server, { name: 'Newer' });
  await createHelpRequest(server, { isHurt: true });

  await expect(getQueueRows(page)).toHaveText([
    /Hurt/,
    /Older/,
    /Newer/,
    /Flagged walk/,
    /Chat/,
    /older tip/,
    /newer tip/,
  ]);
});

test('the sidebar counts what is waiting', async ({ page, server, openConsole }) => {
  await openConsole('/alerts');

  await Promise.all([createTip(server), createChat(server), createHelpRequest(server)]);

  for (const name of ['Dashboard 3', 'Tips 1', 'Chats 1']) {
    await expect(page.getByRole('link', { name })).toBeVisible();
  }
});

test('an incoming emergency is listed before an older advisory', async ({
  page,
  server,
  openConsole,
}) => {
  const sendCapMessage = await createCapSender(server);
  await sendCapMessage({ identifier: 'Advisory', severity: 'Minor', headline: 'Frost advisory' });
  await sendCapMessage();

  await openConsole();

  await expect(getQueueRows(page)).toHaveText([/Tornado warning/, /Frost advisory/]);
});

test('an unacknowledged walk is listed before an older, acknowledged one', async ({
  page,
  server,
  openConsole,
}) => {
  const { id } = await createFlaggedWalk(server);
  await server.admin.post(`/staff/walks/${id}/acknowledge`);
  await createFlaggedWalk(server);

  await openConsole();

  await expect(getQueueRows(page).nth(1)).toContainText('has it');
});

test('one click shows a flagged walk on the Dashboard’s map', async ({
  page,
  server,
  openConsole,
}) => {
  await createFlaggedWalk(server);
  await openConsole();

  await page.getByText('Show on map').click();

  await expect(page.locator('.position-dot')).toBeInViewport();
});

test('a request with no position opens on its own campus’s map', async ({
  page,
  server,
  openConsole,
}) => {
  await createHelpRequest(server, LIBRARY);
  await createHelpRequest(server, { lat: 38.46, lng: -121.42 });
  await postHelpRequest(await server.registerDevice({ campusId: 'south' }));
  await openConsole();

  await getQueueRows(page).filter({ hasText: 'No location' }).click();

  await expect(page.getByRole('button', { name: 'Help request: At South' })).toBeInViewport();
});

test('a moving request is updated from its event, without a fetch', async ({
  page,
  server,
  openConsole,
}) => {
  await createBuildings(server);
  const { id, device } = await createHelpRequest(server, { ...ARTS, accuracyM: 10 });
  await openConsole();
  await expect(getQueueRows(page)).toHaveText([/Near Arts/]);
  await page.route('**/staff/help-requests', (route) => route.abort());

  await device.post(`/device/help-requests/${id}/points`, { points: [createPoint(LIBRARY)] });

  await expect(getQueueRows(page)).toHaveText([/Near Library/]);
});

test('a request whose frame was lost is found by the next poll', async ({
  page,
  server,
  openConsole,
}) => {
  await page.clock.install();
  // This socket opens but delivers no frame.
  await page.routeWebSocket(/\/ws/, () => {});
  await openConsole();
  await page.waitForLoadState('networkidle');
  await createHelpRequest(server);

  await page.clock.runFor(20_000);

  await expect(page).toHaveTitle(/^ALARM: 1 help request/);
});

test('a slow fetch does not overwrite a newer event', async ({ page, server, openConsole }) => {
  // Without its timeout, the first fetch stays in flight for as long as the test holds it.
  await page.addInitScript(() => (AbortSignal.timeout = () => new AbortController().signal));
  const heldRoutes = [];
  await page.route('**/staff/help-requests', (route) => heldRoutes.push(route));
  await openConsole();
  await createHelpRequest(server, { name: 'Streamed' });
  await expect(getQueueRows(page)).toHaveText([/Streamed/]);
  const [record] = (await server.admin.get('/staff/help-requests')).body;

  await heldRoutes[0].fulfill({
    json: [{ ...record, id: randomUUID(), name: 'Fetched', isHurt: true }],
  });

  await expect(getQueueRows(page)).toHaveText([/Fetched/, /Streamed/]);
});

test('a request’s event alarms although the queue has never loaded', async ({
  page,
  server,
  openConsole,
}) => {
  await page.route('**/staff/help-requests', (route) => route.abort());
  await openConsole();

  await createHelpRequest(server);

  await expect(page).toHaveTitle(/^ALARM: 1 help request/);
});

test('the map requests no tile before it has the campuses', async ({ page, openConsole }) => {
  await page.route('/campuses', () => {});

  await openConsole();
  await page.getByRole('button', { name: 'Zoom in' }).waitFor();

  await expect(page.locator('.leaflet-tile')).toHaveCount(0);
});
