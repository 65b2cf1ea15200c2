import { screen, waitFor } from '@testing-library/react-native';

import { getDeviceApi } from '../../../src/state/device/credentials.js';
import { outboxAtom } from '../../../src/state/outbox/atoms.js';
import { saveRecipient } from '../../../src/state/sharing/actions.js';
import { pressButton, renderOnboardedApp, restartApp } from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';

const REFUSAL_TITLE = 'A change to your saved recipients is only on this phone';

function queueRecipient(store, value = '555-555-0142') {
  return saveRecipient(store, { name: 'Jordan', channel: 'sms', value });
}

async function listRecipientsAfterReplay(store) {
  await waitFor(() => expect(store.get(outboxAtom)).toEqual([]));
  return (await getDeviceApi(store).request({ url: '/recipients' })).data;
}

test('an entry queued with the server down survives a restart and is sent on reconnect', async () => {
  const { services, store } = await renderOnboardedApp();
  await server.setReachable(false);
  await queueRecipient(store);

  const restartedApp = await restartApp(services);
  await server.setReachable(true);

  expect(await listRecipientsAfterReplay(restartedApp.store)).toHaveLength(1);
});

test('a reply lost in transit creates no second record', async () => {
  const { services, store } = await renderOnboardedApp();
  services.httpClient.dropNextResponse('POST /recipients');

  await queueRecipient(store);

  expect(await listRecipientsAfterReplay(store)).toHaveLength(1);
});

test('a refused entry stays on Home with its reason, also after a restart', async () => {
  const { services, store } = await renderOnboardedApp();
  await queueRecipient(store, 'not a number');
  await screen.findByText(REFUSAL_TITLE);

  await restartApp(services);

  expect(screen.getByText('Check the phone number or email address.')).toBeOnTheScreen();
});

test('a refused entry is discarded only after a confirmation', async () => {
  const { store } = await renderOnboardedApp();
  await queueRecipient(store, 'not a number');

  await pressButton('Discard');
  expect(store.get(outboxAtom)).toHaveLength(1);
  await pressButton('Discard');

  expect(store.get(outboxAtom)).toEqual([]);
});
