import { Box, Stack } from '@mui/material';

import { useSocket } from '../live/SocketProvider.jsx';

const CONNECTION_STATES = {
  connecting: { label: 'Connecting', color: 'neutral.main' },
  connected: { label: 'Connected', color: 'success.main' },
  disconnected: { label: 'Not connected', color: 'error.main' },
};

export function StatusIndicators() {
  const { label, color } = CONNECTION_STATES[useSocket().connectionState];
  return (
    <Stack direction="row" spacing={1} sx={{ alignItems: 'center' }}>
      <Box sx={{ width: 10, height: 10, borderRadius: '50%', bgcolor: color }} />
      <span>{label}</span>
    </Stack>
  );
}
