import { getElapsedMs, HOUR_MS } from '@quadlight/common/time.js';
import { screen } from '@testing-library/react-native';

import { listTexts } from '../../support/app/queries.js';
import {
  expectEmptyOutbox,
  fillField,
  pressButton,
  restartApp,
} from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';
import {
  listStoredTips,
  openTipForm,
  sendTip,
  TIP_DESCRIPTION,
  waitForStoredTip,
} from '../../support/app/tips.js';

async function openMyTipsWithSentTip() {
  const app = await openTipForm();
  await sendTip();
  const tip = await waitForStoredTip();
  await pressButton('My Tips');
  return { ...app, tip };
}

test('a pending tip and its photo survive a restart', async () => {
  const { services } = await openTipForm();
  services.network.setOnline(false);
  await sendTip({ hasPhoto: true });
  await screen.findByText('Your tip is pending');

  await restartApp(services);
  await screen.findByRole('button', { name: 'Report a Tip, 1 pending' });
  services.network.setOnline(true);

  await screen.findByLabelText('Report a Tip');
  expect(await listStoredTips()).toMatchObject([{ description: TIP_DESCRIPTION, hasPhoto: true }]);
});

test.each([false, true])(
  'a lost reply creates no second tip (anonymous: %s)',
  async (isAnonymous) => {
    const { services } = await openTipForm();
    services.httpClient.dropNextResponse('POST /tips');

    await sendTip({ isAnonymous });
    await waitForStoredTip();
    await pressButton('My Tips');

    expect(await listStoredTips()).toHaveLength(1);
    expect(listTexts(/Code \w{6}$/)).toHaveLength(1);
  }
);

test('dispatch gets the time of writing, although the clock of the phone is wrong', async () => {
  const { services } = await openTipForm();
  jest.setSystemTime(Date.now() + 5 * HOUR_MS);
  services.network.setOnline(false);
  await sendTip();
  await screen.findByText('Your tip is pending');

  jest.setSystemTime(Date.now() + 2 * HOUR_MS);
  services.network.setOnline(true);

  const { writtenAt, createdAt } = await waitForStoredTip();
  expect(Math.round(getElapsedMs(writtenAt, createdAt) / HOUR_MS)).toBe(2);
});

test('a status change reaches My Tips live', async () => {
  const { tip } = await openMyTipsWithSentTip();

  await server.requestAsStaff('PATCH', `/staff/tips/${tip.id}`, { status: 'reviewing' });

  expect(await screen.findByText('Being reviewed')).toBeOnTheScreen();
});

test('a status change that was missed offline arrives on reconnecting', async () => {
  const { services, tip } = await openMyTipsWithSentTip();
  services.network.setOnline(false);
  await server.requestAsStaff('PATCH', `/staff/tips/${tip.id}`, { status: 'closed' });

  services.network.setOnline(true);

  expect(await screen.findByText('Closed')).toBeOnTheScreen();
});

test('the code of a sent tip can be copied offline, after a restart', async () => {
  const { services, tip } = await openMyTipsWithSentTip();
  services.network.setOnline(false);

  await restartApp(services);
  await pressButton('Report a Tip');
  await pressButton('My Tips');
  await pressButton(TIP_DESCRIPTION);
  await pressButton('Copy code');

  expect(services.clipboard.copiedTexts).toEqual([tip.refCode]);
});

async function openMyTipsWithPendingTip() {
  const app = await openTipForm();
  app.services.network.setOnline(false);
  await sendTip();
  await pressButton('My Tips');
  return app;
}

test('a pending tip can be edited, and only the edited one arrives', async () => {
  const { services } = await openMyTipsWithPendingTip();

  await pressButton('Edit tip');
  await fillField('Description', 'It was at the library instead');
  await pressButton('Send tip');
  services.network.setOnline(true);

  await waitForStoredTip();
  expect(await listStoredTips()).toMatchObject([{ description: 'It was at the library instead' }]);
});

test('a pending tip can be withdrawn', async () => {
  const { store } = await openMyTipsWithPendingTip();

  await pressButton('Discard');
  await pressButton('Discard');

  await expectEmptyOutbox(store);
});

test('a tip that may have reached the server cannot be withdrawn', async () => {
  const { services } = await openTipForm();
  services.httpClient.interceptors.response.use(() => Promise.reject(new Error('Network Error')));
  await sendTip();

  await pressButton('My Tips');

  await screen.findByText(/may already have it/);
  expect(screen.queryByRole('button', { name: /Discard|Edit tip/ })).toBeNull();
});

test('My Tips returns after a reinstall that kept the credentials', async () => {
  const { services } = await openMyTipsWithSentTip();
  screen.unmount();

  await openTipForm({
    preparePhone: (newPhone) => Object.assign(newPhone, { secureStorage: services.secureStorage }),
  });
  await pressButton('My Tips');

  expect(await screen.findByText(TIP_DESCRIPTION)).toBeOnTheScreen();
});

test('a message about a tip reaches a phone that has never opened Chat', async () => {
  const { services, tip } = await openMyTipsWithSentTip();
  services.network.setOnline(false);
  const { conversationId } = await server.requestAsStaff(
    'POST',
    `/staff/tips/${tip.id}/conversation`
  );
  const messagesPath = `/staff/conversations/${conversationId}/messages`;
  await server.requestAsStaff('POST', messagesPath, { body: 'Which lot?' });

  await restartApp(services);
  services.network.setOnline(true);

  expect(await screen.findByLabelText('Chat, 1 unread message')).toBeOnTheScreen();
});
