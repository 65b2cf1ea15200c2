import { Alert, Button, Stack } from '@mui/material';
import { FormProvider, useFormState } from 'react-hook-form';

import { describeError } from '../status/errorMessages.js';

// One input holds both coordinates.
const INPUT_NAMES_BY_FIELD = { lat: 'position', lng: 'position' };

/**
 * Calls `onSubmit(parsedValues)` when `form` is valid. A rejection is shown beside the field that
 * the server names, or else in FormError.
 */
export function Form({ form, onSubmit, children, ...stackProps }) {
  async function submitValues(values, event) {
    try {
      await onSubmit(values);
    } catch (error) {
      const inputName = INPUT_NAMES_BY_FIELD[error.field] ?? error.field;
      const hasField = Boolean(inputName && event.target.elements.namedItem(inputName));
      const fieldName = hasField ? inputName : 'root.server';
      form.setError(fieldName, { message: describeError(error) }, { shouldFocus: hasField });
    }
  }

  function handleSubmit(event) {
    // React bubbles a dialog's submit event through its portal to the form of the page.
    event.stopPropagation();
    return form.handleSubmit(submitValues)(event);
  }

  return (
    <FormProvider {...form}>
      <Stack component="form" noValidate spacing={2} onSubmit={handleSubmit} {...stackProps}>
        {children}
      </Stack>
    </FormProvider>
  );
}

export function FormError({ sx }) {
  const message = useFormState().errors.root?.server?.message;
  return message ? (
    <Alert severity="error" sx={sx}>
      {message}
    </Alert>
  ) : null;
}

// A double click that opens a dialog must not also press the button that appears under the pointer.
function ignoreRepeatedClick(event) {
  if (event.detail > 1) {
    event.preventDefault();
  }
}

export function SubmitButton(buttonProps) {
  const { isSubmitting } = useFormState();
  return (
    <Button
      type="submit"
      variant="contained"
      loading={isSubmitting}
      onClick={ignoreRepeatedClick}
      {...buttonProps}
    />
  );
}
