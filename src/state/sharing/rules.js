import { parsePhoneNumber } from '@quadlight/common/phoneNumbers.js';

function normalizeAddress(value) {
  return parsePhoneNumber(value)?.digits ?? value.trim().toLowerCase();
}

/** Returns the one of `recipients` with this address, whatever its punctuation or letter case. */
export function findByAddress(recipients, { channel, value }) {
  return recipients.find(
    (recipient) =>
      recipient.channel === channel && normalizeAddress(recipient.value) === normalizeAddress(value)
  );
}
