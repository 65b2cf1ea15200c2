import { mdiAccountCheck } from '@mdi/js';
import { Chip, Stack } from '@mui/material';

import { Icon } from '../icons/Icon.jsx';

export function StatusChip({ label, icon, tone = 'neutral', isFilled = false }) {
  return (
    <Chip
      component="span"
      size="small"
      label={label}
      icon={icon && <Icon path={icon} color="inherit" />}
      sx={
        isFilled
          ? { bgcolor: `${tone}.fill`, color: 'common.white' }
          : { bgcolor: `${tone}.container`, color: `${tone}.main` }
      }
    />
  );
}

export function ChipRow({ children }) {
  return (
    <Stack
      direction="row"
      sx={{ flexWrap: 'wrap', gap: 0.5, mt: 0.5, '&:empty': { display: 'none' } }}>
      {children}
    </Stack>
  );
}

/** Tells colleagues who acknowledged a record. */
export function OwnerChip({ staffName }) {
  return <StatusChip tone="info" icon={mdiAccountCheck} label={`${staffName} has it`} />;
}
