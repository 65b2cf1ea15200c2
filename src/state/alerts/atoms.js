import { atom } from 'jotai';

import { createStoredAtom } from '../core/storage.js';

/** The received alerts, each with its `receivedAt`. */
export const alertsAtom = createStoredAtom('alerts', [], { isLarge: true });

/** The `alertCopy` of each push whose alert is not in `alertsAtom` yet. */
export const alertCopiesAtom = createStoredAtom('alertCopies', []);

export const pendingReceiptIdsAtom = createStoredAtom('pendingReceiptIds', []);

export const alertSyncStatusAtom = atom('pending');
