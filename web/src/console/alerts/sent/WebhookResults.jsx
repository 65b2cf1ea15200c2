import { mdiBullhorn } from '@mdi/js';
import { Alert, Box } from '@mui/material';

import { Icon } from '../../components/icons/Icon.jsx';

const STATE_LABELS = {
  delivered: 'accepted',
  waiting: 'not accepted yet, still trying',
  replaced: 'not accepted, and replaced by a later message',
  expired: 'not accepted before the alert expired',
  disconnected: 'not accepted before it was disconnected',
};

function getTone(deliveries) {
  if (deliveries.every(({ state }) => state === 'delivered')) {
    return 'success';
  }
  if (deliveries.some(({ state }) => state === 'expired')) {
    return 'error';
  }
  return deliveries.some(({ error }) => error) ? 'warning' : 'info';
}

export function WebhookResults({ deliveries }) {
  if (deliveries.length === 0) {
    return null;
  }
  const deliveredCount = deliveries.filter(({ state }) => state === 'delivered').length;
  return (
    <Alert
      role="status"
      aria-label="Signs and sirens"
      severity={getTone(deliveries)}
      icon={<Icon path={mdiBullhorn} />}>
      <strong>
        Signs and sirens: {deliveredCount} of {deliveries.length} accepted
      </strong>
      {deliveries.map(({ integrationId, integrationName, state, error }) => (
        <Box key={integrationId} sx={{ mt: 0.5, overflowWrap: 'anywhere' }}>
          {integrationName}: {STATE_LABELS[state]}. {error}
        </Box>
      ))}
    </Alert>
  );
}
