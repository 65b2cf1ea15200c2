import { screen } from '@testing-library/react-native';

import { outboxAtom } from '../../../src/state/outbox/atoms.js';
import { isQuietAtom } from '../../../src/state/quiet/atoms.js';
import { replyAsStaff, sendMessage } from '../../support/app/chat.js';
import { advanceTimers } from '../../support/app/environment.js';
import {
  CAMPUS_CENTER,
  cancelRequest,
  COUNTDOWN_MS,
  holdNextRequest,
  listQueue,
  renderDeliveredRequest,
  renderLocatedApp,
  sendRequestFromHome,
  expectQueuedRequest,
} from '../../support/app/help.js';
import { pressButton, expectEmptyOutbox } from '../../support/app/renderApp.js';

const REPORT_NOTE_PATTERN = /Dispatch also gets a help request with your location/;

async function callPoliceFromHome() {
  await pressButton('Call College Police');
  await advanceTimers(COUNTDOWN_MS);
}

async function renderDeliveredCall() {
  const app = await renderLocatedApp();
  await callPoliceFromHome();
  await expectEmptyOutbox(app.store);
  return app;
}

test('calling the police sends a request of kind call with one position', async () => {
  const { services } = await renderDeliveredCall();

  expect(await listQueue()).toMatchObject([{ kind: 'call', ...CAMPUS_CENTER }]);
  expect(services.locationTracker.isStarted()).toBe(false);
});

test('the countdown says that dispatch gets the location', async () => {
  await renderLocatedApp();

  await pressButton('Call College Police');

  expect(screen.getByText(REPORT_NOTE_PATTERN)).toBeOnTheScreen();
});

test('the confirm sheet of the police number says so too', async () => {
  await renderLocatedApp();
  await pressButton('Emergency');

  await pressButton(/College Police/);

  expect(screen.getByText(REPORT_NOTE_PATTERN)).toBeOnTheScreen();
});

test('a cancelled countdown sends nothing', async () => {
  const { store } = await renderLocatedApp();

  await pressButton('Call College Police');
  await pressButton('Cancel');
  await advanceTimers(COUNTDOWN_MS);

  expect(store.get(outboxAtom)).toEqual([]);
  expect(await listQueue()).toEqual([]);
});

test('calling another number sends nothing', async () => {
  const { store } = await renderLocatedApp();
  await pressButton('Emergency');

  await pressButton(/Safety escort/);
  await pressButton('Call');

  expect(store.get(outboxAtom)).toEqual([]);
  expect(await listQueue()).toEqual([]);
});

test('a request that hangs does not delay the dialer', async () => {
  const { services } = await renderLocatedApp();
  holdNextRequest(services, '/help-requests');

  await callPoliceFromHome();

  expect(services.dialer.dialedNumbers).toEqual(['(555) 555-0111']);
});

test('a call opens no screen and no quiet mode', async () => {
  const { store } = await renderDeliveredCall();

  expect(screen.getByRole('button', { name: 'Emergency' })).toBeOnTheScreen();
  expect(store.get(isQuietAtom)).toBe(false);
});

test("a dispatcher's text on a call can be read and answered", async () => {
  await renderDeliveredCall();
  await replyAsStaff('Your call dropped. Are you OK?');

  await pressButton(/1 new message/);
  await screen.findByText('Your call dropped. Are you OK?');
  await sendMessage('No');

  await expectQueuedRequest({ kind: 'call', unreadCount: 1 });
});

test('a silent request upgrades the call', async () => {
  await renderDeliveredCall();

  await sendRequestFromHome();

  await expectQueuedRequest({ kind: 'silent', requestCount: 2 });
});

test('a call after an unsent cancellation leaves dispatch with an open call', async () => {
  const { services } = await renderDeliveredRequest();
  services.network.setOnline(false);
  await cancelRequest();
  await pressButton('Back');
  await pressButton(/College Police/);
  await pressButton('Call');

  services.network.setOnline(true);

  await expectQueuedRequest({ kind: 'call', state: 'open' });
});

test('a call during a silent request keeps it quiet and tracked', async () => {
  const { services, store } = await renderDeliveredRequest();
  await pressButton('Back');

  await pressButton(/College Police/);
  await pressButton('Call');

  await expectQueuedRequest({ kind: 'silent', requestCount: 2 });
  expect(store.get(isQuietAtom)).toBe(true);
  expect(services.locationTracker.isStarted()).toBe(true);
});
