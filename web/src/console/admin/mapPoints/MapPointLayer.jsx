import { BRAND_COLORS } from '@quadlight/common/colors.js';
import { circleMarker, layerGroup } from 'leaflet';
import { useEffect, useEffectEvent, useState } from 'react';

import { MAP_POINT_STYLES } from './mapPointTypes.js';
import { DiscMarker } from '../../../ui/map/DiscMarker.jsx';
import { bindTextTooltip } from '../../../ui/map/bindTextTooltip.js';
import { useMap, useMapListener } from '../../../ui/map/mapContext.js';

const DOT_OPTIONS = { radius: 5, weight: 1, color: BRAND_COLORS.white, bubblingMouseEvents: false };

// A marker is a DOM element, so hundreds of them make panning slow. Dots share one canvas.
const MAX_MARKER_COUNT = 100;

// A building's dot is translucent, because it covers the building's name in the tiles.
function getDotStyle(type) {
  return type === 'building'
    ? { stroke: false, fillColor: BRAND_COLORS.blue, fillOpacity: 0.35 }
    : { fillColor: MAP_POINT_STYLES[type].color, fillOpacity: 1 };
}

/** Draws thousands of `mapPoints` without a React component for each. */
function DotLayer({ mapPoints, onSelect }) {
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

function selectMarkerPoints(mapPoints, bounds) {
  const safetyPoints = mapPoints.filter(
    (mapPoint) => mapPoint.type !== 'building' && bounds.contains(mapPoint)
  );
  return safetyPoints.length > MAX_MARKER_COUNT ? [] : safetyPoints;
}

export function MapPointLayer({ mapPoints, selectedId, onSelect, onMove, onMapClick }) {
  const map = useMap();
  const [bounds, setBounds] = useState(() => map.getBounds());
  useMapListener('moveend', () => setBounds(map.getBounds()));
  useMapListener('click', ({ latlng }) => onMapClick(latlng.wrap()));

  const selectedPoint = mapPoints.find(({ id }) => id === selectedId);
  const { lat, lng } = selectedPoint ?? {};
  useEffect(() => {
    if (lat !== undefined) {
      map.panInside({ lat, lng }, { padding: [64, 64] });
    }
  }, [map, lat, lng]);

  const markerPoints = new Set([...selectMarkerPoints(mapPoints, bounds), selectedPoint]);
  return (
    <>
      <DotLayer mapPoints={mapPoints} onSelect={onSelect} />
      {[...markerPoints].filter(Boolean).map((mapPoint) => (
        <DiscMarker
          key={mapPoint.id}
          position={mapPoint}
          icon={MAP_POINT_STYLES[mapPoint.type].icon}
          color={MAP_POINT_STYLES[mapPoint.type].color}
          label={`${MAP_POINT_STYLES[mapPoint.type].label}: ${mapPoint.name}`}
          isSelected={mapPoint === selectedPoint}
          onClick={() => onSelect(mapPoint.id)}
          onMove={(position) => onMove({ mapPoint, position })}
        />
      ))}
    </>
  );
}
