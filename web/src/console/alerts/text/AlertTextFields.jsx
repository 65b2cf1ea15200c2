import { Box, Stack } from '@mui/material';
import { ALERT_BODY_MAX_LENGTH, ALERT_TITLE_MAX_LENGTH } from '@quadlight/common/limits.js';
import { useFormContext, useWatch } from 'react-hook-form';

import { StaleTranslationNotice } from './StaleTranslationNotice.jsx';
import { fillText } from './textValues.js';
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
