export const RECORD_TYPE_LABELS = {
  helpRequest: 'Help request',
  tip: 'Tip',
  deletedTip: 'Deleted tip',
  chat: 'Chat',
  walk: 'Flagged walk',
};

/** A search for tips also finds deleted tips. */
export const SEARCHABLE_RECORD_TYPES = ['helpRequest', 'tip', 'chat', 'walk'];

export const TIP_STATUS_LABELS = { received: 'New', reviewing: 'Reviewing', closed: 'Closed' };

export const TIP_CATEGORY_LABELS = {
  suspicious: 'Suspicious activity',
  theft: 'Theft',
  harassment: 'Harassment',
  hazard: 'Hazard',
  other: 'Other',
};

const REFERENCE_PREFIXES = { helpRequest: 'H', chat: 'C', walk: 'W' };
const REFERENCE_PATTERN = /^[HCW][\s-]*([\da-f]{8})$/i;

/** Returns the code by which staff cite a record, such as "W-3F2A9C1B". A tip has its `refCode`. */
export function formatReference(recordType, id) {
  return `${REFERENCE_PREFIXES[recordType]}-${id.slice(0, 8).toUpperCase()}`;
}

/** Returns the start of the id that the reference `text` stands for, or undefined. */
export function parseReference(text) {
  return text.match(REFERENCE_PATTERN)?.[1].toLowerCase();
}
