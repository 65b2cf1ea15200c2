import { Stack, Typography } from '@mui/material';
import { SECOND_MS } from '@quadlight/common/time.js';

/** Queries with delivery counts poll, because no socket frame reports a phone's receipt. */
export const DELIVERY_POLL_INTERVAL_MS = 3 * SECOND_MS;

function Count({ count, label, color }) {
  return (
    <li>
      <Typography sx={{ fontSize: '1.25rem', fontWeight: 700, lineHeight: 1.3, color }}>
        {count.toLocaleString()}{' '}
      </Typography>
      <Typography color="textSecondary" sx={{ typography: { xs: 'caption', sm: 'body2' } }}>
        {label}
      </Typography>
    </li>
  );
}

export function DeliveryCounts({ delivery }) {
  const {
    targetCount,
    pushTargetCount,
    pushAcceptedCount,
    pushWaitingCount,
    pushFailedCount,
    receivedCount,
  } = delivery;
  return (
    <Stack
      component="ul"
      aria-label="Delivery"
      direction="row"
      sx={{
        flexWrap: 'wrap',
        columnGap: { xs: 1.5, sm: 2 },
        rowGap: 1,
        m: 0,
        p: 0,
        listStyle: 'none',
      }}>
      <Count count={targetCount} label="targeted" />
      {pushTargetCount !== null && <Count count={pushTargetCount} label="can be pushed" />}
      <Count count={pushAcceptedCount} label="relay accepted" />
      {pushWaitingCount > 0 && (
        <Count count={pushWaitingCount} label="waiting" color="warning.main" />
      )}
      <Count count={pushFailedCount} label="failed" color={pushFailedCount > 0 && 'error.main'} />
      <Count count={receivedCount} label="received" />
    </Stack>
  );
}
