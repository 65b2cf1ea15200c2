import { getWorldUnitsPerMeter } from './mercator.js';

// The ground fill covers the phone's base map, so it extends only this far beyond a building or
// lawn.
const GROUND_MARGIN_M = 40;
const DIRECTION_COUNT = 32;

const DIRECTIONS = Array.from({ length: DIRECTION_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * (index + 0.5)) / DIRECTION_COUNT;
  return { x: Math.cos(angle), y: Math.sin(angle) };
});

function findExtremePoint(ring, direction) {
  const getExtent = (point) => point[0] * direction.x + point[1] * direction.y;
  return ring.reduce((extremePoint, point) =>
    getExtent(point) > getExtent(extremePoint) ? point : extremePoint
  );
}

/** Approximates the convex hull of `ring`, widened by the ground margin, in world coordinates. */
export function createGroundRing(ring) {
  const margin = GROUND_MARGIN_M * getWorldUnitsPerMeter(ring[0][1]);
  return DIRECTIONS.map((direction) => {
    const [x, y] = findExtremePoint(ring, direction);
    return [x + margin * direction.x, y + margin * direction.y];
  });
}

export function isPavement({ layer }) {
  return layer === 'path' || layer === 'road';
}

/**
 * Sets `hasOpaqueGround`. It is false on a campus without paths or roads, so that the base map's
 * show through.
 */
export function addGroundOpacity(features) {
  const pavedCampusIds = new Set(features.filter(isPavement).map((feature) => feature.campusId));
  return features.map((feature) => ({
    ...feature,
    hasOpaqueGround: pavedCampusIds.has(feature.campusId),
  }));
}
