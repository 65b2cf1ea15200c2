// Each test undoes rows as a restore from an earlier backup would.
import { DAY_MS } from '@quadlight/common/time.js';
import { screen, waitFor } from '@testing-library/react-native';

import { queueMessage, syncConversations } from '../../../src/state/chat/actions.js';
import { saveHelpDetails, sendSilentRequest } from '../../../src/state/help/actions.js';
import { HELP_CONVERSATION_KEY } from '../../../src/state/help/atoms.js';
import { submitCheckIn } from '../../../src/state/rollCalls/actions.js';
import { advanceTimers } from '../../support/app/environment.js';
import {
  CAMPUS_CENTER,
  expectQueuedRequest,
  getQueuedRequest,
  renderDeliveredRequest,
  runStaffAction,
  sendRequestFromHome,
  waitForStatus,
} from '../../support/app/help.js';
import {
  closeEmergencyScreen,
  expectEmptyOutbox,
  pressButton,
  renderOnboardedApp,
  restartApp,
} from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';

function sendText(store, body) {
  queueMessage(store, { conversationKey: HELP_CONVERSATION_KEY, outboxType: 'helpMessage', body });
}

/** Leaves the server with only an earlier, closed request of the phone. */
async function renderLostRequest() {
  const app = await renderDeliveredRequest();
  await runStaffAction('resolve');
  await pressButton('Done');
  await sendRequestFromHome();
  saveHelpDetails(app.store, { room: '214' });
  sendText(app.store, 'He is in the hall');
  await expectEmptyOutbox(app.store);
  await runStaffAction('acknowledge');
  await waitForStatus('acknowledged');
  await server.queryRows('DELETE FROM help_requests WHERE closed_at IS NULL');
  return app;
}

async function renderLostAlert() {
  await server.sendAlert({ title: 'Thefts', severity: 'warning' });
  const app = await renderOnboardedApp();
  await server.queryRows('TRUNCATE alerts CASCADE');
  await server.queryRows('UPDATE resource_versions SET version = DEFAULT');
  app.services.appState.setForeground(true);
  await screen.findByText(/^Warning · Unconfirmed/);
  return app;
}

test('a lost request is sent again with its details', async () => {
  const { services } = await renderLostRequest();

  services.appState.setForeground(true);

  await expectQueuedRequest({ kind: 'silent', state: 'open', room: '214' });
  expect(await waitForStatus('noConsole')).toBeOnTheScreen();
});

test("a lost request's texts are sent again, before a newer one", async () => {
  const { services, store } = await renderLostRequest();
  services.network.setOnline(false);
  sendText(store, 'He left');

  services.network.setOnline(true);

  await expectQueuedRequest({ lastMessageBody: 'He left' });
  const { messages } = await getQueuedRequest();
  expect(messages).toMatchObject([{ body: 'He is in the hall' }, { body: 'He left' }]);
});

test("a lost request's texts are sent again if its conversation is fetched first", async () => {
  const { services, store } = await renderLostRequest();
  await syncConversations(store);

  services.appState.setForeground(true);

  await expectQueuedRequest({ lastMessageBody: 'He is in the hall' });
});

test("a lost request's texts are sent again if the member asks again first", async () => {
  const { store } = await renderLostRequest();

  sendSilentRequest(store);

  await expectQueuedRequest({ lastMessageBody: 'He is in the hall' });
});

test('a locked phone whose point is refused asks again and keeps tracking', async () => {
  const { services } = await renderLostRequest();
  const nextPosition = { ...CAMPUS_CENTER, lat: CAMPUS_CENTER.lat + 0.001 };
  services.appState.setForeground(false);

  await advanceTimers(10_000);
  await services.movePhone(CAMPUS_CENTER);
  await expectQueuedRequest({ state: 'open' });
  await advanceTimers(10_000);
  await services.movePhone(nextPosition);

  await expectQueuedRequest(nextPosition);
});

test('a request whose acknowledgement was lost no longer counts as seen', async () => {
  const { services } = await renderDeliveredRequest();
  await runStaffAction('acknowledge');
  await waitForStatus('acknowledged');
  await server.queryRows(
    "UPDATE help_requests SET state = 'open', acknowledged_at = NULL, acknowledged_by = NULL"
  );

  services.appState.setForeground(true);

  expect(await waitForStatus('noConsole')).toBeOnTheScreen();
});

test('a lost check-in is sent again', async () => {
  const { store, services } = await renderOnboardedApp();
  const alert = await server.sendAlert();
  await closeEmergencyScreen();
  submitCheckIn(store, alert.id, { status: 'safe' });
  await expectEmptyOutbox(store);
  await server.queryRows('DELETE FROM check_ins');

  services.appState.setForeground(true);

  await waitFor(async () =>
    expect(await server.queryRows('SELECT status FROM check_ins')).toEqual([{ status: 'safe' }])
  );
});

test('a lost alert stays on the banner, and its screen explains why it is unconfirmed', async () => {
  await renderLostAlert();

  await pressButton(/Thefts/);

  expect(await screen.findByText(/no longer lists this alert/)).toBeOnTheScreen();
});

test('a lost alert leaves the banner when it expires', async () => {
  const { services } = await renderLostAlert();

  jest.setSystemTime(Date.now() + 2 * DAY_MS);
  await restartApp(services);

  expect(screen.queryByText('Thefts')).toBeNull();
});
