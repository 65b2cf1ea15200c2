import { MINUTE_MS } from '@quadlight/common/time.js';
import { screen, waitFor } from '@testing-library/react-native';

import { NORTH_CAMPUS } from '../../support/app/campusMap.js';
import { fillField, pressButton } from '../../support/app/renderApp.js';
import {
  composeText,
  denyLocation,
  JORDAN,
  listShareEvents,
  openTileAt,
  waitForComposedMessage,
} from '../../support/app/sharing.js';

function openShareLocation(position, preparePhone) {
  return openTileAt('Share Location', position, preparePhone);
}

test('a text holds the position in words and the map link', async () => {
  const { services } = await openShareLocation();

  await pressButton('Send by text');
  await composeText();

  expect(await waitForComposedMessage(services)).toEqual({
    channel: 'sms',
    recipient: JORDAN.value,
    body: expect.stringMatching(/Near Library, North Campus.*\/location#8m,38.65000,-121.35000$/s),
  });
});

test('an email has a subject', async () => {
  const { services } = await openShareLocation();

  await pressButton('Email');
  await fillField('Email address', 'jordan@example.com');
  await pressButton('Open email');

  expect(await waitForComposedMessage(services)).toMatchObject({
    channel: 'email',
    recipient: 'jordan@example.com',
    subject: 'My location',
  });
});

test('a system share is recorded with its position and no recipient', async () => {
  const { services } = await openShareLocation();

  await pressButton('Another app');

  const { body } = await waitForComposedMessage(services);
  await waitFor(async () =>
    expect(await listShareEvents()).toEqual([
      { type: 'shareMap', recipient: '', message: body, lat: 38.65, lng: -121.35 },
    ])
  );
});

test('low accuracy shows on the screen and in the message', async () => {
  const { services } = await openShareLocation({ ...NORTH_CAMPUS, accuracyM: 140 });
  expect(await screen.findByText(/Low accuracy/)).toBeOnTheScreen();

  await pressButton('Another app');

  expect((await waitForComposedMessage(services)).body).toContain('Low accuracy');
});

test('a coarse last known fix is previewed as a circle, not as a pin', async () => {
  const oldPosition = { ...NORTH_CAMPUS, accuracyM: 2000, recordedAt: Date.now() - 9 * MINUTE_MS };
  const { services } = await openShareLocation(oldPosition, ({ location }) =>
    location.setSignal(false)
  );

  await screen.findByText('Last known, 9 min ago');

  expect(services.map.getShownProps()).toMatchObject({
    markers: [],
    position: { accuracyM: 2000 },
  });
});

test('a fix that times out offers the last known one with its age', async () => {
  const oldPosition = { ...NORTH_CAMPUS, recordedAt: Date.now() - 130 * MINUTE_MS };
  const { services } = await openShareLocation(oldPosition, ({ location }) =>
    location.setSignal(false)
  );
  expect(await screen.findByText('Last known, 2 hr ago')).toBeOnTheScreen();

  await pressButton('Another app');

  expect((await waitForComposedMessage(services)).body).toMatch(/last known.*2 hr ago/);
});

test('with no fix at all there is nothing to send', async () => {
  await openShareLocation(null);

  expect(await screen.findByText("Can't find your location")).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send by text' })).toBeNull();
});

test('denied location links to the system settings', async () => {
  const { services } = await openShareLocation(NORTH_CAMPUS, denyLocation);

  await pressButton('Open settings');

  expect(services.permissions.settingsOpenCount).toBe(1);
});

test('returning from the system settings with location on shows the position', async () => {
  const { services } = await openShareLocation(NORTH_CAMPUS, denyLocation);
  await screen.findByText('Location is off');

  services.appState.setForeground(false);
  services.permissions.setPermission('location', 'granted');
  services.appState.setForeground(true);

  expect(await screen.findByText('Near Library, North Campus')).toBeOnTheScreen();
});

test('closing the recipient sheet keeps what was typed', async () => {
  await openShareLocation();
  await pressButton('Send by text');
  await fillField('Phone number', '916');

  await pressButton('Close');
  await pressButton('Send by text');

  expect(await screen.findByDisplayValue('916')).toBeOnTheScreen();
});
