// The newer API returns only an id, and reading its numbers needs access to every contact.
import { presentContactPickerAsync } from 'expo-contacts/legacy';

function getName({ name, firstName, lastName, company }) {
  return name || [firstName, lastName].filter(Boolean).join(' ') || company || '';
}

function listAddresses({ phoneNumbers, emails }) {
  const addresses = [
    ...(phoneNumbers ?? []).map(({ label, number }) => ({ channel: 'sms', label, value: number })),
    ...(emails ?? []).map(({ label, email }) => ({ channel: 'email', label, value: email })),
  ];
  // Android lists a number once for each account that has it.
  return addresses.filter(
    ({ value }, index) => value && addresses.findIndex((other) => other.value === value) === index
  );
}

export const contactPicker = {
  /** Needs the 'contacts' permission. Resolves to null when the user cancels. */
  async pickContact() {
    const contact = await presentContactPickerAsync();
    return contact ? { name: getName(contact), addresses: listAddresses(contact) } : null;
  },
};
