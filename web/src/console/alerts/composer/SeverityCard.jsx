import { Box, Stack, Typography } from '@mui/material';

import { Icon } from '../../components/icons/Icon.jsx';

export function SeverityCard({ appearance: { label, icon, tone }, children }) {
  return (
    <Box
      sx={{
        p: 1.5,
        border: 2,
        borderColor: `${tone}.main`,
        borderRadius: 4,
        bgcolor: `${tone}.container`,
      }}>
      <Stack direction="row" spacing={0.75} sx={{ mb: 0.5, color: `${tone}.main` }}>
        <Icon path={icon} fontSize="small" />
        <Typography variant="subtitle2">{label}</Typography>
      </Stack>
      {children}
    </Box>
  );
}
