import { HOUR_MS, MINUTE_MS } from '@quadlight/common/time.js';
import { screen, waitFor } from '@testing-library/react-native';

import { cancelHelpRequest, submitHelpRequest } from '../../../src/state/help/actions.js';
import { saveParkingSpot } from '../../../src/state/safetyTimer/actions.js';
import { openScreen } from '../../../src/state/ui/actions.js';
import { expectQueuedRequest, waitForStatus } from '../../support/app/help.js';
import {
  expectEmptyOutbox,
  fillField,
  pressButton,
  pressControl,
  restartApp,
} from '../../support/app/renderApp.js';
import {
  CAR_DISTANCE_M,
  EXPIRY_DELAY_MS,
  listServerTimers,
  openTimerFromHome,
  pressStartTimer,
  renderRunningTimer,
  renderTimerSetup,
} from '../../support/app/safetyTimer.js';
import { server } from '../../support/app/server.js';
import {
  answerInvitation,
  getRoutePosition,
  inviteFriend,
  prepareAcceptedWalk,
  shiftPhoneClock,
  walkTo,
} from '../../support/app/walk.js';
import { openFriendWalk } from '../../support/app/walkScreens.js';

function expectServerTimer(fields) {
  return waitFor(async () => expect(await listServerTimers()).toMatchObject([fields]));
}

function expectReminderMinutes({ services }, minuteCounts) {
  const listMinuteCounts = () =>
    services.localNotifications.scheduledNotifications.map(({ delayMs }) =>
      Math.round(delayMs / MINUTE_MS)
    );
  return waitFor(() => expect(listMinuteCounts()).toEqual(minuteCounts));
}

test('working alone starts with location denied', async () => {
  await renderTimerSetup({
    preparePhone: ({ permissions }) => permissions.setPermission('location', 'denied'),
  });

  await pressControl('radio', /Working alone/);
  await fillField('Search buildings', 'Libr');
  await pressButton(/Library/);
  await pressButton('Use this place');
  await fillField('Floor or room', '214');
  await pressStartTimer();

  await expectServerTimer({ details: { activity: 'work', placeName: 'Library', room: '214' } });
});

test('three taps from Home repeat the last timer', async () => {
  const { services } = await renderTimerSetup();
  await pressControl('radio', '30 min');
  await pressStartTimer();
  await pressButton("I'm safe");
  await screen.findByText('Timer ended. Nobody was told.');
  const app = await restartApp(services);

  await openTimerFromHome();
  await pressStartTimer();

  await expectReminderMinutes(app, [28, 30]);
});

test('Home shows a running timer after a restart', async () => {
  const { services } = await renderRunningTimer();

  await restartApp(services);

  expect(await screen.findByText(/^Check in by/)).toBeVisible();
});

test('added time moves both reminders, on a wrong phone clock too', async () => {
  const app = await renderRunningTimer();
  shiftPhoneClock(HOUR_MS);

  await pressButton('Add 10 min');

  await expectReminderMinutes(app, [18, 20]);
});

test('an offline start says that nobody would be told, and offers a call', async () => {
  const { services } = await renderTimerSetup();
  services.network.setOnline(false);

  await pressButton('Start timer');

  expect(await screen.findByText('Your timer is not set, so nobody would be told.')).toBeVisible();
  expect(screen.getByRole('button', { name: /^Call / })).toBeVisible();
});

test('a timer whose start response was lost is ended', async () => {
  const { services } = await renderTimerSetup();
  services.httpClient.interceptors.response.use((response) =>
    response.config.url === '/safety-timers' ? Promise.reject(new Error('Network Error')) : response
  );

  await pressButton('Start timer');

  await expectServerTimer({ state: 'ended' });
});

test('reaching the car asks, and leaves the timer running', async () => {
  const app = await renderRunningTimer();

  await walkTo(app, CAR_DISTANCE_M, { durationMs: 5 * MINUTE_MS });

  expect(await screen.findByText("You've arrived. Are you safe?")).toBeVisible();
  await expectServerTimer({ state: 'running' });
});

test('an offline "I\'m safe" warns until it is delivered', async () => {
  const { services } = await renderRunningTimer();
  services.network.setOnline(false);

  await pressButton("I'm safe");

  expect(await screen.findByText('Police may still be told')).toBeVisible();
  expect(screen.getByHintText(/^Call /)).toBeVisible();
  services.network.setOnline(true);
  expect(await screen.findByText('Timer ended. Nobody was told.')).toBeOnTheScreen();
});

test('ending a timer stops its reminders and the tracker', async () => {
  const app = await renderRunningTimer();

  await pressButton("I'm safe");

  await expectReminderMinutes(app, []);
  await waitFor(async () => expect(await app.services.locationTracker.isTracking()).toBe(false));
});

test('an expired timer becomes a quiet, tracked request', async () => {
  const app = await renderRunningTimer();

  await walkTo(app, 50, { durationMs: EXPIRY_DELAY_MS });
  await waitFor(() => expect(app.services.pushGateway.isQuiet).toBe(true));
  await walkTo(app, 100);

  await expectQueuedRequest({ kind: 'timer', ...getRoutePosition(100) });
});

test('an earlier cancellation does not cancel the request of a timer', async () => {
  const { store, services } = await renderRunningTimer();
  submitHelpRequest(store, 'call');
  cancelHelpRequest(store);
  await expectEmptyOutbox(store);

  await server.advanceClock(EXPIRY_DELAY_MS);
  await waitFor(() => expect(services.pushGateway.isQuiet).toBe(true));

  await expectEmptyOutbox(store);
  await expectQueuedRequest({ kind: 'timer', state: 'open' });
});

test('a late "I\'m safe" cancels the request', async () => {
  const { store } = await renderRunningTimer();
  await server.advanceClock(EXPIRY_DELAY_MS);
  await pressButton('Open help request');
  await waitForStatus('noConsole');

  await pressButton("I'm safe");

  await screen.findByRole('heading', { name: /cancel/i });
  await expectEmptyOutbox(store);
  await expectQueuedRequest({ state: 'cancelled', requestCount: 1 });
});

test('the phone says when the server has lost its timer', async () => {
  const app = await renderRunningTimer();
  await server.queryRows('DELETE FROM safety_timers');

  await walkTo(app, 50);

  expect(await screen.findByText('Your timer is no longer running')).toBeVisible();
});

test("the deletion's confirmation says that it ends the timer", async () => {
  const { store } = await renderRunningTimer();
  openScreen(store, 'DeleteData');

  await pressButton('Delete my data');

  expect(await screen.findByText(/also ends your safety timer/)).toBeVisible();
});

test('a declined invitation offers a timer', async () => {
  const app = await openFriendWalk(inviteFriend);
  await answerInvitation(app, 'decline');
  await screen.findByRole('button', { name: 'Done' });

  await pressButton('Use a safety timer');

  expect(await screen.findByRole('button', { name: 'Start timer' })).toBeVisible();
});

test('the parked car is a Friend Walk destination', async () => {
  const { store } = await openFriendWalk(prepareAcceptedWalk);
  await saveParkingSpot(store, getRoutePosition(CAR_DISTANCE_M));

  await pressButton('My car');

  expect(await screen.findByRole('heading', { name: 'To My car' })).toBeVisible();
});
