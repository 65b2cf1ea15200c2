import { getElapsedMs, HOUR_MS, MINUTE_MS } from '@quadlight/common/time.js';
import { screen } from '@testing-library/react-native';

import { outboxAtom } from '../../../src/state/outbox/atoms.js';
import { advanceTimers } from '../../support/app/environment.js';
import {
  CAMPUS_CENTER,
  COUNTDOWN_MS,
  getQueuedRequest,
  holdNextRequest,
  listQueue,
  renderDeliveredRequest,
  renderLocatedApp,
  sendRequestFromHome,
  startCountdownFromHome,
  expectQueuedRequest,
  waitForStatus,
} from '../../support/app/help.js';
import { pressButton, renderOnboardedApp } from '../../support/app/renderApp.js';

const createPendingPromise = () => new Promise(() => {});

test('two taps from Home send a silent request with the last known position', async () => {
  await renderDeliveredRequest();

  expect(await listQueue()).toMatchObject([{ kind: 'silent', accuracyM: 8, ...CAMPUS_CENTER }]);
});

test('a cancelled countdown sends nothing', async () => {
  const { store } = await renderLocatedApp();

  await startCountdownFromHome();
  await pressButton('Cancel');
  await advanceTimers(COUNTDOWN_MS);

  expect(store.get(outboxAtom)).toEqual([]);
  expect(await listQueue()).toEqual([]);
});

test('locking the phone during the countdown sends the request at once', async () => {
  const { services, store } = await renderLocatedApp();
  await startCountdownFromHome();

  services.appState.setForeground(false);

  expect(store.get(outboxAtom)).toMatchObject([{ type: 'helpSubmission' }]);
});

test('the request waits for no position fix', async () => {
  const { services } = await renderOnboardedApp();
  services.location.getCurrentFix = createPendingPromise;

  await sendRequestFromHome();

  await expectQueuedRequest({ kind: 'silent', lat: null });
});

test('the request waits for no storage write', async () => {
  const { services } = await renderLocatedApp();
  services.storage.setItem = createPendingPromise;
  services.fileStorage.setItem = createPendingPromise;

  await sendRequestFromHome();

  expect(await waitForStatus('noConsole')).toBeOnTheScreen();
});

test('the request waits for no earlier request that hangs', async () => {
  const { services } = await renderLocatedApp();
  holdNextRequest(services, '/help-requests');
  await pressButton('Call College Police');
  await advanceTimers(COUNTDOWN_MS);

  await sendRequestFromHome();

  await expectQueuedRequest({ kind: 'silent', requestCount: 1 });
});

test('a lost response makes no second request', async () => {
  const { services } = await renderLocatedApp();
  services.httpClient.dropNextResponse('POST /help-requests');

  await sendRequestFromHome();
  await waitForStatus('noConsole');

  expect(await listQueue()).toMatchObject([{ requestCount: 1 }]);
});

test('a late request shows its age and that of its position, under a wrong phone clock', async () => {
  jest.setSystemTime(Date.now() + 3 * HOUR_MS);
  const { services } = await renderLocatedApp();
  services.network.setOnline(false);
  await sendRequestFromHome();
  jest.setSystemTime(Date.now() + 20 * MINUTE_MS);

  services.network.setOnline(true);
  await waitForStatus('noConsole');

  const { requestedAt, positionAt, createdAt } = await getQueuedRequest();
  expect(getElapsedMs(requestedAt, createdAt) / MINUTE_MS).toBeCloseTo(20, -1);
  expect(getElapsedMs(positionAt, createdAt) / MINUTE_MS).toBeCloseTo(20, -1);
});

describe('with location denied', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await renderLocatedApp({
      preparePhone: ({ permissions }) => permissions.setPromptAnswer('location', 'denied'),
    }));
  });

  test('the request is sent with no prompt', async () => {
    services.permissions.requestedNames = [];

    await sendRequestFromHome();
    await expectQueuedRequest({ lat: null });

    expect(services.permissions.requestedNames).toEqual([]);
  });

  test('the screen says that no location is shared', async () => {
    await sendRequestFromHome();

    expect(await screen.findByText("Your location isn't being shared")).toBeOnTheScreen();
  });
});
