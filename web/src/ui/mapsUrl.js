import { createMapsUrl, createWalkingDirectionsUrl } from '@quadlight/common/mapLinks.js';

function getPlatform() {
  return /iPhone|iPad/.test(navigator.userAgent) ? 'ios' : 'other';
}

/** Returns the target of an "Open in maps" link for this browser's platform. */
export function getMapsUrl(position) {
  return createMapsUrl(position, getPlatform());
}

export function getDirectionsUrl(position) {
  return createWalkingDirectionsUrl(position, getPlatform());
}
