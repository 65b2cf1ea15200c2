import { useEffect, useState } from 'react';

import { DotLayer } from './DotLayer.jsx';
import { MAP_POINT_STYLES } from './mapPointTypes.js';
import { DiscMarker } from '../../../ui/map/DiscMarker.jsx';
import { useMap, useMapListener } from '../../../ui/map/mapContext.js';

// A marker is a DOM element, so hundreds of them make panning slow. Dots share one canvas.
const MAX_MARKER_COUNT = 100;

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
