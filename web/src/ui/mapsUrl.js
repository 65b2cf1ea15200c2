import { createMapsUrl } from '@quadlight/common/mapLinks.js';

/** Returns the target of an "Open in maps" link for this browser's platform. */
export function getMapsUrl(position) {
  return createMapsUrl(position, /iPhone|iPad/.test(navigator.userAgent) ? 'ios' : 'other');
}
