import { INVITATION_TIMEOUT_MS } from '@quadlight/common/walks.js';
import { screen, waitFor } from '@testing-library/react-native';

import { walkAtom } from '../../../src/state/walks/atoms.js';
import { renderMappedApp, SOUTH_CAMPUS } from '../../support/app/campusMap.js';
import { pressButton } from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';
import {
  answerInvitation,
  createWalker,
  inviteFriend,
  listServerStates,
  shiftPhoneClock,
} from '../../support/app/walk.js';
import {
  fillInvitation,
  openFriendWalk,
  pressWalkTile,
  sendInvitation,
  setLocationPermission,
} from '../../support/app/walkScreens.js';

test('an invitation opens the SMS composer with the walker’s name and the link', async () => {
  const { services, store } = await openFriendWalk();

  await sendInvitation();

  await waitFor(() => expect(services.composers.composedMessages).toHaveLength(1));
  expect(services.composers.composedMessages[0]).toEqual({
    channel: 'sms',
    recipient: '916 555 0142',
    body: expect.stringMatching(`^It's Alex.* ${store.get(walkAtom).url}$`),
  });
});

test('an invalid number creates no walk', async () => {
  await openFriendWalk();

  await sendInvitation({ phone: 'call me' });

  expect(await screen.findByText('Check the phone number or email address.')).toBeVisible();
  expect(await listServerStates()).toEqual([]);
});

test('an invitation that fails offline says so and keeps the form', async () => {
  await openFriendWalk(({ services }) => services.network.setOnline(false));

  await sendInvitation();

  expect(await screen.findByRole('alert')).toHaveTextContent(/Can't connect/);
  expect(screen.getByLabelText("Friend's name")).toHaveDisplayValue('Sam');
});

test('leaving the form asks before discarding what was typed', async () => {
  await openFriendWalk();
  await fillInvitation();

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Phone number')).toHaveDisplayValue('916 555 0142');
});

test('a denied location is explained and links to the settings', async () => {
  const { services } = await openFriendWalk((app) => setLocationPermission(app, 'denied'));

  await pressButton('Open settings');

  expect(screen.getByText(/Friend Walk needs your location/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send invitation' })).toBeDisabled();
  expect(services.permissions.settingsOpenCount).toBe(1);
});

test('an approximate location is warned of before inviting', async () => {
  await openFriendWalk((app) => setLocationPermission(app, 'granted', { isApproximate: true }));

  expect(await screen.findByText('Approximate location only')).toBeVisible();
});

test('Resend opens the same mail again', async () => {
  const recipient = { name: 'Sam', channel: 'email', value: 'sam@example.com' };
  const { services } = await openFriendWalk((app) => inviteFriend(app, recipient));

  await pressButton('Resend link');

  const [firstMail, secondMail] = services.composers.composedMessages;
  expect(firstMail).toMatchObject({ channel: 'email', recipient: 'sam@example.com' });
  expect(secondMail).toEqual(firstMail);
});

test('Copy puts the link on the clipboard', async () => {
  const { services, store } = await openFriendWalk(inviteFriend);

  await pressButton('Copy link');

  expect(services.clipboard.copiedTexts).toEqual([store.get(walkAtom).url]);
});

test('the walker can cancel while waiting', async () => {
  await openFriendWalk(inviteFriend);

  await pressButton('Cancel walk');
  await pressButton('Yes, cancel');

  expect(await screen.findByText('Walk cancelled')).toBeVisible();
  await waitFor(async () => expect(await listServerStates()).toEqual(['cancelled']));
});

test('a declined invitation offers another friend, with the first name remembered', async () => {
  const app = await openFriendWalk();
  await sendInvitation();
  await screen.findByText('Waiting for Sam');

  await answerInvitation(app, 'decline');
  await screen.findByText('Sam declined');
  await pressButton('Ask another friend');

  expect(await screen.findByLabelText('Your first name')).toHaveDisplayValue('Alex');
  expect(screen.getByLabelText("Friend's name")).toHaveDisplayValue('');
});

test('a Spanish phone writes the invitation in Spanish', async () => {
  const app = await createWalker();
  app.services.locale.setLanguageTags(['es-US']);
  app.services.appState.setForeground(true);

  await inviteFriend(app);

  expect(app.services.composers.composedMessages[0].body).toMatch(/^Soy Alex\./);
});

test('offline, an invitation expires after 30 minutes', async () => {
  const { services } = await openFriendWalk(inviteFriend);
  services.network.setOnline(false);

  shiftPhoneClock(INVITATION_TIMEOUT_MS);

  await screen.findByText('The invitation expired');
  expect(screen.queryByText(/expires in/)).toBeNull();
});

test('an invitation belongs to the campus that the phone is on', async () => {
  const { services } = await renderMappedApp();
  await services.movePhone(SOUTH_CAMPUS);
  await pressWalkTile();

  await sendInvitation();

  await waitFor(async () =>
    expect(await server.queryRows('SELECT campus_id FROM walks')).toEqual([{ campusId: 'south' }])
  );
});
