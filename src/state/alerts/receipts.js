// Tells the server which alerts this phone has stored.
import { RECEIPTS_PER_REQUEST } from '@quadlight/common/limits.js';
import { SECOND_MS } from '@quadlight/common/time.js';

import { pendingReceiptIdsAtom } from './atoms.js';
import { postAlertReceipts } from '../../api/alerts.js';
import { createScopedAtom, scheduleAction } from '../core/abortScope.js';
import { saveStoredValue } from '../core/storage.js';
import { createSyncAction } from '../core/syncAction.js';
import { getDeviceApi } from '../device/credentials.js';

export const RECEIPT_SPREAD_MS = 30 * SECOND_MS;

const receiptScheduleAtom = createScopedAtom(() => ({ timer: null }));

const sendReceipts = createSyncAction(async (store) => {
  store.get(receiptScheduleAtom).timer = null;
  while (store.get(pendingReceiptIdsAtom).length > 0) {
    const sentIds = store.get(pendingReceiptIdsAtom).slice(0, RECEIPTS_PER_REQUEST);
    await postAlertReceipts(getDeviceApi(store), sentIds);
    await saveStoredValue(store, pendingReceiptIdsAtom, (alertIds) =>
      alertIds.filter((alertId) => !sentIds.includes(alertId))
    );
  }
});

/** All phones get an alert at once, so a random delay spreads their receipts over the interval. */
export function scheduleReceipts(store) {
  if (store.get(pendingReceiptIdsAtom).length > 0) {
    const delayMs = Math.random() * RECEIPT_SPREAD_MS;
    store.get(receiptScheduleAtom).timer ??= scheduleAction(store, sendReceipts, delayMs);
  }
}

export async function queueReceipts(store, alerts) {
  const alertIds = alerts.map(({ id }) => id);
  await saveStoredValue(store, pendingReceiptIdsAtom, (pendingIds) => [...pendingIds, ...alertIds]);
  scheduleReceipts(store);
}
