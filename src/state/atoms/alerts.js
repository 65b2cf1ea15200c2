import { atom } from 'jotai';

import { createStoredAtom } from '../core/storedAtoms.js';

/** The received alerts, each with its `receivedAt`. */
export const alertsAtom = createStoredAtom('alerts', [], { isLarge: true });

/** The copies that pushes carried of alerts that are not in `alertsAtom` yet. */
export const alertCopiesAtom = createStoredAtom('alertCopies', []);

export const pendingReceiptIdsAtom = createStoredAtom('pendingReceiptIds', []);

export const alertSyncStatusAtom = atom('pending');
