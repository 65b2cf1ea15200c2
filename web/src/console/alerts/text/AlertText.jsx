import { Box, Stack, Typography } from '@mui/material';

import { UserText } from '../../components/text/UserText.jsx';

export function AlertText({ alert: { title, body, translations } }) {
  return (
    <Stack spacing={1.5}>
      <div>
        <Typography variant="subtitle1">{title}</Typography>
        <UserText>{body}</UserText>
      </div>
      {translations.es && (
        <Box lang="es" sx={{ pt: 1.5, borderTop: 1, borderColor: 'divider' }}>
          <Typography variant="subtitle2">{translations.es.title}</Typography>
          <UserText variant="body2">{translations.es.body}</UserText>
        </Box>
      )}
    </Stack>
  );
}
