import { Button } from '@mui/material';
import { getLocalCampusId } from '@quadlight/common/proximity.js';
import { Link } from 'react-router';

import { createUrl } from '../api/queryClient.js';

/** Opens the composer for the campus of `record`, a help request or a tip. */
export function StartAlertButton({ record: { id, campusId, proximity } }) {
  const parameters = {
    from: id,
    campus: getLocalCampusId(proximity) ?? campusId,
    senderBuilding: proximity?.buildingId,
  };
  return (
    <Button
      component={Link}
      to={createUrl(['/alerts/new', parameters])}
      variant="outlined"
      aria-label="Start an alert"
      sx={{ px: 1.5 }}>
      Alert
    </Button>
  );
}
