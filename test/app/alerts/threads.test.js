import { addDuration, MINUTE_MS } from '@quadlight/common/time.js';
import { screen, waitFor } from '@testing-library/react-native';

import { enrollDevice } from '../../../src/state/device/actions.js';
import { saveProfile } from '../../../src/state/profile/actions.js';
import { advanceTimers } from '../../support/app/environment.js';
import { listTexts } from '../../support/app/queries.js';
import {
  closeEmergencyScreen,
  pressButton,
  renderApp,
  renderOnboardedApp,
  terminateApp,
  waitForSync,
} from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';

async function renderAppWithBanner(fields) {
  const app = await renderOnboardedApp();
  const alert = await server.sendAlert(fields);
  if (alert.severity === 'emergency') {
    await closeEmergencyScreen();
  }
  await screen.findByText(alert.title);
  return { ...app, alert };
}

test('an update replaces its original on the banner', async () => {
  const { alert } = await renderAppWithBanner();

  await server.sendFollowUp(alert.id);
  await closeEmergencyScreen();

  await waitFor(() => expect(listTexts(/^Gas leak/)).toEqual(['Gas leak update']));
});

test.each(['allClear', 'cancel'])('a follow-up of kind %s clears the banner', async (kind) => {
  const { alert } = await renderAppWithBanner();

  await server.sendFollowUp(alert.id, { kind });

  await waitFor(() => expect(listTexts(/^Gas leak/)).toEqual([]));
});

test("the original's notification opens the thread with the all-clear first", async () => {
  const { alert, services } = await renderAppWithBanner();
  await server.sendFollowUp(alert.id, { kind: 'allClear', title: 'Gas leak repaired' });

  services.pushGateway.tapNotification({ alertId: alert.id });

  await screen.findByText('Earlier messages');
  expect(listTexts(/^Gas leak/)).toEqual(['Gas leak repaired', 'Gas leak in Science']);
});

test('an older active emergency stays above the latest alert', async () => {
  await renderAppWithBanner();

  await server.sendAlert({ title: 'Lot A is closed', severity: 'info' });
  await server.sendAlert({ title: 'Lot C is closed', severity: 'info' });

  await screen.findByText('Lot C is closed');
  expect(listTexts(/^(Gas leak|Lot)/)).toEqual(['Gas leak in Science', 'Lot C is closed']);
});

test('expiry clears the banner offline', async () => {
  const expiresAt = addDuration(Date.now(), 10 * MINUTE_MS);
  const { services } = await renderAppWithBanner({ expiresAt });
  services.network.setOnline(false);

  await advanceTimers(11 * MINUTE_MS);

  await waitFor(() => expect(listTexts(/^Gas leak/)).toEqual([]));
});

test('the all-clear arrives live for a campus that the member has left', async () => {
  const { alert, store } = await renderAppWithBanner();
  await saveProfile(store, { campusId: 'south' });
  await waitForSync(store);
  await pressButton('Notifications');
  await waitForSync(store);

  await server.sendFollowUp(alert.id, { kind: 'allClear' });

  expect(await screen.findByText('All clear')).toBeOnTheScreen();
});

test('a drill is marked on the banner and in its detail', async () => {
  await renderAppWithBanner({ mode: 'drill' });

  await pressButton(/^Drill · Emergency/);

  expect(screen.getByText('This is a drill. There is no real emergency.')).toBeOnTheScreen();
});

test("a drill's page shows a real alert instead of ruling one out", async () => {
  await renderAppWithBanner({ mode: 'drill', severity: 'warning' });
  await pressButton(/^Drill · Warning/);

  await server.sendAlert({ title: 'Robbery in Lot B', severity: 'warning' });

  await screen.findByRole('button', { name: /Robbery in Lot B/ });
  expect(screen.queryByText(/no real emergency/)).toBeNull();
});

test('an enrolled phone fetches a test alert that it missed', async () => {
  const { services, store } = await renderOnboardedApp();
  const { code } = await server.requestAsStaff('POST', '/staff/test-devices', { label: 'Desk' });
  await enrollDevice(store, code);
  terminateApp(services);

  await server.sendAlert({ mode: 'test' });
  await renderApp(services);

  expect(await screen.findByText(/^Test · Emergency/)).toBeOnTheScreen();
});
