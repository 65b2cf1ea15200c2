import { atom } from 'jotai';

import { createStoredAtom } from '../core/storedAtoms.js';

/** The received alerts, each with its `receivedAt`. */
export const alertsAtom = createStoredAtom('alerts', [], { isLarge: true });

export const pendingReceiptIdsAtom = createStoredAtom('pendingReceiptIds', []);

export const alertSyncStatusAtom = atom('pending');
