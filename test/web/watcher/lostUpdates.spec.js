import { HOUR_MS } from '@quadlight/common/time.js';
import { NO_SIGNAL_FLAG_DELAY_MS, WATCHER_PROMPT_DELAY_MS } from '@quadlight/common/walks.js';

import { expect, getEmergencyPrompt, test } from './fixtures.js';
import { createActiveWalk, createPoint, postWalkPoints } from '../../support/records.js';

async function advanceBothClocks(page, server, durationMs) {
  await server.advanceClock(durationMs);
  await page.clock.fastForward(durationMs);
}

async function enableSound(page) {
  await page.getByRole('button', { name: 'Turn sound on' }).click();
  await expect(page.getByText('Sound on', { exact: true })).toBeVisible();
}

test.beforeEach(({ page }) => page.clock.install());

test('2 minutes without a point prompt a call, with the number and the coordinates', async ({
  page,
  server,
  openActiveWalk,
}) => {
  await openActiveWalk();

  await advanceBothClocks(page, server, WATCHER_PROMPT_DELAY_MS);

  await expect(getEmergencyPrompt(page)).toBeVisible();
  await expect(
    page.getByRole('link', { name: 'Call campus police (555) 555-0111' })
  ).toBeInViewport();
  await expect(page.getByText('38.65000, -121.35000')).toBeInViewport();
});

test('the prompt sounds an alarm', async ({ page, server, alarms, openActiveWalk }) => {
  await openActiveWalk();
  await enableSound(page);
  expect(await alarms.countTones()).toBe(0);

  await advanceBothClocks(page, server, WATCHER_PROMPT_DELAY_MS);

  await expect.poll(alarms.isSounding).toBe(true);
});

test('a silenced alarm stays silent', async ({ page, server, alarms, openActiveWalk }) => {
  await openActiveWalk();
  await enableSound(page);
  await advanceBothClocks(page, server, WATCHER_PROMPT_DELAY_MS);

  await page.getByRole('button', { name: 'Silence the alarm' }).click();
  await advanceBothClocks(page, server, WATCHER_PROMPT_DELAY_MS);

  expect(await alarms.isSounding()).toBe(false);
});

test('a new point clears the prompt and the flag', async ({
  page,
  server,
  device,
  openActiveWalk,
}) => {
  const walk = await openActiveWalk();
  await advanceBothClocks(page, server, NO_SIGNAL_FLAG_DELAY_MS);
  await expect(page.getByRole('alert')).toHaveText([
    'Their phone stopped reporting',
    'Flagged for campus dispatch',
  ]);

  await postWalkPoints(device, walk, [createPoint({ northM: 20 })]);

  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('the watcher’s own lost connection is not blamed on the walker’s phone', async ({
  page,
  context,
  server,
  openActiveWalk,
}) => {
  await openActiveWalk();
  await enableSound(page);

  await context.setOffline(true);
  await expect(page.getByText('Not live')).toBeVisible();
  await advanceBothClocks(page, server, WATCHER_PROMPT_DELAY_MS);

  await expect(page.getByRole('button', { name: 'Silence the alarm' })).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText(['Your connection dropped']);
});

test('an arrival during a lost connection appears when it returns', async ({
  page,
  context,
  device,
}) => {
  const walk = await createActiveWalk(device);
  await page.routeWebSocket(/\/ws/, (socket) => socket.close());
  await page.goto(walk.url);
  await expect(page.getByRole('heading')).toHaveText('Maya is walking to Lot B');
  await context.setOffline(true);
  await expect(page.getByText('Your connection dropped')).toBeVisible();

  await device.post(`/device/walks/${walk.id}/arrive`);
  await context.setOffline(false);

  await expect(page.getByRole('heading')).toHaveText('Arrived');
});

test('points arrive on a network that blocks sockets', async ({ page, device }) => {
  const walk = await createActiveWalk(device);
  await page.routeWebSocket(/\/ws/, (socket) => socket.close());
  await page.goto(walk.url);
  await expect(page.getByText('No position has arrived yet')).toBeVisible();

  await postWalkPoints(device, walk, [createPoint()]);

  await expect(page.getByText('38.65000, -121.35000')).toBeVisible();
});

test('a page that missed points while suspended catches up instead of prompting', async ({
  page,
  server,
  alarms,
  device,
  openActiveWalk,
}) => {
  await page.routeWebSocket(/\/ws/, (socket) => socket.connectToServer().onMessage(() => {}));
  const walk = await openActiveWalk();
  await enableSound(page);
  await server.advanceClock(WATCHER_PROMPT_DELAY_MS);
  await postWalkPoints(device, walk, [createPoint({ lat: 38.651 })]);

  await page.clock.fastForward(WATCHER_PROMPT_DELAY_MS);

  await expect(page.getByText('38.65100, -121.35000')).toBeVisible();
  expect(await alarms.countTones()).toBe(0);
});

test('a watcher’s clock that is an hour ahead causes no prompt', async ({
  page,
  openActiveWalk,
}) => {
  await page.clock.setSystemTime(Date.now() + HOUR_MS);

  await openActiveWalk();

  await expect(page.getByRole('definition').last()).toHaveText(/Just now|s ago/);
});

test('a watcher’s clock that is an hour behind does not delay the prompt', async ({
  page,
  server,
  openActiveWalk,
}) => {
  await page.clock.setSystemTime(Date.now() - HOUR_MS);
  await openActiveWalk();

  await advanceBothClocks(page, server, WATCHER_PROMPT_DELAY_MS);

  await expect(getEmergencyPrompt(page)).toBeVisible();
});
