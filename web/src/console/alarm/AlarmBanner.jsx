import { mdiAlarmLight } from '@mdi/js';
import { Button, Stack, Typography, useMediaQuery } from '@mui/material';
import { MINUTE_MS } from '@quadlight/common/time.js';
import { useEffect, useState } from 'react';
import { Link } from 'react-router';

import { useAlarms } from './AlarmProvider.jsx';
import { startAlarmSound } from '../../ui/sound.js';
import { Icon } from '../components/icons/Icon.jsx';
import { useRequestPathResolver } from '../incidents/incidentLocation.js';

const SNOOZE_DURATION_MS = MINUTE_MS;
const BANNER_STYLE = {
  position: 'sticky',
  top: 0,
  zIndex: 'appBar',
  alignItems: 'center',
  gap: 1,
  px: { xs: 1.5, sm: 3 },
  py: { xs: 0.5, sm: 1 },
  bgcolor: 'error.fill',
  color: 'common.white',
  '& .MuiButton-root': { flexShrink: 0 },
  '& .Mui-focusVisible': { outlineColor: 'white' },
};

/** Shows and sounds the alarm on every page. */
export function AlarmBanner() {
  const { alarms, summary } = useAlarms();
  const resolvePath = useRequestPathResolver();
  const [isSnoozed, setIsSnoozed] = useState(false);
  const isSounding = alarms.length > 0 && !isSnoozed;
  // The banner is sticky, so on a narrow screen short labels keep it to one row.
  const isNarrow = useMediaQuery((theme) => theme.breakpoints.down('sm'));
  const snoozeLabel = isNarrow ? 'Snooze' : 'Snooze 60 s';
  const openFirstLabel = isNarrow ? 'Open' : 'Open the first';

  useEffect(() => (isSounding ? startAlarmSound() : undefined), [isSounding]);

  useEffect(() => {
    const timer = isSnoozed && setTimeout(() => setIsSnoozed(false), SNOOZE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isSnoozed]);

  if (alarms.length === 0) {
    // The snooze ends with the last alarm, so that the next alarm sounds at once.
    if (isSnoozed) {
      setIsSnoozed(false);
    }
    return null;
  }
  return (
    <Stack direction="row" sx={BANNER_STYLE}>
      <Icon path={mdiAlarmLight} />
      <Typography role="alert" variant="subtitle1" sx={{ flexGrow: 1 }}>
        {summary} waiting
      </Typography>
      <Button
        size="small"
        variant="outlined"
        color="inherit"
        onClick={() => setIsSnoozed(!isSnoozed)}>
        {isSnoozed ? 'End snooze' : snoozeLabel}
      </Button>
      <Button
        component={Link}
        to={resolvePath(alarms[0].path)}
        size="small"
        sx={{ bgcolor: 'common.white', color: 'error.fill' }}>
        {alarms.length > 1 ? openFirstLabel : 'Open it'}
      </Button>
    </Stack>
  );
}
