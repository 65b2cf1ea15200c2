import { Box } from '@mui/material';
import { getElapsedMs } from '@quadlight/common/time.js';
import { WATCHER_PROMPT_DELAY_MS } from '@quadlight/common/walks.js';

import { CampusMap } from '../../../ui/map/CampusMap.jsx';
import { PositionDot } from '../../../ui/map/PositionDot.jsx';
import { useClockValue } from '../../live/serverClock.js';

/**
 * A map that fills a ColumnCard's height above its Sheet, or is below the Sheet on a narrow screen.
 */
export function SheetMap({ label, overlay, children }) {
  return (
    <Box
      sx={{
        position: 'relative',
        flex: { xs: '0 0 320px', lg: '1000 0 min(190px, 30%)' },
        order: { xs: 1, lg: -1 },
      }}>
      <Box sx={{ position: 'absolute', inset: 0 }}>
        <CampusMap label={label}>{children}</CampusMap>
      </Box>
      {overlay}
    </Box>
  );
}

/** A person's position, which turns gray when the phone has stopped reporting. */
export function TrackedPosition({ position, positionAt }) {
  const isStale = useClockValue((now) => getElapsedMs(positionAt, now) >= WATCHER_PROMPT_DELAY_MS);
  return <PositionDot position={position} isStale={isStale} />;
}
