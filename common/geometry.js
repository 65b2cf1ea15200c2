import { MINUTE_MS, SECOND_MS } from './time.js';

const EARTH_RADIUS_M = 6_371_008.8;
const WALKING_SPEED_M_PER_S = 1.3;

export const METERS_PER_LATITUDE_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;
export const LOW_ACCURACY_THRESHOLD_M = 100;

function toRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

export function isValidPosition({ lat, lng }) {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}

/** Returns the haversine distance between two `{lat, lng}` positions. */
export function getDistanceM(origin, target) {
  const latitudeTerm = Math.sin(toRadians(target.lat - origin.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(target.lng - origin.lng) / 2) ** 2;
  const latitudeScale = Math.cos(toRadians(origin.lat)) * Math.cos(toRadians(target.lat));
  const haversine = Math.min(1, latitudeTerm + latitudeScale * longitudeTerm);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}

/** Returns a copy of `positions`, nearest to `origin` first. */
export function sortByDistance(positions, origin, measureDistanceM = getDistanceM) {
  return positions
    .map((position) => ({ position, distanceM: measureDistanceM(origin, position) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ position }) => position);
}

/** Moves `position` on a local plane, which is accurate over a few kilometers. */
export function offsetPosition(position, { eastM = 0, northM = 0 }) {
  const metersPerLongitudeDegree = METERS_PER_LATITUDE_DEGREE * Math.cos(toRadians(position.lat));
  return {
    lat: position.lat + northM / METERS_PER_LATITUDE_DEGREE,
    lng: position.lng + eastM / metersPerLongitudeDegree,
  };
}

/** Returns the southwest and northeast corners of the square around a circle. */
export function getBoundingCorners(center, radiusM) {
  return [-radiusM, radiusM].map((offsetM) =>
    offsetPosition(center, { eastM: offsetM, northM: offsetM })
  );
}

/** Returns the positions that a map must fit to show the whole accuracy circle of `fix`. */
export function getAccuracyCorners(fix) {
  return getBoundingCorners(fix, Math.max(0, fix.accuracyM ?? 0));
}

export function getWalkingDurationMs(distanceM) {
  return Math.round((distanceM / WALKING_SPEED_M_PER_S) * SECOND_MS);
}

/** Returns the estimate that users see: whole minutes, rounded up, and at least 1. */
export function getWalkingMinuteCount(distanceM) {
  return Math.max(1, Math.ceil(getWalkingDurationMs(distanceM) / MINUTE_MS));
}

/** Phones report an unknown `accuracyM` as null, zero or a negative number. */
export function isAccurateFix({ accuracyM }) {
  return accuracyM > 0 && accuracyM <= LOW_ACCURACY_THRESHOLD_M;
}

/** A fix of unknown accuracy is neither accurate nor coarse. */
export function isCoarseFix({ accuracyM }) {
  return accuracyM > LOW_ACCURACY_THRESHOLD_M;
}

export function formatCoordinates({ lat, lng }) {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
