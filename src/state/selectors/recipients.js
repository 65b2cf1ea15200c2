import { atom } from 'jotai';

import { localeAtom } from './language.js';
import { selectOutboxEntries } from './outbox.js';
import { recipientsAtom } from '../atoms/recipients.js';

export const sortedRecipientsAtom = atom((get) =>
  [...get(recipientsAtom)].sort((first, second) =>
    first.name.localeCompare(second.name, get(localeAtom))
  )
);

/** The changes that the server has not confirmed. An entry's `subject` is the recipient's id. */
export const recipientEntriesAtom = selectOutboxEntries('recipient');
