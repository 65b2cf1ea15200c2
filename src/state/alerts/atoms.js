import { atom } from 'jotai';

import { createStoredAtom } from '../core/storage.js';

/** The received alerts, each with its `receivedAt`. */
export const alertsAtom = createStoredAtom('alerts', [], { isLarge: true });

/** The `alertCopy` of each push whose alert is not in `alertsAtom` yet. */
export const alertCopiesAtom = createStoredAtom('alertCopies', []);

/** The unexpired threads of unfollowed campuses, kept in case the phone finds itself on one. */
export const otherCampusAlertsAtom = createStoredAtom('otherCampusAlerts', [], { isLarge: true });

/** The `{hash, profileKey}` of the last list of the server's that the phone has stored, or null. */
export const alertsHashAtom = createStoredAtom('alertsHash', null);

/** The ids of the active alerts that the server no longer has, as after a restore from a backup. */
export const unconfirmedAlertIdsAtom = createStoredAtom('unconfirmedAlertIds', []);

/** The ids of the alerts whose emergency screen the member has closed. */
export const seenAlertIdsAtom = createStoredAtom('seenAlertIds', []);

/** The ids of the all-clears and cancellations that the member has not dismissed. */
export const undismissedClosingIdsAtom = createStoredAtom('undismissedClosingIds', []);

export const pendingReceiptIdsAtom = createStoredAtom('pendingReceiptIds', []);

export const alertSyncStatusAtom = atom('pending');

/** Whether the next fetch presents no alert, because the system may have shown its push. */
export const isNextRefreshSilentAtom = atom(true);
