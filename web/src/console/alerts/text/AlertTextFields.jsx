import { Alert, Box, Button, Stack } from '@mui/material';
import { ALERT_BODY_MAX_LENGTH, ALERT_TITLE_MAX_LENGTH } from '@quadlight/common/limits.js';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { EMPTY_TEXT, fillText, isTranslationStale } from './textValues.js';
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
const BODY_PROPS = { maxLength: ALERT_BODY_MAX_LENGTH, multiline: true, minRows: 3, maxRows: 12 };

function StaleTranslationNotice() {
  const { setValue, clearErrors } = useFormContext();
  const values = useWatch();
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
    <Alert ref={ref} tabIndex={-1} severity={fieldState.invalid ? 'error' : 'warning'}>
      <strong>The English changed after the Spanish was written.</strong> Update the Spanish, or
      choose one of these to continue.
      <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1, mt: 0.5, p: 0.75 }}>
        <Button size="small" variant="outlined" onClick={removeSpanish}>
          Use English only
        </Button>
        <Button size="small" variant="outlined" onClick={confirmSpanish}>
          The Spanish is still right
        </Button>
      </Stack>
    </Alert>
  );
}

export function AlertTextFields() {
  const { getValues, setValue } = useFormContext();
  const filledText = fillText(useWatch());

  function markTranslated(name) {
    setValue('translatedFrom', { ...getValues('translatedFrom'), [name]: getValues(name) });
  }

  function getSpanishProps(name) {
    return {
      name: `translations.es.${name}`,
      countedText: filledText.translations.es?.[name],
      onEdit: () => markTranslated(name),
      slotProps: { htmlInput: { lang: 'es' } },
    };
  }

  return (
    <>
      <Box sx={FIELD_COLUMNS_STYLE}>
        <Stack spacing={1.5}>
          <FormTextField
            name="title"
            label="Title"
            {...TITLE_PROPS}
            countedText={filledText.title}
          />
          <FormTextField
            name="body"
            label="Message"
            countedText={filledText.body}
            {...BODY_PROPS}
          />
        </Stack>
        <Stack spacing={1.5}>
          <FormTextField label="Spanish title" {...TITLE_PROPS} {...getSpanishProps('title')} />
          <FormTextField
            label="Spanish message"
            helperText="If empty, everyone gets the English."
            {...BODY_PROPS}
            {...getSpanishProps('body')}
          />
        </Stack>
      </Box>
      <StaleTranslationNotice />
    </>
  );
}
