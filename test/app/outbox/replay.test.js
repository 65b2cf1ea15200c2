import { screen, waitFor } from '@testing-library/react-native';

import { getDeviceApi } from '../../../src/state/actions/credentials.js';
import { addToOutbox } from '../../../src/state/actions/outbox.js';
import { outboxAtom } from '../../../src/state/atoms/outbox.js';
import { FEATURES } from '../../../src/state/features/index.js';
import { pressButton, renderOnboardedApp, restartApp } from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';

const REFUSAL_TITLE = "Something you sent wasn't delivered";

function postRecipient(store, { id, payload }) {
  const data = { id, name: 'Jordan', channel: 'sms', ...payload };
  return getDeviceApi(store).request({ method: 'POST', url: '/recipients', data });
}

function queueRecipient(store, value = '555-555-0142') {
  return addToOutbox(store, { type: 'testRecipient', payload: { value } });
}

async function listRecipientsAfterReplay(store) {
  await waitFor(() => expect(store.get(outboxAtom)).toEqual([]));
  return (await getDeviceApi(store).request({ url: '/recipients' })).data;
}

beforeAll(() => {
  FEATURES.push({ outboxTypes: { testRecipient: { send: postRecipient } } });
});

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
