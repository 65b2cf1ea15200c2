import { parseCoordinates } from './coordinates.js';
import { getDistanceM } from './geometry.js';

const DECIMAL_COUNT = 5;
// Captures the optional accuracy and the coordinate pair.
const FRAGMENT_PATTERN = /^(?:(\d{1,7})m,)?(.*)$/;

function formatPair({ lat, lng }) {
  return `${lat.toFixed(DECIMAL_COUNT)},${lng.toFixed(DECIMAL_COUNT)}`;
}

/**
 * The position is in the fragment, which a browser never sends to the server. The accuracy comes
 * first, so that a truncated link cannot lose it.
 */
export function createLocationPageUrl(serverUrl, position) {
  const accuracy = position.accuracyM > 0 ? `${Math.ceil(position.accuracyM)}m,` : '';
  return `${serverUrl}/location#${accuracy}${formatPair(position)}`;
}

/**
 * Parses the fragment of `createLocationPageUrl` into `{lat, lng, accuracyM, isTruncated}`, or
 * returns null. The digits that a truncated longitude has lost add to `accuracyM`.
 */
export function parseLocationFragment(fragment) {
  // Some mail apps percent-encode the comma.
  const [, accuracy, pair] = FRAGMENT_PATTERN.exec(fragment.replace(/%2C|%20/gi, ','));
  const position = parseCoordinates(pair);
  const decimalCounts = Array.from(pair.matchAll(/\.(\d+)/g), ([, digits]) => digits.length);
  // With only one fraction, even the longitude's whole degrees may be incomplete.
  if (!position || decimalCounts.length === 1) {
    return null;
  }
  const [latDecimalCount, lngDecimalCount] = decimalCounts;
  const isTruncated = lngDecimalCount < Math.min(latDecimalCount, DECIMAL_COUNT);
  const truncationErrorM = isTruncated
    ? getDistanceM(position, { ...position, lng: position.lng + 10 ** -lngDecimalCount })
    : 0;
  return { ...position, accuracyM: Number(accuracy ?? 0) + truncationErrorM || null, isTruncated };
}

/** Returns a link that shows `position` in the maps app of `platform` ('ios' or any other). */
export function createMapsUrl(position, platform) {
  return platform === 'ios'
    ? `https://maps.apple.com/?q=${formatPair(position)}`
    : `https://www.google.com/maps/search/?api=1&query=${formatPair(position)}`;
}

export function createWalkingDirectionsUrl(position, platform) {
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${formatPair(position)}&dirflg=w`
    : `https://www.google.com/maps/dir/?api=1&destination=${formatPair(position)}&travelmode=walking`;
}
