import { MINUTE_MS, SECOND_MS } from '@quadlight/common/time.js';
import { screen, waitFor } from '@testing-library/react-native';

import { RING_DURATION_MS } from '../../../src/state/toolbox/actions.js';
import { advanceTimers } from '../../support/app/environment.js';
import { fillField, pressButton, restartApp } from '../../support/app/renderApp.js';
import { openToolbox, startFakeCallTimer } from '../../support/app/toolbox.js';

const DELAY_MS = 5 * MINUTE_MS;

async function scheduleCall() {
  const { services } = await openToolbox();
  services.network.setOnline(false);
  await startFakeCallTimer();
  await screen.findByRole('button', { name: 'Settings' });
  return services;
}

async function receiveCall() {
  const services = await scheduleCall();
  await advanceTimers(DELAY_MS);
  await screen.findByText('Incoming call');
  return services;
}

async function receiveBackgroundCall() {
  const services = await scheduleCall();
  services.appState.setForeground(false);
  await advanceTimers(DELAY_MS);
  return services;
}

function getSignals({ audio, haptics }) {
  return [audio.isRingtonePlaying, haptics.isVibrating];
}

test('the phone rings and vibrates only after the delay', async () => {
  const services = await scheduleCall();

  await advanceTimers(DELAY_MS / 2);
  expect(getSignals(services)).toEqual([false, false]);
  await advanceTimers(DELAY_MS / 2);

  expect(getSignals(services)).toEqual([true, true]);
});

test('the call shows the typed caller name', async () => {
  await openToolbox();
  await pressButton(/Fake call/);

  await fillField('Caller name', 'Aunt Rosa');
  await pressButton('Start the timer');
  await advanceTimers(MINUTE_MS / 4);

  expect(await screen.findByRole('heading', { name: 'Aunt Rosa' })).toBeOnTheScreen();
});

test('answering replaces the ringing with a call timer', async () => {
  const services = await receiveCall();

  await pressButton('Answer');
  expect(getSignals(services)).toEqual([false, false]);
  await advanceTimers(2 * MINUTE_MS);

  await waitFor(() => expect(screen.getByRole('timer')).toHaveTextContent(/^2:\d\d$/));
});

test('hanging up returns to Home, where nothing mentions a fake call', async () => {
  await receiveCall();

  await pressButton('Answer');
  await pressButton('End');

  expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  expect(screen.queryByText(/fake/i)).toBeNull();
});

test.each([
  ['declining', () => pressButton('Decline')],
  ['locking the phone', ({ appState }) => appState.setForeground(false)],
  ['not answering', () => advanceTimers(RING_DURATION_MS)],
])('%s ends the call', async (description, endCall) => {
  const services = await receiveCall();

  await endCall(services);

  expect(getSignals(services)).toEqual([false, false]);
  expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

test('a cancelled call never rings', async () => {
  const services = await scheduleCall();

  await pressButton('Toolbox');
  await pressButton('Cancel the call');

  expect(services.localNotifications.scheduledNotifications).toEqual([]);
  await advanceTimers(DELAY_MS);
  expect(getSignals(services)).toEqual([false, false]);
});

test('in the background a notification rings instead of the app', async () => {
  const services = await receiveBackgroundCall();

  expect(services.pushGateway.shownNotifications).toMatchObject([
    { title: 'Mom', body: 'Incoming call', sound: 'ringtone' },
  ]);
  expect(getSignals(services)).toEqual([false, false]);
});

test('a tap on the notification opens the call', async () => {
  const { pushGateway } = await receiveBackgroundCall();

  pushGateway.tapNotification(pushGateway.shownNotifications[0].data);

  expect(await screen.findByRole('button', { name: 'Answer' })).toBeOnTheScreen();
});

test('a missed call does not ring when the app is opened later', async () => {
  const services = await receiveBackgroundCall();
  await advanceTimers(RING_DURATION_MS);

  services.appState.setForeground(true);

  expect(getSignals(services)).toEqual([false, false]);
});

test('a scheduled call survives a restart', async () => {
  const services = await scheduleCall();

  await restartApp(services);
  await advanceTimers(DELAY_MS);

  expect(getSignals(services)).toEqual([true, true]);
});

test('a fake call waits for the police countdown, and rings if that is cancelled', async () => {
  const services = await scheduleCall();
  await pressButton('Call College Police');
  jest.setSystemTime(Date.now() + DELAY_MS);
  services.appState.setForeground(true);
  await advanceTimers(SECOND_MS);
  expect(screen.queryByText('Incoming call', { includeHiddenElements: true })).toBeNull();

  await pressButton('Cancel');

  expect(await screen.findByText('Incoming call')).toBeOnTheScreen();
});

test('a call to the police cancels the fake call', async () => {
  const services = await scheduleCall();

  await pressButton('Call College Police');
  await pressButton('Call now');

  await waitFor(() => expect(services.localNotifications.scheduledNotifications).toEqual([]));
});
