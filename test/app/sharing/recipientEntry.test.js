import { screen, waitFor } from '@testing-library/react-native';

import { saveEnteredRecipient, saveRecipient } from '../../../src/state/sharing/actions.js';
import { recipientsAtom } from '../../../src/state/sharing/atoms.js';
import { loadStore } from '../../support/app/phone.js';
import { fillField, pressButton, pressControl } from '../../support/app/renderApp.js';
import {
  composeText,
  JORDAN,
  listServerRecipients,
  openTileAt,
  waitForComposedMessage,
} from '../../support/app/sharing.js';

function openEntry() {
  return openTileAt("I'm OK");
}

test.each([
  ['Text', 'Phone number', 'phone-pad'],
  ['Email', 'Email address', 'email-address'],
])('the channel %s has the field "%s" with the %s keyboard', async (name, label, keyboardType) => {
  await openEntry();

  await pressControl('radio', name);

  expect(await screen.findByLabelText(label)).toHaveProp('keyboardType', keyboardType);
});

test('switching the channel and back keeps what was typed', async () => {
  await openEntry();
  await fillField('Phone number', '916');

  await pressControl('radio', 'Email');
  await pressControl('radio', 'Text');

  expect(await screen.findByDisplayValue('916')).toBeOnTheScreen();
});

test('an invalid number is refused beside its field', async () => {
  const { services } = await openEntry();

  await fillField('Phone number', '12');
  await pressButton('Open text message');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Check the phone number/);
  expect(services.composers.composedMessages).toEqual([]);
});

test('a saved recipient fills in the channel and the address', async () => {
  const { services, store } = await openEntry();
  await saveRecipient(store, { name: 'Dad', channel: 'email', value: 'dad@example.com' });

  await pressControl('radio', 'Dad');
  await pressButton('Open email');

  expect((await waitForComposedMessage(services)).recipient).toBe('dad@example.com');
});

test('a contact with several numbers asks which', async () => {
  await openEntry();

  await pressButton('Contacts');
  await pressButton(/555-0143/);

  expect(await screen.findByDisplayValue('(916) 555-0143')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Jordan Rivera')).toBeOnTheScreen();
});

test('a contact with one address needs no question', async () => {
  const { services } = await openEntry();
  services.contactPicker.nextContact.addresses = [{ channel: 'email', value: 'j@example.com' }];

  await pressButton('Contacts');

  expect(await screen.findByLabelText('Email address')).toHaveDisplayValue('j@example.com');
});

test('a contact with no address is explained', async () => {
  const { services } = await openEntry();
  services.contactPicker.nextContact.addresses = [];

  await pressButton('Contacts');

  expect(await screen.findByText(/has no phone number or email/)).toBeOnTheScreen();
});

test('denied contacts link to the system settings', async () => {
  const { services } = await openEntry();
  services.permissions.setPromptAnswer('contacts', 'denied');

  await pressButton('Contacts');
  await pressButton('Open settings');

  expect(services.permissions.settingsOpenCount).toBe(1);
});

test('"Save for next time" saves the recipient', async () => {
  await openEntry();

  await fillField('Name (optional)', JORDAN.name);
  await pressControl('checkbox', 'Save for next time');
  await composeText();

  await waitFor(async () => expect(await listServerRecipients()).toEqual([JORDAN]));
});

test('saving a recipient needs a name', async () => {
  await openEntry();

  await pressControl('checkbox', 'Save for next time');
  await composeText();

  expect(await screen.findByText('Add a name to save this person.')).toBeOnTheScreen();
});

test.each([
  ['sms', '(916) 555-0142', '916.555.0142'],
  ['email', 'jordan@example.com', 'Jordan@Example.com'],
])(
  'another spelling of a saved %s address is not saved again',
  async (channel, value, spelling) => {
    const store = await loadStore();
    await saveRecipient(store, { name: 'Jordan', channel, value });

    await saveEnteredRecipient(store, { name: 'J', channel, value: spelling, shouldSave: true });

    expect(store.get(recipientsAtom)).toMatchObject([{ name: 'Jordan' }]);
  }
);
