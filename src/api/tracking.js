import { SECOND_MS } from '@quadlight/common/time.js';

import { requestJson } from './client.js';

// A background task has 15 s, and may wait for one upload in flight and then for its own.
const POINT_UPLOAD_TIMEOUT_MS = 7 * SECOND_MS;

export function postPoints(api, url, { sentAt, points }) {
  const data = { sentAt, points };
  return requestJson(api, { method: 'POST', url, data, timeout: POINT_UPLOAD_TIMEOUT_MS });
}
