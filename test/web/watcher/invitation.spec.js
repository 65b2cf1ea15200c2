import { INVITATION_TIMEOUT_MS } from '@quadlight/common/walks.js';

import { expect, test } from './fixtures.js';
import { postWalk } from '../../support/records.js';

async function getWalkState(device) {
  return (await device.get('/device/walks')).body[0].state;
}

test('opening the link does not accept the invitation', async ({
  page,
  device,
  openInvitation,
}) => {
  await openInvitation();

  await expect(page.getByRole('heading')).toHaveText('Maya asked you to watch their walk');
  expect(await getWalkState(device)).toBe('invited');
});

test('Accept accepts the walk', async ({ page, device, openInvitation }) => {
  await openInvitation();

  await page.getByRole('button', { name: 'Accept' }).click();

  await expect(page.getByRole('heading')).toHaveText('You accepted');
  expect(await getWalkState(device)).toBe('accepted');
});

test('Decline declines the walk', async ({ page, device, openInvitation }) => {
  await openInvitation();

  await page.getByRole('button', { name: 'Decline' }).click();

  await expect(page.getByRole('heading')).toHaveText('Invitation declined');
  expect(await getWalkState(device)).toBe('declined');
});

test('an answer that fails says so and can be given again', async ({ page, openInvitation }) => {
  await openInvitation();
  await page.route('**/accept', (route) => route.abort(), { times: 1 });

  await page.getByRole('button', { name: 'Accept' }).click();
  await expect(page.getByRole('alert')).toHaveText('Your answer was not confirmed');
  await page.getByRole('button', { name: 'Accept' }).click();

  await expect(page.getByRole('heading')).toHaveText('You accepted');
});

test('the map appears when the walker starts', async ({ page, device, openInvitation }) => {
  const walk = await openInvitation();
  await device.post(`/walks/${walk.token}/accept`);

  await device.post(`/device/walks/${walk.id}/start`, {
    destLat: 38.652,
    destLng: -121.35,
    destLabel: 'Gym',
  });

  await expect(page.getByRole('heading')).toHaveText('Maya is walking to Gym');
  await expect(page.getByRole('img', { name: 'Destination' })).toBeInViewport();
});

test('a walker without a name is "Your friend"', async ({ page, openInvitation }) => {
  await openInvitation({ walkerName: undefined });

  await expect(page.getByRole('heading')).toContainText('Your friend asked you');
});

test('markup in the walker’s name stays text', async ({ page, openInvitation }) => {
  await openInvitation({ walkerName: '<b>Maya</b>' });

  await expect(page.getByRole('heading')).toContainText('<b>Maya</b>');
});

test('an invitation unanswered for 30 minutes has ended', async ({
  page,
  server,
  openInvitation,
}) => {
  await openInvitation();

  await server.advanceClock(INVITATION_TIMEOUT_MS);

  await expect(page.getByRole('heading')).toHaveText('This walk has ended.');
});

test('an unknown token says that the link does not work', async ({ page }) => {
  await page.goto('/w/truncated');

  await expect(page.getByRole('heading')).toHaveText('This link doesn’t work');
});

test('a first request that fails is retried without the watcher’s help', async ({
  page,
  device,
}) => {
  await page.route('**/walks/*', (route) => route.abort());
  await page.goto((await postWalk(device)).body.url);
  await expect(page.getByRole('heading')).toHaveText('Can’t open the walk');

  await page.unrouteAll();

  await expect(page.getByRole('button', { name: 'Accept' })).toBeVisible();
});
