import { MINUTE_MS } from '@quadlight/common/time.js';
import { screen } from '@testing-library/react-native';

import { renderMappedApp } from './campusMap.js';
import { fillField, pressButton } from './renderApp.js';
import { server } from './server.js';
import { getRoutePosition } from './walk.js';
import { saveParkingSpot } from '../../../src/state/safetyTimer/actions.js';

/** The timer suggested for this distance is 10 minutes, and so raises a request after 11. */
export const CAR_DISTANCE_M = 390;
export const EXPIRY_DELAY_MS = 11 * MINUTE_MS;

export async function openTimerFromHome() {
  await pressButton(/Toolbox/);
  await pressButton(/Safety timer/);
}

/** Opens the setup at the start of the route, with the car parked at its end. */
export async function renderTimerSetup(options) {
  const app = await renderMappedApp(options);
  await app.services.movePhone(getRoutePosition(0));
  await saveParkingSpot(app.store, getRoutePosition(CAR_DISTANCE_M));
  await openTimerFromHome();
  return app;
}

export async function pressStartTimer() {
  await pressButton('Start timer');
  await screen.findByText('Your timer is set');
}

export async function renderRunningTimer({ note = '' } = {}) {
  const app = await renderTimerSetup();
  await screen.findByText(/min walk/);
  await fillField('Note for police (optional)', note);
  await pressStartTimer();
  return app;
}

export function listServerTimers() {
  return server.queryRows('SELECT * FROM safety_timers');
}
