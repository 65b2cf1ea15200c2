import { getAccuracyCorners, isCoarseFix } from '@quadlight/common/geometry.js';
import { polyline } from 'leaflet';
import { useEffect } from 'react';

import { useLayer } from './mapContext.js';

const LINE_OPTIONS = { weight: 5, interactive: false, className: 'path-line' };

/** A coarse fix would draw a detour that nobody walked. */
function omitCoarseFixes(points) {
  return points.filter((point) => !isCoarseFix(point));
}

/** Returns the positions that a map must fit: the line, and the last point's accuracy circle. */
export function listPathExtent(points) {
  return [...omitCoarseFixes(points), ...points.slice(-1).flatMap(getAccuracyCorners)];
}

/** The line through `points` ({lat, lng, accuracyM}, oldest first). */
export function PathLine({ points }) {
  const line = useLayer(() => polyline([], LINE_OPTIONS));
  useEffect(() => {
    line.setLatLngs(omitCoarseFixes(points));
  }, [line, points]);
  return null;
}
