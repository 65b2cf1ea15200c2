import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, renderOnboardedApp } from './renderApp.js';
import { server } from './server.js';
import { DIRECTORY_RESOURCES } from '../../../src/state/directory/atoms.js';

export async function openSettings(options) {
  const app = await renderOnboardedApp(options);
  await pressButton('Settings');
  return app;
}

/** Goes from Settings through the confirmation of "Delete my data". */
export async function confirmDeletion() {
  await pressButton(/Delete my data/);
  await pressButton('Delete my data');
  await pressButton('Delete for good');
}

export async function waitForDeletion() {
  await screen.findByText('Your data was deleted.');
  await screen.findByRole('button', { name: 'Get started' });
}

/** Returns the stored keys, except those of the public directory, which onboarding refetches. */
function listPersonalKeys({ storage, fileStorage, secureStorage }) {
  return [storage, fileStorage, secureStorage]
    .flatMap(({ items }) => [...items.keys()])
    .filter((key) => !(key in DIRECTORY_RESOURCES));
}

export async function expectCompleteDeletion(services) {
  await waitForDeletion();
  await waitFor(() => expect(listPersonalKeys(services)).toEqual([]));
  expect(await listDevices()).toEqual([]);
}

export function listDevices() {
  return server.queryRows('SELECT id, campus_id, extra_campus_ids, role, language FROM devices');
}
