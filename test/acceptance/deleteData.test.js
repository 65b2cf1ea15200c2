import { screen } from '@testing-library/react-native';

import { completeOnboarding } from '../../src/state/profile/actions.js';
import { saveRecipient } from '../../src/state/sharing/actions.js';
import { walkAtom } from '../../src/state/walks/atoms.js';
import {
  pressButton,
  restartApp,
  expectEmptyOutbox,
  waitForSync,
} from '../support/app/renderApp.js';
import { confirmDeletion, openSettings, waitForDeletion } from '../support/app/settings.js';
import { JORDAN, listServerRecipients } from '../support/app/sharing.js';
import { inviteFriend, listServerStates } from '../support/app/walk.js';

test('check 12: after Delete my data and a restart, saved recipients and walks are gone', async () => {
  const { services, store } = await openSettings();
  await inviteFriend({ store });
  expect(await listServerStates()).toEqual(['invited']);
  await saveRecipient(store, JORDAN);
  await expectEmptyOutbox(store);

  await confirmDeletion();
  await waitForDeletion();
  const { store: nextStore } = await restartApp(services);
  await completeOnboarding(nextStore, { campusId: 'north', role: 'student' });
  await waitForSync(nextStore);
  await pressButton('Settings');
  await pressButton(/Saved recipients/);

  expect(await screen.findByText('No saved recipients')).toBeOnTheScreen();
  expect(nextStore.get(walkAtom)).toBeNull();
  expect(await listServerRecipients()).toEqual([]);
  expect(await listServerStates()).toEqual([]);
});
