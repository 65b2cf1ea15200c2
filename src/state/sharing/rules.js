import { isSamePhoneNumber } from '@quadlight/common/phoneNumbers.js';

function isSameAddress(channel, first, second) {
  return channel === 'sms'
    ? isSamePhoneNumber(first, second)
    : first.trim().toLowerCase() === second.trim().toLowerCase();
}

/** Returns the one of `recipients` with this address, however it is spelled. */
export function findByAddress(recipients, { channel, value }) {
  return recipients.find(
    (recipient) => recipient.channel === channel && isSameAddress(channel, recipient.value, value)
  );
}
