import { getDistanceM, METERS_PER_LATITUDE_DEGREE } from './geometry.js';

const NEAR_BUILDING_RADIUS_M = 150;
// A campus has no stored boundary: it covers these radii around its map points and its center.
const MAP_POINT_RADIUS_M = 250;
const CAMPUS_CENTER_RADIUS_M = 400;

function findNearest(position, candidates, radiusM) {
  let nearestCandidate = null;
  let nearestDistanceM = radiusM;
  for (const candidate of candidates) {
    // The latitude difference is a cheap lower bound of the distance.
    const lowerBoundM = Math.abs(candidate.lat - position.lat) * METERS_PER_LATITUDE_DEGREE;
    const distanceM = lowerBoundM > nearestDistanceM ? Infinity : getDistanceM(position, candidate);
    if (distanceM <= nearestDistanceM) {
      nearestCandidate = candidate;
      nearestDistanceM = distanceM;
    }
  }
  return nearestCandidate;
}

function findNearBuilding(position, mapPoints) {
  if (position.accuracyM > NEAR_BUILDING_RADIUS_M) {
    return null;
  }
  const buildings = mapPoints.filter((mapPoint) => mapPoint.type === 'building');
  return findNearest(position, buildings, NEAR_BUILDING_RADIUS_M);
}

/**
 * Relates `position` to the district. The result names the campus that contains it, or else the
 * nearest campus. Returns null when `campuses` is empty.
 */
export function getProximity(position, { campuses, mapPoints }) {
  const nearestMapPoint = findNearest(position, mapPoints, MAP_POINT_RADIUS_M);
  const containingCampus =
    campuses.find((campus) => campus.id === nearestMapPoint?.campusId) ??
    findNearest(position, campuses, CAMPUS_CENTER_RADIUS_M);
  const campus = containingCampus ?? findNearest(position, campuses, Infinity);
  if (!campus) {
    return null;
  }
  return {
    isOnCampus: containingCampus !== null,
    campusId: campus.id,
    campusName: campus.name,
    campusDistanceM: Math.round(getDistanceM(position, campus)),
    buildingName: findNearBuilding(position, mapPoints)?.name ?? null,
  };
}
