import { Alert, AlertTitle, Box } from '@mui/material';
import { isHelpRequestOpen } from '@quadlight/common/helpRequests.js';
import { useQuery } from '@tanstack/react-query';

import { useCampusName } from '../../api/directory.js';
import { formatCount } from '../../components/text/countFormat.js';
import { compareHelpRequests } from '../../helpRequests/helpRequestOrder.js';
import { describeLocation, describeRequest } from '../../helpRequests/helpRequestText.js';
import { HELP_QUEUE_QUERY } from '../../live/helpQueue.js';

export function OpenHelpRequests() {
  const { data: queue, isError } = useQuery(HELP_QUEUE_QUERY);
  const getCampusName = useCampusName();

  if (!queue || isError) {
    return <Alert severity="warning">Open help requests could not be checked yet.</Alert>;
  }
  const openRequests = queue.filter(isHelpRequestOpen).sort(compareHelpRequests);
  if (openRequests.length === 0) {
    return <Alert severity="success">No help requests are open.</Alert>;
  }
  return (
    <Alert severity="warning" slotProps={{ message: { sx: { flexGrow: 1, overflow: 'visible' } } }}>
      <AlertTitle>{formatCount(openRequests.length, 'help request')} still open</AlertTitle>
      <Box
        component="ul"
        aria-label="Open help requests"
        tabIndex={0}
        sx={{ maxHeight: 120, m: 0, pl: 2.5, overflowY: 'auto' }}>
        {openRequests.map((helpRequest) => (
          <li key={helpRequest.id}>
            {describeLocation(helpRequest, getCampusName)} · {describeRequest(helpRequest)}
          </li>
        ))}
      </Box>
    </Alert>
  );
}
