import { presentContactPickerAsync } from 'expo-contacts/legacy';

import { contactPicker } from '../../../src/adapters/contactPicker.js';

jest.mock('expo-contacts/legacy', () => ({ presentContactPickerAsync: jest.fn() }));

function pickContact(nativeContact) {
  presentContactPickerAsync.mockResolvedValue(nativeContact);
  return contactPicker.pickContact();
}

test('each number and email is listed once', async () => {
  const phoneNumber = { label: 'mobile', number: '555-0142' };

  const { addresses } = await pickContact({
    phoneNumbers: [phoneNumber, phoneNumber],
    emails: [{ label: 'home', email: 'jo@example.com' }],
  });

  expect(addresses).toEqual([
    { channel: 'sms', label: 'mobile', value: '555-0142' },
    { channel: 'email', label: 'home', value: 'jo@example.com' },
  ]);
});

test.each([
  [{ name: 'Jo Lee' }, 'Jo Lee'],
  [{ firstName: 'Jo', lastName: 'Lee' }, 'Jo Lee'],
  [{ company: 'Night Taxi' }, 'Night Taxi'],
])('the name of %j is %s', async (nativeContact, name) => {
  expect(await pickContact(nativeContact)).toEqual({ name, addresses: [] });
});

test('a cancelled picker resolves to null', async () => {
  expect(await pickContact(undefined)).toBeNull();
});
