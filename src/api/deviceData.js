import { MINUTE_MS } from '@quadlight/common/time.js';

import { requestJson } from './client.js';

// An export holds the photos of the device's tips.
const EXPORT_TIMEOUT_MS = 2 * MINUTE_MS;

export function fetchDeviceExport(api) {
  return requestJson(api, { url: '/device/export', timeout: EXPORT_TIMEOUT_MS });
}

export function deleteDevice(api) {
  return requestJson(api, { method: 'DELETE', url: '/device' });
}
