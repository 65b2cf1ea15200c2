import { MINUTE_MS } from '@quadlight/common/time.js';
import { ACTIVE_WALK_TIMEOUT_MS } from '@quadlight/common/walks.js';

import { expect, getEmergencyPrompt, test } from './fixtures.js';
import { expectAccessible } from '../../support/web/accessibility.js';
import { pressByKeyboard } from '../../support/web/interactions.js';
import { getButton } from '../../support/web/locators.js';

test('the invitation is accessible', async ({ page, openInvitation }) => {
  await openInvitation({ walkerName: 'M'.repeat(100) });

  await expectAccessible(page.getByRole('button', { name: 'Accept' }));
});

test('the accepted walk is accessible', async ({ page, openInvitation }) => {
  await openInvitation();

  await getButton(page, 'Accept').click();

  await expectAccessible(page.getByRole('heading', { name: 'You accepted' }));
});

test('the active walk is accessible', async ({ page, openActiveWalk }) => {
  await openActiveWalk();

  await expectAccessible(page.getByText('to go'));
});

test('the prompt and the notices are accessible', async ({ page, server, openActiveWalk }) => {
  await openActiveWalk();
  await page.getByRole('button', { name: 'Turn sound on' }).click();

  await server.advanceClock(30 * MINUTE_MS);

  await expectAccessible(getEmergencyPrompt(page));
});

test('the ended walk is accessible', async ({ page, server, openActiveWalk }) => {
  await openActiveWalk();

  await server.advanceClock(ACTIVE_WALK_TIMEOUT_MS);

  await expectAccessible(page.getByRole('heading', { name: 'Contact was lost' }));
});

test('the invitation is accepted by keyboard alone', async ({ page, openInvitation }) => {
  await openInvitation();

  await pressByKeyboard(getButton(page, 'Accept'));

  await expect(page.getByRole('heading')).toHaveText('You accepted');
});
