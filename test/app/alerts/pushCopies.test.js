import { act, screen } from '@testing-library/react-native';

import { startQuietPeriod } from '../../../src/state/quiet/actions.js';
import { createRelayPush } from '../../support/app/alerts.js';
import {
  closeEmergencyScreen,
  renderApp,
  renderOnboardedApp,
  restartApp,
  terminateApp,
  waitForSync,
} from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';

const TITLE = 'Gas leak in Science';
const LONG_BODY = `${'Leave the building. '.repeat(90)}Meet at Lot A.`;
const TRUNCATION_TITLE = 'This is only part of the message';

/** Launches an offline app by a tap on the push of an alert with `fields`. */
async function renderTappedAlert(fields) {
  const { services } = await renderOnboardedApp();
  terminateApp(services);
  const alert = await server.sendAlert(fields);
  services.network.setOnline(false);
  services.pushGateway.tapNotification(createRelayPush(alert).data.body);
  return { ...(await renderApp(services)), alert };
}

function receivePush({ pushGateway }, alert) {
  act(() => pushGateway.receivePush({ ...alert, data: createRelayPush(alert).data.body }));
}

test('a push tapped offline shows its text and severity', async () => {
  const { alert } = await renderTappedAlert({ severity: 'warning' });

  await screen.findByRole('heading', { name: TITLE });
  expect(screen.getByText(alert.body)).toBeOnTheScreen();
  expect(screen.getByText('Warning')).toBeOnTheScreen();
  expect(screen.queryByText(TRUNCATION_TITLE)).not.toBeOnTheScreen();
});

test("a drill's push is labeled as a drill", async () => {
  await renderTappedAlert({ mode: 'drill' });

  expect(await screen.findByText(/^Drill · Emergency/)).toBeOnTheScreen();
});

test("truncated text says so until the server's copy replaces it", async () => {
  const { services } = await renderTappedAlert({ body: LONG_BODY });
  await screen.findByText(TRUNCATION_TITLE);

  services.network.setOnline(true);

  await screen.findByText(LONG_BODY);
  expect(screen.queryByText(TRUNCATION_TITLE)).not.toBeOnTheScreen();
});

test("a push's text is on Home after an offline restart", async () => {
  const { services } = await renderTappedAlert();
  await closeEmergencyScreen();

  await restartApp(services);

  expect(await screen.findByRole('button', { name: new RegExp(TITLE) })).toBeOnTheScreen();
});

test("an all-clear's push ends the emergency while the server is unreachable", async () => {
  const { services } = await renderOnboardedApp();
  const alert = await server.sendAlert();
  await screen.findByText(TITLE);
  await server.setReachable(false);

  receivePush(services, await server.sendFollowUp(alert.id, { kind: 'allClear' }));

  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});

test('a quiet phone shows a toast for a push while the server is unreachable', async () => {
  const { services, store } = await renderOnboardedApp();
  startQuietPeriod(store);
  await server.setReachable(false);

  receivePush(services, await server.sendAlert({ severity: 'warning' }));

  expect(await screen.findByText(`New alert: ${TITLE}`)).toBeOnTheScreen();
});

test("the server's copy of a pushed alert is not announced again", async () => {
  const { services, store } = await renderOnboardedApp();
  await server.setReachable(false);
  receivePush(services, await server.sendAlert());

  await server.setReachable(true);
  await waitForSync(store);

  expect(services.pushGateway.sentAlerts).toEqual([]);
});
