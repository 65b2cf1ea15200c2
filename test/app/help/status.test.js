import { ACKNOWLEDGEMENT_TIMEOUT_MS } from '@quadlight/common/helpRequests.js';
import { fireEvent, screen } from '@testing-library/react-native';

import { closeSocket } from '../../../src/state/connection/actions.js';
import { helpRequestAtom } from '../../../src/state/help/atoms.js';
import { HELP_POLL_INTERVAL_MS } from '../../../src/state/help/lifecycle.js';
import { LOST_REQUEST_MAX_AGE_MS } from '../../../src/state/help/rules.js';
import { receiveHelpRecord, refreshHelpRequest } from '../../../src/state/help/sync.js';
import { advanceTimers } from '../../support/app/environment.js';
import {
  connectConsole,
  COUNTDOWN_MS,
  holdNextRequest,
  PUBLIC_NUMBER,
  renderDeliveredRequest,
  renderLocatedApp,
  runStaffAction,
  sendRequestFromHome,
  STATUS_TITLES,
  expectQueuedRequest,
  waitForStatus,
} from '../../support/app/help.js';
import { pressButton, pressControl } from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';

function queryTextButton() {
  return screen.queryByRole('button', { name: `Text ${PUBLIC_NUMBER}` });
}

async function renderWaitingRequest() {
  const consoleSocket = await connectConsole();
  const app = await renderLocatedApp();
  await sendRequestFromHome();
  await waitForStatus('waiting');
  return { ...app, consoleSocket };
}

async function renderAcknowledgedRequest() {
  const app = await renderDeliveredRequest();
  const openRecord = app.store.get(helpRequestAtom).record;
  await runStaffAction('acknowledge');
  await waitForStatus('acknowledged');
  return { ...app, openRecord };
}

test('a request is not called received until the server has answered', async () => {
  await connectConsole();
  const { services } = await renderLocatedApp();
  const releaseRequest = holdNextRequest(services, '/help-requests');

  await sendRequestFromHome();
  await waitForStatus('sending');
  releaseRequest();

  expect(await waitForStatus('waiting')).toBeOnTheScreen();
});

test('after 30 s without an acknowledgement it says so and offers the public number', async () => {
  await renderWaitingRequest();
  expect(queryTextButton()).toBeNull();

  await advanceTimers(ACKNOWLEDGEMENT_TIMEOUT_MS);

  await waitForStatus('unanswered');
  expect(queryTextButton()).toBeOnTheScreen();
});

test('when the last console disconnects it says so and offers the public number', async () => {
  const { consoleSocket } = await renderWaitingRequest();

  consoleSocket.close();

  await waitForStatus('noConsole');
  expect(queryTextButton()).toBeOnTheScreen();
});

test('an acknowledgement withdraws the offer on campus', async () => {
  await renderAcknowledgedRequest();

  expect(queryTextButton()).toBeNull();
});

test('an urgent answer after the acknowledgement is unseen until the next one', async () => {
  await renderAcknowledgedRequest();

  await pressControl('checkbox', "I'm hurt");
  await waitForStatus('changeUnseen');
  expect(queryTextButton()).toBeOnTheScreen();
  await runStaffAction('acknowledge');

  expect(await waitForStatus('acknowledged')).toBeOnTheScreen();
});

test('a stale record does not undo the acknowledgement', async () => {
  const { store, openRecord } = await renderAcknowledgedRequest();

  await receiveHelpRecord(store, openRecord);

  expect(store.get(helpRequestAtom).record.state).toBe('acknowledged');
});

test('a repeated request does not show the earlier acknowledgement', async () => {
  const { services, store } = await renderAcknowledgedRequest();
  const acknowledgedRecord = store.get(helpRequestAtom).record;
  services.network.setOnline(false);

  await pressButton('Back');
  await pressButton(/Send for help/);
  await advanceTimers(COUNTDOWN_MS);
  await receiveHelpRecord(store, acknowledgedRecord);

  expect(await waitForStatus('unreachable')).toBeOnTheScreen();
});

test('the status is polled while the socket is down', async () => {
  const { store } = await renderDeliveredRequest();
  closeSocket(store);
  await refreshHelpRequest(store);

  await runStaffAction('acknowledge');
  await advanceTimers(HELP_POLL_INTERVAL_MS);

  expect(await waitForStatus('acknowledged')).toBeOnTheScreen();
});

test('a connection lost after the acknowledgement is said, with the public number', async () => {
  await renderAcknowledgedRequest();

  await server.setReachable(false);
  await advanceTimers(HELP_POLL_INTERVAL_MS);

  expect(await screen.findByText(/^Connection lost/)).toBeOnTheScreen();
  expect(queryTextButton()).toBeOnTheScreen();
});

test('a request that is found lost after a day says so, and can be sent again', async () => {
  const { services } = await renderAcknowledgedRequest();
  services.network.setOnline(false);
  await server.queryRows('DELETE FROM help_requests');
  jest.setSystemTime(Date.now() + LOST_REQUEST_MAX_AGE_MS);
  services.network.setOnline(true);
  await waitForStatus('failed');

  await pressButton('Try again');

  await expectQueuedRequest({ kind: 'silent', state: 'open' });
});

test('the pill bar repeats the status when the keyboard leaves no room for it', async () => {
  await renderDeliveredRequest();

  fireEvent(screen.getByTestId('requestPanel'), 'layout', {
    nativeEvent: { layout: { height: 0 } },
  });

  expect(screen.getAllByRole('heading', { name: STATUS_TITLES.noConsole })).toHaveLength(2);
});
