import { CircularProgress, Stack } from '@mui/material';

export function LoadingState() {
  return (
    <Stack sx={{ alignItems: 'center', py: 6 }}>
      <CircularProgress aria-label="Loading" />
    </Stack>
  );
}
