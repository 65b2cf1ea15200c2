import { ALERT_BODY_MAX_LENGTH } from '@quadlight/common/limits.js';
import { SECOND_MS } from '@quadlight/common/time.js';

import { postAlert, postFollowUp } from '../../support/records.js';
import { expectAccessible } from '../../support/web/accessibility.js';
import { expect, test } from '../../support/web/fixtures.js';

const LOCKDOWN = {
  title: 'Lockdown at Library',
  body: '1. Get away if you can.\n2. Call 555-555-0111.',
  translations: { es: { title: 'Cierre en Library', body: '1. Aléjate si puedes.' } },
};

function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

/** Opens `path` with a clock that the test can advance, and waits for the first refresh. */
async function openPage(page, path) {
  await page.clock.install();
  const refresh = page.waitForEvent(
    'requestfinished',
    (request) => request.resourceType() === 'fetch'
  );
  await page.goto(path);
  await refresh;
}

test('the status page is accessible with an alert of every kind', async ({ page, server }) => {
  const { dispatcher, admin } = server;
  await admin.patch('/staff/district', { appStoreUrl: 'https://apps.example.com/app' });
  await postFollowUp(dispatcher, (await postAlert(dispatcher, LOCKDOWN)).body.id);
  await postFollowUp(dispatcher, (await postAlert(dispatcher)).body.id, { kind: 'cancel' });
  await postAlert(dispatcher, { ...LOCKDOWN, severity: 'warning' });
  await postAlert(dispatcher, { ...LOCKDOWN, mode: 'drill' });

  await page.goto('/');

  await expectAccessible(getHeading(page, 'Gas leak update'));
});

test('the status page is accessible without alerts', async ({ page }) => {
  await page.goto('/?campus=north&lang=es');

  await expectAccessible(getHeading(page, 'No hay alertas activas'));
});

test('the status page shows a new alert and keeps an opened translation open', async ({
  page,
  server,
}) => {
  await postAlert(server.dispatcher, LOCKDOWN);
  await openPage(page, '/');
  await page.getByText('Leer en español').click();

  await postAlert(server.dispatcher);
  await page.clock.fastForward(10 * SECOND_MS);

  await expect(getHeading(page, 'Gas leak in Science')).toBeVisible();
  await expect(page.getByText('Aléjate si puedes.')).toBeVisible();
});

test('an offline status page withdraws "No active alerts"', async ({ page, context }) => {
  await openPage(page, '/');

  await context.setOffline(true);

  await expect(page.getByText('This may be out of date')).toBeVisible();
  await expect(page.getByText('No active alerts')).toHaveCount(0);
});

test('the display becomes the emergency, and then the all-clear', async ({ page, server }) => {
  await openPage(page, '/display?campus=north');
  await expect(page.getByText('No active alerts')).toBeVisible();

  const { body: alert } = await postAlert(server.dispatcher, LOCKDOWN);
  await page.clock.fastForward(2 * SECOND_MS);
  await expectAccessible(getHeading(page, 'Lockdown at Library'));

  await postFollowUp(server.dispatcher, alert.id, { kind: 'allClear', title: 'It is over' });
  await page.clock.fastForward(2 * SECOND_MS);
  await expect(getHeading(page, 'It is over')).toBeVisible();
});

test('the longest alert fits on the display', async ({ page, server }) => {
  const body = `${'Stay inside. '.repeat(200)}\n\nThe end.`.slice(-ALERT_BODY_MAX_LENGTH);
  await postAlert(server.dispatcher, { ...LOCKDOWN, body });

  await page.goto('/display');

  await expect(page.getByText('The end.')).toBeInViewport({ ratio: 1 });
});

test('a display whose requests hang withdraws "No active alerts"', async ({ page }) => {
  await page.clock.install();
  await page.route(
    '/display',
    (route) => route.request().isNavigationRequest() && route.continue()
  );
  await page.goto('/display');

  await page.clock.fastForward(3 * SECOND_MS);

  await expect(getHeading(page, 'This screen has lost contact')).toBeVisible();
  await expect(page.getByText('No active alerts')).toHaveCount(0);
});

test('a display keeps the emergency while it has no contact, and recovers', async ({
  page,
  context,
  server,
}) => {
  await postAlert(server.dispatcher, LOCKDOWN);
  await openPage(page, '/display');

  await context.setOffline(true);
  await expect(getHeading(page, 'This screen has lost contact')).toBeVisible();
  await expect(getHeading(page, 'Lockdown at Library')).toBeVisible();

  await context.setOffline(false);
  await expect(getHeading(page, 'This screen has lost contact')).toBeHidden();
});

test('an admin sets a store link and prints a poster that offers the app', async ({
  page,
  server,
  openConsole,
}) => {
  await openConsole('/public-pages', server.admin);

  await page.getByLabel('App Store link').fill('https://apps.example.com/app');
  await page.getByRole('button', { name: 'Save' }).click();
  await expectAccessible(page.getByText('Get the campus safety app'));
  await page.emulateMedia({ media: 'print' });

  await expect(page.getByRole('img', { name: `QR code for ${server.url}/` })).toBeVisible();
  await expect(page.getByLabel('App Store link')).toBeHidden();
});
