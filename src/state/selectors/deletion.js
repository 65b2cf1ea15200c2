import { atom } from 'jotai';

import { outboxTypesAtom } from './outbox.js';
import { deletionStatusAtom } from '../atoms/deletion.js';
import { outboxAtom } from '../atoms/outbox.js';

export const isDeletionPendingAtom = atom((get) =>
  ['unconfirmed', 'confirmed'].includes(get(deletionStatusAtom))
);

export const hasUrgentEntryAtom = atom((get) =>
  get(outboxAtom).some((entry) => !entry.refusal && get(outboxTypesAtom)[entry.type]?.isUrgent)
);
