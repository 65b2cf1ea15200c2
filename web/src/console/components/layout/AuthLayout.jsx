import { Card, Stack, Typography } from '@mui/material';

import { Brand } from './Brand.jsx';

/** The frame of the pages that need no session. */
export function AuthLayout({ title, children }) {
  return (
    <Stack
      component="main"
      spacing={3}
      sx={{
        minHeight: '100dvh',
        alignItems: 'center',
        justifyContent: 'center',
        p: 2,
        bgcolor: 'primary.fill',
        color: 'common.white',
      }}>
      <title>{`${title} · Quadlight`}</title>
      <Brand />
      <Card sx={{ width: '100%', maxWidth: 440, p: { xs: 2.5, sm: 4 } }}>
        <Stack spacing={2.5}>
          <Typography variant="h1">{title}</Typography>
          {children}
        </Stack>
      </Card>
    </Stack>
  );
}
