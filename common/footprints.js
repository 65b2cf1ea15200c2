// A building's outline in compact form: `{radiusM, polygons}`. No vertex is farther than `radiusM`
// from the building's map point, and each ring of `polygons` is one string. A phone therefore loads
// thousands of footprints cheaply, and decodes only those near a position.
import CheapRuler from 'cheap-ruler';
import isPointInPolygon from 'point-in-polygon-hao';
import simplifyLine from 'simplify-js';
import { decode, encode } from 'vlq';

import { getDistanceM } from './geometry.js';

const MICRODEGREES_PER_DEGREE = 1e6;
// About 0.2 m.
const SIMPLIFY_TOLERANCE_MICRODEGREES = 2;
const OUTLINE_RANGE_M = 500;

const polygonsByFootprint = new WeakMap();

/** Encodes the difference of each vertex from the previous one, in microdegrees. */
function encodeRing(ring) {
  const exactVertices = ring.map(([lng, lat]) => ({
    x: Math.round(lng * MICRODEGREES_PER_DEGREE),
    y: Math.round(lat * MICRODEGREES_PER_DEGREE),
  }));
  const differences = [];
  let previousVertex = { x: 0, y: 0 };
  for (const vertex of simplifyLine(exactVertices, SIMPLIFY_TOLERANCE_MICRODEGREES, true)) {
    differences.push(vertex.x - previousVertex.x, vertex.y - previousVertex.y);
    previousVertex = vertex;
  }
  return encode(differences);
}

function decodeRing(encodedRing) {
  const differences = decode(encodedRing);
  const ring = [];
  let [x, y] = [0, 0];
  for (let index = 0; index < differences.length; index += 2) {
    x += differences[index];
    y += differences[index + 1];
    ring.push([x / MICRODEGREES_PER_DEGREE, y / MICRODEGREES_PER_DEGREE]);
  }
  return ring;
}

/** Returns the footprint of the building at `mapPoint` from a GeoJSON MultiPolygon. */
export function createFootprint(mapPoint, { coordinates }) {
  const radiusM = coordinates
    .flatMap(([outerRing]) => outerRing)
    .reduce((maxM, [lng, lat]) => Math.max(maxM, getDistanceM(mapPoint, { lat, lng })), 0);
  return {
    radiusM: Math.ceil(radiusM),
    polygons: coordinates.map((rings) => rings.map(encodeRing)),
  };
}

/** Returns GeoJSON MultiPolygon coordinates: each polygon's outer ring, then its holes. */
export function decodeFootprint(footprint) {
  if (!polygonsByFootprint.has(footprint)) {
    const polygons = footprint.polygons.map((rings) => rings.map(decodeRing));
    polygonsByFootprint.set(footprint, polygons);
  }
  return polygonsByFootprint.get(footprint);
}

export function getFootprintRadiusM(mapPoint) {
  return mapPoint.footprint?.radiusM ?? 0;
}

/** Returns a lower bound of `getOutlineDistanceM`, without decoding the footprint. */
export function getMinOutlineDistanceM(position, mapPoint) {
  return getDistanceM(position, mapPoint) - getFootprintRadiusM(mapPoint);
}

/**
 * Returns the distance from `position` to the outline of `mapPoint`, which is negative inside it.
 * Without a `footprint`, it is the distance to the point itself.
 */
export function getOutlineDistanceM(position, mapPoint) {
  if (!mapPoint.footprint) {
    return getDistanceM(position, mapPoint);
  }
  const polygons = decodeFootprint(mapPoint.footprint);
  const point = [position.lng, position.lat];
  const ruler = new CheapRuler(position.lat);
  const distanceM = polygons
    .flat()
    .map((ring) => ruler.pointOnLine(ring, point).point)
    .reduce((minM, [lng, lat]) => Math.min(minM, getDistanceM(position, { lat, lng })), Infinity);
  return polygons.some((rings) => isPointInPolygon(point, rings)) ? -distanceM : distanceM;
}

/**
 * Returns the distance that users see: to the outline of `mapPoint`, and 0 inside it. Beyond
 * OUTLINE_RANGE_M it is measured to the point, so that sorting a list decodes few footprints.
 */
export function getRemainingDistanceM(position, mapPoint) {
  return getMinOutlineDistanceM(position, mapPoint) > OUTLINE_RANGE_M
    ? getDistanceM(position, mapPoint)
    : Math.max(0, getOutlineDistanceM(position, mapPoint));
}
