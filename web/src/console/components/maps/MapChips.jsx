import { Chip, Stack } from '@mui/material';

const CHIP_ROW_STYLE = {
  position: 'absolute',
  top: 0,
  maxWidth: '100%',
  p: 1.5,
  overflowX: 'auto',
};

/** The `overlay` of a SheetMap that chooses what it shows. Each of `options` is `{id, label}`. */
export function MapChips({ options, selectedId, onSelect }) {
  return (
    <Stack role="group" aria-label="Map area" direction="row" spacing={1} sx={CHIP_ROW_STYLE}>
      {options.map(({ id, label }) => (
        <Chip
          key={id}
          label={label}
          color={id === selectedId ? 'primary' : 'default'}
          aria-pressed={id === selectedId}
          onClick={() => onSelect(id)}
          sx={[{ boxShadow: 2 }, id !== selectedId && { '&&': { bgcolor: 'background.paper' } }]}
        />
      ))}
    </Stack>
  );
}
