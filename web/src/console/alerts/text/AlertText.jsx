import { Box, Stack, Typography } from '@mui/material';

import { AlertBody } from './AlertBody.jsx';

export function AlertText({ alert: { title, body, translations } }) {
  return (
    <Stack spacing={1.5}>
      <div>
        <Typography variant="subtitle1">{title}</Typography>
        <AlertBody body={body} />
      </div>
      {translations.es && (
        <Box lang="es" sx={{ pt: 1.5, borderTop: 1, borderColor: 'divider' }}>
          <Typography variant="subtitle2">{translations.es.title}</Typography>
          <AlertBody body={translations.es.body} variant="body2" />
        </Box>
      )}
    </Stack>
  );
}
