import { Card, Stack, Typography } from '@mui/material';

/** A card with a heading. */
export function Section({ title, actions, children, sx }) {
  return (
    <Card component="section" aria-label={title} sx={{ p: 2.5, flexShrink: 0, ...sx }}>
      <Stack spacing={2}>
        <Stack direction="row" spacing={1} sx={{ alignItems: 'center', flexWrap: 'wrap' }}>
          <Typography variant="h2" sx={{ flexGrow: 1 }}>
            {title}
          </Typography>
          {actions}
        </Stack>
        {children}
      </Stack>
    </Card>
  );
}
