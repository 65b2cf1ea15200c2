import { formatCoordinates } from '@quadlight/common/geometry.js';
import { MINUTE_MS } from '@quadlight/common/time.js';
import { INVITATION_TIMEOUT_MS } from '@quadlight/common/walks.js';
import { screen, waitFor } from '@testing-library/react-native';

import { openPage } from '../support/app/browser.js';
import { server } from '../support/app/server.js';
import {
  DESTINATION_DISTANCE_M,
  getRoutePosition,
  inviteFriend,
  prepareActiveWalk,
  walkTo,
} from '../support/app/walk.js';
import { openFriendWalk, sendInvitation } from '../support/app/walkScreens.js';

const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Opens the link of the composed invitation in the watcher's browser. */
async function openInvitationLink({ services }) {
  await waitFor(() => expect(services.composers.composedMessages).toHaveLength(1));
  const [url] = services.composers.composedMessages[0].body.match(/http\S+/);
  return openPage(url, { viewport: PHONE_VIEWPORT });
}

test('check 3: when the watcher accepts, the walker picks a destination', async () => {
  const app = await openFriendWalk();
  await sendInvitation();
  const page = await openInvitationLink(app);
  await screen.findByText('Waiting for Sam');

  await page.getByRole('button', { name: 'Accept' }).click();

  expect(await screen.findByText('Sam accepted. Where to?')).toBeVisible();
});

test('check 4: a move of 20 m updates the watcher’s dot and last-update time', async () => {
  const app = await openFriendWalk(prepareActiveWalk);
  await server.advanceClock(MINUTE_MS);
  const page = await openInvitationLink(app);
  const dot = page.locator('.position-dot');
  const staleAge = page.getByText(/^1 min.* ago$/);
  await staleAge.waitFor();
  const shapeBefore = await dot.getAttribute('d');

  await walkTo(app, 20);

  await page.getByText(formatCoordinates(getRoutePosition(20))).waitFor();
  await staleAge.waitFor({ state: 'detached' });
  await waitFor(async () => expect(await dot.getAttribute('d')).not.toBe(shapeBefore));
});

test('check 5: within 30 m of the destination, walker and watcher see the arrival', async () => {
  const app = await openFriendWalk(prepareActiveWalk);
  const page = await openInvitationLink(app);
  await screen.findByText('Sam is watching');

  await walkTo(app, DESTINATION_DISTANCE_M - 29);

  await page.getByRole('heading', { name: 'Arrived' }).waitFor();
  expect(await screen.findByText("You've arrived")).toBeVisible();
});

test('check 6: an invitation that is unanswered for 30 minutes expires', async () => {
  const app = await openFriendWalk(inviteFriend);

  await server.advanceClock(INVITATION_TIMEOUT_MS);

  const page = await openInvitationLink(app);
  await page.getByText('This walk has ended.').waitFor();
  expect(await screen.findByText('The invitation expired')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Ask another friend' })).toBeVisible();
});
