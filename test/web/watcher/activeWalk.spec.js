import { MINUTE_MS, SECOND_MS } from '@quadlight/common/time.js';
import { ACTIVE_WALK_TIMEOUT_MS } from '@quadlight/common/walks.js';

import { expect, test } from './fixtures.js';
import { createPoint, postWalkPoints, WALK_DISTANCE_M } from '../../support/records.js';
import { postMapPoint } from '../../support/web/mapData.js';

test('a new point moves the dot', async ({ page, device, openActiveWalk }) => {
  const walk = await openActiveWalk();
  const getDotTopPx = async () => (await page.locator('.position-dot').boundingBox()).y;
  const initialTopPx = await getDotTopPx();

  await postWalkPoints(device, walk, [createPoint({ northM: 20 })]);

  await expect.poll(getDotTopPx).toBeLessThan(initialTopPx);
});

test('a new point refreshes the time of the last update', async ({
  page,
  device,
  openActiveWalk,
}) => {
  const walk = await openActiveWalk([createPoint({ ageMs: MINUTE_MS })]);
  const lastUpdate = page.getByRole('definition').last();
  await expect(lastUpdate).toHaveText('1 min ago');

  await postWalkPoints(device, walk, [createPoint({ northM: 20 })]);

  await expect(lastUpdate).toHaveText(/Just now|s ago/);
});

test('the page shows the distance and the walking time to the destination', async ({
  page,
  openActiveWalk,
}) => {
  await openActiveWalk([createPoint({ northM: WALK_DISTANCE_M - 128 })]);

  await expect(page.getByRole('definition')).toContainText(['420 ft', '2 min']);
});

test('the position is named after the nearest building', async ({
  page,
  server,
  openActiveWalk,
}) => {
  await postMapPoint(server.admin, { type: 'building', name: 'Library' });

  await openActiveWalk();

  await expect(page.getByText('Near Library, North Campus')).toBeVisible();
});

test('off campus the page keeps the path, a scale and a maps link', async ({
  page,
  openActiveWalk,
}) => {
  await openActiveWalk([
    createPoint({ lat: 38.7, lng: -121.3, ageMs: MINUTE_MS }),
    createPoint({ lat: 38.7005, lng: -121.3005 }),
  ]);

  await expect(page.getByText('Off campus, 4.4 mi from North Campus')).toBeVisible();
  await expect(page.locator('.path-line')).toBeInViewport();
  await expect(page.locator('.leaflet-control-scale')).toBeInViewport();
  await expect(page.getByRole('link', { name: 'Open in maps' })).toHaveAttribute(
    'href',
    /38\.70050,-121\.30050/
  );
});

test('a coarse position says that its accuracy is low', async ({ page, openActiveWalk }) => {
  await openActiveWalk([createPoint({ accuracyM: 250 })]);

  await expect(page.getByText('Low accuracy: it may be off by 820 ft.')).toBeVisible();
});

test('a coarse fix stays out of the path', async ({ page, openActiveWalk }) => {
  await openActiveWalk([
    createPoint({ ageMs: 20_000 }),
    createPoint({ ageMs: 10_000, lng: -121.349, accuracyM: 900 }),
    createPoint({ northM: 26 }),
  ]);

  await expect(page.locator('.path-line')).toHaveAttribute('d', /^M[^L]+L[^L]+$/);
});

test('a walk without a point is not called live', async ({ page, openActiveWalk }) => {
  await openActiveWalk([]);

  await expect(page.getByText('No position has arrived yet')).toBeVisible();
  await expect(page.getByText('Not live')).toBeVisible();
});

test('Recenter brings the walker back after the watcher pans away', async ({
  page,
  openActiveWalk,
}) => {
  await openActiveWalk();
  const dot = page.locator('.position-dot');
  const initialBox = await dot.boundingBox();
  await page.locator('.leaflet-container').press('Shift+ArrowRight');
  await expect(dot).not.toBeInViewport();

  await page.getByRole('button', { name: 'Recenter map' }).click();

  // A press during the pan's animation leaves the map a fraction of a pixel off.
  const getOffsetPx = ({ x, y }) => Math.hypot(x - initialBox.x, y - initialBox.y);
  await expect.poll(() => dot.boundingBox().then(getOffsetPx)).toBeLessThan(2);
});

test('the watcher is told about driving speed', async ({ page, device, openActiveWalk }) => {
  const walk = await openActiveWalk([]);
  const points = [2, 1, 0].map((step) =>
    createPoint({ northM: -200 * step, ageMs: 12 * SECOND_MS * step })
  );

  await postWalkPoints(device, walk, points);

  await expect(page.getByRole('alert')).toHaveText('Maya is moving at driving speed');
});

test('the watcher is told about an overdue walk', async ({
  page,
  server,
  device,
  openActiveWalk,
}) => {
  const walk = await openActiveWalk();

  await server.advanceClock(30 * MINUTE_MS);
  await postWalkPoints(device, walk, [createPoint({ northM: 20 })]);

  await expect(page.getByRole('alert')).toHaveText([
    'Maya is overdue',
    'Flagged for campus dispatch',
  ]);
});

test('the watcher is told that dispatch closed the flag', async ({
  page,
  server,
  openActiveWalk,
}) => {
  const walk = await openActiveWalk();
  await server.advanceClock(5 * MINUTE_MS);

  await server.admin.post(`/staff/walks/${walk.id}/close`, { note: 'Reached by phone.' });

  await expect(page.getByText('Dispatch can no longer see this walk.')).toBeVisible();
});

test('a link with a trailing slash opens the walk', async ({ page, openActiveWalk }) => {
  const walk = await openActiveWalk();

  await page.goto(`${walk.url}/`);

  await expect(page.getByText('Lot B').first()).toBeVisible();
});

test('a point at the destination shows "Arrived"', async ({ page, device, openActiveWalk }) => {
  const walk = await openActiveWalk();

  await postWalkPoints(device, walk, [createPoint({ northM: WALK_DISTANCE_M - 20 })]);

  await expect(page.getByRole('heading')).toHaveText('Arrived');
});

test('"Arrived" survives a reload', async ({ page, device, openActiveWalk }) => {
  const walk = await openActiveWalk();
  await device.post(`/device/walks/${walk.id}/arrive`);

  await page.reload();

  await expect(page.getByRole('heading')).toHaveText('Arrived');
});

test('a cancelled walk says that it was cancelled', async ({ page, device, openActiveWalk }) => {
  const walk = await openActiveWalk();

  await device.post(`/device/walks/${walk.id}/cancel`);

  await expect(page.getByRole('status')).toContainText('It was cancelled on your friend’s phone');
});

test('a walk that expires while active reports lost contact', async ({
  page,
  server,
  openActiveWalk,
}) => {
  await openActiveWalk();

  await server.advanceClock(ACTIVE_WALK_TIMEOUT_MS);

  await expect(page.getByRole('heading')).toHaveText('Contact was lost');
  await expect(page.getByText('Campus police have the last position')).toBeVisible();
  await expect(page.getByRole('link')).toHaveAttribute('href', 'tel:5555550111');
});

test('a friend who stopped watching can return to the map', async ({ page, openActiveWalk }) => {
  await openActiveWalk();
  await page.getByRole('button', { name: 'I can’t watch anymore' }).click();
  await page.getByRole('heading', { name: 'You stopped watching' }).waitFor();

  await page.getByRole('button', { name: 'Watch again' }).click();

  await expect(page.locator('.position-dot')).toBeVisible();
});
