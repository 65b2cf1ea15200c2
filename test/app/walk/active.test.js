import { HOUR_MS, MINUTE_MS } from '@quadlight/common/time.js';
import { screen, waitFor } from '@testing-library/react-native';

import { walkAtom } from '../../../src/state/walks/atoms.js';
import { nodeRequire } from '../../support/app/nodeRequire.js';
import { setWindow } from '../../support/app/phone.js';
import { listUnnamedControls } from '../../support/app/queries.js';
import { pressButton, restartApp } from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';
import {
  listServerPath,
  listServerStates,
  prepareActiveWalk,
  shiftPhoneClock,
  walkTo,
} from '../../support/app/walk.js';
import { openFriendWalk, pressWalkTile } from '../../support/app/walkScreens.js';

let app;

beforeEach(async () => {
  app = await openFriendWalk(prepareActiveWalk);
});

async function connectWatcher() {
  const WebSocket = nodeRequire('ws');
  const socket = new WebSocket(`${server.url}/ws?walkToken=${app.store.get(walkAtom).token}`);
  await screen.findByText('Sam is watching');
  return socket;
}

test('the distance and the estimate follow the walker', async () => {
  await walkTo(app, 262, { durationMs: MINUTE_MS });

  expect(await screen.findByLabelText('420 ft to go')).toBeVisible();
  expect(screen.getByLabelText('2 min until you arrive')).toBeVisible();
});

test('the elapsed time is right on a wrong phone clock', async () => {
  shiftPhoneClock(HOUR_MS);

  await walkTo(app, 100, { durationMs: 3 * MINUTE_MS });

  expect(await screen.findByLabelText(/^3:\d\d walked$/)).toBeVisible();
});

test('a location update re-renders only what shows it', async () => {
  const staticTexts = ['Friend Walk', "Sam isn't watching right now", 'To Dorm', "I've arrived"];
  // Each render of a Text gives its host element a new style array.
  const listStyles = () =>
    [...staticTexts, 'to go'].map((text) => screen.getByText(text).props.style);
  await screen.findByText("Sam isn't watching right now");
  await screen.findByLabelText('0.2 mi to go');
  const stylesBefore = listStyles();

  await walkTo(app, 262, { durationMs: MINUTE_MS });
  await screen.findByLabelText('420 ft to go');

  const renderFlags = listStyles().map((style, index) => style !== stylesBefore[index]);
  expect(renderFlags).toEqual([false, false, false, false, true]);
});

test('the walker sees the watcher leave', async () => {
  const socket = await connectWatcher();

  socket.close();

  expect(await screen.findByText("Sam isn't watching right now")).toBeVisible();
});

test('a disconnected phone does not claim that anyone is watching', async () => {
  await connectWatcher();

  await server.setReachable(false);

  expect(await screen.findByText("Can't tell if Sam is watching")).toBeVisible();
});

test('Call Police opens the dialer after its countdown', async () => {
  await pressButton('Call Police');

  await waitFor(() => expect(app.services.dialer.dialedNumbers).toHaveLength(1));
});

test(`"I've arrived" far from the destination asks first`, async () => {
  await pressButton("I've arrived");
  expect(screen.getByText(/You seem to be 0.2 mi from your destination/)).toBeVisible();
  await pressButton('Keep it going');

  expect(await listServerStates()).toEqual(['active']);
});

test(`"I've arrived" near the destination ends the walk at once`, async () => {
  await walkTo(app, 330, { durationMs: 4 * MINUTE_MS });
  await screen.findByText('200 ft');

  await pressButton("I've arrived");

  expect(await screen.findByText(/now says you arrived/)).toBeVisible();
});

test('after a confirmed arrival the next visit starts a new walk', async () => {
  await pressButton("I've arrived");
  await pressButton("Yes, I've arrived");
  await screen.findByText(/now says you arrived/);

  await pressButton('Done');
  await pressWalkTile();

  expect(await screen.findByRole('button', { name: 'Send invitation' })).toBeVisible();
  expect(await listServerStates()).toEqual(['arrived']);
});

test('an offline arrival says that the friend does not know, and offers a text', async () => {
  app.services.network.setOnline(false);

  await pressButton("I've arrived");
  await pressButton("Yes, I've arrived");
  await pressButton("Tell Sam you're OK");

  expect(screen.getByText("Sam doesn't know your walk ended")).toBeVisible();
  expect(app.services.composers.composedMessages.at(-1).body).toMatch(/my walk is over/);
});

test('after a kill, Home leads back to the walk, which is still tracked', async () => {
  await restartApp(app.services);

  await pressButton(/Friend Walk in progress/);
  await walkTo(app, 20);

  expect(await screen.findByText('To Dorm')).toBeVisible();
  expect(await listServerPath()).toEqual([0, 20]);
});

test('at 200% text on a narrow phone, the actions remain and every control is named', async () => {
  setWindow({ width: 320, fontScale: 2 });

  await screen.findByRole('button', { name: 'Send for help' });

  expect(
    screen.getAllByRole('button', { name: /^(I've arrived|Cancel|Call Police)$/ })
  ).toHaveLength(3);
  expect(listUnnamedControls()).toEqual([]);
});
