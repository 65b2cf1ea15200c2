import { Box, Stack, Typography } from '@mui/material';

import { UserText } from '../text/UserText.jsx';
import { useTimeFormat } from '../text/useTimeFormat.js';

const ENTRY_STYLE = { pl: 1.5, borderLeft: 3, borderColor: 'divider', breakInside: 'avoid' };

/** Each of `entries` is `{id, time, title, text}`. */
export function Timeline({ entries }) {
  const { formatTimestamp } = useTimeFormat();
  return (
    <Stack component="ol" spacing={2} sx={{ m: 0, p: 0, listStyle: 'none' }}>
      {entries.map(({ id, time, title, text }) => (
        <Box key={id} component="li" sx={ENTRY_STYLE}>
          <Typography variant="body2" color="textSecondary">
            {formatTimestamp(time)}
          </Typography>
          <Typography variant="h3">{title}</Typography>
          <UserText>{text}</UserText>
        </Box>
      ))}
    </Stack>
  );
}
