import { mdiAlertOctagon } from '@mdi/js';
import { Button } from '@mui/material';
import { isIncidentAlert } from '@quadlight/common/alerts.js';
import { Link } from 'react-router';

import { Icon } from '../components/icons/Icon.jsx';

/** Renders nothing unless `alert` is an incident. */
export function IncidentLink({ alert, size }) {
  return (
    isIncidentAlert(alert) && (
      <Button
        component={Link}
        to={`/incidents/${alert.id}`}
        size={size}
        variant="contained"
        color="secondary"
        startIcon={<Icon path={mdiAlertOctagon} />}
        sx={{ displayPrint: 'none' }}>
        Open incident
      </Button>
    )
  );
}
