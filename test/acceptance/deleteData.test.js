import { screen } from '@testing-library/react-native';

import { getDeviceApi } from '../../src/state/actions/credentials.js';
import { completeOnboarding } from '../../src/state/actions/profile.js';
import { saveRecipient } from '../../src/state/actions/recipients.js';
import { pressButton, restartApp, waitForSync } from '../support/app/renderApp.js';
import { server } from '../support/app/server.js';
import { confirmDeletion, openSettings, waitForDeletion } from '../support/app/settings.js';
import { JORDAN, listServerRecipients, waitForEmptyOutbox } from '../support/app/sharing.js';

test('check 12: after Delete my data and a restart, saved recipients and walks are gone', async () => {
  const { services, store } = await openSettings();
  const walk = {
    id: crypto.randomUUID(),
    watcherName: JORDAN.name,
    channel: 'sms',
    watcherValue: JORDAN.value,
  };
  await getDeviceApi(store).request({ method: 'POST', url: '/walks', data: walk });
  await saveRecipient(store, JORDAN);
  await waitForEmptyOutbox(store);

  await confirmDeletion();
  await waitForDeletion();
  const { store: nextStore } = await restartApp(services);
  await completeOnboarding(nextStore, { campusId: 'north', role: 'student' });
  await waitForSync(nextStore);
  await pressButton('Settings');
  await pressButton(/Saved recipients/);

  expect(await screen.findByText('No saved recipients')).toBeOnTheScreen();
  expect(await listServerRecipients()).toEqual([]);
  expect(await server.queryRows('SELECT id FROM walks')).toEqual([]);
});
