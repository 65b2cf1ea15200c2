import { getDistanceM, offsetPosition } from '@quadlight/common/geometry.js';
import { SECOND_MS } from '@quadlight/common/time.js';
import { waitFor } from '@testing-library/react-native';

import { nodeRequire } from './nodeRequire.js';
import { createPhone, loadStore } from './phone.js';
import { server } from './server.js';
import { DEMO_CAMPUSES } from '../../../dev/demo/campuses.js';
import { restartAbortScope } from '../../../src/state/core/abortScope.js';
import { createAppStore } from '../../../src/state/createAppStore.js';
import { prepareApp, startApp } from '../../../src/state/lifecycle.js';
import { locatePhone } from '../../../src/state/position/actions.js';
import { completeOnboarding } from '../../../src/state/profile/actions.js';
import { inviteWatcher, startWalk } from '../../../src/state/walks/actions.js';
import { walkAtom } from '../../../src/state/walks/atoms.js';
import { walkPhaseAtom } from '../../../src/state/walks/selectors.js';
import { refreshWalk } from '../../../src/state/walks/sync.js';

export const RECIPIENT = { name: 'Sam', channel: 'sms', value: '(916) 555-0142' };
export const DESTINATION_DISTANCE_M = 390;

let stopProcess = null;

afterEach(() => stopProcess?.());

/** Returns the position `northM` along the route, which starts at the center of North Campus. */
export function getRoutePosition(northM) {
  return offsetPosition(DEMO_CAMPUSES[0], { northM });
}

/** Kills the app, and returns the store of a process that the system starts for a location task. */
export function launchInBackground(services) {
  stopProcess?.();
  services.terminateApp();
  const store = createAppStore(services);
  stopProcess = () => restartAbortScope(store);
  return store;
}

/** Kills the app, and starts it again with no UI. Returns the store. */
export async function launchHeadlessApp(services) {
  const store = launchInBackground(services);
  await prepareApp(store);
  stopProcess = startApp(store);
  return store;
}

/** Returns the `{services, store}` of an onboarded app that runs with no UI. */
export async function createWalker() {
  const services = createPhone(server.phoneUrl);
  await completeOnboarding(await loadStore(services), { campusId: 'north', role: 'student' });
  return { services, store: await launchHeadlessApp(services) };
}

export function inviteFriend({ store }, recipient = RECIPIENT) {
  return inviteWatcher(store, { walkerName: 'Alex', recipient });
}

/** `answer` is 'accept', 'decline' or 'leave'. */
export async function answerInvitation({ store }, answer) {
  const url = `${server.url}/walks/${store.get(walkAtom).token}/${answer}`;
  await nodeRequire('axios').post(url, {}, { proxy: false });
}

export async function prepareAcceptedWalk(app) {
  await app.services.movePhone(getRoutePosition(0));
  await inviteFriend(app);
  await answerInvitation(app, 'accept');
  await refreshWalk(app.store);
  return app;
}

export async function startRoute({ store }) {
  await locatePhone(store);
  await startWalk(store, { ...getRoutePosition(DESTINATION_DISTANCE_M), label: 'Dorm' });
}

export async function prepareActiveWalk(app) {
  await startRoute(await prepareAcceptedWalk(app));
  return app;
}

/** Changes the phone's clock and fires no timer, as a change in the system settings does. */
export function shiftPhoneClock(offsetMs) {
  jest.setSystemTime(Date.now() + offsetMs);
}

/** Reports a fix `northM` along the route after `durationMs` on both clocks. */
export async function walkTo(
  { services },
  northM,
  { durationMs = 15 * SECOND_MS, accuracyM } = {}
) {
  await server.advanceClock(durationMs);
  shiftPhoneClock(durationMs);
  await services.movePhone({ ...getRoutePosition(northM), accuracyM });
}

/** Returns the server's path, as whole meters along the route. */
export async function listServerPath() {
  const points = await server.queryRows('SELECT lat, lng FROM walk_points ORDER BY recorded_at');
  return points.map((point) => Math.round(getDistanceM(getRoutePosition(0), point)));
}

export async function listServerStates() {
  const walks = await server.queryRows('SELECT state FROM walks ORDER BY created_at');
  return walks.map((walk) => walk.state);
}

/** Returns an array that receives the config of each point upload that the app attempts. */
export function recordUploads({ services }) {
  const uploads = [];
  services.httpClient.interceptors.request.use((config) => {
    if (config.url.endsWith('/points')) {
      uploads.push({ ...config });
    }
    return config;
  });
  return uploads;
}

export function expectPhase(store, phase) {
  return waitFor(() => expect(store.get(walkPhaseAtom)).toBe(phase));
}
