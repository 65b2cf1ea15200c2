import {
  FormControl,
  FormControlLabel,
  FormHelperText,
  FormLabel,
  Radio,
  Stack,
} from '@mui/material';
import { useController } from 'react-hook-form';

import { Icon } from '../icons/Icon.jsx';

export function ChoiceGroup({ label, error, children }) {
  return (
    <FormControl component="fieldset" error={Boolean(error)}>
      <FormLabel component="legend" sx={{ typography: 'subtitle2', mb: 1 }}>
        {label}
      </FormLabel>
      <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1 }}>
        {children}
      </Stack>
      {error && <FormHelperText role="alert">{error.message}</FormHelperText>}
    </FormControl>
  );
}

/** A pill around `control`, a radio button or a checkbox. */
export function ChoicePill({ label, icon, tone = 'primary', ...controlProps }) {
  return (
    <FormControlLabel
      {...controlProps}
      label={
        <Stack component="span" direction="row" spacing={0.75} sx={{ alignItems: 'center' }}>
          {icon && <Icon path={icon} fontSize="small" sx={{ color: `${tone}.main` }} />}
          {label}
        </Stack>
      }
      sx={[
        { m: 0, pr: 2, minHeight: 44, border: 1, borderColor: 'divider', borderRadius: 6 },
        controlProps.checked && { borderColor: `${tone}.main`, bgcolor: `${tone}.container` },
      ]}
    />
  );
}

/**
 * Radio buttons for the field `name`. `choices` maps each value to `{label, icon, tone}`.
 * `onBeforeChange(value)` runs while the form still has the previous value.
 */
export function FormChoices({ name, label, choices, onBeforeChange }) {
  const { field, fieldState } = useController({ name });

  function selectValue(value) {
    onBeforeChange?.(value);
    field.onChange(value);
  }

  return (
    <ChoiceGroup label={label} error={fieldState.error}>
      {Object.entries(choices).map(([value, choice], index) => (
        <ChoicePill
          key={value}
          name={name}
          label={choice.label}
          icon={choice.icon}
          tone={choice.tone}
          checked={field.value === value}
          onChange={() => selectValue(value)}
          control={<Radio slotProps={{ input: { ref: index === 0 ? field.ref : undefined } }} />}
        />
      ))}
    </ChoiceGroup>
  );
}
