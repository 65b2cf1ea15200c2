import { mdiArrowLeft, mdiVolumeHigh, mdiVolumeOff } from '@mdi/js';
import { Box, Button, IconButton, Stack, Tooltip, Typography } from '@mui/material';
import { Link } from 'react-router';

import { playTestTone, useSoundState } from '../../../ui/sound.js';
import { useAlarms } from '../../alarm/AlarmProvider.jsx';
import { useConnectionState } from '../../live/useConnectionState.js';
import { useQueue } from '../../live/useQueue.js';
import { Icon } from '../icons/Icon.jsx';

const CONNECTION_STATES = {
  connecting: { label: 'Connecting', color: 'neutral.main' },
  connected: { label: 'Connected', color: 'success.main' },
  disconnected: { label: 'Not connected', color: 'error.main' },
  unavailable: { label: 'Not connected', color: 'error.main' },
};

const SOUND_STATES = {
  starting: { label: 'Sound', icon: mdiVolumeHigh, color: 'inherit' },
  on: { label: 'Sound on', icon: mdiVolumeHigh, color: 'inherit' },
  blocked: { label: 'Sound off', icon: mdiVolumeOff, color: 'error' },
};

// A subtitle changes, and on a wide screen that must not move what is below it.
const SINGLE_LINES_STYLE = {
  mb: { xs: 1, lg: 0 },
  '& > *': { overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: { lg: 'nowrap' } },
};

function useTitle(pageTitle) {
  const { alarms, summary } = useAlarms();
  const connectionState = useConnectionState();
  const { counts } = useQueue();

  if (alarms.length > 0) {
    return `ALARM: ${summary}`;
  }
  if (connectionState === 'disconnected' || connectionState === 'unavailable') {
    return 'NOT CONNECTED';
  }
  return counts.unreadMessages > 0 ? `(${counts.unreadMessages} unread) ${pageTitle}` : pageTitle;
}

function DocumentTitle({ pageTitle }) {
  return <title>{`${useTitle(pageTitle)} · Quadlight`}</title>;
}

function StatusIndicators() {
  const connection = CONNECTION_STATES[useConnectionState()];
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

/**
 * The frame of a signed-in page. With `isFullHeight` it fits the window on a wide screen, and its
 * columns scroll by themselves.
 */
export function Page({ title, subtitle, actions, backTo, isFullHeight = false, children }) {
  return (
    <Stack
      spacing={isFullHeight ? 1.5 : { xs: 1.5, sm: 2 }}
      sx={[
        { px: { xs: 1.5, sm: 3 }, py: { xs: 1.5, sm: 2.5 } },
        isFullHeight && { flex: { lg: '1 1 0' }, minHeight: { lg: 420 }, py: { sm: 1.5 } },
      ]}>
      <DocumentTitle pageTitle={title} />
      <Stack direction="row" sx={{ alignItems: 'center', flexWrap: 'wrap', columnGap: 1 }}>
        <Stack
          direction="row"
          spacing={0.5}
          sx={[
            { alignItems: 'center', flexGrow: 1, minWidth: 0, minHeight: 44 },
            subtitle && { flexBasis: { lg: 0 } },
          ]}>
          {backTo && (
            <IconButton
              component={Link}
              to={backTo}
              aria-label="Back"
              sx={{ displayPrint: 'none' }}>
              <Icon path={mdiArrowLeft} />
            </IconButton>
          )}
          <Box sx={[{ minWidth: 0 }, subtitle && SINGLE_LINES_STYLE]}>
            <Typography variant="h1">{title}</Typography>
            {subtitle && (
              <Typography variant="body2" color="textSecondary">
                {subtitle}
              </Typography>
            )}
          </Box>
        </Stack>
        <StatusIndicators />
        {actions && (
          <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1, displayPrint: 'none' }}>
            {actions}
          </Stack>
        )}
      </Stack>
      {children}
    </Stack>
  );
}
