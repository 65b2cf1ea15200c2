import {
  Button,
  Card,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  Stack,
  Typography,
} from '@mui/material';
import { useQuery } from '@tanstack/react-query';

import { useWalkDetails, WalkDetails, WalkMap } from './WalkDetails.jsx';
import { QueryResult } from '../components/status/QueryResult.jsx';
import { WALKS_QUERY } from '../live/useQueue.js';

function RunningWalk({ walk }) {
  const query = useWalkDetails(walk.id);
  return (
    <QueryResult query={query}>
      {(details) => (
        <Stack spacing={1.5}>
          <WalkDetails walk={walk} details={details} onRefresh={() => query.refetch()} />
          <Card sx={{ display: 'grid', height: 260 }}>
            <WalkMap details={details} />
          </Card>
        </Stack>
      )}
    </QueryResult>
  );
}

/** The Friend Walk of a phone that has an urgent help request. */
export function RunningWalkDialog({ walkId, onClose }) {
  const walksQuery = useQuery(WALKS_QUERY);
  const walk = walksQuery.data?.find(({ id, state }) => id === walkId && state === 'active');
  return (
    <Dialog open maxWidth="sm" onClose={onClose}>
      <DialogTitle>Friend Walk</DialogTitle>
      <DialogContent>
        <QueryResult query={walksQuery}>
          {() =>
            walk ? <RunningWalk walk={walk} /> : <Typography>This walk has ended.</Typography>
          }
        </QueryResult>
      </DialogContent>
      <DialogActions>
        <Button onClick={onClose}>Close</Button>
      </DialogActions>
    </Dialog>
  );
}
