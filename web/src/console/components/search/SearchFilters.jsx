import { mdiMagnify } from '@mdi/js';
import { Box, Button, MenuItem, TextField } from '@mui/material';
import { LABEL_MAX_LENGTH } from '@quadlight/common/limits.js';

import { EMPTY_OPTION_SLOT_PROPS } from '../forms/selectOptions.js';
import { EmptyState } from '../status/EmptyState.jsx';

export const NO_FILTERS = { search: '', campus: '', from: '', to: '' };

const GRID_STYLE = {
  display: 'grid',
  gridTemplateColumns: { xs: 'repeat(2, minmax(0, 1fr))', md: 'repeat(5, minmax(0, 1fr))' },
  columnGap: 1,
  rowGap: 1.5,
  displayPrint: 'none',
};

const DATE_PROPS = {
  type: 'date',
  // Without `max`, a browser accepts a year of six digits.
  slotProps: { inputLabel: { shrink: true }, htmlInput: { max: '9999-12-31' } },
};

/** The field `name` of `filters`. `options`, a list of `{value, label}`, makes it a select. */
export function FilterField({ name, options, filters, onChange, ...textFieldProps }) {
  return (
    <TextField
      size="small"
      value={filters[name]}
      onChange={(event) => onChange({ ...filters, [name]: event.target.value })}
      {...(options && { select: true, slotProps: EMPTY_OPTION_SLOT_PROPS })}
      {...textFieldProps}>
      {options &&
        [{ value: '', label: 'All' }, ...options].map(({ value, label }) => (
          <MenuItem key={value} value={value}>
            {label}
          </MenuItem>
        ))}
    </TextField>
  );
}

/** The fields of NO_FILTERS. `children` are further FilterFields. */
export function SearchFilters({ searchLabel, campusOptions, filters, onChange, children }) {
  const fieldProps = { filters, onChange };
  const isPeriodReversed = filters.to !== '' && filters.to < filters.from;
  return (
    <Box role="search" sx={GRID_STYLE}>
      <FilterField
        {...fieldProps}
        name="search"
        type="search"
        label={searchLabel}
        slotProps={{ htmlInput: { maxLength: LABEL_MAX_LENGTH } }}
        sx={{ gridColumn: 'span 2' }}
      />
      <FilterField {...fieldProps} {...DATE_PROPS} name="from" label="First day" />
      <FilterField
        {...fieldProps}
        {...DATE_PROPS}
        name="to"
        label="Last day"
        error={isPeriodReversed}
        helperText={isPeriodReversed && 'This is before the first day.'}
      />
      <FilterField {...fieldProps} name="campus" label="Campus" options={campusOptions} />
      {children}
    </Box>
  );
}

export function NoMatchState({ onClear }) {
  return (
    <EmptyState
      icon={mdiMagnify}
      title="Nothing matches"
      description="Try fewer words, or other filters."
      action={
        <Button variant="outlined" onClick={onClear}>
          Clear filters
        </Button>
      }
    />
  );
}
