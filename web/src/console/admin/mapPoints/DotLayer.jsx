import { BRAND_COLORS } from '@quadlight/common/colors.js';
import { circleMarker, layerGroup } from 'leaflet';
import { useEffect, useEffectEvent } from 'react';

import { MAP_POINT_STYLES } from './mapPointTypes.js';
import { bindTextTooltip } from '../../../ui/map/bindTextTooltip.js';
import { useMap } from '../../../ui/map/mapContext.js';

const DOT_OPTIONS = { radius: 5, weight: 1, color: BRAND_COLORS.white, bubblingMouseEvents: false };

// A building's dot lies on its label in the tiles, which must stay readable.
function getDotStyle(type) {
  return type === 'building'
    ? { stroke: false, fillColor: BRAND_COLORS.blue, fillOpacity: 0.35 }
    : { fillColor: MAP_POINT_STYLES[type].color, fillOpacity: 1 };
}

/** Draws thousands of `mapPoints` without a React component for each. */
export function DotLayer({ mapPoints, onSelect }) {
  const map = useMap();
  const handleClick = useEffectEvent(onSelect);

  useEffect(() => {
    const dots = mapPoints.map(({ id, type, name, lat, lng }) => {
      const options = { ...DOT_OPTIONS, ...getDotStyle(type) };
      const dot = circleMarker({ lat, lng }, options).on('click', () => handleClick(id));
      return bindTextTooltip(dot, name);
    });
    const group = layerGroup(dots).addTo(map);
    return () => {
      group.remove();
    };
  }, [map, mapPoints]);

  return null;
}
