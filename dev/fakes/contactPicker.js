export function createFakeContactPicker() {
  const contactPicker = {
    /** The contact that the user picks. Null cancels the picker. */
    nextContact: {
      name: 'Jordan Rivera',
      addresses: [
        { channel: 'sms', label: 'mobile', value: '(916) 555-0142' },
        { channel: 'sms', label: 'work', value: '(916) 555-0143' },
        { channel: 'email', label: 'home', value: 'jordan@example.com' },
      ],
    },

    pickContact: async () => contactPicker.nextContact,
  };
  return contactPicker;
}
