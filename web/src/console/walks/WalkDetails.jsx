import { Alert, Button, Typography } from '@mui/material';

import { FactList } from '../components/lists/FactList.jsx';
import { PositionSummary } from '../components/maps/PositionSummary.jsx';
import { PhoneLink } from '../components/text/PhoneLink.jsx';
import { useTimeFormat } from '../components/text/useTimeFormat.js';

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
