import { DARK_COLORS, LIGHT_COLORS } from '@quadlight/common/colors.js';
import { NOTIFICATION_CHANNELS } from '@quadlight/common/push.js';
import { HOUR_MS } from '@quadlight/common/time.js';
import { screen } from '@testing-library/react-native';

import { startQuietPeriod } from '../../../src/state/quiet/actions.js';
import { startSiren } from '../../../src/state/toolbox/actions.js';
import { isSirenOnAtom } from '../../../src/state/toolbox/atoms.js';
import {
  renderDeliveredRequest,
  renderLocatedApp,
  runStaffAction,
  sendRequestFromHome,
  startCountdownFromHome,
  waitForStatus,
} from '../../support/app/help.js';
import { pressButton, restartApp } from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';

test('on a phone in light mode the countdown is dark, the keyboard included', async () => {
  const { services } = await renderLocatedApp();

  await startCountdownFromHome();

  expect(screen.getByText('Sending for help')).toHaveStyle({ color: DARK_COLORS.text });
  expect(services.appearance.isDarkForced).toBe(true);
});

test('a cancelled countdown restores the theme and the sound', async () => {
  const { services } = await renderLocatedApp();
  await startCountdownFromHome();

  await pressButton('Cancel');

  expect(await screen.findByText('College Police')).toHaveStyle({ color: LIGHT_COLORS.text });
  expect(services.appearance.isDarkForced).toBe(false);
  expect(services.pushGateway.isQuiet).toBe(false);
});

test('quiet mode has no gap between the countdown and the request', async () => {
  const { services } = await renderLocatedApp();
  const setQuietSpy = jest.spyOn(services.pushGateway, 'setQuiet');

  await sendRequestFromHome();
  await waitForStatus('noConsole');

  expect(setQuietSpy.mock.calls).toEqual([[true]]);
});

test('the request cancels scheduled local notifications', async () => {
  const { services } = await renderLocatedApp();
  await services.localNotifications.scheduleNotification({ id: 'reminder', delayMs: HOUR_MS });

  await sendRequestFromHome();

  expect(services.localNotifications.scheduledNotifications).toEqual([]);
});

test('the tap stops a siren that was started during a quiet period', async () => {
  const { store } = await renderLocatedApp();
  startQuietPeriod(store);
  await startSiren(store);

  await startCountdownFromHome();

  expect(store.get(isSirenOnAtom)).toBe(false);
});

test('an alert during a request is shown with no sound or vibration', async () => {
  const { services } = await renderDeliveredRequest();

  await server.sendAlert({ title: 'Evacuate now' });

  await screen.findByText('New alert: Evacuate now');
  expect(services.haptics.playedFeedback).toEqual([]);
  expect(services.pushGateway.shownNotifications).toMatchObject([
    { channelId: NOTIFICATION_CHANNELS.silent },
  ]);
});

test("no control of a request plays Android's click", async () => {
  await renderDeliveredRequest();
  await pressButton('Floor or room');

  const pressables = screen.root.findAll(({ type }) => type.name === 'Pressable');

  expect(new Set(pressables.map(({ props }) => props.android_disableSound))).toEqual(
    new Set([true])
  );
});

test('the map is dimmed in quiet mode', async () => {
  const { store } = await renderLocatedApp();
  await pressButton('Maps');
  expect(screen.queryByTestId('quietOverlay')).toBeNull();

  startQuietPeriod(store);

  expect(await screen.findByTestId('quietOverlay')).toBeOnTheScreen();
});

test('the app is still dark and silent after a restart', async () => {
  const { services } = await renderDeliveredRequest();

  await restartApp(services);

  expect(await waitForStatus('noConsole')).toHaveStyle({ color: DARK_COLORS.text });
  expect(services.appearance.isDarkForced).toBe(true);
  expect(services.pushGateway.isQuiet).toBe(true);
});

test('a resolution leaves the screen dark until the member presses Done', async () => {
  const { services } = await renderDeliveredRequest();
  await runStaffAction('resolve');
  await waitForStatus('resolved');
  expect(services.appearance.isDarkForced).toBe(true);

  await pressButton('Done');

  expect(services.appearance.isDarkForced).toBe(false);
});
