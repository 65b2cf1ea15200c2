import { Avatar, Stack, Typography } from '@mui/material';

import iconUrl from '../../../../../assets/icon.svg';

export function Brand() {
  return (
    <Stack direction="row" spacing={1.25} sx={{ alignItems: 'center' }}>
      <Avatar src={iconUrl} alt="" />
      <Typography sx={{ fontSize: '1.25rem', fontWeight: 700 }}>Quadlight</Typography>
    </Stack>
  );
}
