import { mdiMapMarkerQuestion, mdiSchool } from '@mdi/js';
import { getAccuracyCorners } from '@quadlight/common/geometry.js';
import { parseLocationFragment } from '@quadlight/common/mapLinks.js';
import { getProximity } from '@quadlight/common/proximity.js';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { DiscMarker } from '../ui/map/DiscMarker.jsx';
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

function getFragment() {
  return window.location.hash.slice(1);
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

/** No tiles exist at the zoom that fits a circle larger than the campus, so a disc marks that. */
function PositionLayers({ position, proximity, campuses }) {
  const campus =
    proximity?.isCampusUncertain && campuses.find(({ id }) => id === proximity.campusId);
  return (
    <>
      <PositionDot position={position} />
      {campus && <DiscMarker position={campus} icon={mdiSchool} label={campus.name} />}
    </>
  );
}

export function LocationPage() {
  const { text } = useLanguage();
  const fragment = useSyncExternalStore(subscribeToFragment, getFragment);
  const position = parseLocationFragment(fragment);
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
  const proximity = getProximity(position, directory);
  return (
    <MapLayout
      key={fragment}
      title={text.title}
      positions={getAccuracyCorners(position)}
      layers={
        <PositionLayers position={position} proximity={proximity} campuses={directory.campuses} />
      }>
      <PositionSummary position={position} proximity={proximity} />
      {position.isTruncated && <p>{text.truncated}</p>}
      <p className="caption">{text.note}</p>
      <OpenInMapsLink position={position} variant="primary" />
    </MapLayout>
  );
}
