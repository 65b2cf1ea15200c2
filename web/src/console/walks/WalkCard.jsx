import { mdiCheckCircle, mdiFlagCheckered } from '@mdi/js';
import { Box } from '@mui/material';
import { getDestination } from '@quadlight/common/walks.js';
import { useQuery } from '@tanstack/react-query';

import { WalkActions, WALKS_PATH } from './WalkActions.jsx';
import { WalkDetails } from './WalkDetails.jsx';
import { WalkStatus } from './WalkRow.jsx';
import { DiscMarker } from '../../ui/map/DiscMarker.jsx';
import { FitToContent } from '../../ui/map/FitToContent.jsx';
import { PathLine } from '../../ui/map/PathLine.jsx';
import { ColumnCard, Sheet, SheetContent } from '../components/layout/Sheet.jsx';
import { SheetMap, TrackedPosition } from '../components/maps/SheetMap.jsx';
import { EmptyState } from '../components/status/EmptyState.jsx';
import { QueryResult } from '../components/status/QueryResult.jsx';
import { WALKS_QUERY } from '../live/useQueue.js';

// On a wide screen the map is beside the sheet, at its full height.
const LAYOUT_STYLE = {
  display: { xs: 'flex', lg: 'grid' },
  flex: '1 1 auto',
  flexDirection: 'column',
  gridTemplate: 'minmax(0, 1fr) / minmax(0, 1fr) 380px',
  minHeight: 0,
  // The sheet's buttons must not move when the map loads.
  '& > section': { gridColumn: 2 },
};

function WalkMap({ details }) {
  const { points, lastPointAt } = details;
  const destination = getDestination(details);
  return (
    <SheetMap label="Map of the walk">
      <PathLine points={points} />
      <DiscMarker position={destination} icon={mdiFlagCheckered} label="Destination" />
      {points.length > 0 && <TrackedPosition position={points.at(-1)} positionAt={lastPointAt} />}
      <FitToContent positions={[...points, destination]} />
    </SheetMap>
  );
}

function FlaggedWalk({ walk, closeTo }) {
  // Each fetch is one audit entry: it happens when the dispatcher opens the walk or asks again.
  const query = useQuery({
    queryKey: [WALKS_PATH, walk.id],
    meta: { isAudited: true },
    staleTime: Infinity,
    gcTime: 0,
  });

  return (
    <Box sx={LAYOUT_STYLE}>
      <Sheet title="Flagged walk" closeTo={closeTo}>
        <WalkActions walk={walk} />
        <SheetContent>
          <WalkStatus walk={walk} />
          <QueryResult query={query}>
            {(details) => (
              <WalkDetails walk={walk} details={details} onRefresh={() => query.refetch()} />
            )}
          </QueryResult>
        </SheetContent>
      </Sheet>
      {query.data && <WalkMap details={query.data} />}
    </Box>
  );
}

export function WalkCard({ walkId, closeTo }) {
  const query = useQuery(WALKS_QUERY);
  const walk = query.data?.find(({ id, isFlagged }) => id === walkId && isFlagged);

  return (
    <ColumnCard>
      {walk ? (
        <FlaggedWalk walk={walk} closeTo={closeTo} />
      ) : (
        <Sheet title="Walk" closeTo={closeTo}>
          <QueryResult query={query}>
            {() => (
              <EmptyState
                icon={mdiCheckCircle}
                title="This walk is no longer flagged"
                description="The walker is back on track, has arrived or deleted their app data, or a dispatcher closed it."
              />
            )}
          </QueryResult>
        </Sheet>
      )}
    </ColumnCard>
  );
}
