import { requestJson } from './client.js';

export function getHelpRequestUrl(helpRequestId) {
  return `/device/help-requests/${helpRequestId}`;
}

export function postHelpRequest(api, submission) {
  return requestJson(api, { method: 'POST', url: '/help-requests', data: submission });
}

/** Resolves with null if the device has never made a request. */
export async function fetchLatestHelpRequest(api) {
  const records = await requestJson(api, { url: '/device/help-requests', params: { limit: 1 } });
  return records[0] ?? null;
}

/** Resolves with null unless `helpRequestId` is among the device's recent requests. */
export async function fetchHelpRequest(api, helpRequestId) {
  const records = await requestJson(api, { url: '/device/help-requests' });
  return records.find(({ id }) => id === helpRequestId) ?? null;
}

export function patchHelpRequest(api, helpRequestId, data) {
  return requestJson(api, { method: 'PATCH', url: getHelpRequestUrl(helpRequestId), data });
}

/** `actionName` is 'cancel' or 'extend'. */
export function postHelpAction(api, helpRequestId, actionName) {
  const url = `${getHelpRequestUrl(helpRequestId)}/${actionName}`;
  return requestJson(api, { method: 'POST', url });
}
