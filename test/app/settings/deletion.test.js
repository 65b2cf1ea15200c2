import { screen } from '@testing-library/react-native';

import { saveRecipient } from '../../../src/state/sharing/actions.js';
import { pressButton, restartApp, waitForSync } from '../../support/app/renderApp.js';
import {
  confirmDeletion,
  expectCompleteDeletion,
  listDevices,
  openSettings,
} from '../../support/app/settings.js';
import { JORDAN } from '../../support/app/sharing.js';
import { prepareActiveWalk } from '../../support/app/walk.js';

test('the screen says that help requests stay', async () => {
  await openSettings();

  await pressButton(/Delete my data/);

  expect(await screen.findByText(/Help requests stay with dispatch/)).toBeOnTheScreen();
});

test('a deletion leaves nothing personal on the phone or the server', async () => {
  const { services, store } = await openSettings();
  await saveRecipient(store, JORDAN);

  await confirmDeletion();

  await expectCompleteDeletion(services);
});

test('offline, nothing is deleted, then or after reconnecting', async () => {
  const { services } = await openSettings();
  const devices = await listDevices();
  services.network.setOnline(false);

  await confirmDeletion();
  await screen.findByText(/nothing has changed/);
  services.network.setOnline(true);
  await waitForSync((await restartApp(services)).store);

  expect(await listDevices()).toEqual(devices);
});

test('a deletion whose progress cannot be stored does not start', async () => {
  const { services } = await openSettings();
  services.storage.writeError = new Error('The disk is full');

  await confirmDeletion();

  await screen.findByText(/nothing has changed/);
  expect(await listDevices()).toHaveLength(1);
});

test('a deletion during a walk stops the tracking', async () => {
  const { services } = await prepareActiveWalk(await openSettings());
  expect(services.locationTracker.isStarted()).toBe(true);

  await confirmDeletion();

  await expectCompleteDeletion(services);
  expect(services.locationTracker.isStarted()).toBe(false);
});
