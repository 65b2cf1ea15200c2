import { SECOND_MS } from '@quadlight/common/time.js';

import { requestJson } from './client.js';

// Shorter than the background task's wait, so that the task sees the failure.
const POINT_UPLOAD_TIMEOUT_MS = 7 * SECOND_MS;

export function postPoints(api, url, { sentAt, points }) {
  const data = { sentAt, points };
  return requestJson(api, { method: 'POST', url, data, timeout: POINT_UPLOAD_TIMEOUT_MS });
}
