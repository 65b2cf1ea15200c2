import { getBounds } from './bounds.js';
import { createGroundRing } from './ground.js';
import { projectPosition } from './mercator.js';

// A tile draws only the pieces of a long line whose bounds reach it.
const SEGMENTS_PER_PIECE = 8;

function splitLine(line) {
  const pieceCount = Math.ceil((line.length - 1) / SEGMENTS_PER_PIECE);
  return Array.from({ length: pieceCount }, (_, index) =>
    line.slice(index * SEGMENTS_PER_PIECE, (index + 1) * SEGMENTS_PER_PIECE + 1)
  );
}

function isPavement({ layer }) {
  return layer === 'path' || layer === 'road';
}

function createFeatureShapes(feature, groundKind) {
  const { campusId, layer, geometry } = feature;
  const createShape = (kind, lines) => ({ kind, campusId, lines, ...getBounds(lines[0]) });
  if (!geometry) {
    return [createShape('marker', [[projectPosition([feature.lng, feature.lat])]])];
  }
  const members = geometry.type.startsWith('Multi') ? geometry.coordinates : [geometry.coordinates];
  if (geometry.type.endsWith('LineString')) {
    const pieces = members.flatMap((line) => splitLine(line.map(projectPosition)));
    return pieces.map((piece) => createShape(layer, [piece]));
  }
  return members.flatMap((polygon) => {
    const rings = polygon.map((ring) => ring.map(projectPosition));
    return isPavement(feature)
      ? [createShape('plaza', rings)]
      : [createShape(groundKind, [createGroundRing(rings[0])]), createShape(layer, rings)];
  });
}

/**
 * Converts features to shapes: `{kind, campusId, lines}` with their bounds, in world coordinates.
 * The ground of a campus with no paths or roads is translucent, to show those of the phone's map.
 */
export function createShapes(features) {
  const pavedCampusIds = new Set(features.filter(isPavement).map((feature) => feature.campusId));
  return features.flatMap((feature) =>
    createFeatureShapes(
      feature,
      pavedCampusIds.has(feature.campusId) ? 'ground' : 'translucentGround'
    )
  );
}
