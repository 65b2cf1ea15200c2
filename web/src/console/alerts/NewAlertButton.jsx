import { mdiBullhorn } from '@mdi/js';
import { Button } from '@mui/material';
import { Link } from 'react-router';

import { Icon } from '../components/icons/Icon.jsx';

export function NewAlertButton() {
  return (
    <Button
      component={Link}
      to="/alerts/new"
      variant="contained"
      color="error"
      startIcon={<Icon path={mdiBullhorn} />}>
      New alert
    </Button>
  );
}
