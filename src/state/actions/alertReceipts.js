import { RECEIPTS_PER_REQUEST } from '@quadlight/common/limits.js';
import { SECOND_MS } from '@quadlight/common/time.js';

import { getDeviceApi } from './credentials.js';
import { postAlertReceipts } from '../../api/alerts.js';
import { pendingReceiptIdsAtom } from '../atoms/alerts.js';
import { createSessionAtom, scheduleAction } from '../core/session.js';
import { saveStoredValue } from '../core/storedAtoms.js';
import { createSyncAction } from '../core/syncAction.js';

export const RECEIPT_SPREAD_MS = 30 * SECOND_MS;

const scheduleAtom = createSessionAtom(() => ({ timer: null }));

const sendReceipts = createSyncAction(async (store) => {
  store.get(scheduleAtom).timer = null;
  while (store.get(pendingReceiptIdsAtom).length > 0) {
    const sentIds = store.get(pendingReceiptIdsAtom).slice(0, RECEIPTS_PER_REQUEST);
    await postAlertReceipts(getDeviceApi(store), sentIds);
    await saveStoredValue(store, pendingReceiptIdsAtom, (alertIds) =>
      alertIds.filter((alertId) => !sentIds.includes(alertId))
    );
  }
});

/** Every phone gets an alert in the same second, so each one waits a random time to confirm it. */
export function scheduleReceipts(store) {
  if (store.get(pendingReceiptIdsAtom).length > 0) {
    const delayMs = Math.random() * RECEIPT_SPREAD_MS;
    store.get(scheduleAtom).timer ??= scheduleAction(store, sendReceipts, delayMs);
  }
}

export async function queueReceipts(store, alertIds) {
  await saveStoredValue(store, pendingReceiptIdsAtom, (pendingIds) => [...pendingIds, ...alertIds]);
  scheduleReceipts(store);
}
