import { screen, waitFor } from '@testing-library/react-native';

import { credentialsAtom } from '../../../src/state/device/atoms.js';
import { syncTiles } from '../../../src/state/directory/actions.js';
import { flushOutbox } from '../../../src/state/outbox/actions.js';
import { outboxAtom } from '../../../src/state/outbox/atoms.js';
import { refreshTips } from '../../../src/state/tips/actions.js';
import { ANONYMOUS_MAX_DELAY_MS } from '../../../src/state/tips/delay.js';
import { sendMessage } from '../../support/app/chat.js';
import { pressButton, restartApp, waitForSync } from '../../support/app/renderApp.js';
import {
  fillTip,
  listStoredTips,
  openTipForm,
  recordRequests,
  sendTip,
  waitForStoredTip,
} from '../../support/app/tips.js';

function listStoredValues({ storage, fileStorage, secureStorage, photos }) {
  const itemMaps = [storage.items, fileStorage.items, secureStorage.items, photos.photoFiles];
  return itemMaps.flatMap((items) => [...items.values()]);
}

test('the request of an anonymous tip holds neither the token nor the device id', async () => {
  const { services, store } = await openTipForm();
  const requests = recordRequests(services);

  await sendTip({ isAnonymous: true });

  expect(await waitForStoredTip()).toMatchObject({ anonymous: true, deviceId: null });
  const { headers, params, data } = requests.find(({ url }) => url === '/tips');
  const requestText = JSON.stringify([headers, params, [...data.entries()]]);
  expect(requestText).toContain('theft');
  expect(requestText).not.toContain(store.get(credentialsAtom).token);
  expect(requestText).not.toContain(store.get(credentialsAtom).id);
});

test('sending an anonymous tip and opening My Tips makes no other request', async () => {
  const { services, store } = await openTipForm();
  // With a linked tip on the phone, there is a status that the app could refetch.
  await sendTip();
  await waitForStoredTip();
  await pressButton('Done');
  await pressButton('Report a Tip');
  await fillTip({ isAnonymous: true });
  await refreshTips(store);
  const requests = recordRequests(services);

  await pressButton('Send anonymous tip');
  await waitForStoredTip();
  await pressButton('My Tips');
  await screen.findByText('Anonymous tip');

  expect(requests.map(({ url }) => url)).toEqual(['/tips']);
});

test('after being offline, an anonymous tip does not arrive together with a linked one', async () => {
  const { services, store } = await openTipForm();
  services.network.setOnline(false);
  await sendTip({ isAnonymous: true });
  await pressButton('Done');
  await pressButton(/^Report a Tip/);
  await sendTip();
  await screen.findByText('Your tip is pending');

  services.network.setOnline(true);
  await waitForStoredTip();
  await flushOutbox(store);
  expect(await listStoredTips()).toMatchObject([{ anonymous: false }]);

  jest.setSystemTime(Date.now() + ANONYMOUS_MAX_DELAY_MS);
  await flushOutbox(store);
  expect(await listStoredTips()).toHaveLength(2);
});

async function reconnectWithAnonymousTip() {
  const app = await openTipForm();
  app.services.network.setOnline(false);
  await sendTip({ isAnonymous: true });
  app.services.network.setOnline(true);
  await waitForSync(app.store);
  return app;
}

test('a queued anonymous tip waits after the connection returns, and says so', async () => {
  const { store } = await reconnectWithAnonymousTip();

  await flushOutbox(store);

  expect(await listStoredTips()).toEqual([]);
  expect(screen.getByText(/waits up to a minute/)).toBeOnTheScreen();
});

test('neither a restart nor a chat message restarts the delay', async () => {
  const { services, store } = await reconnectWithAnonymousTip();
  const [{ payload }] = store.get(outboxAtom);

  const restartedApp = await restartApp(services);
  await pressButton('Chat');
  await sendMessage('Hello');
  await screen.findByText(/· Sent$/);
  jest.setSystemTime(new Date(payload.sendAt));
  await flushOutbox(restartedApp.store);

  expect(await listStoredTips()).toHaveLength(1);
});

test('the phone stores nothing of an anonymous tip but its code', async () => {
  const { services, store } = await openTipForm();
  await syncTiles(store);
  const earlierValues = listStoredValues(services);

  await sendTip({ isAnonymous: true, hasPhoto: true });

  const { refCode } = await waitForStoredTip();
  const newValues = listStoredValues(services).filter((value) => !earlierValues.includes(value));
  expect(newValues.map((json) => JSON.parse(json).value)).toEqual([
    [{ refCode, isPhotoOmitted: false }],
  ]);
});

test('the code of an anonymous tip can be removed from the phone', async () => {
  const { services } = await openTipForm();
  await sendTip({ isAnonymous: true });
  const { refCode } = await waitForStoredTip();
  await pressButton('My Tips');

  await pressButton('Anonymous tip');
  await pressButton('Remove code from this phone');

  await waitFor(() => expect(listStoredValues(services).join()).not.toContain(refCode));
});
