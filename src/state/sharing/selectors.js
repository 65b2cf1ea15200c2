import { atom } from 'jotai';

import { recipientsAtom } from './atoms.js';
import { selectOutboxEntries, selectPendingCount } from '../outbox/selectors.js';
import { localeAtom } from '../profile/selectors.js';

export const sortedRecipientsAtom = atom((get) =>
  [...get(recipientsAtom)].sort((first, second) =>
    first.name.localeCompare(second.name, get(localeAtom))
  )
);

/** The changes that the server has not confirmed. An entry's `subject` is the recipient's id. */
export const recipientEntriesAtom = selectOutboxEntries('recipient');

function selectShareOutbox(type) {
  return { entriesAtom: selectOutboxEntries(type), pendingCountAtom: selectPendingCount(type) };
}

/** The ShareEvents that the server has not confirmed, by their type. */
export const SHARE_OUTBOXES = {
  shareMap: selectShareOutbox('shareMap'),
  imOk: selectShareOutbox('imOk'),
};
