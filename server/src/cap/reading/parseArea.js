import { isValidPosition } from '@quadlight/common/geometry.js';

import { readNamedValues, readText, readTexts } from './elements.js';

// Agencies put stray commas between pairs, so commas and spaces separate alike.
function parseNumbers(text) {
  return text
    .split(/[\s,]+/)
    .filter(Boolean)
    .map(Number);
}

/** Returns a closed ring of `{lat, lng}`, or null. */
function parsePolygon(text) {
  const numbers = parseNumbers(text);
  const ring = Array.from({ length: Math.ceil(numbers.length / 2) }, (_, index) => ({
    lat: numbers[2 * index],
    lng: numbers[2 * index + 1],
  }));
  return ring.length >= 3 && ring.every(isValidPosition) ? [...ring, ring[0]] : null;
}

function parseCircle(text) {
  const [lat, lng, radiusKm] = parseNumbers(text);
  return isValidPosition({ lat, lng }) && radiusKm >= 0
    ? { lat, lng, radiusM: radiusKm * 1000 }
    : null;
}

/** Returns the union of CAP `<area>` elements. */
export function parseArea(elements) {
  const polygons = elements.flatMap((element) => readTexts(element, 'polygon')).map(parsePolygon);
  const circles = elements.flatMap((element) => readTexts(element, 'circle')).map(parseCircle);
  return {
    description: elements.map((element) => readText(element, 'areaDesc')).join('; '),
    polygons: polygons.filter(Boolean),
    circles: circles.filter(Boolean),
    geocodes: elements.flatMap((element) => readNamedValues(element, 'geocode')),
    hasUnreadableShape: polygons.includes(null) || circles.includes(null),
  };
}
