import { getDistanceM } from '@quadlight/common/geometry.js';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { areGeocodesOverlapping } from './geocodes.js';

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

/** Any overlap counts, because a fire panel's area can be a single building. */
function isCampusInArea(campus, { polygons, circles, geocodes }) {
  return (
    polygons.some((ring) => isCampusInPolygon(campus, ring)) ||
    circles.some((circle) => getDistanceM(circle, campus) <= circle.radiusM + campus.radiusM) ||
    geocodes.some((geocode) => campus.geocodes.some((own) => areGeocodesOverlapping(own, geocode)))
  );
}

/** Replaces the shapes and geocodes of `area` with the ids of the `campuses` that they cover. */
export function matchArea(area, campuses) {
  const { polygons, circles, geocodes, ...otherFields } = area;
  return {
    ...otherFields,
    isLocated: polygons.length + circles.length + geocodes.length > 0,
    campusIds: campuses.filter((campus) => isCampusInArea(campus, area)).map(({ id }) => id),
  };
}
