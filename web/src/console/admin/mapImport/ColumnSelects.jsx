import { Box, MenuItem, TextField } from '@mui/material';

const COLUMN_LABELS = {
  name: 'Name column',
  notes: 'Notes column',
  lat: 'Latitude column',
  lng: 'Longitude column',
  geometry: 'Shape column',
};

// A position comes either from one shape column or from two coordinate columns.
const REPLACED_COLUMNS = {
  lat: { geometry: null },
  lng: { geometry: null },
  geometry: { lat: null, lng: null },
};

const NO_COLUMN_INDEX = -1;

export function ColumnSelects({ columns: { available, used }, onChange }) {
  function selectColumn(key, index) {
    onChange(
      index === NO_COLUMN_INDEX
        ? { [key]: null }
        : { [key]: available[index], ...REPLACED_COLUMNS[key] }
    );
  }

  return (
    <Box
      sx={{
        display: 'grid',
        gap: 2,
        gridTemplateColumns: 'repeat(auto-fill, minmax(160px, 1fr))',
      }}>
      {Object.keys(COLUMN_LABELS)
        .filter((key) => key in used)
        .map((key) => (
          <TextField
            key={key}
            select
            size="small"
            label={COLUMN_LABELS[key]}
            helperText={key === 'notes' && 'Everyone can read notes.'}
            value={available.indexOf(used[key])}
            onChange={(event) => selectColumn(key, event.target.value)}>
            <MenuItem value={NO_COLUMN_INDEX}>
              <em>None</em>
            </MenuItem>
            {available.map((column, index) => (
              <MenuItem key={index} value={index}>
                {column}
              </MenuItem>
            ))}
          </TextField>
        ))}
    </Box>
  );
}
