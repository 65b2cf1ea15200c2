import { NOTIFICATION_CHANNELS } from '@quadlight/common/push.js';
import { screen, waitFor } from '@testing-library/react-native';

import { saveProfile } from '../../../src/state/profile/actions.js';
import { startQuietPeriod } from '../../../src/state/quiet/actions.js';
import {
  closeEmergencyScreen,
  pressButton,
  renderApp,
  renderOnboardedApp,
  terminateApp,
  waitForSync,
} from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';

const TITLE = 'Gas leak in Science';

async function sendAlertToClosedApp() {
  const { services } = await renderOnboardedApp();
  terminateApp(services);
  return { services, alert: await server.sendAlert() };
}

test('an alert that arrives by socket, push and fetch is one row and one notification', async () => {
  const { services, store } = await renderOnboardedApp();
  await pressButton('Notifications');

  const alert = await server.sendAlert();
  await closeEmergencyScreen();
  services.pushGateway.receivePush({ ...alert, data: { alertId: alert.id } });
  await waitForSync(store);

  expect(screen.getAllByText(TITLE)).toHaveLength(1);
  expect(services.pushGateway.sentAlerts).toHaveLength(1);
  expect(services.pushGateway.shownNotifications).toHaveLength(1);
});

test("another campus's alert does not arrive", async () => {
  const { store } = await renderOnboardedApp({ campusId: 'south' });

  await server.sendAlert();
  await server.sendAlert({ title: 'District closed', allCampuses: true });
  await waitForSync(store);

  await screen.findByText('District closed');
  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});

test("an extra campus's alert arrives, and names that campus", async () => {
  const { store } = await renderOnboardedApp({ campusId: 'south' });
  await saveProfile(store, { extraCampusIds: ['north'] });

  await server.sendAlert();
  await closeEmergencyScreen();

  expect(await screen.findByText('Emergency · North Campus · just now')).toBeOnTheScreen();
});

test('an alert sent during an outage is announced after the reconnect', async () => {
  const { services } = await renderOnboardedApp();
  await server.setReachable(false);

  await server.sendAlert();
  await server.setReachable(true);

  await screen.findByText(TITLE);
  expect(services.pushGateway.shownNotifications).toMatchObject([{ title: TITLE }]);
});

test('an alert from while the app was closed is shown without another notification', async () => {
  const { services } = await sendAlertToClosedApp();

  await renderApp(services);

  await screen.findByText(TITLE);
  expect(services.pushGateway.shownNotifications).toEqual([]);
});

test('tapping a push opens its alert from a cold start', async () => {
  const { services, alert } = await sendAlertToClosedApp();

  services.pushGateway.tapNotification({ alertId: alert.id });
  await renderApp(services);

  expect(await screen.findByRole('heading', { name: TITLE })).toBeOnTheScreen();
});

test('a push tapped offline shows its alert once the network returns', async () => {
  const { services, alert } = await sendAlertToClosedApp();
  services.network.setOnline(false);
  services.pushGateway.tapNotification({ alertId: alert.id });
  await renderApp(services);
  await screen.findByText("Can't load this alert");

  services.network.setOnline(true);

  expect(await screen.findByRole('heading', { name: TITLE })).toBeOnTheScreen();
});

test('in quiet mode an emergency uses the silent channel', async () => {
  const { services, store } = await renderOnboardedApp();
  startQuietPeriod(store);

  await server.sendAlert();

  await waitFor(() =>
    expect(services.pushGateway.shownNotifications).toMatchObject([
      { channelId: NOTIFICATION_CHANNELS.silent },
    ])
  );
});
