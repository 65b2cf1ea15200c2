import { Chip } from '@mui/material';

export function CountBadge({ count }) {
  if (!count) {
    return null;
  }
  return <Chip component="span" size="small" color="secondary" label={count} sx={{ height: 20 }} />;
}
