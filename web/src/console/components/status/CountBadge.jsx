import { Chip } from '@mui/material';

export function CountBadge({ count, suffix }) {
  if (!count) {
    return null;
  }
  return (
    <Chip
      component="span"
      size="small"
      color="secondary"
      label={suffix ? `${count} ${suffix}` : count}
      sx={{ height: 20 }}
    />
  );
}
