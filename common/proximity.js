import { formatDistance } from './distanceFormat.js';
import { getDistanceM, METERS_PER_LATITUDE_DEGREE } from './geometry.js';

const NEAR_BUILDING_RADIUS_M = 150;
// A campus has no stored boundary: it covers these radii around its map points and its center.
const MAP_POINT_RADIUS_M = 250;
const CAMPUS_CENTER_RADIUS_M = 400;

const PHRASES = {
  en: {
    nearBuilding: (building, campus) => `Near ${building}, ${campus}`,
    onCampus: (campus) => `At ${campus}`,
    offCampus: 'Off campus',
    fromCampus: (distance, campus) => `${distance} from ${campus}`,
  },
  es: {
    nearBuilding: (building, campus) => `Cerca de ${building}, ${campus}`,
    onCampus: (campus) => `En ${campus}`,
    offCampus: 'Fuera del campus',
    fromCampus: (distance, campus) => `a ${distance} de ${campus}`,
  },
};

function findNearestRecord(position, candidates, radiusM) {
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

function findNearbyBuilding(position, mapPoints) {
  if (position.accuracyM > NEAR_BUILDING_RADIUS_M) {
    return null;
  }
  const buildings = mapPoints.filter((mapPoint) => mapPoint.type === 'building');
  return findNearestRecord(position, buildings, NEAR_BUILDING_RADIUS_M);
}

/**
 * Relates `position` to the district. The result names the campus that contains it, or else the
 * nearest campus. Returns null when `campuses` is empty.
 */
export function getProximity(position, { campuses, mapPoints }) {
  const nearestMapPoint = findNearestRecord(position, mapPoints, MAP_POINT_RADIUS_M);
  const containingCampus =
    campuses.find((campus) => campus.id === nearestMapPoint?.campusId) ??
    findNearestRecord(position, campuses, CAMPUS_CENTER_RADIUS_M);
  const campus = containingCampus ?? findNearestRecord(position, campuses, Infinity);
  if (!campus) {
    return null;
  }
  return {
    isOnCampus: containingCampus !== null,
    campusId: campus.id,
    campusName: campus.name,
    campusDistanceM: Math.round(getDistanceM(position, campus)),
    buildingName: findNearbyBuilding(position, mapPoints)?.name ?? null,
  };
}

/**
 * Returns the result of `getProximity` as text, such as "Near Library, North Campus". With
 * `distanceLocale`, "Off campus" is followed by the distance to the campus in that locale's units.
 */
export function describeProximity(proximity, { language = 'en', distanceLocale } = {}) {
  const { isOnCampus, campusName, campusDistanceM, buildingName } = proximity;
  const phrases = PHRASES[language];
  if (isOnCampus) {
    return buildingName
      ? phrases.nearBuilding(buildingName, campusName)
      : phrases.onCampus(campusName);
  }
  if (!distanceLocale) {
    return phrases.offCampus;
  }
  const distance = formatDistance(campusDistanceM, distanceLocale);
  return `${phrases.offCampus}, ${phrases.fromCampus(distance, campusName)}`;
}
