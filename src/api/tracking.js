import { SECOND_MS } from '@quadlight/common/time.js';

import { requestJson } from './client.js';

// Shorter than UPLOAD_WAIT_MS, so that a request fails before the background task ends.
const POINT_UPLOAD_TIMEOUT_MS = 7 * SECOND_MS;

export function postPoints(api, url, { sentAt, points }) {
  const data = { sentAt, points };
  return requestJson(api, { method: 'POST', url, data, timeout: POINT_UPLOAD_TIMEOUT_MS });
}
