import { Box, MenuItem, TextField } from '@mui/material';

import { TIP_CATEGORIES, TIP_STATUSES } from './tipLabels.js';
import { useCampusOptions } from '../api/directory.js';
import { EMPTY_OPTION_SLOT_PROPS, listOptions } from '../components/forms/selectOptions.js';

const GRID_STYLE = {
  display: 'grid',
  gridTemplateColumns: 'repeat(3, minmax(0, 1fr))',
  columnGap: 1,
  rowGap: 1.5,
  py: 0.75,
};

export function TipFilters({ filters, onChange }) {
  const selects = [
    { name: 'status', label: 'Status', options: listOptions(TIP_STATUSES) },
    { name: 'campus', label: 'Campus', options: useCampusOptions() },
    { name: 'category', label: 'Category', options: listOptions(TIP_CATEGORIES) },
  ];

  function getFieldProps(name) {
    return {
      size: 'small',
      value: filters[name],
      onChange: (event) => onChange({ ...filters, [name]: event.target.value }),
    };
  }

  return (
    <Box role="search" sx={GRID_STYLE}>
      <TextField
        {...getFieldProps('search')}
        type="search"
        label="Search by text or code"
        sx={{ gridColumn: '1 / -1' }}
      />
      {selects.map(({ name, label, options }) => (
        <TextField
          key={name}
          {...getFieldProps(name)}
          select
          label={label}
          slotProps={EMPTY_OPTION_SLOT_PROPS}>
          {[{ value: '', label: 'All' }, ...options].map((option) => (
            <MenuItem key={option.value} value={option.value}>
              {option.label}
            </MenuItem>
          ))}
        </TextField>
      ))}
    </Box>
  );
}
