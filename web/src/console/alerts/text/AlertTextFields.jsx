import { Box, Stack } from '@mui/material';
import { ALERT_BODY_MAX_LENGTH, ALERT_TITLE_MAX_LENGTH } from '@quadlight/common/limits.js';
import { useController, useFormContext } from 'react-hook-form';

import { StaleNotice } from './StaleNotice.jsx';
import {
  EMPTY_TEXT,
  fillText,
  formatPlaceholders,
  isTranslationStale,
  listTextPlaceholders,
  parsePlaceholders,
} from './textValues.js';
import { FormTextField } from '../../components/forms/FormTextField.jsx';

export const FIELD_COLUMNS_STYLE = {
  display: 'grid',
  gridTemplateColumns: 'repeat(auto-fit, minmax(min(100%, 280px), 1fr))',
  gap: 2,
};

// A title wraps, so that all of it is visible before it is sent.
const TITLE_PROPS = {
  maxLength: ALERT_TITLE_MAX_LENGTH,
  multiline: true,
  onKeyDown: (event) => event.key === 'Enter' && event.preventDefault(),
};
const BODY_PROPS = { maxLength: ALERT_BODY_MAX_LENGTH, multiline: true, minRows: 3, maxRows: 14 };

function StaleTranslationNotice({ values }) {
  const { setValue, clearErrors } = useFormContext();
  const { field, fieldState } = useController({ name: 'translatedFrom' });
  const { ref, onChange } = field;

  function confirmSpanish() {
    onChange({ title: values.title, body: values.body });
  }

  function removeSpanish() {
    setValue('translations.es', EMPTY_TEXT, { shouldDirty: true });
    clearErrors('translations');
    confirmSpanish();
  }

  if (!isTranslationStale(values)) {
    return null;
  }
  return (
    <StaleNotice
      ref={ref}
      isInvalid={fieldState.invalid}
      removeLabel="Use English only"
      onRemove={removeSpanish}
      onConfirm={confirmSpanish}
    />
  );
}

/** Shows each of `placeholderNames` as "[name]", and stores it as a placeholder. */
function PlaceholderTextField({ name, placeholderNames, onEdit, ...fieldProps }) {
  const { field } = useController({ name });

  function handleChange(event) {
    field.onChange(parsePlaceholders(event.target.value, placeholderNames));
    onEdit?.();
  }

  return (
    <FormTextField
      {...fieldProps}
      name={name}
      value={formatPlaceholders(field.value, placeholderNames)}
      onChange={handleChange}
    />
  );
}

/** `values` are those of the surrounding form. With `isTemplate`, placeholders keep their braces. */
export function AlertTextFields({ values, isTemplate = false }) {
  const { getValues, setValue } = useFormContext();
  const filledText = fillText(values);
  const placeholderNames = isTemplate
    ? []
    : [...values.placeholderNames, ...listTextPlaceholders(values)];

  function markTranslated(name) {
    setValue('translatedFrom', { ...getValues('translatedFrom'), [name]: getValues(name) });
  }

  function getEnglishProps(name) {
    return { name, placeholderNames, countedText: filledText[name] };
  }

  function getSpanishProps(name) {
    return {
      name: `translations.es.${name}`,
      placeholderNames,
      countedText: filledText.translations.es?.[name],
      onEdit: () => markTranslated(name),
      slotProps: { htmlInput: { lang: 'es' } },
    };
  }

  return (
    <>
      <Box sx={FIELD_COLUMNS_STYLE}>
        <Stack spacing={1.5}>
          <PlaceholderTextField label="Title" {...TITLE_PROPS} {...getEnglishProps('title')} />
          <PlaceholderTextField label="Message" {...BODY_PROPS} {...getEnglishProps('body')} />
        </Stack>
        <Stack spacing={1.5}>
          <PlaceholderTextField
            label="Spanish title"
            {...TITLE_PROPS}
            {...getSpanishProps('title')}
          />
          <PlaceholderTextField
            label="Spanish message"
            helperText="If empty, everyone gets the English."
            {...BODY_PROPS}
            {...getSpanishProps('body')}
          />
        </Stack>
      </Box>
      <StaleTranslationNotice values={values} />
    </>
  );
}
