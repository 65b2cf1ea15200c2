import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { advanceTimers, createUser } from './environment.js';
import { createPhone, loadStore } from './phone.js';
import { server } from './server.js';
import { App } from '../../../App.js';
import { refreshAlerts } from '../../../src/state/alerts/actions.js';
import { socketStatusAtom } from '../../../src/state/connection/atoms.js';
import { createAppStore } from '../../../src/state/createAppStore.js';
import { syncDevice } from '../../../src/state/device/actions.js';
import { refreshDirectory } from '../../../src/state/directory/actions.js';
import { outboxAtom } from '../../../src/state/outbox/atoms.js';
import { completeOnboarding } from '../../../src/state/profile/actions.js';

// With an empty cache, the first render also transforms much of React Native.
const LAUNCH_TIMEOUT_MS = 150_000;

/** Launches the app on the phone `services`, a new one by default. Returns `{user, services, store}`. */
export async function renderApp(services = createPhone(server.phoneUrl)) {
  const store = createAppStore(services);
  render(<App store={store} />);
  await waitFor(() => expect(services.splash.isVisible).toBe(false), {
    timeout: LAUNCH_TIMEOUT_MS,
  });
  return { user: createUser(), services, store };
}

/** Waits until the socket is open and the phone and the server have each other's data. */
export async function waitForSync(store) {
  await waitFor(() => expect(store.get(socketStatusAtom)).toBe('connected'));
  await Promise.all([refreshDirectory(store), refreshAlerts(store), syncDevice(store)]);
}

export function expectEmptyOutbox(store) {
  return waitFor(() => expect(store.get(outboxAtom)).toEqual([]));
}

/** Launches a student's connected app at Home. `preparePhone(services)` runs before onboarding. */
export async function renderOnboardedApp({ campusId = 'north', preparePhone } = {}) {
  const services = createPhone(server.phoneUrl);
  await preparePhone?.(services);
  const onboardingStore = await loadStore(services);
  await refreshDirectory(onboardingStore);
  await completeOnboarding(onboardingStore, { campusId, role: 'student' });

  const app = await renderApp(services);
  await waitForSync(app.store);
  return app;
}

/** Ends the app's process. What the phone has stored stays, for `renderApp(services)`. */
export function terminateApp(services) {
  screen.unmount();
  services.terminateApp();
}

export function restartApp(services) {
  terminateApp(services);
  return renderApp(services);
}

/** Moves the clocks of the server and the phone together. */
export async function advanceClocks(durationMs) {
  await server.advanceClock(durationMs);
  await advanceTimers(durationMs);
}

/** Waits for the control with `role` and the accessible name `name`, and presses it. */
export async function pressControl(role, name) {
  await createUser().press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Waits for the screen that an emergency fills, and closes it. */
export function closeEmergencyScreen() {
  return pressButton('Close alert');
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
