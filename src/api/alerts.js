import { requestJson } from './client.js';

export const ALERT_PAGE_SIZE = 100;

/** Returns the newest page of alerts, or the page that follows `lastAlert`. */
export function fetchAlerts(api, { campusIds, lastAlert }) {
  const params = { campus: campusIds, before: lastAlert?.sentAt, beforeId: lastAlert?.id };
  return requestJson(api, { url: '/alerts', params });
}

export function fetchTestAlerts(api) {
  return requestJson(api, { url: '/device/test-alerts' });
}

export function postAlertReceipts(api, alertIds) {
  return requestJson(api, { method: 'POST', url: '/device/alert-receipts', data: { alertIds } });
}
