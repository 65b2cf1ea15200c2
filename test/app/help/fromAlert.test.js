import { QUIET_DURATION_MS } from '@quadlight/common/helpRequests.js';
import { MINUTE_MS } from '@quadlight/common/time.js';
import { screen, waitFor } from '@testing-library/react-native';

import { advanceTimers } from '../../support/app/environment.js';
import { CAMPUS_CENTER, COUNTDOWN_MS, expectQueuedRequest } from '../../support/app/help.js';
import {
  closeEmergencyScreen,
  expectEmptyOutbox,
  pressButton,
  renderOnboardedApp,
  restartApp,
} from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';

async function openAlert(fields) {
  const app = await renderOnboardedApp();
  const { severity } = await server.sendAlert(fields);
  if (severity === 'emergency') {
    await closeEmergencyScreen();
  }
  await pressButton(/Gas leak in Science/);
  return app;
}

async function renderQuietPeriod() {
  const app = await openAlert();
  await pressButton(/Keep my phone quiet/);
  await screen.findByText(/^Quiet until/);
  return app;
}

/** Resolves with null when the server has no quiet period for the device. */
async function getServerQuietMinutes() {
  const [{ minuteCount }] = await server.queryRows(
    'SELECT extract(epoch FROM quiet_until - now())::float / 60 AS minute_count FROM devices'
  );
  return minuteCount;
}

test('"I need help" sends a silent request with a fix taken during the countdown', async () => {
  const { services } = await openAlert();
  await services.movePhone(CAMPUS_CENTER);

  await pressButton(/I need help/);
  await advanceTimers(COUNTDOWN_MS);

  await expectQueuedRequest({ kind: 'silent', ...CAMPUS_CENTER });
});

test('"Tell someone I\'m OK" opens I\'m OK', async () => {
  await openAlert();

  await pressButton("Tell someone I'm OK");

  expect(await screen.findByRole('heading', { name: "I'm OK" })).toBeOnTheScreen();
});

test('a warning offers none of the emergency actions', async () => {
  await openAlert({ severity: 'warning' });

  expect(screen.queryByText(/I need help|Keep my phone quiet|Tell someone/)).toBeNull();
});

test('during a quiet period the server pushes an emergency silently', async () => {
  await renderQuietPeriod();

  const { id } = await server.sendAlert({ title: 'Lockdown' });

  await waitFor(async () => {
    const push = (await server.listPushes()).find((sentPush) => sentPush.id === id);
    expect(push).toMatchObject({ devices: [{ isQuiet: true }] });
  });
});

test('offline, the app goes quiet and Home says that an alert could still sound', async () => {
  const { services } = await openAlert();
  services.network.setOnline(false);

  await pressButton(/Keep my phone quiet/);
  await pressButton('Back');

  expect(services.pushGateway.isQuiet).toBe(true);
  expect(await screen.findByText(/an alert could still make a sound/)).toBeOnTheScreen();
});

test('a period that is sent late carries only its remaining time', async () => {
  const { services, store } = await openAlert();
  services.network.setOnline(false);
  await pressButton(/Keep my phone quiet/);
  jest.setSystemTime(Date.now() + 40 * MINUTE_MS);

  services.network.setOnline(true);

  await expectEmptyOutbox(store);
  expect(await getServerQuietMinutes()).toBeCloseTo(20, -1);
});

test('after a restart Home can end the period, on the phone and on the server', async () => {
  const { services } = await renderQuietPeriod();
  const { store } = await restartApp(services);

  await pressButton('End quiet mode');

  await expectEmptyOutbox(store);
  expect(services.pushGateway.isQuiet).toBe(false);
  expect(await getServerQuietMinutes()).toBeNull();
});

test('ending the period offline says that alerts may stay silent', async () => {
  const { services } = await renderQuietPeriod();
  await pressButton('Back');
  services.network.setOnline(false);

  await pressButton('End quiet mode');

  expect(await screen.findByText(/alerts may stay silent/)).toBeOnTheScreen();
});

test('the period ends after an hour, most of it in the background', async () => {
  const { services } = await renderQuietPeriod();
  jest.setSystemTime(Date.now() + QUIET_DURATION_MS - MINUTE_MS);
  services.appState.setForeground(true);
  expect(services.pushGateway.isQuiet).toBe(true);

  await advanceTimers(MINUTE_MS);

  expect(services.pushGateway.isQuiet).toBe(false);
});
