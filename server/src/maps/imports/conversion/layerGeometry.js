import polylabel from 'polylabel';

import { ImportProblem } from './ImportProblem.js';
import { isClosedRing, roundDegrees } from './geometryParts.js';
import { getBounds } from '../../tiles/rendering/bounds.js';

const INTERIOR_POINT_RELATIVE_PRECISION = 0.01;

function createGeometryProblem(message) {
  return new ImportProblem('wrong_geometry', message);
}

function selectPathGeometry({ lines, polygons }) {
  if (lines.length > 0) {
    return { type: 'MultiLineString', coordinates: [...lines, ...polygons.flat()] };
  }
  if (polygons.length === 0) {
    throw createGeometryProblem('It is a point, and this layer takes lines and areas.');
  }
  return { type: 'MultiPolygon', coordinates: polygons };
}

/** Returns the Point, MultiLineString or MultiPolygon that `layer` stores for `parts`. */
export function selectLayerGeometry(parts, layer) {
  if (layer === 'path' || layer === 'road') {
    return selectPathGeometry(parts);
  }
  // CAD drawings export an outline as a closed line.
  const outlines = parts.lines.filter(isClosedRing).map((ring) => [ring]);
  const polygons = [...parts.polygons, ...outlines];
  if (polygons.length > 0) {
    return { type: 'MultiPolygon', coordinates: polygons };
  }
  if (layer === 'lawn') {
    throw createGeometryProblem('It is a point or a line, and this layer takes areas.');
  }
  if (parts.points.length === 0) {
    throw createGeometryProblem('It is a line, which belongs in the path or road layer.');
  }
  if (parts.points.length > 1) {
    throw createGeometryProblem('It has several points. Save each as a feature of its own.');
  }
  return { type: 'Point', coordinates: parts.points[0] };
}

function findInteriorPoint(polygon) {
  // Scaled longitudes make a unit equally long on both axes.
  const longitudeScale = Math.cos((polygon[0][0][1] * Math.PI) / 180);
  const rings = polygon.map((ring) => ring.map(([lng, lat]) => [lng * longitudeScale, lat]));
  const { minX, minY, maxX, maxY } = getBounds(rings[0]);
  const precision = Math.max(maxX - minX, maxY - minY) * INTERIOR_POINT_RELATIVE_PRECISION;
  const point = polylabel(rings, precision);
  return {
    position: [roundDegrees(point[0] / longitudeScale), roundDegrees(point[1])],
    clearance: point.distance,
  };
}

/** Returns a `[lng, lat]` on `geometry`. The centroid of an L-shaped building can be outside it. */
export function findAnchorPosition({ type, coordinates }) {
  if (type === 'Point') {
    return coordinates;
  }
  if (type === 'MultiLineString') {
    return coordinates[0][0];
  }
  const interiorPoints = coordinates.map(findInteriorPoint);
  return interiorPoints.sort((first, second) => second.clearance - first.clearance)[0].position;
}
