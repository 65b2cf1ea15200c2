import {
  mdiCar,
  mdiCellphoneOff,
  mdiClockAlert,
  mdiCrosshairsQuestion,
  mdiFlagCheckered,
  mdiShieldAlert,
  mdiWifiOff,
} from '@mdi/js';
import { formatDistance } from '@quadlight/common/distanceFormat.js';
import { formatDuration } from '@quadlight/common/durationFormat.js';
import { getWalkingMinuteCount } from '@quadlight/common/geometry.js';
import { createDialUrl } from '@quadlight/common/phoneNumbers.js';
import { getServerTimeAgeMs } from '@quadlight/common/serverClock.js';
import { getElapsedMs, MINUTE_MS, SECOND_MS } from '@quadlight/common/time.js';
import { getDestination, WATCHER_PROMPT_DELAY_MS } from '@quadlight/common/walks.js';
import { useEffect } from 'react';

import { CallPoliceLink } from './CallPoliceLink.jsx';
import { WalkChips } from './WalkChips.jsx';
import { DiscMarker } from '../../ui/map/DiscMarker.jsx';
import { listPathExtent, PathLine } from '../../ui/map/PathLine.jsx';
import { PositionDot } from '../../ui/map/PositionDot.jsx';
import { useLanguage } from '../../ui/page/LanguageProvider.jsx';
import { MapLayout } from '../../ui/page/MapLayout.jsx';
import { Notice } from '../../ui/page/Notice.jsx';
import { OpenInMapsLink } from '../../ui/page/OpenInMapsLink.jsx';
import { PositionSummary } from '../../ui/page/PositionSummary.jsx';
import { useCurrentTime } from '../../ui/page/useCurrentTime.js';

const JUST_NOW_MS = 5 * SECOND_MS;

/**
 * Returns the age of an active walk's position on the server's clock. An old position `isStale`, but
 * this page may be the one that missed updates, so `hasStoppedReporting` waits until the server
 * confirms the gap.
 */
function usePositionAge({ walk, isOffline, clockOffsetMs, onRefresh }) {
  const updatedAt = walk.lastPointAt ?? walk.startedAt;
  const confirmedAgeMs = getElapsedMs(updatedAt, walk.serverTime);
  const estimatedAgeMs = getServerTimeAgeMs(updatedAt, useCurrentTime(), clockOffsetMs);
  const ageMs = Math.max(0, confirmedAgeMs, estimatedAgeMs);
  const isStale = ageMs >= WATCHER_PROMPT_DELAY_MS;
  const hasStoppedReporting = confirmedAgeMs >= WATCHER_PROMPT_DELAY_MS;

  useEffect(() => {
    if (isStale && !hasStoppedReporting) {
      onRefresh();
    }
  }, [isStale, hasStoppedReporting, onRefresh]);

  // While `isOffline`, the age stays at `confirmedAgeMs`, because the phone may have resumed
  // reporting.
  const knownAgeMs = isOffline && hasStoppedReporting ? confirmedAgeMs : ageMs;
  return { ageMs: knownAgeMs, isStale, hasStoppedReporting };
}

function WalkNotices({ name, flags, isFlagged, isDriving, isOffline }) {
  const { text } = useLanguage();
  return (
    <>
      {isOffline && <Notice icon={mdiWifiOff} {...text.offline} />}
      {flags.includes('overdue') && (
        <Notice icon={mdiClockAlert} title={text.overdue.title(name)} body={text.overdue.body} />
      )}
      {isDriving && (
        <Notice icon={mdiCar} title={text.driving.title(name)} body={text.driving.body} />
      )}
      {flags.length > 0 && (
        <Notice icon={mdiShieldAlert} {...(isFlagged ? text.flagged : text.flagClosed)} />
      )}
    </>
  );
}

function Statistic({ label, value }) {
  return (
    <div>
      <dt className="caption">{label}</dt>
      <dd>{value}</dd>
    </div>
  );
}

function WalkProgress({ distanceM, ageMs }) {
  const { text } = useLanguage();
  const minuteCount = getWalkingMinuteCount(distanceM);
  const ageText = ageMs < JUST_NOW_MS ? text.walk.justNow : text.walk.age(formatDuration(ageMs));
  return (
    <dl className="walk-progress">
      <Statistic label={text.walk.distance} value={formatDistance(distanceM, navigator.language)} />
      <Statistic label={text.walk.duration} value={formatDuration(minuteCount * MINUTE_MS)} />
      <Statistic label={text.walk.lastUpdate} value={ageText} />
    </dl>
  );
}

function WalkerPosition({ walk, caption }) {
  const { text } = useLanguage();
  const position = walk.points[walk.points.length - 1];
  if (!position) {
    return <Notice icon={mdiCrosshairsQuestion} tone="info" title={text.walk.noPosition} />;
  }
  return <PositionSummary caption={caption} position={position} proximity={walk.proximity} />;
}

function EmergencyPrompt({ walk, name, ageMs }) {
  const { text } = useLanguage();
  const { policePhone, publicEmergencyNumber } = walk;
  return (
    <>
      <Notice
        icon={mdiCellphoneOff}
        tone="emergency"
        title={text.stoppedReporting.title}
        body={text.stoppedReporting.body(name, formatDuration(ageMs))}
      />
      <CallPoliceLink phone={policePhone} isUrgent />
      <WalkerPosition walk={walk} caption={text.walk.readOut} />
      {publicEmergencyNumber && (
        <>
          <a className="button button-outlined" href={createDialUrl(publicEmergencyNumber)}>
            {text.call.publicNumber(publicEmergencyNumber)}
          </a>
          <p className="caption">{text.call.publicNumberNote(publicEmergencyNumber)}</p>
        </>
      )}
    </>
  );
}

function getAlarmCause({ flags, isOffline, isStale, hasStoppedReporting }) {
  if (hasStoppedReporting) {
    return 'stoppedReporting';
  }
  if (isOffline && isStale) {
    return 'offline';
  }
  return flags.includes('overdue') ? 'overdue' : null;
}

export function ActiveWalk({ walk, name, isOffline, watchingForm, clockOffsetMs, onRefresh }) {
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
      positions={[destination, ...listPathExtent(points)]}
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
        isFlagged={walk.isFlagged}
        isDriving={isLive && walk.isDriving}
        isOffline={isOffline}
      />
      {!hasStoppedReporting && (
        <>
          {position && <WalkProgress distanceM={walk.remainingDistanceM} ageMs={ageMs} />}
          <WalkerPosition walk={walk} caption={!isLive && text.walk.lastPosition} />
        </>
      )}
      <div className="button-row">
        {!hasStoppedReporting && (
          <CallPoliceLink phone={walk.policePhone} isUrgent={flags.length > 0} />
        )}
        {position && <OpenInMapsLink position={position} />}
      </div>
      {watchingForm}
    </MapLayout>
  );
}
