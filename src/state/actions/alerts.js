import { applyTranslation } from '@quadlight/common/text.js';

import { queueReceipts } from './alertReceipts.js';
import { showToast } from './feedback.js';
import { playHaptic } from './haptics.js';
import { alertCopiesAtom, alertsAtom } from '../atoms/alerts.js';
import { permissionsAtom } from '../atoms/permissions.js';
import { isQuietAtom } from '../atoms/quiet.js';
import { getServices } from '../atoms/services.js';
import { saveStoredValue } from '../core/storedAtoms.js';
import { mergeAlerts } from '../rules/alertHistory.js';
import { alertThreadsAtom, knownAlertsAtom } from '../selectors/alerts.js';
import { languageAtom } from '../selectors/language.js';

const MAX_ALERT_COPY_COUNT = 50;

/**
 * Keeps the `alertCopy` of a push until the server's alert replaces it. Returns the stored copy, or
 * null if the alert is already known.
 */
export function storeAlertCopy(store, alertCopy) {
  if (store.get(knownAlertsAtom).some((alert) => alert.id === alertCopy.id)) {
    return null;
  }
  // A push omits `campusIds` when they do not fit.
  const copy = { ...alertCopy, campusIds: alertCopy.campusIds ?? [], isCopy: true };
  saveStoredValue(store, alertCopiesAtom, (copies) =>
    [...copies, copy].slice(-MAX_ALERT_COPY_COUNT)
  );
  return copy;
}

/** Removes the copies of `alerts`, and returns those of `alerts` that had none. */
function removeAlertCopies(store, alerts) {
  const copies = store.get(alertCopiesAtom);
  const keptCopies = copies.filter((copy) => !alerts.some((alert) => alert.id === copy.id));
  if (keptCopies.length < copies.length) {
    saveStoredValue(store, alertCopiesAtom, keptCopies);
  }
  return alerts.filter((alert) => !copies.some((copy) => copy.id === alert.id));
}

/** Adds `alerts` to the history and returns those that are new to the member. */
export function storeAlerts(store, alerts) {
  const storedAlerts = store.get(alertsAtom);
  const storedIds = new Set(storedAlerts.map((alert) => alert.id));
  const receivedAt = new Date().toISOString();
  const newAlerts = alerts
    .filter((alert) => !storedIds.has(alert.id))
    .map((alert) => ({ ...alert, receivedAt }));

  if (newAlerts.length > 0) {
    const newIds = newAlerts.map((alert) => alert.id);
    saveStoredValue(store, alertsAtom, mergeAlerts(storedAlerts, newAlerts));
    queueReceipts(store, newIds);
  }
  return removeAlertCopies(store, newAlerts);
}

/** Tells the member about a stored alert, unless a follow-up has already superseded it. */
export function announceAlert(store, alert) {
  if (!store.get(alertThreadsAtom).some((thread) => thread.current.id === alert.id)) {
    return;
  }
  const { pushGateway, crashReporter } = getServices(store);
  const { id, title, body } = applyTranslation(alert, store.get(languageAtom));
  const canNotify = store.get(permissionsAtom).notifications?.status === 'granted';

  // A copy's own push is its notification.
  if (canNotify && !alert.isCopy) {
    pushGateway
      .send({ id, title, body, severity: alert.severity })
      .catch(crashReporter.reportError);
  }
  // A quiet notification has no banner, so the member would not see it arrive.
  if (!canNotify || store.get(isQuietAtom)) {
    showToast(store, 'alerts.newAlert', { title });
    playHaptic(store, 'warning');
  }
}

export function receiveAlert(store, alert) {
  storeAlerts(store, [alert]).forEach((newAlert) => announceAlert(store, newAlert));
}

export function receiveAlertCopy(store, alertCopy) {
  const copy = storeAlertCopy(store, alertCopy);
  if (copy) {
    announceAlert(store, copy);
  }
}
