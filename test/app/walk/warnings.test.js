import { HOUR_MS, MINUTE_MS } from '@quadlight/common/time.js';
import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';
import {
  answerInvitation,
  listServerStates,
  prepareActiveWalk,
  shiftPhoneClock,
  walkTo,
} from '../../support/app/walk.js';
import { openFriendWalk, setLocationPermission } from '../../support/app/walkScreens.js';

let app;

beforeEach(async () => {
  app = await openFriendWalk(prepareActiveWalk);
});

function expectRemoval(text) {
  return waitFor(() => expect(screen.queryByText(text) === null).toBe(true));
}

test('"Still OK?" appears before the walk is flagged', async () => {
  await walkTo(app, 20, { durationMs: 16 * MINUTE_MS });

  expect(await screen.findByText('Still OK?')).toBeVisible();
  expect(screen.queryByText('Flagged for dispatch')).toBeNull();
});

test('adding time clears the question and the overdue flag', async () => {
  await walkTo(app, 20, { durationMs: 21 * MINUTE_MS });
  await screen.findByText('Flagged for dispatch');

  await pressButton("I'm OK, add 15 min");

  await expectRemoval('Flagged for dispatch');
  await expectRemoval('Still OK?');
});

test('the walker reads that dispatch closed the flag', async () => {
  await walkTo(app, 20, { durationMs: 21 * MINUTE_MS });
  const [{ id }] = await server.requestAsStaff('GET', '/staff/walks');

  await server.requestAsStaff('POST', `/staff/walks/${id}/close`, { note: 'Reached by phone.' });

  expect(await screen.findByText(/Dispatch can no longer see this walk/)).toBeVisible();
});

test('a tap on a reminder opens the walk', async () => {
  await pressButton('Back');
  const [{ data }] = app.services.localNotifications.scheduledNotifications;

  app.services.pushGateway.tapNotification(data);

  expect(await screen.findByText('To Dorm')).toBeVisible();
});

test('driving speed asks "Have you arrived?" and ends nothing', async () => {
  for (const northM of [-500, -1000, -1500]) {
    await walkTo(app, northM);
  }
  await screen.findByText('Have you arrived?');

  await pressButton('Not yet');

  await expectRemoval('Have you arrived?');
  expect(await listServerStates()).toEqual(['active']);
});

test('the walker is told when no point has reached the server for 2 minutes', async () => {
  app.services.network.setOnline(false);

  shiftPhoneClock(2 * MINUTE_MS);

  expect(await screen.findByText("Sam isn't getting your location")).toBeVisible();
});

test('a permission revoked in mid-walk is shown on the walk and on Home', async () => {
  setLocationPermission(app, 'denied');
  await screen.findByText(/Location is off for Quadlight/);

  await pressButton('Back');

  expect(await screen.findByText("Your location isn't being shared")).toBeVisible();
});

test('a Location switch turned off in mid-walk is shown, with a link to it', async () => {
  app.services.location.setSwitchOn(false);
  await screen.findByText(/^Location is turned off on this phone/);

  await pressButton(/^Open settings$/i);

  expect(app.services.location.settingsOpenCount).toBe(1);
});

test('a tracker that fails to start is shown, and can be retried', async () => {
  const { locationTracker, appState } = app.services;
  await locationTracker.stopTracking();
  jest.spyOn(locationTracker, 'startTracking').mockRejectedValueOnce(new Error('Not available'));
  appState.setForeground(true);
  await screen.findByText("Your location isn't being shared");

  await pressButton('Try again');

  await expectRemoval("Your location isn't being shared");
  expect(locationTracker.isStarted()).toBe(true);
});

test('a walk that expired while active says that people may be looking for the walker', async () => {
  await server.advanceClock(HOUR_MS);

  expect(await screen.findByText(/Sam and College Police may be looking for you/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Call College Police' })).toBeVisible();
});

test('a walker whose friend can no longer watch is offered a timer', async () => {
  await answerInvitation(app, 'leave');

  expect(await screen.findByText('Sam stopped watching')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Use a safety timer' })).toBeVisible();
});
