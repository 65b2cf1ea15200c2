import { mdiMapMarkerQuestion } from '@mdi/js';
import { parseCoordinates } from '@quadlight/common/coordinates.js';
import { formatCoordinates } from '@quadlight/common/geometry.js';
import { getProximity } from '@quadlight/common/proximity.js';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { PositionDot } from '../ui/map/PositionDot.jsx';
import { useLanguage } from '../ui/page/LanguageProvider.jsx';
import { MapLayout } from '../ui/page/MapLayout.jsx';
import { MessageLayout } from '../ui/page/MessageLayout.jsx';
import { OpenInMapsLink } from '../ui/page/OpenInMapsLink.jsx';
import { PositionSummary } from '../ui/page/PositionSummary.jsx';
import { sendRequest } from '../ui/request.js';

function subscribeToFragment(onChange) {
  window.addEventListener('hashchange', onChange);
  return () => window.removeEventListener('hashchange', onChange);
}

// Some mail apps percent-encode the comma.
function getFragment() {
  return window.location.hash.slice(1).replace(/%2C|%20/gi, ',');
}

function useDirectory() {
  const [directory, setDirectory] = useState({ campuses: [], mapPoints: [] });
  useEffect(() => {
    Promise.all([sendRequest('/campuses'), sendRequest('/mappoints?hasFootprints=true')])
      .then(([campuses, mapPoints]) => setDirectory({ campuses, mapPoints }))
      // The error is ignored: the map and the coordinates need no directory, only `proximity` does.
      .catch(() => {});
  }, []);
  return directory;
}

export function LocationPage() {
  const { text } = useLanguage();
  const position = parseCoordinates(useSyncExternalStore(subscribeToFragment, getFragment));
  const directory = useDirectory();

  if (!position) {
    return (
      <MessageLayout
        icon={mdiMapMarkerQuestion}
        tone="warning"
        title={text.invalidTitle}
        body={text.invalidBody}
      />
    );
  }
  return (
    <MapLayout
      key={formatCoordinates(position)}
      title={text.title}
      positions={[position]}
      layers={<PositionDot position={position} />}>
      <PositionSummary position={position} proximity={getProximity(position, directory)} />
      <p className="caption">{text.note}</p>
      <OpenInMapsLink position={position} variant="primary" />
    </MapLayout>
  );
}
