import { HOUR_MS, MINUTE_MS } from '@quadlight/common/time.js';
import { screen, waitFor } from '@testing-library/react-native';

import { alertsAtom } from '../../../src/state/alerts/atoms.js';
import { saveProfile } from '../../../src/state/profile/actions.js';
import { createAlert } from '../../support/app/alerts.js';
import { listTexts } from '../../support/app/queries.js';
import {
  advanceClocks,
  closeEmergencyScreen,
  pressButton,
  renderOnboardedApp,
  restartApp,
  waitForSync,
} from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';

async function sendEndedAndActiveAlerts() {
  const endedAlert = await server.sendAlert({ title: 'Alert that ended' });
  await server.sendFollowUp(endedAlert.id, { kind: 'allClear', title: 'Alert all-clear' });
  await server.sendAlert({ title: 'Alert still active' });
  await advanceClocks(10 * MINUTE_MS);
}

test('history starts at onboarding, plus the alerts that are still active', async () => {
  await sendEndedAndActiveAlerts();

  await renderOnboardedApp();
  await closeEmergencyScreen();
  await pressButton('Notifications');

  expect(listTexts(/^Alert /)).toEqual(['Alert still active']);
});

test("switching campus adds that campus's active alerts but not its past", async () => {
  const { store } = await renderOnboardedApp({ campusId: 'south' });
  await sendEndedAndActiveAlerts();

  await saveProfile(store, { campusId: 'north' });
  await closeEmergencyScreen();
  await pressButton('Notifications');

  await waitFor(() => expect(listTexts(/^Alert /)).toEqual(['Alert still active']));
});

test('history reads from the phone when offline, newest first', async () => {
  const { services } = await renderOnboardedApp();
  await server.sendAlert({ title: 'Alert one', severity: 'info' });
  await server.sendAlert({ title: 'Alert two', severity: 'info' });
  await screen.findByText('Alert two');

  services.network.setOnline(false);
  await restartApp(services);
  await pressButton('Notifications');

  expect(listTexts(/^Alert /)).toEqual(['Alert two', 'Alert one']);
});

test('more than one page of missed alerts is fetched', async () => {
  const { services, store } = await renderOnboardedApp();
  services.network.setOnline(false);
  await Promise.all(Array.from({ length: 105 }, () => server.sendAlert({ severity: 'info' })));

  services.network.setOnline(true);
  await waitForSync(store);

  expect(store.get(alertsAtom)).toHaveLength(105);
});

test('a history of 1,000 alerts renders only the first rows', async () => {
  const { store } = await renderOnboardedApp();
  const alerts = Array.from({ length: 1000 }, (_, index) =>
    createAlert({ id: `alert ${index}`, ageMs: index * HOUR_MS })
  );
  store.set(alertsAtom, alerts);

  await pressButton('Notifications');

  const titles = listTexts(/^Title of/);
  expect(titles[0]).toBe('Title of alert 0');
  expect(titles.length).toBeLessThan(30);
});
