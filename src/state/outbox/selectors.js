import { atom } from 'jotai';

import { outboxAtom } from './atoms.js';

export const refusedEntriesAtom = atom((get) => get(outboxAtom).filter((entry) => entry.refusal));

/** Returns an atom of the pending and refused entries of `type`. Call it at module scope. */
export function selectOutboxEntries(type) {
  return atom((get) => get(outboxAtom).filter((entry) => entry.type === type));
}

/** Returns an atom of the number of pending entries of `type`. Call it at module scope. */
export function selectPendingCount(type) {
  const entriesAtom = selectOutboxEntries(type);
  return atom((get) => get(entriesAtom).filter((entry) => !entry.refusal).length);
}
