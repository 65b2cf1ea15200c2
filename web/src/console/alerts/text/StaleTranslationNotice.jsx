import { Alert, Button, Stack } from '@mui/material';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { EMPTY_TEXT, isTranslationStale } from './textValues.js';

export function StaleTranslationNotice() {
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
