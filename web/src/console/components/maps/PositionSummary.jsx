import { Link, Typography } from '@mui/material';
import { formatDistance } from '@quadlight/common/distanceFormat.js';
import { formatCoordinates, isAccurateFix } from '@quadlight/common/geometry.js';
import { describeProximity } from '@quadlight/common/proximity.js';

import { getMapsUrl } from '../../../ui/mapsUrl.js';
import { ElapsedTime } from '../text/ElapsedTime.jsx';

function describeAccuracy(position) {
  if (!position.accuracyM) {
    return 'Accuracy unknown';
  }
  const radius = formatDistance(position.accuracyM, navigator.language);
  return isAccurateFix(position) ? `Within ${radius}` : `Low accuracy, within ${radius}`;
}

export function PositionQuality({ position, positionAt }) {
  return (
    <Typography variant="body2" color="textSecondary">
      {describeAccuracy(position)} · located <ElapsedTime since={positionAt} /> ago
    </Typography>
  );
}

/** A position in words and coordinates. `positionAt` adds its accuracy and age. */
export function PositionSummary({ position, proximity, positionAt }) {
  return (
    <div>
      {proximity && (
        <Typography variant="subtitle1">
          {describeProximity(proximity, { distanceLocale: navigator.language })}
        </Typography>
      )}
      {positionAt && <PositionQuality position={position} positionAt={positionAt} />}
      <Typography variant="body2" color="textSecondary">
        {formatCoordinates(position)}{' '}
        <Link
          href={getMapsUrl(position)}
          target="_blank"
          rel="noreferrer"
          sx={{ ml: 0.5, displayPrint: 'none' }}>
          Open in maps
        </Link>
      </Typography>
    </div>
  );
}
