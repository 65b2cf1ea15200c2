import { screen } from '@testing-library/react-native';

import { queueMessage } from '../../../src/state/chat/actions.js';
import { CHAT_KEY } from '../../../src/state/chat/atoms.js';
import { resumeDeletion } from '../../../src/state/deletion/actions.js';
import { syncDevice } from '../../../src/state/device/actions.js';
import { startHelpCountdown, submitHelpRequest } from '../../../src/state/help/actions.js';
import { advanceTimers } from '../../support/app/environment.js';
import { COUNTDOWN_MS, expectQueuedRequest } from '../../support/app/help.js';
import { pressButton, renderApp, restartApp, terminateApp } from '../../support/app/renderApp.js';
import {
  confirmDeletion,
  expectCompleteDeletion,
  listDevices,
  openSettings,
} from '../../support/app/settings.js';

const UNCONFIRMED_TITLE = "Deletion isn't confirmed yet";

/** Loses every DELETE's 'request' or 'response', until the returned function is called. */
function dropDeletions({ httpClient }, direction) {
  const interceptors = httpClient.interceptors[direction];
  const dropDeletion = (message) =>
    (message.config ?? message).method === 'delete'
      ? Promise.reject(new Error('Network Error'))
      : message;
  // The reply to a repeated DELETE is a 401, which takes the error path.
  const interceptorId = interceptors.use(dropDeletion, async (error) => {
    throw await dropDeletion(error);
  });
  return () => interceptors.eject(interceptorId);
}

async function startUnconfirmedDeletion(direction = 'response') {
  const app = await openSettings();
  const restoreNetwork = dropDeletions(app.services, direction);
  await confirmDeletion();
  await screen.findByText(UNCONFIRMED_TITLE);
  return { ...app, restoreNetwork };
}

test('after one lost reply the deletion completes by itself', async () => {
  const { services } = await openSettings();
  services.httpClient.dropNextResponse('DELETE /device');

  await confirmDeletion();

  await expectCompleteDeletion(services);
});

test('after a lost reply the app does not claim that nothing changed', async () => {
  await startUnconfirmedDeletion();

  expect(screen.queryByText(/nothing has changed/)).toBeNull();
});

test('the sync that follows the closed socket registers no new device', async () => {
  const { store } = await startUnconfirmedDeletion();

  await syncDevice(store);

  expect(await listDevices()).toEqual([]);
});

test('after a restart Home still shows an unconfirmed deletion, with no new device', async () => {
  const { services } = await startUnconfirmedDeletion();

  const { store } = await restartApp(services);
  await syncDevice(store);

  expect(await screen.findByText(UNCONFIRMED_TITLE)).toBeOnTheScreen();
  expect(await listDevices()).toEqual([]);
});

test.each(['request', 'response'])(
  'a kill after a lost %s is completed at the next launch',
  async (direction) => {
    const { services, restoreNetwork } = await startUnconfirmedDeletion(direction);

    terminateApp(services);
    restoreNetwork();
    await renderApp(services);

    await expectCompleteDeletion(services);
  }
);

test.each([
  ['storage', 'removeItem'],
  ['secureStorage', 'removeItem'],
  ['files', 'deleteAllFiles'],
])(
  'a kill during %s.%s is completed at the next launch, also offline',
  async (serviceName, methodName) => {
    const { services } = await openSettings();
    const stalledMethod = jest
      .spyOn(services[serviceName], methodName)
      .mockReturnValue(new Promise(() => {}));
    await confirmDeletion();
    await screen.findByRole('button', { name: 'Get started' });

    terminateApp(services);
    stalledMethod.mockRestore();
    services.network.setOnline(false);
    await renderApp(services);

    await expectCompleteDeletion(services);
  }
);

test('files that cannot be erased are reported', async () => {
  const { services } = await openSettings();
  jest.spyOn(services.files, 'deleteAllFiles').mockRejectedValue(new Error('Access denied'));

  await confirmDeletion();

  expect(await screen.findByText(/remove what's left on this phone/)).toBeOnTheScreen();
});

test('a help request during an unconfirmed deletion reaches dispatch', async () => {
  const { services, store, restoreNetwork } = await startUnconfirmedDeletion();
  services.network.setOnline(false);

  submitHelpRequest(store, 'silent');
  restoreNetwork();
  services.network.setOnline(true);

  await expectQueuedRequest({ isDeviceDeleted: false });
});

test('a deletion does not complete during the countdown of a help request', async () => {
  const { store, restoreNetwork } = await startUnconfirmedDeletion();
  startHelpCountdown(store);

  restoreNetwork();
  await resumeDeletion(store);
  await advanceTimers(COUNTDOWN_MS);

  await expectQueuedRequest({ isDeviceDeleted: false });
});

test('a deletion that a help request interrupted says so', async () => {
  const { store } = await startUnconfirmedDeletion();

  submitHelpRequest(store, 'call');
  await pressButton('Back');

  expect(await screen.findByText(/Some of your data may remain/)).toBeOnTheScreen();
});

test('a chat message does not stop a deletion', async () => {
  const { services, store, restoreNetwork } = await startUnconfirmedDeletion('request');

  queueMessage(store, { conversationKey: CHAT_KEY, outboxType: 'chatMessage', body: 'Hello' });
  restoreNetwork();
  await resumeDeletion(store);

  await expectCompleteDeletion(services);
});
