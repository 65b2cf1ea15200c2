import { prepareApp } from '../../../src/state/lifecycle.js';
import { walkAtom } from '../../../src/state/walks/atoms.js';
import {
  createWalker,
  inviteFriend,
  launchInBackground,
  listServerPath,
  listServerStates,
  prepareAcceptedWalk,
  RECIPIENT,
  startRoute,
  expectPhase,
  walkTo,
} from '../../support/app/walk.js';

let app;

// This store has no socket, so it receives the server's state only in HTTP responses.
beforeEach(async () => {
  const { services } = await createWalker();
  app = { services, store: launchInBackground(services) };
  await prepareApp(app.store);
});

async function loseInvitationResponse() {
  app.services.httpClient.dropNextResponse('POST /walks');
  await expect(inviteFriend(app)).rejects.toMatchObject({ code: 'network' });
}

test('inviting again after a lost response opens the composer for the same walk', async () => {
  await loseInvitationResponse();

  await inviteFriend(app);

  expect(await listServerStates()).toEqual(['invited']);
  expect(app.services.composers.composedMessages).toMatchObject([
    { body: expect.stringContaining(app.store.get(walkAtom).url) },
  ]);
});

test('another friend does not get the link of an invitation whose response was lost', async () => {
  await loseInvitationResponse();

  await inviteFriend(app, { ...RECIPIENT, name: 'Kim', value: '(916) 555-0199' });

  expect(app.store.get(walkAtom).watcherName).toBe('Sam');
  expect(app.services.composers.composedMessages).toEqual([]);
});

test('a start whose response was lost is still tracked', async () => {
  await prepareAcceptedWalk(app);
  app.services.httpClient.dropNextResponse(
    `POST /device/walks/${app.store.get(walkAtom).id}/start`
  );
  await expect(startRoute(app)).rejects.toMatchObject({ code: 'network' });

  await expectPhase(app.store, 'active');
  await walkTo(app, 20);

  expect(await listServerPath()).toEqual([20]);
});

test('a start that never reached the server leaves the tracker off', async () => {
  await prepareAcceptedWalk(app);
  app.services.network.setOnline(false);

  await expect(startRoute(app)).rejects.toMatchObject({ code: 'network' });

  expect(app.services.locationTracker.isStarted()).toBe(false);
});
