import { atom } from 'jotai';

import { deletionStatusAtom } from './atoms.js';
import { outboxAtom, outboxTypesAtom } from '../outbox/atoms.js';

export const isDeletionPendingAtom = atom((get) =>
  ['unconfirmed', 'confirmed'].includes(get(deletionStatusAtom))
);

/** The id of the newest urgent entry that is waiting in the outbox, or null. */
export const newestUrgentEntryIdAtom = atom((get) => {
  const urgentEntries = get(outboxAtom).filter(
    (entry) => !entry.refusal && get(outboxTypesAtom)[entry.type]?.isUrgent
  );
  return urgentEntries.at(-1)?.id ?? null;
});
