import { screen } from '@testing-library/react-native';

import { saveParkingSpot } from '../../../src/state/safetyTimer/actions.js';
import { dismissEndedWalk, endWalk } from '../../../src/state/walks/actions.js';
import {
  suggestedDestinationAtom,
  suggestedWatcherAtom,
} from '../../../src/state/walks/selectors.js';
import { sendPendingEnd } from '../../../src/state/walks/sync.js';
import { pressButton } from '../../support/app/renderApp.js';
import {
  answerInvitation,
  createWalker,
  DESTINATION_DISTANCE_M,
  expectPhase,
  getRoutePosition,
  inviteFriend,
  prepareActiveWalk,
} from '../../support/app/walk.js';
import { openFriendWalk } from '../../support/app/walkScreens.js';

async function completeWalk(app) {
  await prepareActiveWalk(app);
  await endWalk(app.store, 'arrive');
  await sendPendingEnd(app.store);
  await dismissEndedWalk(app.store);
}

test('the last walk repeats with no typing', async () => {
  const app = await openFriendWalk(completeWalk);

  await pressButton('Send invitation');
  await screen.findByText('Waiting for Sam');
  await answerInvitation(app, 'accept');

  expect(await screen.findByText('To Dorm')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Start walk' })).toBeEnabled();
});

test('a repeated walk to the car goes to where it is parked now', async () => {
  const app = await createWalker();
  await saveParkingSpot(app.store, getRoutePosition(DESTINATION_DISTANCE_M));
  await completeWalk(app);

  await saveParkingSpot(app.store, getRoutePosition(-200));

  expect(app.store.get(suggestedDestinationAtom)).toMatchObject(getRoutePosition(-200));
});

test('a friend who has just declined is not offered again', async () => {
  const app = await createWalker();
  await completeWalk(app);
  await inviteFriend(app);

  await answerInvitation(app, 'decline');
  await expectPhase(app.store, 'declined');

  expect(app.store.get(suggestedWatcherAtom)).toBeNull();
});
