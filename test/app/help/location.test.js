import { offsetPosition } from '@quadlight/common/geometry.js';
import { MINUTE_MS } from '@quadlight/common/time.js';
import { screen, waitFor } from '@testing-library/react-native';

import {
  CAMPUS_CENTER,
  cancelRequest,
  listQueue,
  renderDeliveredRequest,
  renderLocatedApp,
  renderOfflineRequest,
  runStaffAction,
  sendRequestFromHome,
  startCountdownFromHome,
  expectQueuedRequest,
  waitForStatus,
} from '../../support/app/help.js';
import { loadStore } from '../../support/app/phone.js';
import { pressButton, renderOnboardedApp, terminateApp } from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';

const NEW_POSITION = offsetPosition(CAMPUS_CENTER, { northM: 100 });

/** Moves both clocks without firing each timer in between, as for a suspended app. */
async function skipMinutes({ appState }, minuteCount) {
  appState.setForeground(false);
  await server.advanceClock(minuteCount * MINUTE_MS);
  jest.setSystemTime(Date.now() + minuteCount * MINUTE_MS);
  appState.setForeground(true);
}

async function renderTrackedCountdown() {
  const app = await renderLocatedApp();
  await startCountdownFromHome();
  await waitFor(() => expect(app.services.locationTracker.isStarted()).toBe(true));
  return app;
}

function expectStoppedTracker({ locationTracker }) {
  return waitFor(() => expect(locationTracker.isStarted()).toBe(false));
}

test('turning the Location switch off ends the claim of a live location', async () => {
  const { services } = await renderDeliveredRequest();
  await screen.findByText(/^Sharing your live location/);

  services.location.setSwitchOn(false);

  expect(await screen.findByText(/^Location is turned off on this phone/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Sharing your live location/)).toBeNull();
});

test('with the Location switch off, the countdown promises no location', async () => {
  const { services } = await renderLocatedApp();
  services.location.setSwitchOn(false);

  await startCountdownFromHome();

  expect(await screen.findByText(/Location is off, so text them/)).toBeOnTheScreen();
});

test('with the Location switch off, a call to the police promises no location', async () => {
  await renderOnboardedApp({ preparePhone: ({ location }) => location.setSwitchOn(false) });

  await pressButton('Call College Police');

  expect(await screen.findByText(/Location is off, so say where you are/)).toBeOnTheScreen();
});

test('the position streams to dispatch', async () => {
  const { services } = await renderDeliveredRequest();

  await services.movePhone(NEW_POSITION);

  await expectQueuedRequest(NEW_POSITION);
  expect(screen.getByText(/^Sharing your live location until/)).toBeOnTheScreen();
});

test('the position streams from a phone that was locked during the countdown', async () => {
  const { services } = await renderTrackedCountdown();
  services.appState.setForeground(false);
  await waitForStatus('noConsole');

  await services.movePhone(NEW_POSITION);

  await expectQueuedRequest(NEW_POSITION);
});

test('a cancelled countdown stops the tracker', async () => {
  const { services } = await renderTrackedCountdown();

  await pressButton('Cancel');

  await expectStoppedTracker(services);
});

test("the tracker's notification does not reveal the request", async () => {
  const { services } = await renderDeliveredRequest();

  expect(services.locationTracker.getNotification().notificationTitle).toBe('Location in use');
});

test('a position recorded offline follows the request', async () => {
  const { services } = await renderOfflineRequest();
  await services.movePhone(NEW_POSITION);

  services.network.setOnline(true);

  await expectQueuedRequest(NEW_POSITION);
});

test('the location task delivers a queued request with no screen mounted', async () => {
  const { services } = await renderOfflineRequest();
  terminateApp(services);
  services.network.setOnline(true);
  await loadStore(services);

  await services.movePhone(NEW_POSITION);

  await expectQueuedRequest({ kind: 'silent', ...NEW_POSITION });
});

test('sharing stops after 60 minutes', async () => {
  const { services } = await renderDeliveredRequest();

  await skipMinutes(services, 60);
  await services.movePhone(NEW_POSITION);

  await screen.findByText('Location sharing has stopped');
  await expectStoppedTracker(services);
  expect(await listQueue()).toMatchObject([CAMPUS_CENTER]);
});

test.each([55, 70])('sharing can be extended after %i minutes', async (minuteCount) => {
  const { services } = await renderDeliveredRequest();
  await skipMinutes(services, minuteCount);

  await pressButton('Share for another hour');
  await skipMinutes(services, 30);
  await services.movePhone(NEW_POSITION);

  await expectQueuedRequest(NEW_POSITION);
});

test('a cancellation stops sharing, offline too', async () => {
  const { services } = await renderOfflineRequest();
  expect(services.locationTracker.isStarted()).toBe(true);

  await cancelRequest();

  await expectStoppedTracker(services);
});

test('a resolution stops sharing', async () => {
  const { services } = await renderDeliveredRequest();
  expect(services.locationTracker.isStarted()).toBe(true);

  await runStaffAction('resolve');

  await expectStoppedTracker(services);
});

test('without a fix the screen says that dispatch has no location', async () => {
  await renderOnboardedApp();

  await sendRequestFromHome();
  await waitForStatus('noConsole');

  expect(screen.getByText(/^Dispatch doesn't have your location/)).toBeOnTheScreen();
});

test('the position is not called live without a connection', async () => {
  const { services } = await renderDeliveredRequest();

  services.network.setOnline(false);

  expect(await screen.findByText(/last reached dispatch/)).toBeOnTheScreen();
});

test('an old position is not called live', async () => {
  const { services } = await renderDeliveredRequest();

  await skipMinutes(services, 5);

  expect(await screen.findByText(/last reached dispatch 5 min ago/)).toBeOnTheScreen();
});
