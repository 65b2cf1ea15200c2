import { mdiFlagCheckered } from '@mdi/js';
import { Alert, Button, Typography } from '@mui/material';
import { getDestination } from '@quadlight/common/walks.js';
import { useQuery } from '@tanstack/react-query';

import { WALKS_PATH } from './WalkTimeline.jsx';
import { DiscMarker } from '../../ui/map/DiscMarker.jsx';
import { FitToContent } from '../../ui/map/FitToContent.jsx';
import { listPathExtent, PathLine } from '../../ui/map/PathLine.jsx';
import { FactList } from '../components/lists/FactList.jsx';
import { PositionSummary } from '../components/maps/PositionSummary.jsx';
import { SheetMap, TrackedPosition } from '../components/maps/SheetMap.jsx';
import { PhoneLink } from '../components/text/PhoneLink.jsx';
import { useTimeFormat } from '../components/text/useTimeFormat.js';

/** The server audits each fetch, so this query runs only at mount and on `refetch`. */
export function useWalkDetails(walkId) {
  return useQuery({
    queryKey: [WALKS_PATH, walkId],
    meta: { isAudited: true },
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** `walk` is the live list row, and `details` the audited record from the time it was opened. */
export function WalkDetails({ walk, details, onRefresh }) {
  const { formatRecentTime } = useTimeFormat();
  const { points, proximity, lastPointAt, watcherValue } = details;

  return (
    <>
      {walk.lastPointAt > (lastPointAt ?? '') && (
        <Alert
          severity="info"
          action={
            <Button size="small" onClick={onRefresh}>
              Show it
            </Button>
          }>
          There is a newer position.
        </Alert>
      )}
      {points.length > 0 ? (
        <PositionSummary position={points.at(-1)} proximity={proximity} positionAt={lastPointAt} />
      ) : (
        <Typography variant="subtitle1">No position is stored for this walk</Typography>
      )}
      <FactList
        facts={{
          Walker: details.walkerName || 'No name given',
          'Friend watching': details.watcherName,
          'Friend’s contact': <PhoneLink text={watcherValue} />,
          Destination: details.destLabel || 'A point on the map',
          Started: formatRecentTime(walk.startedAt),
          'Due by': walk.dueAt && formatRecentTime(walk.dueAt),
        }}
      />
      <Typography variant="body2" color="textSecondary">
        The audit log records that you viewed these details.
      </Typography>
    </>
  );
}

export function WalkMap({ details }) {
  const { points, lastPointAt } = details;
  const destination = getDestination(details);
  return (
    <SheetMap label="Map of the walk">
      <PathLine points={points} />
      <DiscMarker position={destination} icon={mdiFlagCheckered} label="Destination" />
      {points.length > 0 && <TrackedPosition position={points.at(-1)} positionAt={lastPointAt} />}
      <FitToContent positions={[...listPathExtent(points), destination]} />
    </SheetMap>
  );
}
