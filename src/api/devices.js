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

export function patchDevice(api, changes) {
  return requestJson(api, { method: 'PATCH', url: '/device', data: changes });
}

export function postTestEnrollment(api, code) {
  return requestJson(api, { method: 'POST', url: '/device/test-enrollment', data: { code } });
}

export function deleteTestEnrollment(api) {
  return requestJson(api, { method: 'DELETE', url: '/device/test-enrollment' });
}

export function fetchDeviceExport(api) {
  return requestJson(api, { url: '/device/export', timeout: EXPORT_TIMEOUT_MS });
}

export function deleteDevice(api) {
  return requestJson(api, { method: 'DELETE', url: '/device' });
}
