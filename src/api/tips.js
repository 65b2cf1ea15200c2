import { MINUTE_MS } from '@quadlight/common/time.js';

import { requestJson } from './client.js';

// Enough for a 1 MB photo at 30 kbit/s. A timeout restarts the upload from its first byte.
export const PHOTO_UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;
const TIP_PAGE_SIZE = 100;

/** Resolves with `{refCode, isPhotoOmitted}`. A field that is null or undefined is left out. */
export function postTip(api, fields) {
  const data = new FormData();
  Object.entries(fields)
    .filter(([, value]) => value !== null && value !== undefined)
    .forEach(([name, value]) => data.append(name, name === 'photo' ? value : String(value)));
  const uploadConfig = fields.photo ? { timeout: PHOTO_UPLOAD_TIMEOUT_MS } : {};
  return requestJson(api, { method: 'POST', url: '/tips', data, ...uploadConfig });
}

/** Resolves with the device's tips that are older than `lastTip`, or with all, newest first. */
export async function fetchTips(api, lastTip) {
  const params = { limit: TIP_PAGE_SIZE, before: lastTip?.createdAt, beforeId: lastTip?.id };
  const tips = await requestJson(api, { url: '/tips/mine', params });
  return tips.length < TIP_PAGE_SIZE ? tips : [...tips, ...(await fetchTips(api, tips.at(-1)))];
}
