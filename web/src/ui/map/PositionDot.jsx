import { BRAND_COLORS, LIGHT_COLORS } from '@quadlight/common/colors.js';
import { isCoarseFix } from '@quadlight/common/geometry.js';
import { circle, circleMarker } from 'leaflet';
import { useEffect } from 'react';

import { useLayer } from './mapContext.js';

const CIRCLE_OPTIONS = {
  weight: 1,
  fillOpacity: 0.2,
  interactive: false,
  className: 'accuracy-circle',
};
const DOT_OPTIONS = {
  radius: 9,
  color: BRAND_COLORS.white,
  weight: 3,
  fillOpacity: 1,
  interactive: false,
  // Leaflet stacks this pane above those of paths and markers, so neither can cover the dot.
  pane: 'tooltipPane',
  className: 'position-dot',
};

function AccuracyCircle({ position: { lat, lng, accuracyM }, fillColor }) {
  const layer = useLayer(() => circle({ lat, lng }, { ...CIRCLE_OPTIONS, radius: accuracyM }));
  useEffect(() => {
    layer.setLatLng({ lat, lng }).setRadius(accuracyM).setStyle({ color: fillColor, fillColor });
  }, [layer, lat, lng, accuracyM, fillColor]);
  return null;
}

function CenterDot({ position: { lat, lng }, fillColor }) {
  const layer = useLayer(() => circleMarker({ lat, lng }, DOT_OPTIONS));
  useEffect(() => {
    layer.setLatLng({ lat, lng }).setStyle({ fillColor });
  }, [layer, lat, lng, fillColor]);
  return null;
}

/**
 * A person's `position`, with a circle of its `accuracyM` when known. A coarse fix has no dot,
 * because the person may be anywhere in the circle. It is gray if `isStale`.
 */
export function PositionDot({ position, isStale = false }) {
  const fillColor = isStale ? LIGHT_COLORS.outline : BRAND_COLORS.blue;
  return (
    <>
      {position.accuracyM > 0 && <AccuracyCircle position={position} fillColor={fillColor} />}
      {!isCoarseFix(position) && <CenterDot position={position} fillColor={fillColor} />}
    </>
  );
}
