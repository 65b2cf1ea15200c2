import { toWorldPoint } from '@quadlight/common/mercator.js';

import { getBounds } from './bounds.js';
import { createGroundRing, isPavement } from './ground.js';

// A tile draws only the pieces of a long line whose bounds reach it.
const SEGMENTS_PER_PIECE = 8;

function splitLine(line) {
  const pieceCount = Math.ceil((line.length - 1) / SEGMENTS_PER_PIECE);
  return Array.from({ length: pieceCount }, (_, index) =>
    line.slice(index * SEGMENTS_PER_PIECE, (index + 1) * SEGMENTS_PER_PIECE + 1)
  );
}

/** Converts `feature` to shapes: `{kind, campusId, lines}` with their bounds, in world coordinates. */
export function createShapes(feature) {
  const { campusId, layer, geometry, hasOpaqueGround } = feature;
  const createShape = (kind, lines) => ({ kind, campusId, lines, ...getBounds(lines[0]) });
  if (!geometry) {
    return [createShape('marker', [[toWorldPoint([feature.lng, feature.lat])]])];
  }
  const members = geometry.type.startsWith('Multi') ? geometry.coordinates : [geometry.coordinates];
  if (geometry.type.endsWith('LineString')) {
    const pieces = members.flatMap((line) => splitLine(line.map(toWorldPoint)));
    return pieces.map((piece) => createShape(layer, [piece]));
  }
  const groundKind = hasOpaqueGround ? 'ground' : 'translucentGround';
  return members.flatMap((polygon) => {
    const rings = polygon.map((ring) => ring.map(toWorldPoint));
    return isPavement(feature)
      ? [createShape('plaza', rings)]
      : [createShape(groundKind, [createGroundRing(rings[0])]), createShape(layer, rings)];
  });
}
