import { requestJson } from './client.js';

export const ALERT_PAGE_SIZE = 100;

/**
 * Returns the newest page of alerts, or the page that follows `lastAlert`. It has no campus filter,
 * which would tell the server which campus the phone is on.
 */
export function fetchAlerts(api, { lastAlert }) {
  const params = { before: lastAlert?.sentAt, beforeId: lastAlert?.id };
  return requestJson(api, { url: '/alerts', params });
}

export function fetchTestAlerts(api) {
  return requestJson(api, { url: '/device/test-alerts' });
}

export function postAlertReceipts(api, alertIds) {
  return requestJson(api, { method: 'POST', url: '/device/alert-receipts', data: { alertIds } });
}
