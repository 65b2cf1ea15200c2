import { createContext, use, useEffect, useEffectEvent, useState } from 'react';

export const MapContext = createContext(null);

/** Returns the Leaflet map of the surrounding CampusMap. */
export function useMap() {
  return use(MapContext);
}

/** Calls `onEvent(event)` for each Leaflet event of `type` on the map. */
export function useMapListener(type, onEvent) {
  const map = useMap();
  const handleEvent = useEffectEvent(onEvent);
  useEffect(() => {
    const handleMapEvent = (event) => handleEvent(event);
    map.on(type, handleMapEvent);
    return () => map.off(type, handleMapEvent);
  }, [map, type]);
}

/** Calls `createLayer()` once, and returns that Leaflet layer. It is on the map until unmount. */
export function useLayer(createLayer) {
  const map = useMap();
  const [layer] = useState(createLayer);
  useEffect(() => {
    layer.addTo(map);
    return () => layer.remove();
  }, [map, layer]);
  return layer;
}
