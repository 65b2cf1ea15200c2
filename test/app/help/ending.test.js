import { screen } from '@testing-library/react-native';

import { closeSocket } from '../../../src/state/connection/actions.js';
import { replyAsStaff, sendMessage, expectShownMessages } from '../../support/app/chat.js';
import { advanceTimers } from '../../support/app/environment.js';
import {
  cancelRequest,
  COUNTDOWN_MS,
  getQueuedRequest,
  holdNextRequest,
  listQueue,
  renderDeliveredRequest,
  renderLocatedApp,
  renderOfflineRequest,
  runStaffAction,
  sendRequestFromHome,
  expectQueuedRequest,
  waitForStatus,
} from '../../support/app/help.js';
import { pressButton, pressControl, expectEmptyOutbox } from '../../support/app/renderApp.js';

async function repeatRequest() {
  await pressButton('Ask for help again');
  await advanceTimers(COUNTDOWN_MS);
}

test('a request cancelled offline still reaches dispatch, as cancelled', async () => {
  const { services } = await renderOfflineRequest();
  await cancelRequest();
  await waitForStatus('cancelling');

  services.network.setOnline(true);

  await waitForStatus('cancelled');
  expect(await listQueue()).toMatchObject([{ state: 'cancelled', isAlarming: true }]);
});

test('declining the confirmation keeps the request open', async () => {
  const { store } = await renderDeliveredRequest();

  await pressButton('Cancel request');
  await pressButton('I still need help');

  await expectEmptyOutbox(store);
  expect(await listQueue()).toMatchObject([{ state: 'open' }]);
});

test('asking again after a resolution starts a request with no answers or messages', async () => {
  const { store } = await renderDeliveredRequest();
  await pressControl('checkbox', "I'm hurt");
  await sendMessage('First');
  await expectEmptyOutbox(store);
  await runStaffAction('resolve');

  await repeatRequest();
  await sendMessage('Second');

  await expectEmptyOutbox(store);
  await expectShownMessages(['You: Second']);
  expect(await getQueuedRequest()).toMatchObject({ isHurt: false, messages: [{ body: 'Second' }] });
});

test('asking again withdraws a cancellation that was not sent', async () => {
  const { services, store } = await renderOfflineRequest();
  await cancelRequest();
  await repeatRequest();

  services.network.setOnline(true);

  await expectEmptyOutbox(store);
  const { timeline } = await getQueuedRequest();
  expect(timeline.map(({ type }) => type)).toEqual(['requested', 'located', 'repeated']);
});

test('a request after an unsent cancellation has none of the earlier answers', async () => {
  const { services, store } = await renderDeliveredRequest();
  await pressControl('checkbox', "I'm hurt");
  await expectEmptyOutbox(store);
  services.network.setOnline(false);
  await pressControl('checkbox', "I'm hiding");
  await cancelRequest();
  await repeatRequest();

  services.network.setOnline(true);

  await expectEmptyOutbox(store);
  await expectQueuedRequest({ requestCount: 2, isHurt: false, isHiding: false });
  expect(screen.getByRole('checkbox', { name: "I'm hurt" })).not.toBeChecked();
});

test('a delayed cancellation does not end the request made after it', async () => {
  const { services } = await renderDeliveredRequest();
  const releaseCancellation = holdNextRequest(services, '/cancel');
  await cancelRequest();
  await repeatRequest();
  await waitForStatus('noConsole');

  releaseCancellation();

  await expectQueuedRequest({ state: 'open', requestCount: 3 });
});

test('a delayed submission does not reopen the request cancelled after it', async () => {
  const { services } = await renderLocatedApp();
  const releaseSubmission = holdNextRequest(services, '/help-requests');
  await pressButton('Call College Police');
  await advanceTimers(COUNTDOWN_MS);
  await sendRequestFromHome();
  await cancelRequest();
  await waitForStatus('cancelled');

  releaseSubmission();

  await expectQueuedRequest({ state: 'cancelled', requestCount: 2 });
});

test('what arrives after the resolution is listed, and can be sent with a new request', async () => {
  const { services } = await renderDeliveredRequest();
  services.network.setOnline(false);
  await pressControl('checkbox', "I'm hurt");
  await sendMessage('He came back');
  await runStaffAction('resolve');
  services.network.setOnline(true);
  await screen.findByText("I'm hurt · 1 message");

  await pressButton('Ask again and send it');

  await expectQueuedRequest({ isAlarming: true, isHurt: true, unreadCount: 1 });
});

test('a member who cancelled and left can answer a dispatcher who checks on them', async () => {
  await renderDeliveredRequest();
  await cancelRequest();
  await pressButton('Done');
  await replyAsStaff('Are you safe?');
  await pressButton(/Your help request/);
  await screen.findByText('Are you safe?');

  await sendMessage('No');

  await expectQueuedRequest({ state: 'cancelled', unreadCount: 1 });
});

test('Done removes an ended request from Home', async () => {
  await renderDeliveredRequest();
  await runStaffAction('resolve');

  await pressButton('Done');

  await screen.findByRole('button', { name: 'Emergency' });
  expect(screen.queryByText('Your help request')).toBeNull();
});

test("tapping a push shows a dispatcher's message on a dismissed request", async () => {
  const { services, store } = await renderDeliveredRequest();
  await cancelRequest();
  await pressButton('Done');
  closeSocket(store);
  await replyAsStaff('Are you safe?');

  services.pushGateway.tapNotification({ helpRequestId: (await getQueuedRequest()).id });

  expect(await screen.findByText('Are you safe?')).toBeOnTheScreen();
});

test('a message that arrives after the resolution says to ask again, with no retry', async () => {
  const { services } = await renderDeliveredRequest();
  services.network.setOnline(false);
  await sendMessage('Still here');
  await runStaffAction('resolve');

  services.network.setOnline(true);

  await screen.findByText(/^Not sent\. Dispatch closed this request/);
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});
