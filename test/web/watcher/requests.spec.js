import { gzipSync } from 'node:zlib';

import { expect, test } from './fixtures.js';

const SCRIPT_BUDGET_BYTES = 150_000;

async function recordRequests(page, openActiveWalk) {
  const requests = [];
  page.on('requestfinished', (request) => requests.push(request));
  await openActiveWalk();
  await expect(page.locator('.leaflet-tile-loaded').first()).toBeVisible();
  return [...requests];
}

test('an active walk loads under 150 KB of gzipped JavaScript', async ({
  page,
  openActiveWalk,
}) => {
  const requests = await recordRequests(page, openActiveWalk);

  let sizeBytes = 0;
  for (const request of requests.filter((candidate) => candidate.resourceType() === 'script')) {
    sizeBytes += gzipSync(await (await request.response()).body()).length;
  }

  expect(sizeBytes).toBeGreaterThan(0);
  expect(sizeBytes).toBeLessThan(SCRIPT_BUDGET_BYTES);
});

test('no request has the walk’s link as its referrer', async ({ page, openActiveWalk }) => {
  const requests = await recordRequests(page, openActiveWalk);

  const referrers = await Promise.all(requests.map((request) => request.headerValue('referer')));

  expect(referrers).not.toContain(page.url());
});
