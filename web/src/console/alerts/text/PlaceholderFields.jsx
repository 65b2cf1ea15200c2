import { Box, capitalize, TextField } from '@mui/material';
import { useController, useWatch } from 'react-hook-form';

import { FIELD_COLUMNS_STYLE } from './AlertTextFields.jsx';
import {
  getPlaceholderValue,
  hasSpanishText,
  listTextPlaceholders,
  listUnfilledPlaceholders,
} from './textValues.js';

const REVALIDATION_RULES = {
  deps: ['title', 'body', 'translations.es.title', 'translations.es.body'],
};

export function PlaceholderFields() {
  const values = useWatch();
  const { field, fieldState } = useController({
    name: 'placeholderValues',
    rules: REVALIDATION_RULES,
  });
  const { en, es } = field.value;
  const unfilledNames = listUnfilledPlaceholders(values);

  // A new English value clears the Spanish one, which would still name the previous building.
  function changeEnglish(name, text) {
    field.onChange({ en: { ...en, [name]: text }, es: { ...es, [name]: '' } });
  }

  function changeSpanish(name, text) {
    field.onChange({ en, es: { ...es, [name]: text } });
  }

  return listTextPlaceholders(values).map((name) => {
    const errorMessage = unfilledNames.includes(name) && fieldState.error?.message;
    return (
      <Box key={name} sx={FIELD_COLUMNS_STYLE}>
        <TextField
          label={capitalize(name)}
          value={getPlaceholderValue(en, name)}
          onChange={(event) => changeEnglish(name, event.target.value)}
          inputRef={name === unfilledNames[0] ? field.ref : undefined}
          error={Boolean(errorMessage)}
          helperText={errorMessage}
        />
        {hasSpanishText(values) && (
          <TextField
            label={`${capitalize(name)} in Spanish`}
            value={getPlaceholderValue(es, name)}
            onChange={(event) => changeSpanish(name, event.target.value)}
            placeholder="Same as in English"
            slotProps={{ inputLabel: { shrink: true }, htmlInput: { lang: 'es' } }}
          />
        )}
      </Box>
    );
  });
}
