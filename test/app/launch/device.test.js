import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { resetApp } from '../../../src/state/deletion/actions.js';
import { saveProfile } from '../../../src/state/profile/actions.js';
import { profileAtom } from '../../../src/state/profile/atoms.js';
import { renderOnboardedApp, restartApp, waitForSync } from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';

function listDevices() {
  return server.queryRows('SELECT id, campus_id, push_token, platform FROM devices');
}

test('the push token and the platform reach the server', async () => {
  await renderOnboardedApp();

  const [device] = await listDevices();

  expect(device).toMatchObject({ pushToken: `fake-token-${device.id}`, platform: Platform.OS });
});

test('a rotated push token replaces the old one', async () => {
  const { services } = await renderOnboardedApp();

  services.pushGateway.rotateToken('rotated');

  await waitFor(async () => expect(await listDevices()).toMatchObject([{ pushToken: 'rotated' }]));
});

test('a device that a restored database lacks registers again and keeps its history', async () => {
  const { store } = await renderOnboardedApp();
  await server.sendAlert();
  await screen.findByText('Gas leak in Science');

  await server.setReachable(false);
  await screen.findByText('Not connected');
  await server.queryRows('DELETE FROM devices');
  await server.setReachable(true);
  await waitForSync(store);

  expect(await listDevices()).toMatchObject([{ campusId: 'north', pushToken: expect.any(String) }]);
  expect(screen.getByText('Gas leak in Science')).toBeOnTheScreen();
});

test('a secure storage read error never creates a second device', async () => {
  const { services } = await renderOnboardedApp();
  const devices = await listDevices();
  services.secureStorage.readError = new Error('The keychain is locked');
  const { store } = await restartApp(services);
  await screen.findByText('Not connected');

  services.secureStorage.readError = null;
  await waitForSync(store);

  expect(await listDevices()).toEqual(devices);
});

test('credentials that could not be written are saved later', async () => {
  const { services, store } = await renderOnboardedApp({
    preparePhone({ secureStorage }) {
      secureStorage.writeError = new Error('The keychain is locked');
    },
  });

  services.secureStorage.writeError = null;
  await waitForSync(store);
  await waitForSync((await restartApp(services)).store);

  expect(await listDevices()).toHaveLength(1);
});

test('a token that outlived a reinstall is reused with the new profile', async () => {
  const { services } = await renderOnboardedApp();
  const [{ id }] = await listDevices();
  screen.unmount();

  await renderOnboardedApp({
    campusId: 'south',
    preparePhone: (newPhone) => Object.assign(newPhone, { secureStorage: services.secureStorage }),
  });

  expect(await listDevices()).toMatchObject([{ id, campusId: 'south' }]);
});

test('a deleted extra campus leaves the profile', async () => {
  const { store } = await renderOnboardedApp();
  await saveProfile(store, { extraCampusIds: ['south'] });
  await waitForSync(store);

  await server.requestAsStaff('DELETE', '/staff/campuses/south?moveTo=north');

  await waitFor(() => expect(store.get(profileAtom).extraCampusIds).toEqual([]));
});

test('resetting returns to onboarding with nothing personal stored', async () => {
  const { services, store } = await renderOnboardedApp();
  await server.sendAlert();
  await screen.findByText('Gas leak in Science');
  services.network.setOnline(false);

  await resetApp(store);

  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  const { storage, fileStorage, secureStorage } = services;
  expect([...storage.items, ...fileStorage.items, ...secureStorage.items]).toEqual([]);
});
