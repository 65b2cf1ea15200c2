import { MINUTE_MS } from '@quadlight/common/time.js';

import { requestJson } from './client.js';

// An export holds the photos of the device's tips.
const EXPORT_TIMEOUT_MS = 2 * MINUTE_MS;

export function postDevice(api, { campusId, role }) {
  return requestJson(api, { method: 'POST', url: '/device', data: { campusId, role } });
}

export function fetchDevice(api) {
  return requestJson(api, { url: '/device' });
}

export function fetchSync(api, params) {
  return requestJson(api, { url: '/device/sync', params });
}

export function patchDevice(api, changes) {
  return requestJson(api, { method: 'PATCH', url: '/device', data: changes });
}

/** The route takes the code of a duty device too. */
export function postEnrollment(api, code) {
  return requestJson(api, { method: 'POST', url: '/device/test-enrollment', data: { code } });
}

/** `type` is 'test' or 'duty'. */
export function deleteEnrollment(api, type) {
  return requestJson(api, { method: 'DELETE', url: `/device/${type}-enrollment` });
}

export function fetchDeviceExport(api) {
  return requestJson(api, { url: '/device/export', timeout: EXPORT_TIMEOUT_MS });
}

export function deleteDevice(api) {
  return requestJson(api, { method: 'DELETE', url: '/device' });
}
