import { MINUTE_MS, SECOND_MS } from '@quadlight/common/time.js';
import { WATCHER_PROMPT_DELAY_MS } from '@quadlight/common/walks.js';

import { expect, getEmergencyPrompt, test } from './fixtures.js';
import { createPoint, postWalkPoints } from '../../support/records.js';
import { removeApisMissingInSafari } from '../../support/web/safari.js';

test.describe('with only the APIs of Safari on iOS 15', () => {
  test.beforeEach(({ page }) => removeApisMissingInSafari(page));

  test('the newer APIs are undefined', async ({ page, openInvitation }) => {
    await openInvitation();

    const types = await page.evaluate(() => [
      typeof AbortSignal.timeout,
      typeof [].at,
      typeof structuredClone,
    ]);

    expect(types).toEqual(['undefined', 'undefined', 'undefined']);
  });

  test('an invitation can be accepted', async ({ page, openInvitation }) => {
    await openInvitation();

    await page.getByRole('button', { name: 'Accept' }).click();

    await expect(page.getByRole('heading')).toHaveText('You accepted');
  });

  test('an answer without a response times out', async ({ page, openInvitation }) => {
    await page.clock.install();
    await openInvitation();
    await page.route('**/accept', () => {});
    await page.getByRole('button', { name: 'Accept' }).click();

    await page.clock.fastForward(15 * SECOND_MS);

    await expect(page.getByRole('alert')).toBeVisible();
  });

  test('a new point shows', async ({ page, device, openActiveWalk }) => {
    const walk = await openActiveWalk([createPoint({ ageMs: MINUTE_MS })]);

    await postWalkPoints(device, walk, [createPoint({ northM: 20 })]);

    await expect(page.getByRole('definition').last()).toHaveText(/Just now|s ago/);
    await expect(page.locator('.position-dot')).toBeInViewport();
  });

  test('lost updates sound the alarm', async ({ page, server, alarms, openActiveWalk }) => {
    await openActiveWalk();
    await server.advanceClock(WATCHER_PROMPT_DELAY_MS);
    await page.reload();

    // Any click enables sound.
    await getEmergencyPrompt(page).click();

    await expect.poll(alarms.isSounding).toBe(true);
  });
});
