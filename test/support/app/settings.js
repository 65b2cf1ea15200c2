import { screen } from '@testing-library/react-native';

import { pressButton, renderOnboardedApp } from './renderApp.js';
import { server } from './server.js';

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

export function listDevices() {
  return server.queryRows('SELECT id, campus_id, extra_campus_ids, role, language FROM devices');
}
