import 'leaflet/dist/leaflet.css';
import './map.css';

import { TILE_MAX_ZOOM, TILE_MIN_ZOOM } from '@quadlight/common/tiles.js';
import { useEffect } from 'react';
import { MapContainer, ScaleControl, TileLayer, useMap, ZoomControl } from 'react-leaflet';

import { ColorVariables } from '../ColorVariables.jsx';

const MAP_MAX_ZOOM = 20;
const DEFAULT_CENTER = { lat: 0, lng: 0 };

// Leaflet follows the window's size only, and a map's container also changes with the page layout.
function SizeObserver() {
  const map = useMap();
  useEffect(() => {
    const observer = new ResizeObserver(() => map.invalidateSize());
    observer.observe(map.getContainer());
    return () => observer.disconnect();
  }, [map]);
  return null;
}

/**
 * The district's tiles with a scale. It fills its parent, which needs a height. `center` and `zoom`
 * are the initial view, and a change of `tileVersion` reloads the tiles.
 */
export function CampusMap({
  label,
  center = DEFAULT_CENTER,
  zoom = 17,
  tileVersion,
  renderer,
  zoomInLabel = 'Zoom in',
  zoomOutLabel = 'Zoom out',
  children,
}) {
  return (
    <section className="campus-map" aria-label={label}>
      <ColorVariables />
      <MapContainer
        center={center}
        zoom={zoom}
        renderer={renderer}
        minZoom={2}
        maxZoom={MAP_MAX_ZOOM}
        zoomControl={false}
        attributionControl={false}>
        <TileLayer
          url={`/tiles/{z}/{x}/{y}.png${tileVersion ? `?version=${tileVersion}` : ''}`}
          minZoom={TILE_MIN_ZOOM}
          maxZoom={MAP_MAX_ZOOM}
          maxNativeZoom={TILE_MAX_ZOOM}
        />
        <ScaleControl position="bottomleft" />
        <ZoomControl
          key={zoomInLabel}
          position="bottomright"
          zoomInTitle={zoomInLabel}
          zoomOutTitle={zoomOutLabel}
        />
        <SizeObserver />
        {children}
      </MapContainer>
    </section>
  );
}
