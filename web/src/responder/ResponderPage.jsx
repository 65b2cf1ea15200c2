import { mdiCrosshairsQuestion, mdiLinkOff, mdiPoliceBadge } from '@mdi/js';
import { decodeFootprint } from '@quadlight/common/footprints.js';
import { describeProximity } from '@quadlight/common/proximity.js';
import { getServerTimeAgeMs } from '@quadlight/common/serverClock.js';
import { WATCHER_PROMPT_DELAY_MS } from '@quadlight/common/walks.js';
import { geoJSON } from 'leaflet';

import { RequestDetails } from './components/RequestDetails.jsx';
import { ResponderActions } from './components/ResponderActions.jsx';
import { useResponderLink } from './useResponderLink.js';
import { listPathExtent, PathLine } from '../ui/map/PathLine.jsx';
import { PositionDot } from '../ui/map/PositionDot.jsx';
import { useLayer } from '../ui/map/mapContext.js';
import { useLanguage } from '../ui/page/LanguageProvider.jsx';
import { LoadingPage } from '../ui/page/LoadingPage.jsx';
import { MapLayout } from '../ui/page/MapLayout.jsx';
import { MessageLayout } from '../ui/page/MessageLayout.jsx';
import { useCurrentTime } from '../ui/page/useCurrentTime.js';
import { useWakeLock } from '../ui/page/useWakeLock.js';

// Fitting the whole trail of someone in a car would make the buildings too small to read.
const FITTED_POINT_COUNT = 6;
// Such as "214" or "B12". A single digit may be a floor.
const ROOM_NUMBER_PATTERN = /^[a-z]?\d{2,4}[a-z]?$/i;

function BuildingOutline({ footprint }) {
  useLayer(() =>
    geoJSON(
      { type: 'MultiPolygon', coordinates: decodeFootprint(footprint) },
      { interactive: false, style: { weight: 2, className: 'request-building' } }
    )
  );
  return null;
}

function useTitle({ proximity, room, roomBuildingName }) {
  const { language, text } = useLanguage();
  let locationText = text.noLocation.title;
  if (proximity?.buildingName) {
    const describeBuilding = proximity.isInsideBuilding ? text.inBuilding : text.nearBuilding;
    locationText = describeBuilding(proximity.buildingName);
  } else if (proximity) {
    locationText = describeProximity(proximity, { language, distanceLocale: navigator.language });
  }
  const roomText = ROOM_NUMBER_PATTERN.test(room) ? text.room(room) : room;
  return roomText && !roomBuildingName ? `${locationText} · ${roomText}` : locationText;
}

function ActiveRequest({ request, clockOffsetMs, isOffline, saveStatus }) {
  const { text } = useLanguage();
  const title = useTitle(request);
  const currentTimeMs = useCurrentTime();
  const { positionAt, points, footprint, proximity } = request;
  const actions = <ResponderActions request={request} onSaveStatus={saveStatus} />;

  if (!positionAt) {
    return (
      <MessageLayout
        icon={mdiCrosshairsQuestion}
        tone="warning"
        title={title}
        body={text.noLocation.body(request.campusName)}
        actions={actions}>
        <div className="stack">
          <RequestDetails request={request} isOffline={isOffline} />
        </div>
      </MessageLayout>
    );
  }
  const ageMs = getServerTimeAgeMs(positionAt, currentTimeMs, clockOffsetMs);
  const isStale = ageMs >= WATCHER_PROMPT_DELAY_MS;
  return (
    <MapLayout
      title={title}
      positions={listPathExtent([...points.slice(-FITTED_POINT_COUNT), request])}
      actions={actions}
      layers={
        <>
          {footprint && <BuildingOutline key={proximity.buildingId} footprint={footprint} />}
          <PathLine points={points} />
          <PositionDot position={request} isStale={isStale || isOffline} />
        </>
      }>
      <RequestDetails request={request} isOffline={isOffline} ageMs={ageMs} isStale={isStale} />
    </MapLayout>
  );
}

export function ResponderPage({ token }) {
  const { text } = useLanguage();
  const { endReason, refreshLink, ...link } = useResponderLink(token);
  useWakeLock(Boolean(link.request));

  if (endReason) {
    return <MessageLayout icon={mdiLinkOff} {...text.endings[endReason]} />;
  }
  if (!link.request) {
    return <LoadingPage icon={mdiPoliceBadge} isOffline={link.isOffline} onRetry={refreshLink} />;
  }
  return <ActiveRequest {...link} />;
}
