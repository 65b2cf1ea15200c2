import { isClosingKind } from '@quadlight/common/alerts.js';
import { getDistanceM } from '@quadlight/common/geometry.js';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

const SAME_VALUE_NAME_PATTERN = /^(SAME|FIPS6?)$/i;
const SAME_VALUE_PATTERN = /^(\d)(\d{2})(\d{3})$/;

/** Returns the `[county part, state, county]` of a SAME code, or undefined for another geocode. */
function parseSameCode({ valueName, value }) {
  // A five-digit FIPS code is the SAME code without its leading zero.
  const match = SAME_VALUE_PATTERN.exec(value.padStart(6, '0'));
  return SAME_VALUE_NAME_PATTERN.test(valueName) ? match?.slice(1).map(Number) : undefined;
}

function isCountyCode({ valueName }) {
  return SAME_VALUE_NAME_PATTERN.test(valueName) || valueName.toUpperCase() === 'UGC';
}

function formatGeocode({ valueName, value }) {
  return `${valueName}=${value}`.toLowerCase();
}

function areGeocodesOverlapping(first, second) {
  const [firstParts, secondParts] = [first, second].map(parseSameCode);
  if (!firstParts || !secondParts) {
    return formatGeocode(first) === formatGeocode(second);
  }
  // A part that is 0 matches any value: all of the county, all states or all counties of the state.
  return firstParts.every(
    (part, index) => part === secondParts[index] || part === 0 || secondParts[index] === 0
  );
}

/** Returns the distance from `position` to the nearest point of the edge from `start` to `end`. */
function getEdgeDistanceM(position, start, end) {
  const longitudeWeight = Math.cos((position.lat * Math.PI) / 180) ** 2;
  const edge = { lat: end.lat - start.lat, lng: end.lng - start.lng };
  const dotProduct =
    (position.lat - start.lat) * edge.lat + (position.lng - start.lng) * edge.lng * longitudeWeight;
  const squaredLength = edge.lat ** 2 + edge.lng ** 2 * longitudeWeight;
  const fraction = squaredLength === 0 ? 0 : Math.max(0, Math.min(1, dotProduct / squaredLength));
  return getDistanceM(position, {
    lat: start.lat + fraction * edge.lat,
    lng: start.lng + fraction * edge.lng,
  });
}

function isCampusInPolygon(campus, ring) {
  const polygon = { type: 'Polygon', coordinates: [ring.map(({ lat, lng }) => [lng, lat])] };
  return (
    booleanPointInPolygon([campus.lng, campus.lat], polygon) ||
    ring.slice(1).some((end, index) => getEdgeDistanceM(campus, ring[index], end) <= campus.radiusM)
  );
}

function isCampusInGeocodes(campus, geocodes) {
  return geocodes.some((geocode) =>
    campus.geocodes.some((campusGeocode) => areGeocodesOverlapping(campusGeocode, geocode))
  );
}

/**
 * A partial overlap with the campus circle counts, because a fire alarm panel's area can be one
 * building.
 */
function isCampusInArea(campus, { polygons, circles, geocodes }) {
  return (
    polygons.some((ring) => isCampusInPolygon(campus, ring)) ||
    circles.some((circle) => getDistanceM(circle, campus) <= circle.radiusM + campus.radiusM) ||
    isCampusInGeocodes(campus, geocodes)
  );
}

/**
 * County codes decide if both sides have them. When the National Weather Service cancels a warning
 * for some counties, the polygon of the cancellation is the area that is still under the warning.
 */
function isCampusInClearedArea(campus, area) {
  return campus.geocodes.some(isCountyCode) && area.geocodes.some(isCountyCode)
    ? isCampusInGeocodes(campus, area.geocodes)
    : isCampusInArea(campus, area);
}

/** Returns the `area` of an info with the ids of the `campuses` in it, instead of its shapes. */
export function matchArea({ area, kind }, campuses) {
  const { polygons, circles, geocodes, ...otherFields } = area;
  const isCovered = isClosingKind(kind) ? isCampusInClearedArea : isCampusInArea;
  return {
    ...otherFields,
    isLocated: polygons.length + circles.length + geocodes.length > 0,
    campusIds: campuses.filter((campus) => isCovered(campus, area)).map(({ id }) => id),
  };
}
