import { screen } from '@testing-library/react-native';

import { closeSocket } from '../../../src/state/connection/actions.js';
import { ENDED_REQUEST_MAX_AGE_MS } from '../../../src/state/help/rules.js';
import { isQuietAtom } from '../../../src/state/quiet/atoms.js';
import { replyAsStaff } from '../../support/app/chat.js';
import {
  cancelRequest,
  renderDeliveredRequest,
  renderLocatedApp,
  renderOfflineRequest,
  runStaffAction,
  sendRequestFromHome,
  expectQueuedRequest,
  waitForStatus,
} from '../../support/app/help.js';
import { pressButton, pressControl, restartApp } from '../../support/app/renderApp.js';

test('Home shows an open request with its status, and leads back to it', async () => {
  await renderDeliveredRequest();
  await pressButton('Back');
  await pressButton('Back');

  await pressButton(/No dispatcher is connected/);

  expect(await waitForStatus('noConsole')).toBeOnTheScreen();
});

test('an open request reopens at launch, with its answers', async () => {
  const { services } = await renderDeliveredRequest();
  await pressControl('checkbox', "I'm hiding");

  await restartApp(services);

  expect(await screen.findByRole('checkbox', { name: "I'm hiding" })).toBeChecked();
});

test('a request made offline is sent after a restart', async () => {
  const { services } = await renderOfflineRequest();

  await restartApp(services);
  services.network.setOnline(true);

  await expectQueuedRequest({ kind: 'silent', requestCount: 1 });
});

test('a request that the phone could not store is recovered from the server', async () => {
  const { services } = await renderLocatedApp();
  services.storage.writeError = new Error('Disk full');
  await sendRequestFromHome();
  await waitForStatus('noConsole');

  await restartApp(services);

  expect(await screen.findByText('Your help request')).toBeOnTheScreen();
});

test("a dismissed cancellation returns at launch with a dispatcher's unread message", async () => {
  const { services, store } = await renderDeliveredRequest();
  await cancelRequest();
  await pressButton('Done');
  closeSocket(store);
  await replyAsStaff('Are you safe?');

  await restartApp(services);

  expect(await screen.findByText('Your help request')).toBeOnTheScreen();
});

test('an hour after its end, a request no longer keeps the app quiet', async () => {
  const { services } = await renderDeliveredRequest();
  await runStaffAction('resolve');
  await waitForStatus('resolved');
  jest.setSystemTime(Date.now() + ENDED_REQUEST_MAX_AGE_MS);

  const { store } = await restartApp(services);

  expect(store.get(isQuietAtom)).toBe(false);
});
