import { applyTranslation } from '@quadlight/common/text.js';

import { queueReceipts } from './alertReceipts.js';
import { showToast } from './feedback.js';
import { playHaptic } from './haptics.js';
import { alertsAtom } from '../atoms/alerts.js';
import { permissionsAtom } from '../atoms/permissions.js';
import { isQuietAtom } from '../atoms/quiet.js';
import { getServices } from '../atoms/services.js';
import { saveStoredValue } from '../core/storedAtoms.js';
import { mergeAlerts } from '../rules/alertHistory.js';
import { alertThreadsAtom } from '../selectors/alerts.js';
import { languageAtom } from '../selectors/language.js';

/** Adds `alerts` to the history and returns those that are new. */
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
  return newAlerts;
}

/** Tells the member about a stored alert, unless a follow-up has already superseded it. */
export function announceAlert(store, alert) {
  if (!store.get(alertThreadsAtom).some((thread) => thread.current.id === alert.id)) {
    return;
  }
  const { pushGateway, crashReporter } = getServices(store);
  const { id, title, body } = applyTranslation(alert, store.get(languageAtom));
  const canNotify = store.get(permissionsAtom).notifications?.status === 'granted';

  if (canNotify) {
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
