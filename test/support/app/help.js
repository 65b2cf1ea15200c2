import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { once } from 'node:events';

import { advanceTimers } from './environment.js';
import { nodeRequire } from './nodeRequire.js';
import { pressButton, renderOnboardedApp } from './renderApp.js';
import { server } from './server.js';
import { DEMO_CAMPUSES } from '../../../dev/demo/campuses.js';

export const CAMPUS_CENTER = { lat: DEMO_CAMPUSES[0].lat, lng: DEMO_CAMPUSES[0].lng };
export const COUNTDOWN_MS = 3000;
export const PUBLIC_NUMBER = '(555) 555-0199';

export const STATUS_TITLES = {
  sending: 'Sending',
  unreachable: "Can't reach dispatch",
  failed: "Dispatch doesn't have your request",
  waiting: 'Received, waiting for a dispatcher',
  noConsole: 'No dispatcher is connected',
  unanswered: 'No dispatcher has answered yet',
  acknowledged: 'A dispatcher has seen this',
  enRoute: 'An officer is on the way',
  onScene: 'An officer has arrived',
  escortEnRoute: 'Your escort is on the way',
  escortOnScene: 'Your escort has arrived',
  changeUnseen: "Your update hasn't been seen yet",
  cancelling: 'Cancelling',
  cancelled: 'You cancelled this request',
  resolved: 'Dispatch closed this request',
};

/** Opens a dispatcher's socket, which the server closes when it stops. */
export async function connectConsole() {
  const WebSocket = nodeRequire('ws');
  const socket = new WebSocket(`${server.url}/ws`, { headers: server.dispatcherHeaders });
  await once(socket, 'open');
  return socket;
}

/** Launches the app at the center of North Campus. */
export async function renderLocatedApp(options) {
  const app = await renderOnboardedApp(options);
  await app.services.movePhone(CAMPUS_CENTER);
  return app;
}

export async function startCountdownFromHome() {
  await pressButton('Emergency');
  await pressButton(/Can't talk\? Send for help/);
}

export async function sendRequestFromHome() {
  await startCountdownFromHome();
  await advanceTimers(COUNTDOWN_MS);
}

export function waitForStatus(status) {
  return screen.findByRole('heading', { name: STATUS_TITLES[status] });
}

/** Launches the app and sends a silent request, with no console connected. */
export async function renderDeliveredRequest(options) {
  const app = await renderLocatedApp(options);
  await sendRequestFromHome();
  await waitForStatus('noConsole');
  return app;
}

/** Launches the app, takes the phone offline and sends a silent request. */
export async function renderOfflineRequest() {
  const app = await renderLocatedApp();
  app.services.network.setOnline(false);
  await sendRequestFromHome();
  await waitForStatus('unreachable');
  return app;
}

export async function sendRoom(room) {
  await pressButton('Floor or room');
  fireEvent.changeText(await screen.findByHintText(/2nd floor/), room);
  await pressButton('Send to dispatch');
}

export async function cancelRequest() {
  await pressButton('Cancel request');
  await pressButton('Yes, cancel it');
}

export function listQueue() {
  return server.requestAsStaff('GET', '/staff/help-requests');
}

/** Waits until dispatch's queue is one request that has `expectedFields`. */
export function expectQueuedRequest(expectedFields) {
  return waitFor(async () => expect(await listQueue()).toMatchObject([expectedFields]));
}

/** Resolves with the queued request, including its `timeline` and `messages`. */
export async function getQueuedRequest() {
  const [{ id }] = await listQueue();
  return server.requestAsStaff('GET', `/staff/help-requests/${id}`);
}

/** `actionName` is 'acknowledge' or 'resolve'. */
export async function runStaffAction(actionName) {
  const [{ id }] = await listQueue();
  return server.requestAsStaff('POST', `/staff/help-requests/${id}/${actionName}`);
}

/** Holds back the phone's next write whose URL ends with `urlSuffix`. Returns its release. */
export function holdNextRequest({ httpClient }, urlSuffix) {
  let releaseRequest;
  const releasePromise = new Promise((resolve) => {
    releaseRequest = resolve;
  });
  const interceptorId = httpClient.interceptors.request.use(async (config) => {
    if (config.method !== 'get' && config.url.endsWith(urlSuffix)) {
      httpClient.interceptors.request.eject(interceptorId);
      await releasePromise;
    }
    return config;
  });
  return releaseRequest;
}
