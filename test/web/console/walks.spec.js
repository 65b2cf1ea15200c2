import { formatCoordinates } from '@quadlight/common/geometry.js';
import { HOUR_MS, MINUTE_MS } from '@quadlight/common/time.js';

import {
  createActiveWalk,
  createPoint,
  NORTH_CAMPUS,
  postWalk,
  postWalkPoints,
} from '../../support/records.js';
import { expect, test } from '../../support/web/fixtures.js';
import { getButton, getField, getRows } from '../../support/web/locators.js';
import { createFlaggedWalk } from '../../support/web/queueRecords.js';
import { setVisibility } from '../../support/web/visibility.js';

async function countViews(server) {
  const { body: entries } = await server.admin.get('/staff/audit-entries');
  return entries.filter(({ action }) => action === 'walk.view').length;
}

async function openFlaggedWalk(page) {
  await page.getByRole('link', { name: 'Flagged walk' }).click();
  await page.getByText('Maya').waitFor();
}

test.beforeEach(({ openConsole }) => openConsole('/walks'));

test('a walk that is not flagged is listed without a name and does not open', async ({
  page,
  server,
}) => {
  await createActiveWalk(await server.registerDevice());

  await expect(getRows(page, 'Walks')).toHaveText([/^WalkingNorth Campus/]);
  await expect(getRows(page, 'Walks').getByRole('link')).toHaveCount(0);
});

test('flagged walks are listed first', async ({ page, server }) => {
  await createFlaggedWalk(server);
  await postWalk(await server.registerDevice());

  await expect(getRows(page, 'Walks')).toHaveText([
    /Phone stopped reporting/,
    /Waiting for a friend/,
  ]);
});

test('a flagged walk shows its position', async ({ page, server }) => {
  await createFlaggedWalk(server);

  await openFlaggedWalk(page);

  await expect(page.getByText(formatCoordinates(NORTH_CAMPUS))).toBeVisible();
});

test('a flagged walk links to the friend’s number', async ({ page, server }) => {
  await createFlaggedWalk(server);

  await openFlaggedWalk(page);

  await expect(page.getByRole('link', { name: '555-555-0142' })).toHaveAttribute(
    'href',
    'tel:5555550142'
  );
});

test('one opening is one audited view, whatever changes meanwhile', async ({ page, server }) => {
  await createFlaggedWalk(server);
  await openFlaggedWalk(page);

  await setVisibility(page, 'visible');
  await getButton(page, 'Acknowledge').click();
  await getButton(page, 'Acknowledged').waitFor();
  await server.advanceClock(HOUR_MS);

  await expect(getRows(page, 'Walks')).toHaveText([/Contact lost/]);
  expect(await countViews(server)).toBe(1);
});

test('an overdue walker’s newer position is fetched on request', async ({ page, server }) => {
  const walk = await createFlaggedWalk(server);
  await server.advanceClock(30 * MINUTE_MS);
  await openFlaggedWalk(page);
  const point = createPoint({ northM: 100 });
  await postWalkPoints(walk.device, walk, [point]);

  await getButton(page, 'Show it').click();

  await expect(page.getByText(formatCoordinates(point))).toBeVisible();
});

test('the walker’s details disappear when the flag clears', async ({ page, server }) => {
  const walk = await createFlaggedWalk(server);
  await openFlaggedWalk(page);

  await postWalkPoints(walk.device, walk, [createPoint({ northM: 50 })]);

  await expect(page.getByText('This walk is no longer flagged')).toBeVisible();
  await expect(page.getByText('Maya')).toBeHidden();
});

test('a half-typed note outlives the flag, and is saved', async ({ page, server }) => {
  const walk = await createFlaggedWalk(server);
  await openFlaggedWalk(page);
  await getButton(page, 'Close with a note').click();
  await getField(page, 'What happened?').fill('Called her friend.');

  await postWalkPoints(walk.device, walk, [createPoint({ northM: 50 })]);
  await expect(page.getByRole('dialog')).toContainText('The phone started reporting again.');
  await getButton(page, 'Save note').click();

  await expect(page.getByRole('listitem').filter({ hasText: 'Note by' })).toContainText(
    'Called her friend.'
  );
});

test('an expired walk stays listed until it is closed with a note', async ({ page, server }) => {
  await createFlaggedWalk(server);
  await server.advanceClock(HOUR_MS);
  await openFlaggedWalk(page);

  await getButton(page, 'Close with a note').click();
  await getField(page, 'What happened?').fill('Her battery died.');
  await getButton(page, 'Close walk').click();

  await expect(page.getByText('Nobody is on a Friend Walk')).toBeVisible();
});

test('a walk that is cancelled while flagged stays listed', async ({ page, server }) => {
  const { id, device } = await createFlaggedWalk(server);

  await device.post(`/device/walks/${id}/cancel`);

  await expect(getRows(page, 'Walks')).toHaveText([/Cancelled on the phone/]);
});
