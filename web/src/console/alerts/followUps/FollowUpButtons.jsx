import { Button, Stack } from '@mui/material';

export function FollowUpButtons({ onSelect }) {
  return (
    <Stack
      direction="row"
      sx={{
        flexWrap: 'wrap',
        gap: 1,
        displayPrint: 'none',
        '& > *': { flexGrow: { xs: 1, sm: 0 } },
      }}>
      <Button onClick={() => onSelect('cancel')} sx={{ px: 1.5 }}>
        Sent in error
      </Button>
      <Button variant="outlined" onClick={() => onSelect('allClear')}>
        All clear
      </Button>
      <Button variant="contained" onClick={() => onSelect('update')}>
        Send update
      </Button>
    </Stack>
  );
}
