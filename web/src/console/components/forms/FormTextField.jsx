import { Box, MenuItem, TextField } from '@mui/material';
import { countCharacters } from '@quadlight/common/text.js';
import { useController } from 'react-hook-form';

function CharacterCount({ text, maxLength }) {
  const length = countCharacters(text);
  return (
    <Box component="span" sx={{ float: 'right', ml: 2, color: length > maxLength && 'error.main' }}>
      {length.toLocaleString()} / {maxLength.toLocaleString()}
    </Box>
  );
}

/**
 * The field `name` of the surrounding Form. `maxLength` adds a character count, of `countedText` if
 * given, and never cuts pasted text. `options`, a list of `{value, label}`, makes it a select.
 */
export function FormTextField({
  name,
  maxLength,
  countedText,
  options,
  helperText,
  onEdit,
  ...textFieldProps
}) {
  const { field, fieldState } = useController({ name, rules: { onChange: onEdit } });
  const { ref, value, ...inputProps } = field;
  const message = fieldState.error?.message ?? helperText;

  return (
    <TextField
      {...inputProps}
      value={value ?? ''}
      inputRef={ref}
      select={Boolean(options)}
      error={fieldState.invalid}
      helperText={
        maxLength ? (
          <>
            <CharacterCount text={countedText ?? value ?? ''} maxLength={maxLength} /> {message}
          </>
        ) : (
          message
        )
      }
      {...textFieldProps}>
      {options?.map((option) => (
        <MenuItem key={option.value} value={option.value}>
          {option.label}
        </MenuItem>
      ))}
    </TextField>
  );
}
