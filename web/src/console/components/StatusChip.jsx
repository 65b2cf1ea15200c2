import { Chip } from '@mui/material';

import { Icon } from './Icon.jsx';

export function StatusChip({ label, icon, tone = 'neutral' }) {
  return (
    <Chip
      component="span"
      size="small"
      label={label}
      icon={icon && <Icon path={icon} color="inherit" />}
      sx={{ bgcolor: `${tone}.container`, color: `${tone}.main` }}
    />
  );
}
