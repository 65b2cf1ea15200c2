import { BRAND_COLORS } from '@quadlight/common/colors.js';
import { circleMarker, layerGroup } from 'leaflet';
import { useEffect, useEffectEvent } from 'react';
import { useMap } from 'react-leaflet';

import { MAP_POINT_STYLES } from './mapPointTypes.js';
import { bindTextTooltip } from '../../../ui/map/bindTextTooltip.js';

const DOT_OPTIONS = {
  radius: 4,
  weight: 1,
  color: BRAND_COLORS.white,
  fillOpacity: 1,
  bubblingMouseEvents: false,
};

/** Draws thousands of `mapPoints` without a React component for each. */
export function DotLayer({ mapPoints, onSelect }) {
  const map = useMap();
  const handleClick = useEffectEvent(onSelect);

  useEffect(() => {
    const dots = mapPoints.map(({ id, type, name, lat, lng }) => {
      const options = { ...DOT_OPTIONS, fillColor: MAP_POINT_STYLES[type].color };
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
