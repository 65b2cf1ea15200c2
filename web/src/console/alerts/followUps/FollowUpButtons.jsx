import { Button, Stack } from '@mui/material';

const BUTTONS = [
  { kind: 'cancel', label: 'Sent in error', variant: 'text', sx: { px: 1.5 } },
  { kind: 'allClear', label: 'All clear', variant: 'outlined' },
  { kind: 'update', label: 'Send update', variant: 'outlined' },
];

const ROW_STYLE = {
  flexWrap: 'wrap',
  gap: 1,
  displayPrint: 'none',
  '& > *': { flexGrow: { xs: 1, sm: 0 } },
};

export function FollowUpButtons({ primaryKind = 'update', size, onSelect }) {
  return (
    <Stack direction="row" sx={ROW_STYLE}>
      {BUTTONS.map(({ kind, label, variant, sx }) => (
        <Button
          key={kind}
          size={size}
          variant={kind === primaryKind ? 'contained' : variant}
          onClick={() => onSelect(kind)}
          sx={sx}>
          {label}
        </Button>
      ))}
    </Stack>
  );
}
