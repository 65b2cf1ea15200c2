import { atom } from 'jotai';

import { deletionStatusAtom } from './atoms.js';
import { outboxAtom, outboxTypesAtom } from '../outbox/atoms.js';

export const isDeletionPendingAtom = atom((get) =>
  ['unconfirmed', 'confirmed'].includes(get(deletionStatusAtom))
);

/** The id of the newest entry of a help request that is waiting in the outbox, or null. */
export const newestHelpEntryIdAtom = atom((get) => {
  const helpEntries = get(outboxAtom).filter(
    (entry) => !entry.refusal && get(outboxTypesAtom)[entry.type]?.isForHelp
  );
  return helpEntries.at(-1)?.id ?? null;
});
