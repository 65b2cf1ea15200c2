import { Link } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { Link as RouterLink } from 'react-router';

/** A link to a sent alert, with its title. */
export function AlertLink({ alertId }) {
  const { data: alert } = useQuery({ queryKey: ['/staff/alerts', alertId] });
  return (
    <Link component={RouterLink} to={`/alerts/${alertId}`}>
      {alert?.title ?? 'Open the alert'}
    </Link>
  );
}
