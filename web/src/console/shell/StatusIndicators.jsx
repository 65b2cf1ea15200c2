import { mdiVolumeHigh, mdiVolumeOff } from '@mdi/js';
import { Box, Button, Stack, Tooltip } from '@mui/material';

import { playTestTone, useSoundState } from '../../ui/sound.js';
import { Icon } from '../components/icons/Icon.jsx';
import { useSocket } from '../live/SocketProvider.jsx';

const CONNECTION_STATES = {
  connecting: { label: 'Connecting', color: 'neutral.main' },
  connected: { label: 'Connected', color: 'success.main' },
  disconnected: { label: 'Not connected', color: 'error.main' },
};

const SOUND_STATES = {
  starting: { label: 'Sound', icon: mdiVolumeHigh, color: 'inherit' },
  on: { label: 'Sound on', icon: mdiVolumeHigh, color: 'inherit' },
  blocked: { label: 'Sound off', icon: mdiVolumeOff, color: 'error' },
};

export function StatusIndicators() {
  const connection = CONNECTION_STATES[useSocket().connectionState];
  const sound = SOUND_STATES[useSoundState()];

  return (
    <Stack
      direction="row"
      spacing={1}
      sx={{ alignItems: 'center', order: { xs: 1, sm: 0 }, displayPrint: 'none' }}>
      <Box sx={{ width: 10, height: 10, borderRadius: '50%', bgcolor: connection.color }} />
      <span>{connection.label}</span>
      <Tooltip title="Play the alarm once" describeChild>
        <Button
          color={sound.color}
          startIcon={<Icon path={sound.icon} />}
          onClick={playTestTone}
          sx={{ px: 1.5, fontWeight: 400 }}>
          {sound.label}
        </Button>
      </Tooltip>
    </Stack>
  );
}
