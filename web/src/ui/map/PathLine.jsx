import { polyline } from 'leaflet';
import { useEffect } from 'react';

import { useLayer } from './mapContext.js';

const LINE_OPTIONS = { weight: 5, interactive: false, className: 'path-line' };

/** The line through `points` ({lat, lng}, oldest first). */
export function PathLine({ points }) {
  const line = useLayer(() => polyline([], LINE_OPTIONS));
  useEffect(() => {
    line.setLatLngs(points);
  }, [line, points]);
  return null;
}
