import { Stack, Typography } from '@mui/material';

/** The sentence that opens a page or tab, with its main `action` beside it. */
export function Introduction({ action, children }) {
  return (
    <Stack direction="row" spacing={1.5} sx={{ alignItems: 'center', flexWrap: 'wrap' }}>
      <Typography color="textSecondary" sx={{ flex: '1 1 280px' }}>
        {children}
      </Typography>
      {action}
    </Stack>
  );
}
