import { Checkbox, FormControlLabel, FormGroup, MenuItem, TextField } from '@mui/material';
import { formatCount } from '@quadlight/common/text.js';

const EVERY_ROW_INDEX = -1;
const VALUE_LIST_STYLE = { maxHeight: 200, overflowY: 'auto', overflowWrap: 'anywhere' };

function countRows(valueCounts) {
  return valueCounts.reduce((total, { count }) => total + count, 0);
}

function describeSelection(valueCounts, values) {
  const selectedCount = countRows(valueCounts.filter(({ value }) => values.includes(value)));
  return `${selectedCount.toLocaleString()} of ${formatCount(countRows(valueCounts), 'row')} chosen.`;
}

/** Chooses rows by a column's values. It calls `onChange` with `{column, values}`, or null for all. */
export function RowFilter({ filter: { available, used }, onChange }) {
  const columnIndex = available.findIndex(({ column }) => column === used?.column);
  const valueCounts = available[columnIndex]?.valueCounts;

  function selectColumn(index) {
    const choice = available[index];
    const values = choice?.valueCounts.map(({ value }) => value);
    onChange(choice ? { column: choice.column, values } : null);
  }

  function toggleValue(value, isChecked) {
    const otherValues = used.values.filter((usedValue) => usedValue !== value);
    onChange({ ...used, values: isChecked ? [...otherValues, value] : otherValues });
  }

  return (
    <div>
      <TextField
        select
        size="small"
        label="Rows to import"
        helperText={used && describeSelection(valueCounts, used.values)}
        value={columnIndex}
        onChange={(event) => selectColumn(event.target.value)}>
        <MenuItem value={EVERY_ROW_INDEX}>All rows</MenuItem>
        {available.map(({ column }, index) => (
          <MenuItem key={column} value={index}>
            Choose by {column}
          </MenuItem>
        ))}
      </TextField>
      {used && (
        <FormGroup row role="group" aria-label={used.column} sx={VALUE_LIST_STYLE}>
          {valueCounts.map(({ value, count }) => (
            <FormControlLabel
              key={value}
              label={`${value || 'No value'} (${count.toLocaleString()})`}
              checked={used.values.includes(value)}
              onChange={(event, isChecked) => toggleValue(value, isChecked)}
              control={<Checkbox />}
              sx={{ ml: 0, mr: 1, minHeight: 44 }}
            />
          ))}
        </FormGroup>
      )}
    </div>
  );
}
