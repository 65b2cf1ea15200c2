import 'leaflet/dist/leaflet.css';
import './map.css';

import { createTileUrl, TILE_MAX_ZOOM, TILE_MIN_ZOOM } from '@quadlight/common/tiles.js';
import { control, Map as LeafletMap, tileLayer } from 'leaflet';
import { useEffect, useRef, useState } from 'react';

import { MapContext, useLayer, useMap } from './mapContext.js';
import { ColorVariables } from '../ColorVariables.jsx';

const MAP_OPTIONS = { minZoom: 2, maxZoom: 20, zoomControl: false, attributionControl: false };
const TILE_OPTIONS = {
  minZoom: TILE_MIN_ZOOM,
  maxZoom: MAP_OPTIONS.maxZoom,
  maxNativeZoom: TILE_MAX_ZOOM,
};
// This zoom is below TILE_MIN_ZOOM, so a map requests no tiles until its content moves it.
const EMPTY_VIEW = { center: { lat: 0, lng: 0 }, zoom: MAP_OPTIONS.minZoom };

function CampusTiles({ version }) {
  const url = createTileUrl({ serverUrl: '', version });
  const layer = useLayer(() => tileLayer(url, TILE_OPTIONS));
  useEffect(() => {
    layer.setUrl(url);
  }, [layer, url]);
  return null;
}

function ZoomButtons({ zoomInTitle, zoomOutTitle }) {
  const map = useMap();
  useEffect(() => {
    const buttons = control.zoom({ position: 'bottomright', zoomInTitle, zoomOutTitle }).addTo(map);
    return () => buttons.remove();
  }, [map, zoomInTitle, zoomOutTitle]);
  return null;
}

/**
 * The district's tiles with a scale. It fills its parent, which needs a height. `center` and `zoom`
 * are the initial view, and a change of `tileVersion` reloads the tiles.
 */
export function CampusMap({
  label,
  center,
  zoom = 17,
  tileVersion,
  renderer,
  zoomInLabel = 'Zoom in',
  zoomOutLabel = 'Zoom out',
  children,
}) {
  const containerRef = useRef(null);
  const view = center ? { center, zoom } : EMPTY_VIEW;
  const [initialOptions] = useState({ ...MAP_OPTIONS, ...view, renderer });
  const [map, setMap] = useState(null);

  useEffect(() => {
    const leafletMap = new LeafletMap(containerRef.current, initialOptions);
    control.scale({ position: 'bottomleft' }).addTo(leafletMap);
    // Leaflet listens only for window resizes, but the page layout also resizes the container.
    const observer = new ResizeObserver(() => leafletMap.invalidateSize());
    observer.observe(containerRef.current);
    setMap(leafletMap);
    return () => {
      observer.disconnect();
      leafletMap.remove();
    };
  }, [initialOptions]);

  return (
    <section className="campus-map" aria-label={label}>
      <ColorVariables />
      <div ref={containerRef}>
        {map && (
          <MapContext value={map}>
            <CampusTiles version={tileVersion} />
            <ZoomButtons zoomInTitle={zoomInLabel} zoomOutTitle={zoomOutLabel} />
            {children}
          </MapContext>
        )}
      </div>
    </section>
  );
}
