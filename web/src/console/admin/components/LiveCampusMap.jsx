import { canvas } from 'leaflet';
import { useState } from 'react';

import { CampusMap } from '../../../ui/map/CampusMap.jsx';
import { useSocketEvent } from '../../live/SocketProvider.jsx';

/** A map of `campus` whose tiles reload after each change to the map data. */
export function LiveCampusMap({ campus, label, children }) {
  const [tileVersion, setTileVersion] = useState(Date.now);
  // One canvas draws thousands of shapes faster than SVG elements do.
  const [renderer] = useState(() => canvas({ tolerance: 8 }));
  useSocketEvent('directory:changed', () => setTileVersion(Date.now()));
  return (
    <CampusMap
      label={label}
      center={campus}
      zoom={campus.zoom}
      tileVersion={tileVersion}
      renderer={renderer}>
      {children}
    </CampusMap>
  );
}
