import { offsetPosition } from '@quadlight/common/geometry.js';
import { addDuration, MINUTE_MS } from '@quadlight/common/time.js';
import { screen, waitFor } from '@testing-library/react-native';

import { NORTH_CAMPUS, renderMappedApp } from '../../support/app/campusMap.js';
import { advanceTimers } from '../../support/app/environment.js';
import { COUNTDOWN_MS, expectQueuedRequest, runStaffAction } from '../../support/app/help.js';
import {
  closeEmergencyScreen,
  expectEmptyOutbox,
  fillField,
  pressButton,
  pressControl,
  restartApp,
} from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';

/** Launches an app that was closed when the roll call was asked. */
async function renderRollCall(alertFields) {
  const alert = await server.sendAlert(alertFields);
  const path = `/staff/alerts/${alert.id}/roll-calls`;
  const askRollCall = () => server.requestAsStaff('POST', path, { id: crypto.randomUUID() });
  await askRollCall();
  const app = await renderMappedApp();
  await closeEmergencyScreen();
  return { ...app, alert, askRollCall, getTotals: () => server.requestAsStaff('GET', path) };
}

async function renderSheltering(alertFields) {
  const app = await renderRollCall(alertFields);
  await pressControl('radio', "I'm sheltering");
  await screen.findByText(/^Received at/);
  return app;
}

async function sendChatReply(body) {
  const [chat] = await server.queryRows('SELECT id FROM conversations');
  await server.requestAsStaff('POST', `/staff/conversations/${chat.id}/messages`, { body });
}

function expectQuiet({ pushGateway }, isQuiet) {
  return waitFor(() => expect(pushGateway.isQuiet).toBe(isQuiet));
}

test('the suggested building, room and count are sent only once confirmed', async () => {
  const { services, getTotals } = await renderSheltering();
  await services.movePhone(offsetPosition(NORTH_CAMPUS, { northM: 60 }));
  await screen.findByLabelText('Building: Library');
  await fillField('Floor or room', '214');
  await fillField('People here, with you', '13');
  await pressButton('One more person');
  expect((await getTotals()).rooms).toMatchObject([{ buildingId: null, room: null }]);

  await pressButton('Send these details');
  await screen.findByText(/^Received at/);

  expect((await getTotals()).rooms).toMatchObject([
    { buildingName: 'Library', room: '214', personCount: 14 },
  ]);
});

test('an answer changed offline is not Received until it arrives, after a restart', async () => {
  const { services, getTotals } = await renderSheltering();
  services.network.setOnline(false);
  await pressControl('radio', 'I got to safety');
  await screen.findByText(/^Not received yet/);

  await restartApp(services);
  services.network.setOnline(true);
  await screen.findByText(/^Received at/);

  expect(await getTotals()).toMatchObject({ safeCount: 1, shelteringCount: 0 });
});

test('a closed question returns when dispatch asks again', async () => {
  const { askRollCall } = await renderRollCall();
  await pressButton('Not now');
  expect(screen.queryByTestId('fullScreenPrompt')).toBeNull();

  await askRollCall();

  expect(await screen.findByTestId('fullScreenPrompt')).toHaveTextContent(/Are you safe/);
});

test('a message from dispatch opens in the chat from the check-in screen', async () => {
  await renderSheltering();
  await sendChatReply('Stay in the room.');

  await pressButton(/Stay in the room/);

  await waitFor(async () =>
    expect(await server.queryRows('SELECT id FROM messages WHERE read_at IS NULL')).toEqual([])
  );
});

test('the chat does not tell a sheltering member to call', async () => {
  await renderSheltering();

  await pressButton('Messages with dispatch');

  await screen.findByText('Chat with Security');
  expect(screen.queryByText(/call instead/)).toBeNull();
});

test('a sheltering member’s help request has the room of their answer', async () => {
  await renderSheltering();
  await fillField('Floor or room', '214');
  await pressButton('Send these details');
  await screen.findByText(/^Received at/);

  await pressButton('I need help');
  await advanceTimers(COUNTDOWN_MS);

  await expectQueuedRequest({ kind: 'silent', room: '214' });
});

test('the emergency screen leads to a roll call that it covers', async () => {
  const { alert } = await renderRollCall();
  await server.sendFollowUp(alert.id, { kind: 'update' });

  await pressButton('Are you safe?');

  expect(await screen.findByRole('radio', { name: "I'm sheltering" })).toBeOnTheScreen();
});

test('the emergency screen leads to a message for a sheltering member', async () => {
  const { alert } = await renderSheltering();
  await server.sendFollowUp(alert.id, { kind: 'update' });
  await screen.findByTestId('fullScreenPrompt');
  await sendChatReply('Stay in the room.');

  await pressButton('New message from dispatch');

  expect(await screen.findByText('Stay in the room.')).toBeOnTheScreen();
});

test('a sheltering phone is quiet until the alert expires', async () => {
  const { services } = await renderSheltering({
    expiresAt: addDuration(Date.now(), 2 * MINUTE_MS).toISOString(),
  });
  await expectQuiet(services, true);

  await advanceTimers(2 * MINUTE_MS);

  await expectQuiet(services, false);
});

test('a sheltering member can end quiet mode, on the server too', async () => {
  const { services, store } = await renderSheltering();

  await pressButton('End quiet mode');
  await expectEmptyOutbox(store);

  await expectQuiet(services, false);
  expect(await server.queryRows('SELECT is_quiet_ended FROM check_ins')).toEqual([
    { isQuietEnded: true },
  ]);
});

test('a phone whose silent request was resolved is quiet until the all-clear', async () => {
  const { services, alert } = await renderRollCall();
  await screen.findByRole('radio', { name: "I'm sheltering" });
  await pressButton('I need help');
  await advanceTimers(COUNTDOWN_MS);
  await expectQueuedRequest({ kind: 'silent' });
  await runStaffAction('resolve');
  await pressButton('Done');
  await expectQuiet(services, true);

  await server.sendFollowUp(alert.id, { kind: 'allClear' });

  await expectQuiet(services, false);
});
