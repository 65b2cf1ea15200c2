import RBush from 'rbush';

import { formatDistance } from './distanceFormat.js';
import { getFootprintRadiusM, getMinOutlineDistanceM, getOutlineDistanceM } from './footprints.js';
import { getBoundingCorners, getDistanceM, isAccurateFix, sortByDistance } from './geometry.js';

const NEAR_BUILDING_RADIUS_M = 150;
// A fix is inside a building only if its accuracy circle ends within this distance of the outline.
const INSIDE_BUILDING_MARGIN_M = 10;
// A campus has no stored boundary: it covers these radii around its map points and its center.
const MAP_POINT_RADIUS_M = 250;
export const CAMPUS_CENTER_RADIUS_M = 400;
const LOCAL_CAMPUS_RADIUS_M = 2000;

const PHRASES = {
  en: {
    inBuilding: (building, campus) => `In ${building}, ${campus}`,
    nearBuilding: (building, campus) => `Near ${building}, ${campus}`,
    onCampus: (campus) => `At ${campus}`,
    aroundCampus: (campus) => `Somewhere around ${campus}`,
    offCampus: 'Off campus',
    fromCampus: (distance, campus) => `${distance} from ${campus}`,
  },
  es: {
    inBuilding: (building, campus) => `En ${building}, ${campus}`,
    nearBuilding: (building, campus) => `Cerca de ${building}, ${campus}`,
    onCampus: (campus) => `En ${campus}`,
    aroundCampus: (campus) => `En ${campus} o sus alrededores`,
    offCampus: 'Fuera del campus',
    fromCampus: (distance, campus) => `a ${distance} de ${campus}`,
  },
};

const indexesByMapPoints = new WeakMap();

function getBoundingBox(center, radiusM) {
  const [southWest, northEast] = getBoundingCorners(center, radiusM);
  return { minX: southWest.lng, minY: southWest.lat, maxX: northEast.lng, maxY: northEast.lat };
}

function getSpatialIndex(mapPoints) {
  if (!indexesByMapPoints.has(mapPoints)) {
    const entries = mapPoints.map((mapPoint) => ({
      mapPoint,
      ...getBoundingBox(mapPoint, getFootprintRadiusM(mapPoint)),
    }));
    indexesByMapPoints.set(mapPoints, new RBush().load(entries));
  }
  return indexesByMapPoints.get(mapPoints);
}

/** Returns a superset of the `mapPoints` whose outline is within `radiusM` of `position`. */
function listCandidates(position, mapPoints, radiusM) {
  return getSpatialIndex(mapPoints)
    .search(getBoundingBox(position, radiusM))
    .map((entry) => entry.mapPoint);
}

/** Returns the building whose footprint contains `position`, or null. The smallest of several wins. */
export function findContainingBuilding(position, mapPoints) {
  const buildings = listCandidates(position, mapPoints, 0)
    .filter((mapPoint) => getOutlineDistanceM(position, mapPoint) < 0)
    .sort((first, second) => getFootprintRadiusM(first) - getFootprintRadiusM(second));
  return buildings[0] ?? null;
}

/** Returns the building whose map point is exactly at `position`, or null. */
export function findBuildingAt(position, mapPoints) {
  const building = listCandidates(position, mapPoints, 0).find(
    ({ type, lat, lng }) => type === 'building' && lat === position.lat && lng === position.lng
  );
  return building ?? null;
}

function findNearestOutline(position, candidates, radiusM) {
  const entries = candidates
    .map((mapPoint) => ({ mapPoint, minDistanceM: getMinOutlineDistanceM(position, mapPoint) }))
    .sort((first, second) => first.minDistanceM - second.minDistanceM);
  let nearest = { mapPoint: null, distanceM: radiusM };
  for (const { mapPoint, minDistanceM } of entries) {
    if (minDistanceM > nearest.distanceM) {
      break;
    }
    const distanceM = getOutlineDistanceM(position, mapPoint);
    if (distanceM <= nearest.distanceM) {
      nearest = { mapPoint, distanceM };
    }
  }
  return nearest.mapPoint;
}

function findNearbyBuilding(position, mapPoints) {
  const buildings = listCandidates(position, mapPoints, NEAR_BUILDING_RADIUS_M).filter(
    (mapPoint) => mapPoint.type === 'building'
  );
  return findNearestOutline(position, buildings, NEAR_BUILDING_RADIUS_M);
}

function findNearbyMapPoint(position, mapPoints) {
  const candidates = listCandidates(position, mapPoints, MAP_POINT_RADIUS_M);
  return findNearestOutline(position, candidates, MAP_POINT_RADIUS_M);
}

function isFixInsideBuilding(position, building) {
  const depthM = -getOutlineDistanceM(position, building);
  return (
    depthM > 0 && isAccurateFix(position) && position.accuracyM <= depthM + INSIDE_BUILDING_MARGIN_M
  );
}

/**
 * Relates `position` to the district. The result names the campus and the building that contain it,
 * or else the nearest. Returns null when `campuses` is empty. Each `mapPoints` array is indexed at
 * its first use, and must not change afterwards.
 */
export function getProximity(position, { campuses, mapPoints }) {
  if (campuses.length === 0) {
    return null;
  }
  const nearestBuilding =
    findContainingBuilding(position, mapPoints) ?? findNearbyBuilding(position, mapPoints);
  const mapPoint = nearestBuilding ?? findNearbyMapPoint(position, mapPoints);
  const mapPointCampus = campuses.find(({ id }) => id === mapPoint?.campusId);
  const campus = mapPointCampus ?? sortByDistance(campuses, position)[0];
  const campusDistanceM = getDistanceM(position, campus);
  const isOnCampus = Boolean(mapPointCampus) || campusDistanceM <= CAMPUS_CENTER_RADIUS_M;
  const mayBeOnCampus =
    isOnCampus || campusDistanceM <= CAMPUS_CENTER_RADIUS_M + position.accuracyM;
  const building = position.accuracyM > NEAR_BUILDING_RADIUS_M ? null : nearestBuilding;
  return {
    isOnCampus,
    isCampusUncertain: mayBeOnCampus && position.accuracyM > CAMPUS_CENTER_RADIUS_M,
    campusId: campus.id,
    campusName: campus.name,
    campusDistanceM: Math.round(campusDistanceM),
    buildingId: building?.id ?? null,
    buildingName: building?.name ?? null,
    isInsideBuilding: building !== null && isFixInsideBuilding(position, building),
  };
}

/**
 * Returns the id of the campus that a position is on or within walking distance of. Returns null
 * when there is none, or when `proximity` is null or cannot tell.
 */
export function getLocalCampusId(proximity) {
  if (!proximity || proximity.isCampusUncertain) {
    return null;
  }
  const { isOnCampus, campusDistanceM, campusId } = proximity;
  return isOnCampus || campusDistanceM <= LOCAL_CAMPUS_RADIUS_M ? campusId : null;
}

/**
 * Returns the result of `getProximity` as text, such as "Near Library, North Campus". With
 * `distanceLocale`, "Off campus" is followed by the distance to the campus in that locale's units.
 */
export function describeProximity(proximity, { language = 'en', distanceLocale } = {}) {
  const { isOnCampus, campusName, campusDistanceM, buildingName } = proximity;
  const phrases = PHRASES[language];
  if (proximity.isCampusUncertain) {
    return phrases.aroundCampus(campusName);
  }
  if (proximity.isInsideBuilding) {
    return phrases.inBuilding(buildingName, campusName);
  }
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
