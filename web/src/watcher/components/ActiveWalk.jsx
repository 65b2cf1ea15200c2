import { mdiFlagCheckered } from '@mdi/js';
import { isAccurateFix } from '@quadlight/common/geometry.js';
import { getDestination } from '@quadlight/common/walks.js';

import { CallPoliceLink } from './CallPoliceLink.jsx';
import { EmergencyPrompt } from './EmergencyPrompt.jsx';
import { WalkChips } from './WalkChips.jsx';
import { WalkNotices } from './WalkNotices.jsx';
import { WalkProgress } from './WalkProgress.jsx';
import { WalkerPosition } from './WalkerPosition.jsx';
import { DiscMarker } from '../../ui/map/DiscMarker.jsx';
import { PathLine } from '../../ui/map/PathLine.jsx';
import { PositionDot } from '../../ui/map/PositionDot.jsx';
import { useLanguage } from '../../ui/page/LanguageProvider.jsx';
import { MapLayout } from '../../ui/page/MapLayout.jsx';
import { OpenInMapsLink } from '../../ui/page/OpenInMapsLink.jsx';
import { usePositionAge } from '../usePositionAge.js';

function getAlarmCause({ flags, isOffline, isStale, hasStoppedReporting }) {
  if (hasStoppedReporting) {
    return 'stoppedReporting';
  }
  if (isOffline && isStale) {
    return 'offline';
  }
  return flags.includes('overdue') ? 'overdue' : null;
}

export function ActiveWalk({ walk, name, isOffline, clockOffsetMs, onRefresh }) {
  const { text } = useLanguage();
  const { ageMs, isStale, hasStoppedReporting } = usePositionAge({
    walk,
    isOffline,
    clockOffsetMs,
    onRefresh,
  });
  const { flags, points } = walk;
  const position = points[points.length - 1];
  const destination = getDestination(walk);
  const isLive = Boolean(position) && !isStale && !isOffline;
  const alarmCause = getAlarmCause({ flags, isOffline, isStale, hasStoppedReporting });

  return (
    <MapLayout
      title={
        hasStoppedReporting ? text.stoppedReporting.heading : text.walk.title(name, walk.destLabel)
      }
      isEmergency={hasStoppedReporting}
      positions={[
        destination,
        ...points.filter((point) => point === position || isAccurateFix(point)),
      ]}
      chips={<WalkChips isLive={isLive} alarmCause={alarmCause} />}
      layers={
        <>
          <PathLine points={points} />
          <DiscMarker
            position={destination}
            icon={mdiFlagCheckered}
            label={text.walk.destination}
          />
          {position && <PositionDot position={position} isStale={!isLive} />}
        </>
      }>
      {hasStoppedReporting && <EmergencyPrompt walk={walk} name={name} ageMs={ageMs} />}
      <WalkNotices
        name={name}
        flags={flags}
        isDriving={isLive && walk.isDriving}
        isOffline={isOffline}
      />
      {!hasStoppedReporting && (
        <>
          {position && <WalkProgress position={position} destination={destination} ageMs={ageMs} />}
          <WalkerPosition walk={walk} caption={!isLive && text.walk.lastPosition} />
        </>
      )}
      <div className="button-row">
        {!hasStoppedReporting && (
          <CallPoliceLink phone={walk.policePhone} isUrgent={flags.length > 0} />
        )}
        {position && <OpenInMapsLink position={position} />}
      </div>
    </MapLayout>
  );
}
