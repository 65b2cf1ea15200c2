import { Box, capitalize, TextField } from '@mui/material';
import { Fragment } from 'react';
import { useController } from 'react-hook-form';

import { FIELD_COLUMNS_STYLE } from './AlertTextFields.jsx';
import { BuildingField } from './BuildingField.jsx';
import { StaleNotice } from './StaleNotice.jsx';
import {
  getPlaceholderValue,
  hasSpanishText,
  listStalePlaceholders,
  listTextPlaceholders,
  listUnfilledPlaceholders,
} from './textValues.js';
import { useAlertValues } from './useAlertValues.js';

const REVALIDATION_RULES = {
  deps: ['title', 'body', 'translations.es.title', 'translations.es.body'],
};

export function PlaceholderFields() {
  const values = useAlertValues();
  const { field, fieldState } = useController({
    name: 'placeholderValues',
    rules: REVALIDATION_RULES,
  });
  const sources = useController({ name: 'placeholderSources' });
  const { en, es } = field.value;
  const unfilledNames = listUnfilledPlaceholders(values);
  const staleNames = listStalePlaceholders(values);

  function changeEnglish(name, text) {
    field.onChange({ en: { ...en, [name]: text }, es });
  }

  function changeSpanish(name, text) {
    field.onChange({ en, es: { ...es, [name]: text } });
    sources.field.onChange({ ...sources.field.value, [name]: getPlaceholderValue(en, name) });
  }

  return listTextPlaceholders(values).map((name) => {
    const englishText = getPlaceholderValue(en, name);
    const spanishText = getPlaceholderValue(es, name);
    const englishDefault = getPlaceholderValue(values.placeholderDefaults.en, name);
    const spanishDefault = !englishText && getPlaceholderValue(values.placeholderDefaults.es, name);
    const errorMessage = unfilledNames.includes(name) && fieldState.error?.message;
    const inputRef = name === unfilledNames[0] ? field.ref : undefined;

    return (
      <Fragment key={name}>
        <Box sx={FIELD_COLUMNS_STYLE}>
          {name === 'building' ? (
            <BuildingField inputRef={inputRef} errorMessage={errorMessage} />
          ) : (
            <TextField
              label={capitalize(name)}
              value={englishText}
              onChange={(event) => changeEnglish(name, event.target.value)}
              placeholder={englishDefault}
              inputRef={inputRef}
              error={Boolean(errorMessage)}
              helperText={errorMessage}
              slotProps={{ inputLabel: { shrink: englishDefault ? true : undefined } }}
            />
          )}
          {hasSpanishText(values) && (
            <TextField
              label={`${capitalize(name)} in Spanish`}
              value={spanishText}
              onChange={(event) => changeSpanish(name, event.target.value)}
              placeholder={spanishDefault || 'Same as in English'}
              slotProps={{ inputLabel: { shrink: true }, htmlInput: { lang: 'es' } }}
            />
          )}
        </Box>
        {staleNames.includes(name) && (
          <StaleNotice
            ref={name === staleNames[0] ? sources.field.ref : undefined}
            isInvalid={sources.fieldState.invalid}
            removeLabel="Use the English"
            onRemove={() => changeSpanish(name, '')}
            onConfirm={() => changeSpanish(name, spanishText)}
          />
        )}
      </Fragment>
    );
  });
}
