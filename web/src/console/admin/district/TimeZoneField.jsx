import { Autocomplete, TextField } from '@mui/material';
import { useState } from 'react';
import { useController } from 'react-hook-form';

// People search for "Pacific" more often than for "Los Angeles".
function describeTimeZone(timeZone) {
  const parts = new Intl.DateTimeFormat('en', {
    timeZone,
    timeZoneName: 'longGeneric',
  }).formatToParts();
  const commonName = parts.find(({ type }) => type === 'timeZoneName').value;
  return `${timeZone.replaceAll('_', ' ')} (${commonName})`;
}

// The browser's list omits aliases, such as UTC, which the district may already use.
function createLabelsByTimeZone(currentTimeZone) {
  const timeZones = [currentTimeZone, ...Intl.supportedValuesOf('timeZone')];
  return new Map(timeZones.map((timeZone) => [timeZone, describeTimeZone(timeZone)]));
}

export function TimeZoneField() {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ name: 'timeZone' });
  const [labelsByTimeZone] = useState(() => createLabelsByTimeZone(value));

  return (
    <Autocomplete
      disableClearable
      autoHighlight
      options={[...labelsByTimeZone.keys()]}
      getOptionLabel={(timeZone) => labelsByTimeZone.get(timeZone)}
      value={value}
      onChange={(_, timeZone) => onChange(timeZone)}
      renderInput={(inputProps) => (
        <TextField
          {...inputProps}
          label="Time zone"
          inputRef={ref}
          error={fieldState.invalid}
          helperText={fieldState.error?.message}
        />
      )}
    />
  );
}
