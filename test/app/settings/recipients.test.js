import { screen } from '@testing-library/react-native';

import { saveRecipient } from '../../../src/state/sharing/actions.js';
import {
  fillField,
  pressButton,
  restartApp,
  expectEmptyOutbox,
} from '../../support/app/renderApp.js';
import { openSettings } from '../../support/app/settings.js';
import { JORDAN, listServerRecipients } from '../../support/app/sharing.js';

async function openRecipients(options) {
  const app = await openSettings(options);
  await pressButton(/Saved recipients/);
  return app;
}

async function openRecipientsWithJordan() {
  const app = await openRecipients();
  await saveRecipient(app.store, JORDAN);
  await expectEmptyOutbox(app.store);
  return app;
}

async function addRecipient({ name, value }) {
  await pressButton('Add a recipient');
  await fillField('Name', name);
  await fillField('Phone number', value);
  await pressButton('Save');
}

async function renameJordan(name) {
  await pressButton(/Jordan/);
  await fillField('Name', name);
  await pressButton('Save');
  await screen.findByRole('button', { name });
}

test('an edit reaches the server', async () => {
  const { store } = await openRecipientsWithJordan();

  await renameJordan('Jo');

  await expectEmptyOutbox(store);
  expect(await listServerRecipients()).toEqual([{ ...JORDAN, name: 'Jo' }]);
});

test('a deleted recipient leaves the list and the server', async () => {
  const { store } = await openRecipientsWithJordan();

  await pressButton(/Jordan/);
  await pressButton('Delete recipient');
  await pressButton('Delete');

  await screen.findByText('No saved recipients');
  await expectEmptyOutbox(store);
  expect(await listServerRecipients()).toEqual([]);
});

test('a recipient that was added and edited offline reaches the server after a restart', async () => {
  const { services } = await openRecipients();
  services.network.setOnline(false);
  await addRecipient(JORDAN);
  await renameJordan('Jo');

  const { store } = await restartApp(services);
  services.network.setOnline(true);

  await expectEmptyOutbox(store);
  expect(await listServerRecipients()).toEqual([{ ...JORDAN, name: 'Jo' }]);
});

test('a lost reply does not save a recipient twice', async () => {
  const { services, store } = await openRecipients();
  services.httpClient.dropNextResponse('POST /recipients');

  await saveRecipient(store, JORDAN);

  await expectEmptyOutbox(store);
  expect(await listServerRecipients()).toEqual([JORDAN]);
});

test('a number that is already saved is refused with its name', async () => {
  await openRecipientsWithJordan();

  await addRecipient({ name: 'Roommate', value: '9165550142' });

  expect(await screen.findByText('This is already saved as Jordan.')).toBeOnTheScreen();
});

test('recipients return after a reinstall that kept the credentials', async () => {
  const { services } = await openRecipientsWithJordan();
  screen.unmount();

  await openRecipients({
    preparePhone: (newPhone) => Object.assign(newPhone, { secureStorage: services.secureStorage }),
  });

  expect(await screen.findByText('Jordan')).toBeOnTheScreen();
});
