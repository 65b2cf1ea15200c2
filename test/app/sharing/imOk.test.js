import { screen, waitFor } from '@testing-library/react-native';

import { outboxAtom } from '../../../src/state/outbox/atoms.js';
import { sendImOk } from '../../../src/state/sharing/actions.js';
import { createPhone, loadStore } from '../../support/app/phone.js';
import {
  fillField,
  pressButton,
  pressControl,
  restartApp,
  expectEmptyOutbox,
} from '../../support/app/renderApp.js';
import {
  composeText,
  JORDAN,
  listShareEvents,
  openTileAt,
  waitForComposedMessage,
} from '../../support/app/sharing.js';

test('an edited message is followed by the position', async () => {
  const { services } = await openTileAt("I'm OK");
  await screen.findByText('Near Library, North Campus');

  await fillField('Message', 'Safe in the gym');
  await composeText();

  expect((await waitForComposedMessage(services)).body).toMatch(
    /^Safe in the gym\n\nMy location at .*Near Library/s
  );
});

test('an excluded location reaches neither the message nor the server', async () => {
  await openTileAt("I'm OK");

  await pressControl('checkbox', /Include my location/);
  await composeText();

  await waitFor(async () =>
    expect(await listShareEvents()).toMatchObject([{ message: "I'm OK", lat: null, lng: null }])
  );
});

test('without a fix the screen says so, and the message does not wait', async () => {
  const { services } = await openTileAt("I'm OK", null);
  await screen.findByText(/the message won't say where you are/);

  await composeText();

  expect((await waitForComposedMessage(services)).body).toBe("I'm OK");
});

test('offline, the composer opens and the ShareEvent shows as pending', async () => {
  const { services } = await openTileAt("I'm OK");
  services.network.setOnline(false);

  await composeText();
  await pressButton(/Pending/);

  expect(services.composers.composedMessages).toHaveLength(1);
  expect(await screen.findByText(/Only Quadlight's record of these is waiting/)).toBeOnTheScreen();
});

test('a pending ShareEvent is delivered after a restart', async () => {
  const { services } = await openTileAt("I'm OK");
  services.network.setOnline(false);
  await composeText();
  await screen.findByText('Pending');
  const { store } = await restartApp(services);
  await screen.findByRole('button', { name: "I'm OK, 1 pending" });

  services.network.setOnline(true);

  await expectEmptyOutbox(store);
  expect(await listShareEvents()).toMatchObject([{ type: 'imOk', recipient: JORDAN.value }]);
});

test.each([
  ['opened', 1],
  ['cancelled', 0],
  ['unavailable', 0],
])('a composer that is %s records %i ShareEvents', async (outcome, expectedCount) => {
  const services = createPhone();
  const store = await loadStore(services);
  services.composers.outcome = outcome;

  await sendImOk(store, { recipient: JORDAN, message: "I'm OK" });

  expect(store.get(outboxAtom)).toHaveLength(expectedCount);
});

test('a phone with no app for the message says that nothing was sent', async () => {
  const { services } = await openTileAt("I'm OK");
  services.composers.outcome = 'unavailable';

  await composeText();

  expect(await screen.findByText(/Nothing was sent/)).toBeOnTheScreen();
});

test('leaving with an unsent message asks first', async () => {
  await openTileAt("I'm OK");
  await fillField('Message', 'Safe in the gym');

  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});
